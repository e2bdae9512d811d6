import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon.js';
import { pop } from '../../games/parts/effects.js';
import Motion from '../../games/parts/Motion.js';
import { useColors } from '../../theme.js';

const SIZE = 72;

export default function GameEmblem({ icon, tone = 'feature', ink = 'onFill' }) {
  const colors = useColors();
  return (
    <Motion effect={pop} duration={400} style={[styles.emblem, { backgroundColor: colors[tone] }]}>
      <Icon name={icon} size={38} color={ink} />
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
