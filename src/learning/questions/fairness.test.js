import { solversOver } from '../../../test/solvers.js';
import sections from '../../content/sections.json' with { type: 'json' };
import { entriesSpelt } from '../dictionary/entries.js';
import { seededRandom } from '../random.js';
import { fairestOf, placesOf, threesOf } from './fairness.js';
import { makeQuestion } from './question.js';
import { vocabQuestions } from './vocabQuestions.js';

const asWrong = (texts) => texts.map((text) => ({ text }));
const question = (answer, wrong) => makeQuestion({ prompt: 'völgy', answer, wrong });

test('a tie shares its places', () => {
  expect(placesOf([2, 3, 2, 1])).toEqual([0, 0.5, 0.5, 0]);
});

test('the solvers find an answer of which each wrong choice changes one thing', () => {
  const central = question('völgyben', asWrong(['völgyban', 'völgybe', 'völgyen']));
  expect(solversOver(45, [central])).toContain('most alike: 100.0%');
});

test('a short rival and a long one take turns, so that length tells nothing', () => {
  const sets = [
    ['völgybe', 'völgyban', 'völgyba'],
    ['völgyekben', 'völgyban', 'völgyekban'],
  ].map((texts) => ({ wrong: asWrong(texts) }));
  const random = seededRandom(1);
  const questions = Array.from({ length: 200 }, () =>
    question('völgyben', fairestOf(sets, { answer: 'völgyben', prompt: 'völgy' }, random)),
  );
  expect(solversOver(33, questions).join()).not.toMatch(/longest|shortest|most alike:/);
});

test('three are taken from five in ten ways', () => {
  const ways = threesOf([...'abcde']).map(({ wrong }) => wrong.join(''));
  expect(new Set(ways).size).toBe(10);
});

test('no solver gets over 45% in the vocabulary drill, where some words look like their English', () => {
  const words = sections
    .flatMap(({ id, words: own }) => own.map((word) => ({ ...word, sectionId: id })))
    .filter((_, at) => at % 2 === 0);
  const questions = vocabQuestions({ words, sections, entriesSpelt, random: seededRandom(1) });
  expect(solversOver(45, questions)).toEqual([]);
});
