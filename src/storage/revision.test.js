import { playSession } from '../../test/history.js';
import { openSqlite, storeOn } from '../../test/sqlite.js';
import { keepWords } from '../../test/words.js';
import { localDate } from '../learning/calendar.js';
import { readRevision } from './revision.js';

const SECTIONS = [{ words: ['kutya', 'macska'].map((hu) => ({ id: `animals.${hu}`, hu })) }];

test('due cards, missed words and the lemmas of missed forms are up for revision', async () => {
  const db = openSqlite();
  const answers = [
    ['vocab:animals.kutya:en-hu', false],
    ['vocab:animals.macska:en-hu', true],
    ['conj:olvas:past:def:3sg', false],
  ];
  await playSession(db, { answers });
  await keepWords(storeOn(db), [['híd', 'bridge']]);
  const { words, lemmas } = await storeOn(db).read(
    readRevision,
    { today: localDate(Date.now()), newPerDay: 20 },
    SECTIONS,
  );
  expect(words.map(({ hu }) => hu)).toEqual(['híd', 'kutya']);
  expect(lemmas).toEqual(['olvas']);
});
