import { createAccount } from '../../test/iCloud.js';
import {
  addWord,
  answer,
  contentsOf,
  createPhone,
  manyAttempts,
  restoreFrom,
  syncAll,
  twoPhones,
  wordsOf,
} from '../../test/syncing.js';
import { readWeights, resetHistory } from '../storage/attempts.js';
import { ensureCards, rateCard } from '../storage/flashcards.js';
import { keepAside } from '../storage/keptAside.js';
import { getRecord, saveRecords } from '../storage/records.js';
import { deleteWords, saveWord } from '../storage/words.js';

let account, a, b;

beforeEach(async () => {
  ({ account, a, b } = await twoPhones());
});

async function syncBoth() {
  await syncAll(a, b);
  expect(contentsOf(a)).toEqual(contentsOf(b));
}

async function sharedWord(hu) {
  const { id } = await addWord(a, hu);
  await syncBoth();
  return id;
}

const rate = (phone, id, rating) =>
  phone.write(async (tx) => rateCard(tx, await getRecord(tx, 'flashcard', id), rating));
const liveCards = (phone) => phone.rows('SELECT * FROM flashcards WHERE NOT deleted');
const notesOn = (phone) =>
  phone.rows('SELECT notes FROM words WHERE NOT deleted').map((row) => row.notes);
const weightsOf = async (phone) => Object.fromEntries(await phone.store.read(readWeights));

describe('conflicts', () => {
  test.each(['first', 'second'])(
    'a word deleted on the %s device stays deleted when the other uploads it with an equal stamp',
    async (which) => {
      const id = await sharedWord('alma');
      const [deleter, editor] = which === 'first' ? [a, b] : [b, a];
      a.time = b.time += 1000;
      await deleter.write(deleteWords, [id]);
      await editor.write(saveWord, { id, notes: 'red' });
      await syncBoth();
      expect([wordsOf(a), liveCards(a)]).toEqual([[], []]);
    },
  );

  test('an edit made on a slow clock replaces the version that it saw', async () => {
    const id = await sharedWord('alma');
    b.time -= 86_400_000;
    await b.write(saveWord, { id, hu: 'almafa' });
    await syncBoth();
    expect(wordsOf(a)).toEqual(['almafa']);
  });

  test('two phones from one backup agree, though stamp and device id both tie', async () => {
    const id = await sharedWord('alma');
    b = restoreFrom(a, account);
    await a.write(saveWord, { id, hu: 'almafa' });
    await b.write(saveWord, { id, hu: 'almalé' });
    await syncBoth();
    expect(wordsOf(a)).toEqual(['almalé']);
  });

  test('a rating and an edit of one word both last', async () => {
    const id = await sharedWord('alma');
    await a.write(saveWord, { id, hu: 'almafa' });
    await rate(b, id, 'easy');
    await syncBoth();
    expect([wordsOf(b), liveCards(a)]).toMatchObject([['almafa'], [{ intervalDays: 4 }]]);
  });

  test('studying a section on a new device does not blank its rated cards', async () => {
    await a.write(ensureCards, ['curated']);
    await rate(a, 'curated', 'easy');
    b.time += 1000;
    await b.write(ensureCards, ['curated']);
    await syncBoth();
    expect(liveCards(b)).toMatchObject([{ lastRating: 'easy' }]);
  });

  test('a card follows its word when a deletion meets a later rating or edit', async () => {
    const [rated, edited] = [await sharedWord('alma'), await sharedWord('ház')];
    await a.write(deleteWords, [rated]);
    await a.write(deleteWords, [edited]);
    b.time += 1000;
    await rate(b, rated, 'good');
    await b.write(saveWord, { id: edited, notes: 'home' });
    await syncBoth();
    expect([wordsOf(a), liveCards(a)]).toMatchObject([['ház'], [{ wordId: edited }]]);
  });
});

describe('the same word added on two devices', () => {
  test('becomes one, with both notes, the rated card and all its answers', async () => {
    const first = await addWord(a, 'alma', { notes: 'red' });
    await rate(a, first.id, 'easy');
    await answer(a, `vocab:${first.id}:en-hu`);
    b.time += 1000;
    const second = await addWord(b, 'Alma', { notes: 'green' });
    await answer(b, `vocab:${second.id}:en-hu`);
    await syncBoth();
    expect(a.rows('SELECT hu, notes FROM words WHERE NOT deleted')).toEqual([
      { hu: 'Alma', notes: 'green\nred' },
    ]);
    expect(liveCards(a)).toMatchObject([{ wordId: second.id, intervalDays: 4 }]);
    expect(await weightsOf(a)).toEqual({ [`vocab:${second.id}:en-hu`]: 5 });
  });

  test('keeps both notes, though together they are longer than the form allows', async () => {
    const [first, second] = ['a', 'b'].map((letter) => letter.repeat(400));
    await addWord(a, 'alma', { notes: first });
    b.time += 1000;
    await addWord(b, 'alma', { notes: second });
    await syncBoth();
    expect(notesOn(a)).toEqual([`${second}\n${first}`]);
  });

  test('keeps both notes through an edit on a device that had not heard, until one removes them', async () => {
    await addWord(a, 'alma', { notes: 'red' });
    b.time += 1000;
    const { id } = await addWord(b, 'alma', { notes: 'bored' });
    await b.sync();
    await a.sync();
    await b.write(saveWord, { id, notes: 'green' });
    await syncBoth();
    expect(notesOn(a)).toEqual(['green\nred']);
    await a.write(saveWord, { id, notes: 'yellow' });
    await syncBoth();
    expect(notesOn(b)).toEqual(['yellow']);
  });

  test('also takes the ratings and answers of a device that had not heard yet', async () => {
    const first = await addWord(a, 'alma');
    await a.sync();
    b.time += 1000;
    const second = await addWord(b, 'alma');
    await b.sync();
    await rate(a, first.id, 'easy');
    await answer(a, `vocab:${first.id}:hu-en`);
    await syncBoth();
    expect(liveCards(b)).toMatchObject([{ wordId: second.id, intervalDays: 4 }]);
    expect(await weightsOf(b)).toEqual({ [`vocab:${second.id}:hu-en`]: 3 });
  });

  test('stays two in different sections, or with different accents', async () => {
    await addWord(a, 'kör');
    await addWord(b, 'kör', { sectionId: 'food' });
    await addWord(b, 'kór');
    await syncBoth();
    expect(wordsOf(a)).toEqual(['kór', 'kör', 'kör']);
  });
});

