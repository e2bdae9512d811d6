import Page from '../../components/Page.js';

export default function DrillSetupScreen() {
  return <Page />;
}
