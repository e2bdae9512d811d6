import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Row from '../../components/Row.js';
import { bestIdOf, GAMES } from '../../games/catalogue.js';
import { useAllowsClock } from '../../games/parts/useClock.js';
import { useBests } from '../../games/useBests.js';
import { isFreePlay } from '../../learning/streak.js';
import { useStreak } from '../../state/StreakProvider.js';
import GameTile from './GameTile.js';
import TokenBanner from './TokenBanner.js';

// A chequerboard over two columns.
const TONES = ['menu', 'feature', 'feature', 'menu'];

export default function GameGrid() {
  const navigation = useNavigation();
  const isFree = isFreePlay(useStreak());
  const [bests] = useBests();
  const allowsClock = useAllowsClock();
  return (
    <>
      <TokenBanner />
      <Row style={styles.grid}>
        {GAMES.map((game, index) => (
          <GameTile
            key={game.id}
            game={game}
            tone={TONES[index % TONES.length]}
            isFree={isFree}
            best={bests[bestIdOf(game, allowsClock)] ?? bests[bestIdOf(game, !allowsClock)]}
            onPress={() => navigation.navigate('Game', { gameId: game.id })}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'stretch' },
});
