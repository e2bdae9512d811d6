import Page from '../../components/Page.js';

export default function GamesScreen() {
  return <Page />;
}
