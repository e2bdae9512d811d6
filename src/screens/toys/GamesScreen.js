import Page from '../../components/Page.js';
import GameGrid from './GameGrid.js';

export default function GamesScreen() {
  return (
    <Page>
      <GameGrid />
    </Page>
  );
}
