// One seeded history of three phones: what their owner does, and what goes wrong around them.
import { localDate } from '../src/learning/calendar.js';
import { pick, seededRandom } from '../src/learning/random.js';
import { RATINGS } from '../src/learning/scheduling.js';
import { resetHistory } from '../src/storage/attempts.js';
import { ensureCards, rateCard, undoRating } from '../src/storage/flashcards.js';
import { readOutbox } from '../src/storage/outbox.js';
import { getRecord } from '../src/storage/records.js';
import { finishSession, payForPlay } from '../src/storage/sessions.js';
import { deleteWords, restoreWords, saveWord } from '../src/storage/words.js';
import { createAccount } from './iCloud.js';
import { createPhone, progressOf, restoreFrom, syncAll, syncForADay } from './syncing.js';

const STEPS = 70;
const HOUR = 3_600_000;
// Small, so that a short history seals files and sweeps pages many times.
const SIZES = { part: 8, lessonRuns: 2, sessions: 50, answers: 3 };
const LIMITS = { pageBytes: 900, pages: 4, sizes: SIZES };

/** The owner's changes, each a function of a transaction. */
function changesFor(random) {
  const fields = () => ({
    hu: pick(['alma', 'Alma', 'kör', 'kór', 'ház'], random),
    en: 'word',
    notes: pick(['', '', 'one', 'two'], random),
    sectionId: pick([null, null, null, 'food'], random),
  });
  const withAny = (sql, change) => async (tx) => {
    const rows = await tx.all(`${sql} ORDER BY 1`);
    if (rows.length > 0) await change(tx, pick(rows, random).id);
  };
  const withWord = (change) => withAny('SELECT id FROM words WHERE NOT deleted', change);

  function play(tx, keys) {
    const session = {
      id: tx.newId(),
      kind: pick(['drill', 'lesson'], random),
      topicId: 'harmony',
      startedAt: tx.now(),
    };
    const answers = keys.map((key) => ({
      id: tx.newId(),
      questionKey: key,
      correct: random() < 0.7,
    }));
    return finishSession(tx, session, answers, 'utc');
  }

  const add = (tx) => saveWord(tx, fields());
  const drill = (tx) => play(tx, [pick(['a', 'b'], random), pick(['c', 'd'], random)]);
  const rate = withAny('SELECT wordId AS id FROM flashcards WHERE NOT deleted', async (tx, id) => {
    const undo = await rateCard(tx, await getRecord(tx, 'flashcard', id), pick(RATINGS, random));
    if (random() < 0.2) await undoRating(tx, undo);
  });
  return [
    ...[add, add, add, drill, drill, rate, rate, rate],
    withWord((tx, id) => saveWord(tx, { id, ...fields() })),
    withWord((tx, id) => saveWord(tx, { id, notes: fields().notes })),
    withWord((tx, id) => play(tx, [`vocab:${id}:en-hu`])),
    withWord((tx, id) => deleteWords(tx, [id])),
    withWord((tx, id) => deleteWords(tx, [id])),
    withAny('SELECT id FROM words WHERE deleted', (tx, id) => restoreWords(tx, [id])),
    (tx) => ensureCards(tx, ['curated-1', 'curated-2']),
    (tx) => payForPlay(tx, tx.newId()),
    (tx) => random() < 0.4 && resetHistory(tx),
  ];
}

/**
 * Gives the phones once all is calm again, and each record as the owner `wrote` it. In every third
 * history no file arrives until the end, and `withoutFiles` is each phone's progress before that.
 */
