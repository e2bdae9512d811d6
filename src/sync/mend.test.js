import { createPhone, wordsOf } from '../../test/syncing.js';
import { mendSome } from './mend.js';
import { mergeLines } from './merge.js';

const word = (id, deleted, updatedAt) =>
  JSON.stringify([1, 'word', id, 'alma', 'apple', '', null, 'custom', 1, deleted, updatedAt, 'd']);

async function mendsToAnEnd(phone, lines) {
  await phone.write(mergeLines, lines);
  for (let step = 0; step < 20; step++) if (!(await phone.write(mendSome))) return true;
  return false;
}

test('twins that each became the other wait for the edit that explains it', async () => {
  const phone = createPhone(null);
  const circle = [
    ...[word('a', true, 5), '[1,"wordMerge","a","b",5,""]'],
    ...[word('b', true, 5), '[1,"wordMerge","b","a",5,""]'],
    '[1,"attempt","answer","vocab:a:en-hu",false,5,"session",0,null]',
  ];
  expect(await mendsToAnEnd(phone, circle)).toBe(true);
  expect(await mendsToAnEnd(phone, [word('a', false, 6)])).toBe(true);
  expect(wordsOf(phone)).toEqual(['alma']);
  expect(phone.rows('SELECT questionKey FROM attempts')).toEqual([
    { questionKey: 'vocab:a:en-hu' },
  ]);
});
