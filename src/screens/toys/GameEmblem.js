import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon.js';
import { pop } from '../../games/parts/effects.js';
import Motion from '../../games/parts/Motion.js';
import { colors } from '../../theme.js';

const SIZE = 72;

export default function GameEmblem({ icon, tone = 'teal', ink = 'onDark' }) {
  return (
    <Motion effect={pop} duration={400} style={[styles.emblem, { backgroundColor: colors[tone] }]}>
      <Icon name={icon} size={38} color={colors[ink]} />
    </Motion>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
  },
});
