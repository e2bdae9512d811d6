import { randomUUID } from 'node:crypto';
import { localDate } from '../src/learning/calendar.js';
import { saveAttempt } from '../src/storage/attempts.js';
import { RECORD_TYPES, SYNCING_TYPES } from '../src/storage/recordTypes.js';
import { readLessonScores, readStreak } from '../src/storage/sessions.js';
import { createStore } from '../src/storage/store.js';
import { saveWord } from '../src/storage/words.js';
import { createICloudStore } from '../src/sync/iCloudStore.js';
import { createSyncer } from '../src/sync/syncer.js';
import { createAccount, createICloud } from './iCloud.js';
import { openSqlite } from './sqlite.js';

/** An install with its own database and clock, on the real iCloud store over the stand-in. */
export function createPhone(account, { db = openSqlite(), newId = randomUUID, limits } = {}) {
  const phone = {
    db,
    time: Date.UTC(2027, 0, 15, 12),
    iCloud: createICloud(account),
    rows: (sql) => db.sqlite.prepare(sql).all(),
    write: (...change) => phone.store.write(...change),

    restart() {
      const store = createStore({ openDatabase: async () => db, now: () => phone.time, newId });
      const { library } = phone.iCloud;
      const syncStore = createICloudStore({ ...library, store, newId, limits });
      Object.assign(phone, { store, syncStore, syncer: createSyncer(store, syncStore) });
    },

    /** One round, with a network that delivers everything. */
    async sync() {
      phone.iCloud.transfer();
      await phone.syncer.sync();
      phone.iCloud.transfer();
    },
  };
  phone.restart();
  return phone;
}

/** A second phone, set up from a backup of the first. */
export const restoreFrom = (phone, account, options) =>
  createPhone(account, { ...options, db: openSqlite(phone.db.sqlite.serialize()) });

/** Enough rounds for a file to be listed, asked for and read, and for any answer to come back. */
export async function syncAll(...phones) {
  for (let round = 0; round < 3; round++) for (const phone of phones) await phone.sync();
}

export async function twoPhones() {
  const account = createAccount();
  const [a, b] = [createPhone(account), createPhone(account)];
  await syncAll(a, b);
  return { account, a, b };
}

/** Everything that devices in step agree on. */
export const contentsOf = (phone) => ({
  ...Object.fromEntries(
    SYNCING_TYPES.map((type) => RECORD_TYPES[type]).map(({ table, keyField }) => [
      table,
      phone.rows(`SELECT * FROM ${table} ORDER BY ${keyField}`),
    ]),
  ),
  questionStats: phone.rows('SELECT * FROM questionStats ORDER BY questionKey'),
});

/** What devices agree on with no file delivered, by the tier of the summary that carries it. */
export async function progressOf(phone, today = localDate(phone.time)) {
  const { gameTokens, ...streak } = await phone.store.read(readStreak, today);
  return {
    words: phone.rows('SELECT * FROM words WHERE NOT deleted ORDER BY id'),
    cards: phone.rows('SELECT * FROM flashcards WHERE NOT deleted ORDER BY wordId'),
    lessons: await phone.store.read(readLessonScores),
    streak,
    tokens: gameTokens,
  };
}

/** Long enough, with rounds on the way, for a file that is never listed to count as lost. */
export async function syncForADay(phone) {
  const { time } = phone;
  for (const hours of [0, 12, 24]) {
    phone.time = time + hours * 3_600_000;
    await phone.sync();
  }
}

export const wordsOf = (phone) =>
  phone.rows('SELECT hu FROM words WHERE NOT deleted ORDER BY sortKey').map((row) => row.hu);

export const addWord = (phone, hu, fields) => phone.write(saveWord, { hu, en: 'word', ...fields });

export const answer = (phone, questionKey, correct = false) =>
  phone.write((tx) => saveAttempt(tx, { id: tx.newId(), questionKey, correct, sessionId: 'any' }));

/** A long history's answers, a minute apart, over 5,000 questions. */
export const manyAttempts = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    questionKey: `conj:verb${(index * 7919) % 5000}:past:def:3sg`,
    correct: index % 4 > 0,
    answeredAt: Date.UTC(2020, 0, 1) + index * 60_000,
    sessionId: randomUUID(),
    generation: 0,
  }));
