import Page from '../../components/Page.js';

export default function ConjugationScreen() {
  return <Page />;
}
