import { questionFaults } from '../../../test/questions.js';
import { hungarianIn, misspelt } from '../../../test/spelling.js';
import { LEVELS } from '../questions/topics.js';
import { seededRandom } from '../random.js';
import { build, buildQuestion } from './build.js';
import { ordersOf } from './orders.js';
import { comparable } from './typedText.js';
import { WORD_ORDER } from './wordOrderTopic.js';

const random = seededRandom(3);
const questions = LEVELS.flatMap(WORD_ORDER.pool).map((item) => item.build());

test.each([
  ['nem értem [ezt].', ['nem értem ezt.', 'ezt nem értem.']],
  ['nem iszom <soha>.', ['nem iszom soha.']],
  ['[Anna is] jön?', ['Anna is jön?', 'jön Anna is?']],
  ['tudom, hogy | [Anna] alszik.', ['tudom, hogy Anna alszik.', 'tudom, hogy alszik Anna.']],
])('the pattern %s stands for its orders, ours first', (pattern, orders) => {
  expect(ordersOf(pattern)).toEqual(orders);
});

test('any stored order is right, and another is a mistake of word order, with its note if foreseen', () => {
  const question = buildQuestion({
    orders: ['[ma] nem megyek [a_boltba].'],
    wrong: [{ text: 'nem ma megyek a_boltba.', note: 'That is “not today”.' }],
  });
  expect(question.answer).toBe('Ma nem megyek a boltba.');
  expect(build.grade(question, ['a boltba', 'nem', 'megyek', 'ma']).correct).toBe(true);
  expect(build.grade(question, ['nem', 'ma', 'megyek', 'a boltba'])).toEqual({
    correct: false,
    mistakeKind: 'wordOrder',
    note: 'That is “not today”.',
  });
});

test('there are at least 80 sentences, each well formed and with a key of its own', () => {
  expect(new Set(questions.map(({ id }) => id)).size).toBe(questions.length);
  expect(questions.length).toBeGreaterThanOrEqual(80);
  expect(questions.flatMap(questionFaults)).toEqual([]);
});

test('a prefix laid right before its verb is right where the two are one word', () => {
  const question = questions.find(({ id }) => id === 'order:meg-szeretnem');
  expect(build.grade(question, ['szeretném', 'meg', 'nézni', 'a filmet'])).toEqual({
    correct: true,
    note: 'Your order is right too, with the prefix joined to its verb: *Szeretném megnézni a filmet.*',
  });
});

test.each([
  ['hivd-fel', 'hívd|holnap|fel|az orvost'],
  ['haza-kell', 'most|mennem|kell|haza'],
  ['ki-kell', 'az űrlapot|kell|ki|tölteni'],
  ['meg-fogom', 'holnap|a levelet|fogom|meg|írni'],
  ['nem-tudom-mikor', 'a vonat|nem|tudom|hogy|mikor|indul'],
])('a less usual order that means the prompt is right: %s', (name, tiles) => {
  const question = questions.find(({ id }) => id === `order:${name}`);
  expect(build.grade(question, tiles.split('|')).correct).toBe(true);
});

test.each([
  ['nem-csukta-be', 'nem|csukta|az ablakot|Anna|be'],
  ['mikor-vandorolt', 'mikor|vándorolt|a nagyapja|ki'],
  ['csak-peter', 'Péter|jött|el|tegnap|csak'],
])('a prefix or csak stranded behind a phrase is not the order to learn: %s', (name, tiles) => {
  const question = questions.find(({ id }) => id === `order:${name}`);
  expect(build.grade(question, tiles.split('|')).mistakeKind).toBe('wordOrder');
});

test('every right order has the same words, a joined prefix apart', () => {
  const parted = (text) => comparable(text).replace(/(^| )(meg|haza|ki)(?=\S)/g, '$1$2 ');
  const words = (text) => parted(text).split(' ').sort().join(' ');
  const odd = questions.flatMap(({ answer, accepted }) =>
    accepted.filter((order) => words(order) !== words(answer)),
  );
  expect(odd).toEqual([]);
});

test('tiles are never dealt in a right order, and have no punctuation and only a name’s capital', () => {
  const dealt = questions.map((question) => build.prepare(question, random));
  expect(dealt.filter((question) => build.grade(question, question.tiles).correct)).toEqual([]);
  const telling = (tile) => /[.,!?]|^\p{Lu}/u.test(tile);
  const isName = (tile) => /^(?:Ön|Ann|Péter|Budapest|Szeged|Győr|Pécs)/.test(tile);
  expect(
    dealt.flatMap(({ tiles }) => tiles).filter((tile) => telling(tile) && !isName(tile)),
  ).toEqual([]);
});

test('the sentences and their notes are rightly spelt', async () => {
  const texts = questions.flatMap(({ answer, ruleNote }) => [answer, ...hungarianIn(ruleNote)]);
  expect(await misspelt(texts)).toEqual([]);
});
