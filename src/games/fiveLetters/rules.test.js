import fc from 'fast-check';
import { deal } from '../../../test/games.js';
import { wordPool } from '../wordPool.js';
import {
  KEY_ROWS,
  markGuess,
  markOfKey,
  playFiveLetters,
  secretsIn,
  startFiveLetters,
  triesTaken,
} from './rules.js';

const start = deal(startFiveLetters, { words: [{ hu: 'ablak', en: 'window' }], due: new Set() });
const type = (state, text) =>
  [...text].reduce((now, letter) => playFiveLetters(now, { type: 'type', letter }), state);
const guess = (state, text) => playFiveLetters(type(state, text), { type: 'enter' });
const marks = (text, secret) =>
  markGuess(text, secret)
    .map(({ mark }) => ({ placed: '=', elsewhere: '~', spare: '-', absent: '.' })[mark])
    .join('');

test.each([
  ['ablak', 'ablak', '====='],
  ['aaaaa', 'ablak', '=--=-'],
  ['kalap', 'ablak', '~~==.'],
  ['llama', 'ablak', '~-~.~'],
  ['rrrrr', 'rövid', '=----'],
  ['tükor', 'tükör', '===.='],
])('%s against %s is marked %s', (text, secret, expected) => {
  expect(marks(text, secret)).toBe(expected);
});

test('a letter is marked present as often as both words have it', () => {
  const word = fc.stringMatching(/^[abá]{5}$/);
  const count = (text) => [...text].filter((letter) => letter === 'a').length;
  fc.assert(
    fc.property(word, word, (text, secret) => {
      const hits = markGuess(text, secret).filter(
        (c) => c.letter === 'a' && /placed|elsewhere/.test(c.mark),
      );
      expect(hits).toHaveLength(Math.min(count(text), count(secret)));
    }),
  );
});

test('there are over 100 secrets, each typed with five keys and free of digraphs', () => {
  const secrets = secretsIn(wordPool().words).map((word) => word.hu);
  expect(secrets.length).toBeGreaterThan(100);
  const fiveKeys = new RegExp(`^[${KEY_ROWS.flat().join('')}]{5}$`);
  expect(secrets.filter((hu) => !fiveKeys.test(hu) || /cs|dz|[glnt]y|sz|zs/.test(hu))).toEqual([]);
});

test('any five letters are a guess; four are not, and a sixth is ignored', () => {
  expect(guess(start, 'qqqqq').rows).toHaveLength(1);
  expect(guess(start, 'qqqq')).toMatchObject({ rows: [], typed: 'qqqq' });
  expect(playFiveLetters(type(start, 'abcdef'), { type: 'erase' }).typed).toBe('abcd');
});

test('a key keeps the best mark that its letter has had', () => {
  const { rows } = guess(guess(start, 'aqqqq'), 'qaqqb');
  const keys = ['a', 'b', 'q', 'z'].map((letter) => markOfKey(rows, letter));
  expect(keys).toEqual(['placed', 'elsewhere', 'absent', undefined]);
});

test('finding the word scores by the tries taken; six misses score nothing', () => {
  const found = guess(guess(start, 'kalap'), 'ablak');
  expect([found.outcome, triesTaken(found.score)]).toEqual(['found', 2]);
  const missed = Array(6).fill('kalap').reduce(guess, start);
  expect(guess(missed, 'ablak')).toMatchObject({ outcome: 'missed', score: 0, isOver: false });
  expect(playFiveLetters(missed, { type: 'next' }).isOver).toBe(true);
});

test('a keyboard’s capital is its letter, and a key that is no Hungarian letter does nothing', () => {
  expect(type(start, 'Ő1 ßa').typed).toBe('őa');
});
