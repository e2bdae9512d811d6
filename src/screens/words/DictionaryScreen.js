import Page from '../../components/Page.js';

export default function DictionaryScreen() {
  return <Page />;
}