describe('history', () => {
  test('a reinstall doubles nothing', async () => {
    await rate(a, await sharedWord('alma'), 'good');
    await answer(a, 'q');
    await a.sync();
    const reinstalled = createPhone(account);
    await syncAll(reinstalled, a);
    expect(contentsOf(reinstalled)).toEqual(contentsOf(a));
    expect([wordsOf(a), await weightsOf(a)]).toEqual([['alma'], { q: 3 }]);
  });

  test('an answer saved during a merge is kept, and reaches the other device', async () => {
    await answer(a, 'q');
    await a.sync();
    const run = b.db.runAsync;
    let saving;
    b.db.runAsync = (sql, values) => {
      if (sql.includes('INTO attempts')) saving ??= answer(b, 'q');
      return run(sql, values);
    };
    await b.sync();
    await saving;
    await syncBoth();
    expect(await weightsOf(a)).toEqual({ q: 5 });
  });

  test('an edit saved while its word is being pushed is pushed too', async () => {
    const { id } = await addWord(a, 'alma');
    let saving;
    a.iCloud.afterCall = (call) =>
      call === 'kvSetItem' && (saving ??= a.write(saveWord, { id, hu: 'almafa' }));
    await syncBoth();
    expect(wordsOf(b)).toEqual(['almafa']);
  });

  test('a merge that cannot be saved leaves the cursor, and comes again', async () => {
    await addWord(a, 'alma');
    await a.sync();
    b.db.sqlite.exec(`CREATE TRIGGER diskFull BEFORE INSERT ON flashcards
      BEGIN SELECT raise(ABORT, 'disk full'); END`);
    await b.sync();
    expect([b.syncer.getState().status, wordsOf(b)]).toEqual(['failed', []]);
    b.db.sqlite.exec('DROP TRIGGER diskFull');
    await b.sync();
    expect(wordsOf(b)).toEqual(['alma']);
  });

  test('a reset clears earlier answers everywhere, late ones too, and keeps later ones', async () => {
    await answer(a, 'synced');
    await syncBoth();
    await answer(b, 'late');
    a.time += 1000;
    await a.write(resetHistory);
    await syncBoth();
    await answer(b, 'after, on a slow clock');
    await syncBoth();
    expect(await weightsOf(a)).toEqual({ 'after, on a slow clock': 3 });
  });

  test('open screens hear once of a merge of many batches, and not of an idle round', async () => {
    await a.write(saveRecords, 'attempt', manyAttempts(3000));
    await a.sync();
    await b.sync();
    const listener = jest.fn();
    b.store.subscribe(listener);
    await syncAll(b);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(contentsOf(b).attempts).toHaveLength(3000);
  });
});

describe('records that cannot be read', () => {
  test('are kept aside whole, while the rest are applied', async () => {
    const unread = ['[2,"tokenSpend","newer",1]', '[1,"tokenSp'];
    await a.syncStore.push([...unread, '[1,"tokenSpend","good",1]']);
    a.iCloud.upload();
    await b.sync();
    b.restart();
    await b.sync();
    expect(contentsOf(b).tokenSpends).toEqual([{ id: 'good', spentAt: 1 }]);
    expect(b.rows('SELECT line FROM keptAside ORDER BY rowid').map((row) => row.line)).toEqual(
      unread,
    );
    expect(b.syncer.getState().keptAside).toBe(2);
  });

  test('are applied by the first release that can read them', async () => {
    await a.write(keepAside, ['damaged', '[1,"tokenSpend","once too new",1]']);
    a.restart();
    await a.sync();
    expect(contentsOf(a).tokenSpends).toEqual([{ id: 'once too new', spentAt: 1 }]);
    expect(a.rows('SELECT line FROM keptAside')).toEqual([{ line: 'damaged' }]);
  });
});

describe('accounts', () => {
  test('signing in merges local data upward, and signing out erases nothing', async () => {
    await sharedWord('alma');
    const phone = createPhone(null);
    await addWord(phone, 'ház');
    await phone.sync();
    expect(phone.syncer.getState().status).toBe('off');
    phone.iCloud.signIn(account);
    await syncAll(phone, a);
    phone.iCloud.signIn(null);
    await phone.sync();
    expect([wordsOf(a), wordsOf(phone)]).toEqual(Array(2).fill(['alma', 'ház']));
  });

  test('a different account gets nothing until it is accepted, and then everything', async () => {
    await sharedWord('alma');
    await addWord(b, 'ház');
    await b.sync();
    const other = createAccount();
    b.iCloud.signIn(other);
    await addWord(b, 'kör');
    await syncAll(b);
    expect(b.syncer.getState().status).toBe('otherAccount');
    expect(other).toEqual(createAccount());

    await b.syncer.acceptAccount();
    const stranger = createPhone(other);
    await syncAll(b, stranger, a);
    expect([wordsOf(stranger), wordsOf(a)]).toEqual([
      ['alma', 'ház', 'kör'],
      ['alma', 'ház'],
    ]);
  });
});
