import { nounCell } from '../../src/grammar/nouns/index.js';
import { scoreNouns, scoreWords } from './nouns.js';

const row = (lemma, cell, form) => ({ lemma, cell: nounCell(cell), accepted: [form] });
const missed = ({ misses }) => misses.map(({ lemma, form }) => lemma ?? form);

test('a variant counts as shown but not first, and one that vacillates as not refused', () => {
  const [shown, first, , , refused] = scoreNouns([
    row('ház', { case: 'inessive' }, 'házban'),
    row('kéz', { case: 'terminative' }, 'kezig'),
    row('fotel', { case: 'inessive' }, 'fotelban'),
  ]);
  expect([shown, first, refused].map(missed)).toEqual([['kéz'], ['kéz', 'fotel'], ['fotel']]);
  expect(refused.rows.map(({ wrong }) => wrong)).toContain('házben');
});

test('a word with no reading is missed', () => {
  const words = ['házban', 'xqz'].map((form) => ({ form, count: 1 }));
  expect(scoreWords(words).map(missed)).toEqual([['xqz']]);
});
