import Page from '../../components/Page.js';

export default function ToysScreen() {
  return <Page />;
}
