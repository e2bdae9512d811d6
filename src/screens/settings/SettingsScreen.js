import Page from '../../components/Page.js';

export default function SettingsScreen() {
  return <Page />;
}
