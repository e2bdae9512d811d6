import Page from '../../components/Page.js';

export default function WordsScreen() {
  return <Page />;
}
