import { questionFaults } from '../../../test/questions.js';
import { misspelt } from '../../../test/spelling.js';
import soundAlikes from '../../content/drills/soundAlikes.json' with { type: 'json' };
import { makeQuestion } from '../questions/question.js';
import { LEVELS } from '../questions/topics.js';
import { seededRandom } from '../random.js';
import { dictation, listen } from './hearing.js';
import { HEARING_TOPICS } from './hearingTopics.js';

const random = seededRandom(5);
const items = HEARING_TOPICS.flatMap((topic) => LEVELS.flatMap(topic.pool));
const sets = Object.values(soundAlikes).flat().map(Object.keys);

const dictating = (question) => dictation.prepare(question);
const dictated = (key) => dictating(items.find((item) => item.key === key).build(random));

// A long consonant is one sound, like a long vowel.
const soundsOf = (word) =>
  word.match(/ssz|ggy|nny|cs|sz|zs|gy|ly|ny|ty|([^aáeéiíoóöőuúüű])\1?|./gu);

function isOneSoundApart(word, other) {
  const [long, short] = [word, other].map(soundsOf).sort((a, b) => b.length - a.length);
  const without = (sounds, at) => sounds.filter((_, place) => place !== at).join();
  const rest = (at) => (long.length === short.length ? without(short, at) : short.join());
  return long.some((_, at) => without(long, at) === rest(at));
}

test('at least 60 sets of real words each differ from their first in one sound', async () => {
  expect(sets.length).toBeGreaterThanOrEqual(60);
  const isSound = ([first, ...others]) => others.every((other) => isOneSoundApart(first, other));
  expect(sets.filter((set) => !isSound(set))).toEqual([]);
  expect(await misspelt(sets.flat())).toEqual([]);
  expect(new Set(sets.flat()).size).toBe(sets.flat().length);
});

test('every question is well formed, is said without digits, and takes only its answer', () => {
  const questions = items.map((item) => item.build(random));
  expect(questions.flatMap(questionFaults)).toEqual([]);
  const typed = questions.map(dictating);
  expect(typed.filter(({ heard }) => /\d/.test(heard))).toEqual([]);
  expect(typed.filter(({ digitsLike, choices }) => digitsLike && choices.length < 4)).toEqual([]);
  const taken = (question) =>
    question.choices.filter((text) => dictation.grade(question, text).correct);
  expect(typed.map(taken)).toEqual(typed.map(({ answer }) => [answer]));
});

test.each(['12500', '12 500.', ' 12,500 ', '12.500!', '12  500'])(
  'a number is right as “%s”, whatever its spaces and stops',
  (typed) => {
    const question = {
      answer: '12\u00a0500',
      accepted: [],
      wrong: [],
      heard: '',
      digitsLike: '125',
    };
    expect(dictation.grade(question, typed).correct).toBe(true);
  },
);

test('a sentence is heard solved, with its digits spelt out', () => {
  const question = makeQuestion({ prompt: '1956-ban ___.', answer: 'születtem', accepted: [] });
  expect(listen.prepare(question, random).heard).toBe('ezerkilencszázötvenhatban születtem.');
  const typed = dictating(question);
  expect(dictation.grade(typed, '1956-ban születtem').correct).toBe(true);
  expect(dictation.grade(typed, 'Ezerkilencszázötvenhatban születtem.').correct).toBe(true);
  expect(dictation.grade(typed, '1956-ban született').mistakeKind).toBe('hearing');
});

test('a reply is chosen after hearing only the question, and is never dictated', () => {
  const question = makeQuestion({
    prompt: 'Hol lakik?',
    hearsPrompt: true,
    answer: 'Itt.',
    accepted: [],
  });
  expect(listen.prepare(question, random).heard).toBe('Hol lakik?');
  expect(dictation.suits(question)).toBe(false);
});

test('a real word that sounds just the same is right, and a misspelling is not', () => {
  const typed = (answer) => dictating(makeQuestion({ prompt: answer, answer, accepted: [] }));
  expect(dictation.grade(typed('folyt'), 'fojt').correct).toBe(true);
  expect(dictation.grade(typed('király'), 'kiráj')).toMatchObject({ mistakeKind: 'spelling' });
});

test('the word that was taken for another is explained', () => {
  expect(dictation.grade(dictated('hear:word:kor'), 'kór')).toMatchObject({
    mistakeKind: 'hearing',
    note: expect.stringContaining('*kór* means'),
  });
});

test.each([
  ['hear:time:2:30', 'fél három', ['2:30', '2.30', '02,30', '14:30', 'Fél három'], ['3:30', '230']],
  ['hear:time:3:00', 'három óra', ['3', '3:00', '15.00'], ['3:30']],
  ['hear:number:67', 'hatvanhét', ['67', ' 67. ', 'hatvan hét'], ['76', '6 7']],
  ['hear:number:21000', 'huszonegyezer', ['21000', '21 000', '21,000', '21.000'], ['21', '2100']],
  [
    'hear:date:-1-2',
    'január másodika',
    ['2.1', '1/2', '2nd of January', 'jan. 2.'],
    ['1 February'],
  ],
])('%s is said “%s”, and may be typed in the usual ways', (key, heard, right, wrong) => {
  const question = dictated(key);
  expect(question.heard).toBe(heard);
  expect([...right, ...wrong].filter((text) => dictation.grade(question, text).correct)).toEqual(
    right,
  );
});
