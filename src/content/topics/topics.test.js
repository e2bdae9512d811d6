import { badlyMarked } from '../../../test/markedText.js';
import { hungarianIn, misspelt } from '../../../test/spelling.js';
import { CASES, STEM_CLASSES } from '../../grammar/nouns/index.js';
import { ALL_CELLS, commonVerbs, explain } from '../../grammar/verbs/index.js';
import { DRILL_TOPICS, topicById } from '../../learning/questions/topics.js';
import { allTopicPages, topicPage } from '../../learning/topicPages.js';
import { PAGE_KEYWORDS } from './keywords.js';

const IDS = allTopicPages().map((page) => page.id);
const withoutPage = (ids) => [...new Set(ids)].filter((id) => !IDS.includes(id));
const TEXT = expect.stringMatching(/\S/);

test('page ids are distinct', () => {
  expect(new Set(IDS).size).toBe(IDS.length);
});

test('every case and stem class has a page', () => {
  expect(withoutPage(CASES.map(({ id }) => `case-${id}`))).toEqual([]);
  expect(withoutPage(STEM_CLASSES.map((name) => `declension-${name}`))).toEqual([]);
});

test('every drill, and every rule that explains a verb form, links to a page that exists', () => {
  const rules = commonVerbs()
    .slice(0, 300)
    .flatMap((verb) => ALL_CELLS.flatMap((cell) => explain(verb, cell)))
    .flatMap((form) => form.rules);
  expect(withoutPage([...DRILL_TOPICS, ...rules].flatMap(({ pageId }) => pageId ?? []))).toEqual(
    [],
  );
});

test('every page that a keyword names exists', () => {
  expect(withoutPage(Object.keys(PAGE_KEYWORDS))).toEqual([]);
});

test.each([
  ['declension-lowering', 'tejet fejet helyet'],
  ['verbs-past', 'futottam nyitottam'],
  ['verbs-infinitive', 'állni kellett'],
  ['prefixes-splitting', 'is mindenki mindig'],
])('%s names what its rule would get wrong: %s', (id, words) => {
  expect(hungarianIn(topicPage(id).bodyMarkdown)).toEqual(expect.arrayContaining(words.split(' ')));
});

test('at least 12 prefixes are explained', () => {
  expect(topicPage('prefixes').bodyMarkdown.match(/^\| \*\S+-\*/gm).length).toBeGreaterThan(11);
});

describe.each(IDS)('%s', (id) => {
  const page = topicPage(id);
  const markedTexts = [page.summary, page.bodyMarkdown, page.mistake];

  test('has a rule, a table, four translated examples, a usual mistake and a drill', () => {
    expect(page).toMatchObject({ kind: TEXT, title: TEXT, summary: TEXT, mistake: TEXT });
    expect(page.bodyMarkdown).toMatch(/^[A-Z*][^]+^\| --- /m);
    expect(page.examples.length).toBeGreaterThanOrEqual(4);
    for (const example of page.examples) expect(example).toEqual([TEXT, TEXT]);
    expect(topicById(id)).toBeDefined();
    expect(badlyMarked(markedTexts)).toEqual([]);
  });

  test('spells all its Hungarian correctly', async () => {
    const examples = page.examples.map(([hungarian]) => hungarian);
    expect(await misspelt([...markedTexts.flatMap(hungarianIn), ...examples])).toEqual([]);
  });
});
