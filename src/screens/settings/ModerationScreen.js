import Page from '../../components/Page.js';

export default function ModerationScreen() {
  return <Page />;
}
