import Page from '../../components/Page.js';

export default function ProposalsScreen() {
  return <Page />;
}
