import { solversOver } from '../../../test/solvers.js';
import { trulyMisspelt } from '../../../test/spelling.js';
import { piecesOf, sentencesOf } from '../../learning/reader/layout.js';
import { fitsPin, lookUpsAt } from '../../learning/reader/lookUps.js';
import { bundledText } from '../../learning/reader/texts.js';
import { TEXTS } from './index.js';

const texts = TEXTS.map(({ id }) => bundledText(id));
const sentences = texts.flatMap(({ paragraphs }) => paragraphs.flat());
const wordsOf = (sentence) =>
  piecesOf(sentence.hu).flatMap(({ word, place }) => (word ? { sentence, word, place } : []));
const taps = sentences.flatMap(wordsOf).map(({ sentence, word, place }) => ({
  name: `${word} in ${sentence.hu}`,
  first: lookUpsAt(sentence, place)[0],
  pin: sentence.pins[place],
}));
const faults = (isFaulty) =>
  taps.filter(({ first, pin }) => isFaulty(first, pin)).map(({ name }) => name);

test('there are ten texts or more at each level, of 80 to 300 words, each with its own id', () => {
  for (const level of ['A1', 'A2', 'B1'])
    expect(texts.filter((text) => text.level === level).length).toBeGreaterThanOrEqual(10);
  const lengthOf = ({ paragraphs }) => paragraphs.flat().flatMap(wordsOf).length;
  expect(
    texts.filter((text) => lengthOf(text) < 80 || lengthOf(text) > 300).map(({ id }) => id),
  ).toEqual([]);
  expect(new Set(texts.map(({ id }) => id)).size).toBe(texts.length);
});

test('a line is one sentence, with its English', () => {
  expect(sentences.filter(({ hu, en }) => !en || sentencesOf(hu).length > 1)).toEqual([]);
});

test('the Hungarian is spelt rightly', async () => {
  const titles = texts.map(({ title }) => title);
  expect(await trulyMisspelt([...titles, ...sentences.map(({ hu }) => hu)])).toEqual([]);
});

test('every word has a meaning', () => {
  expect(faults(({ meaning }) => !meaning)).toEqual([]);
});

test('every pinned word has its pinned reading first', () => {
  expect(faults((first, pin) => pin && !fitsPin(first, pin))).toEqual([]);
  expect(faults((_, pin) => pin).length).toBeGreaterThan(0);
});

test('each text has three questions of four choices, which give nothing away', () => {
  const questions = texts.flatMap((text) =>
    text.questions.map((each) => ({ ...each, choices: [each.answer, ...each.wrong] })),
  );
  expect(texts.filter((text) => text.questions.length !== 3)).toEqual([]);
  expect(questions.filter(({ choices }) => new Set(choices).size !== 4)).toEqual([]);
  expect(solversOver(35, questions)).toEqual([]);
});
