import Page from '../../components/Page.js';

export default function DrillScreen() {
  return <Page />;
}
