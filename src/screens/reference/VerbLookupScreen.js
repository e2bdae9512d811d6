import Page from '../../components/Page.js';

export default function VerbLookupScreen() {
  return <Page />;
}
