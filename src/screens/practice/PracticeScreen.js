import Page from '../../components/Page.js';

export default function PracticeScreen() {
  return <Page />;
}
