import { describe as gloss, rows } from './analyse.js';
import { InputError } from './InputError.js';

test('a row holds lemma, part of speech, parts and meaning, the best first', () => {
  expect(rows('Házaimban')[0]).toEqual([
    'ház',
    'noun',
    'ház+ai+m+ban',
    expect.stringContaining('house'),
  ]);
  expect(
    rows('ment')
      .map(([lemma]) => lemma)
      .slice(0, 2),
  ).toEqual(['megy', 'ment']);
});

test('cells that a row cannot tell apart are one row', () => {
  const lines = rows('kérnék').map(String);
  expect(lines).toEqual([...new Set(lines)]);
});

test.each(['hazban', 'házben', 'Xhakával', '?!'])(
  '%s has no rows, as nothing is guessed',
  (word) => {
    expect(rows(word)).toEqual([]);
  },
);

test('text that is too long to be a word is refused', () => {
  expect(() => rows('ház'.repeat(40))).toThrow(InputError);
});

test('a text is glossed word by word, and a guess says that it is one', () => {
  const lines = gloss('1921-ben „Xhakával” lakott a házunkban, xqz.').split('\n');
  expect(lines.map((line) => line.split(' ')[0])).toEqual(
    '1921-ben Xhakával lakott a házunkban xqz'.split(' '),
  );
  expect(lines[1]).toMatch(/Xhaká\+val .*not known; cut by rule/);
  expect(lines[4]).toMatch(/ház\+unk\+ban +ház \(noun\) house.* · unk: our · ban: in$/);
  expect(lines[5]).toMatch(/not known$/);
});
