import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Tap from '../../components/Tap.js';
import { GAP, RADIUS, shadow, useColors } from '../../theme.js';

export default function GameTile({ game, tone, isFree, best, onPress }) {
  const colors = useColors();
  const terms = [
    isFree ? 'Free' : '1 token',
    ...(best ? [`best ${game.describeScore(best)}`] : []),
  ];
  return (
    <Tap
      aria-label={[game.title, ...terms].join(', ')}
      style={[styles.tile, { backgroundColor: colors[tone] }]}
      onPress={onPress}
    >
      <Icon name={game.icon} size={26} color="onFill" />
      <AppText variant="strong" color="onFill" centred style={styles.text}>
        {game.title}
      </AppText>
      <AppText variant="small" color="onFill" centred style={styles.text}>
        {terms.join(' · ')}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadow,
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: GAP,
    paddingHorizontal: 4,
    borderRadius: RADIUS,
  },
  text: { alignSelf: 'stretch' },
});
