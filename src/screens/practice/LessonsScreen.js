import Page from '../../components/Page.js';

export default function LessonsScreen() {
  return <Page />;
}