export async function playHistory(seed) {
  const random = seededRandom(seed);
  const hex = () => (2 ** 32 + Math.floor(random() * 2 ** 32)).toString(16).slice(1);
  const half = () => random() < 0.5;
  const options = { limits: LIMITS, newId: () => hex() + hex() };
  const [home, elsewhere] = [createAccount({ deliversFiles: seed % 3 > 0 }), createAccount()];
  const accounts = [home, home, home];
  const phones = accounts.map(() => createPhone(home, options));
  const skews = phones.map(() => pick([0, 0, -30 * HOUR, 2 * HOUR], random));
  // Where the clocks stand still, changes that cross get equal stamps.
  const pauses = half() ? [0] : [0, 1, 5000, 7 * HOUR];
  const changes = changesFor(random);
  const wrote = [];
  let time = phones[0].time;

  const makeChange = (phone) =>
    phone.write(async (tx) => {
      const { last } = await tx.first('SELECT coalesce(max(position), 0) AS last FROM outbox');
      await pick(changes, random)(tx);
      const added = await tx.all('SELECT type, id FROM outbox WHERE position > ?', last);
      for (const { type, id } of added) wrote.push({ type, record: await getRecord(tx, type, id) });
    });

  /** A round with something happening around one of its native calls. */
  async function syncWith(phone, event) {
    const moment = pick(['beforeCall', 'afterCall'], random);
    let callsLeft = Math.floor(random() * 25);
    phone.iCloud[moment] = () => callsLeft-- === 0 && event();
    await phone.syncer.sync();
    phone.iCloud[moment] = () => {};
  }

  function signIn(index, account) {
    accounts[index] = account;
    phones[index].iCloud.signIn(account);
  }

  async function comeHome(index) {
    if (accounts[index] !== home) signIn(index, home);
    phones[index].iCloud.transfer();
    await phones[index].syncer.acceptAccount();
    await syncForADay(phones[index]);
  }

  // No design saves what never left a wiped phone, so it is online for its last moments.
  async function replace(index, makePhone) {
    await comeHome(index);
    const phone = makePhone();
    phones[index].db.sqlite.close();
    phones[index] = phone;
    await phone.store.opened();
  }

  const flakySync = async (phone) => {
    phone.iCloud.download({ values: half, files: half });
    await phone.syncer.sync();
    phone.iCloud.upload({ values: half, files: half });
  };
  async function syncMissingFiles(phone) {
    phone.iCloud.isListed = half;
    await phone.sync();
    phone.iCloud.isListed = () => true;
  }
  const events = [
    [40, makeChange],
    [12, (phone) => phone.sync()],
    [12, flakySync],
    [5, (phone) => phone.syncer.sync()],
    [3, (phone) => phone.syncer.check()],
    [6, (phone) => syncWith(phone, () => makeChange(phone))],
    [8, (phone) => syncWith(phone, () => Promise.reject(new Error('Killed'))).then(phone.restart)],
    [2, (phone) => phone.iCloud.evictFiles()],
    [3, syncMissingFiles],
    [2, (phone) => phone.write((tx) => tx.run(`DELETE FROM meta WHERE name = 'syncCursor'`))],
    [4, (_, index) => signIn(index, pick([home, home, null, elsewhere], random))],
    [2, (phone) => phone.syncer.acceptAccount()],
    [2, (_, index) => replace(index, () => createPhone(home, options))],
    [2, (_, index) => replace(index, () => restoreFrom(pick(phones, random), home, options))],
  ].flatMap(([weight, event]) => Array(weight).fill(event));

  await Promise.all(phones.map((phone) => phone.store.opened()));
  for (let step = 0; step < STEPS; step++) {
    time += pick(pauses, random);
    const index = Math.floor(random() * phones.length);
    phones[index].time = time + skews[index];
    await pick(events, random)(phones[index], index);
  }

  for (const index of phones.keys()) await comeHome(index);
  await syncAll(...phones);
  let withoutFiles = [];
  if (!home.deliversFiles) {
    const all = [...phones, createPhone(home, options)];
    await syncAll(...all);
    withoutFiles = await Promise.all(all.map((phone) => progressOf(phone, localDate(time))));
    home.deliversFiles = true;
  }
  await syncAll(...phones);
  const unsent = await Promise.all(phones.map((phone) => phone.store.read(readOutbox, 1)));
  return { phones, wrote, withoutFiles, unsent: unsent.flatMap((outbox) => outbox.changes) };
}
