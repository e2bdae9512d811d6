import Page from '../../components/Page.js';

export default function CreditsScreen() {
  return <Page />;
}
