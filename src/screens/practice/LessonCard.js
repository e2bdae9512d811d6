import ExampleList from '../../components/ExampleList.js';
import MarkdownText from '../../components/markdown/MarkdownText.js';
import WordTaps from '../../components/tappable/WordTaps.js';
import { expandTables } from '../../learning/pageTables/index.js';

export default function LessonCard({ card: { title, body, examples } }) {
  return (
    <>
      <WordTaps>
        <MarkdownText>{expandTables([`## ${title}`, ...body].join('\n\n'))}</MarkdownText>
      </WordTaps>
      {examples.length > 0 && <ExampleList examples={examples} />}
    </>
  );
}
