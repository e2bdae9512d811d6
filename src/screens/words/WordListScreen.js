import Page from '../../components/Page.js';

export default function WordListScreen() {
  return <Page />;
}
