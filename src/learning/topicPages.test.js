import { PLACE_GRID } from '../grammar/nouns/index.js';
import { explain } from '../grammar/verbs/index.js';
import { LEVELS, topicById } from './questions/topics.js';
import { sample, seededRandom } from './random.js';
import { allTopicPages, topicPage } from './topicPages.js';

const random = seededRandom(1);
const PAGES = allTopicPages();

const drilled = ({ id }, level) => topicById(id).pool(level);

const followsRuleOf = ({ verb, cell }, pageId) =>
  explain(verb, cell)[0].rules.some((rule) => rule.pageId === pageId);

// What makes a question one of a page's. Any other page must be the one that the question links to.
const ON_PAGE = [
  [/^verbs-infinitive$/, ({ asks }) => /nfinitive/.test(asks.cell.tense) || asks.verb.potentialOf],
  [
    /^verbs-(present|past|conditional|future|imperative)$/,
    ({ asks }, [, tense]) => asks.cell.tense.toLowerCase().endsWith(tense),
  ],
  [/^verbs-(ik|linking|sibilant)$/, ({ asks }, [id]) => followsRuleOf(asks, id)],
  [
    /^verbs-(stems|irregular)$/,
    ({ asks, answer }, [id]) =>
      followsRuleOf(asks, id) ||
      asks.verb.inflection.secondStem ||
      !answer.includes(asks.verb.stem),
  ],
  [/^verbs-lak$/, ({ asks }) => asks.cell.person === '1sg' && asks.verb.takesPerson],
  [/^verbs-commands$/, ({ asks }) => asks.cell.tense === 'imperative'],
  [/^word-order$/, ({ orders, tiles }) => orders ?? tiles],
  [/^verbs-definite$/, ({ asks }) => asks.verb.transitivity === 'normal'],
  [/^cases-grid$/, ({ asks }) => Object.values(PLACE_GRID).flat().includes(asks.cell.case)],
  [/^case-(.+)/, ({ asks }, [, id]) => asks.cell.case === id],
  [/^declension-(.+)/, ({ asks }, [, stemClass]) => asks.noun.stemClass === stemClass],
  [/^possessives$/, ({ asks }) => asks.cell.owner],
  [/^possessives-plural$/, ({ asks }) => asks.cell.owner && asks.cell.number === 'pl'],
  [/.+/, ({ pageId }, [id]) => pageId === id],
];

test.each(PAGES)('"Drill this" on $id drills that page, at every level', (page) => {
  const [pattern, isOnPage] = ON_PAGE.find(([each]) => each.test(page.id));
  for (const level of LEVELS) {
    const questions = sample(drilled(page, level), 25, random).map((item) => item.build(random));
    const strays = questions.filter((question) => !isOnPage(question, pattern.exec(page.id)));
    expect(questions.length).toBeGreaterThanOrEqual(10);
    expect(strays.map(({ id }) => id)).toEqual([]);
  }
});

test('level 1 asks every prefix that its page lists, meg- too', () => {
  const page = topicPage('prefixes');
  const listed = [...page.bodyMarkdown.matchAll(/^\| \*(\S+)-\*/gm)].map(([, prefix]) => prefix);
  const isAsked = (prefix) =>
    drilled(page, 1).some(({ key }) => key.startsWith(`prefix:${prefix}`));
  expect(listed).toContain('meg');
  expect(listed.filter((prefix) => !isAsked(prefix))).toEqual([]);
});

test('level 1 of the infinitive asks it with kell and szabad, and asks -hat', () => {
  const sentences = drilled(topicPage('verbs-infinitive'), 1).filter((item) => item.isSentence);
  const text = sentences
    .map((item) => item.build(random))
    .map(({ prompt, answer }) => prompt + answer);
  for (const word of [/kell/, /szabad/, /hetek$/])
    expect(text).toContainEqual(expect.stringMatching(word));
});
