import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LESSONS } from '../../content/lessons/index.js';
import { TOPIC_KINDS } from '../../content/topics/index.js';
import { expandTables } from '../../learning/pageTables/index.js';
import MarkdownText from './MarkdownText.js';

const show = (markdown) =>
  render(
    <SafeAreaInsetsContext value={{ left: 0, right: 0 }}>
      <MarkdownText>{markdown}</MarkdownText>
    </SafeAreaInsetsContext>,
  );

const withRole = (role) =>
  screen.root.findAll((node) => typeof node.type === 'string' && node.props.role === role);

test('emphasis is marked as Hungarian, and bold is not', () => {
  show('Say *házban* with an **n**.');
  expect(screen.getByText('házban')).toHaveProp('accessibilityLanguage', 'hu-HU');
  expect(screen.getByText('n')).not.toHaveProp('accessibilityLanguage');
});

test('a wrong form carries a cross as well as a line through it', () => {
  show('Not ~~házben~~.');
  expect(screen.getByText('házben')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('Not ✗\u2060házben.')).toBeOnTheScreen();
});

test('a suffix cannot break after its hyphen', () => {
  show('Add *-ban/-ben*.');
  expect(screen.getByText('-\u2060ban/-\u2060ben')).toBeOnTheScreen();
});

test('text is shown as typed, with no typographic replacements', () => {
  show('(c) a -- b');
  expect(screen.getByText(/^\(c\) a -\u2060?- b$/)).toBeOnTheScreen();
});

test('headings, lists and tables have their roles', () => {
  show('## Rule\n\n1. One\n2. Two\n\n| who | form |\n| --- | --- |\n| *én* | *várok* |');
  expect(screen.getByRole('heading', { name: 'Rule' })).toBeOnTheScreen();
  expect(withRole('listitem')[1]).toHaveTextContent('2.Two');
  expect(withRole('table')).toHaveLength(1);
  expect(withRole('columnheader')).toHaveLength(2);
  expect(withRole('rowheader')[0]).toHaveTextContent('én');
  expect(withRole('cell')[0]).toHaveTextContent('várok');
});

test('every reference page and lesson card renders with no mark left showing', () => {
  const pages = Object.values(TOPIC_KINDS).flatMap((kind) => kind.pages.map((page) => page.body));
  const cards = LESSONS.flatMap((lesson) => lesson.cards.map((card) => card.body.join('\n\n')));
  for (const markdown of [...pages, ...cards]) {
    show(expandTables(markdown));
    expect(screen.root).not.toHaveTextContent(/[*~|#{}]/);
    screen.unmount();
  }
});
