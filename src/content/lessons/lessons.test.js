import { badlyMarked } from '../../../test/markedText.js';
import { questionFaults } from '../../../test/questions.js';
import { hungarianIn, misspelt } from '../../../test/spelling.js';
import { analyse } from '../../grammar/analyser/index.js';
import { nounForms } from '../../grammar/nouns/index.js';
import { acceptableForms } from '../../grammar/verbs/index.js';
import { lessonQuestions } from '../../learning/lessons.js';
import { expandTables } from '../../learning/paradigmTables.js';
import { topicPage } from '../../learning/topicPages.js';
import { drillNoun } from '../../learning/questions/drillNouns.js';
import { LESSONS } from './index.js';

const TEXT = expect.stringMatching(/\S/);
// The engines store no first names, numerals or adjectives. A learner builds these from the cards.
const BUILT_BY_THE_LEARNER =
  'péternél péternek annához szegedi hatodikán tizedikén ezerkilencszázhetven';

const wordsIn = (texts) => texts.flatMap((text) => text.toLowerCase().match(/\p{L}+/gu) ?? []);
const bodyOf = (lesson) => lesson.cards.flatMap((card) => card.body).map(expandTables);

const hungarianOnCards = (lesson) => [
  ...bodyOf(lesson).flatMap(hungarianIn),
  ...lesson.cards.flatMap((card) => card.examples.map(([hungarian]) => hungarian)),
];

const hungarianAsked = (lesson) =>
  lessonQuestions(lesson.id).flatMap((question) => [
    question.promptLanguage === 'hu' ? question.prompt : '',
    question.choiceLanguage === 'hu' ? question.choices[question.correctIndex] : '',
  ]);

const nounMatches = (word) =>
  analyse(word).filter(({ lemma, cell }) => cell?.case && drillNoun(lemma));
const verbMatches = (word) => analyse(word).filter(({ verb }) => verb);

/** What each reading of a word asks a learner to know: házamban needs ház, an owner and a case. */
const readingsOf = (word) => [
  [word],
  ...nounMatches(word).map(({ lemma, cell }) => [
    lemma,
    cell.case,
    cell.number,
    Boolean(cell.owner),
  ]),
  ...verbMatches(word).map(({ verb, cell: { tense, object } }) => [
    verb.prefix,
    verb.id.slice(verb.prefix?.length),
    `${tense} ${object}`,
  ]),
];

/** Every form that the engines accept in a cell where this word stands. */
const variantsOf = (word) => [
  ...nounMatches(word).flatMap(({ nominal, cell }) => nounForms(nominal, cell)),
  ...verbMatches(word).flatMap(({ verb, cell }) => acceptableForms(verb, cell)),
];

test('there are at least 20 lessons, with distinct ids', () => {
  expect(LESSONS.length).toBeGreaterThanOrEqual(20);
  expect(new Set(LESSONS.map((lesson) => lesson.id)).size).toBe(LESSONS.length);
});

test('a question uses only words, cases and tenses that a card has shown by then', () => {
  const shown = new Set(BUILT_BY_THE_LEARNER.split(' '));
  const isTaught = (word) => readingsOf(word).some((needs) => needs.every((it) => shown.has(it)));
  const untaught = LESSONS.flatMap((lesson) => {
    const readings = wordsIn(hungarianOnCards(lesson)).flatMap(readingsOf);
    for (const piece of readings.flat()) shown.add(piece);
    return [...new Set(wordsIn(hungarianAsked(lesson)))]
      .filter((word) => !isTaught(word))
      .map((word) => `${lesson.id}: ${word}`);
  });
  expect(untaught).toEqual([]);
});

describe.each(LESSONS)('$id', (lesson) => {
  const questions = lessonQuestions(lesson.id);
  const notes = questions.map((question) => question.ruleNote);

  test('is 3 to 6 cards, on topics that have a reference page', () => {
    expect(lesson).toMatchObject({ title: TEXT, sample: TEXT });
    expect([3, 4, 5, 6]).toContain(lesson.cards.length);
    for (const card of lesson.cards) {
      expect(card).toMatchObject({ title: TEXT, body: expect.arrayContaining([TEXT]) });
      for (const example of card.examples) expect(example).toEqual([TEXT, TEXT]);
    }
    const pageIds = [...lesson.topicIds, ...questions.map((question) => question.pageId)];
    expect(pageIds.filter((id) => id && !topicPage(id))).toEqual([]);
    expect(badlyMarked([...bodyOf(lesson), ...notes])).toEqual([]);
  });

  test('asks 10 well-formed questions, each with its own key', () => {
    expect(questions.flatMap(questionFaults)).toEqual([]);
    expect(questions).toHaveLength(10);
    expect(new Set(questions.map((question) => question.id)).size).toBe(10);
    for (const { type, prompt, gloss } of lesson.questions) {
      expect(prompt.includes('___') && Boolean(gloss)).toBe(type === 'gap');
    }
  });

  test('offers no accepted variant of an answer as a wrong choice', () => {
    for (const { answer, wrong } of lesson.questions) {
      const variants = variantsOf(answer.toLowerCase());
      expect(Object.keys(wrong).filter((text) => variants.includes(text.toLowerCase()))).toEqual(
        [],
      );
    }
  });

  test('spells correctly all the Hungarian that it presents as correct', async () => {
    const texts = [lesson.sample, ...hungarianOnCards(lesson), ...hungarianAsked(lesson)];
    expect(await misspelt([...texts, ...notes.flatMap(hungarianIn)])).toEqual([]);
  });
});
