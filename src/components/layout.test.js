import { fittedFontSize } from './layout.js';

test.each([
  ['a short word keeps the largest size', 'ír', 1, 16],
  ['a long word shrinks', 'megkérdeznétek', 1, 14],
  ['wide letters take more room', 'megmagyarázom', 1, 14],
  ['only the longest word of a phrase counts', 'meg fogjátok kérdezni', 1, 16],
  ['nothing shrinks under 12', 'megszentségteleníthetnétek', 1, 12],
  ['enlarged text shrinks to the same size on screen', 'megkérdeznétek', 2, 7],
  ['and to no less than 12 on screen', 'megszentségteleníthetnétek', 2, 6],
])('%s', (_, text, fontScale, size) => {
  expect(fittedFontSize(text, 120, 16, fontScale)).toBe(size);
});
