import Page from '../../components/Page.js';

export default function GameScreen() {
  return <Page />;
}
