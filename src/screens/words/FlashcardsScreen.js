import Page from '../../components/Page.js';

export default function FlashcardsScreen() {
  return <Page />;
}
