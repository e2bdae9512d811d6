import { choiceLayout } from './choiceLayout.js';

const SMALL_PHONE = { width: 300, fontScale: 1, hasSpeakers: false };

test.each([
  ['short forms sit in pairs at full size', 'olvasol', {}, { columns: 2, fontSize: 19 }],
  ['a long form shrinks', 'megkérdeznétek', {}, { columns: 2, fontSize: 15 }],
  ['a longer one takes a row', 'megkülönböztetnétek', {}, { columns: 1, fontSize: 17 }],
  ['so does a whole sentence', 'Nem tudom, hogy hol van a posta.', {}, { columns: 1 }],
  ['a speaker leaves less room', 'állampolgár', { hasSpeakers: true }, { columns: 1 }],
  ['large text leaves less room', 'olvasnátok', { fontScale: 2 }, { columns: 1, fontSize: 17 }],
])('%s', (_, longest, room, layout) => {
  expect(choiceLayout(['ír', longest], { ...SMALL_PHONE, ...room })).toMatchObject(layout);
});
