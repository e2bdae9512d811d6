import Page from '../../components/Page.js';

export default function WordFormScreen() {
  return <Page />;
}
