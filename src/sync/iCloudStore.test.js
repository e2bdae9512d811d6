import { bytesUsed } from '../../test/iCloud.js';
import {
  addWord,
  contentsOf,
  createPhone,
  manyAttempts,
  restoreFrom,
  syncAll,
  syncForADay,
  twoPhones,
  wordsOf,
} from '../../test/syncing.js';
import { saveRecords } from '../storage/records.js';

const none = () => false;
const countAttempts = (phone) => phone.rows('SELECT count(*) AS n FROM attempts')[0].n;
const countPages = () => [...account.values.keys()].filter((key) => key.startsWith('page.')).length;
const stateOf = (phone) => phone.syncer.getState();

let account, a, b;

beforeEach(async () => {
  ({ account, a, b } = await twoPhones());
});

async function freshInstall() {
  const phone = createPhone(account);
  await syncAll(phone);
  return phone;
}

describe('late files', () => {
  test('a new word needs no file, and a missing file is only not there yet', async () => {
    await a.write(saveRecords, 'attempt', manyAttempts(1000));
    await addWord(a, 'alma');
    await a.syncer.sync();
    a.iCloud.upload({ files: none });
    await syncAll(b);
    expect(wordsOf(b)).toEqual(['alma']);
    expect(stateOf(b)).toMatchObject({ status: 'on', isWaiting: true, missing: [] });

    await syncAll(a, b);
    expect(countAttempts(b)).toBe(1000);
    expect(stateOf(b)).toMatchObject({ status: 'on', isWaiting: false });
  });

  test('a file that cannot be read holds up no other, and is tried again', async () => {
    await a.write(saveRecords, 'attempt', manyAttempts(6000));
    await a.sync();
    const [broken] = [...account.files].find(([, text]) => text !== '');
    b.iCloud.beforeCall = (call, name) =>
      call === 'readFile' && name === broken && Promise.reject(new Error('Unreadable'));
    await syncAll(b);
    expect(countAttempts(b)).toBeGreaterThanOrEqual(4000);
    expect(countAttempts(b)).toBeLessThan(6000);
    b.iCloud.beforeCall = none;
    await b.sync();
    expect(countAttempts(b)).toBe(6000);
  });

  test.each([
    ['one file', (name) => name !== [...account.files.keys()].at(-1)],
    ['every file', none],
  ])('a listing that misses %s now and then uploads nothing again', async (_, isListed) => {
    await a.write(saveRecords, 'attempt', manyAttempts(3000));
    await a.sync();
    const before = [...account.files.keys()];
    for (let day = 0; day < 5; day++) {
      a.time += 86_400_000;
      a.iCloud.isListed = isListed;
      await syncAll(a);
      expect(stateOf(a).status).toBe('on');
      a.iCloud.isListed = () => true;
      await a.sync();
    }
    expect([...account.files.keys()]).toEqual(before);
  });

  test("another install's empty marker, not yet downloaded, is no missing progress", async () => {
    await freshInstall();
    await a.sync();
    expect(stateOf(a)).toMatchObject({ isWaiting: true, missing: [] });
  });

  test('files that iOS turned into placeholders are not sent again', async () => {
    await a.write(saveRecords, 'attempt', manyAttempts(1000));
    await a.sync();
    const before = [...account.files.keys()];
    a.iCloud.evictFiles();
    await a.sync();
    expect([...account.files.keys()]).toEqual(before);
  });
});

describe('interruptions', () => {
  const calls = ['createFile', 'kvSetItem', 'kvRemoveItem'];
  const moments = calls.flatMap((call) => ['beforeCall', 'afterCall'].map((when) => [when, call]));

  test.each(moments)('a seal that is killed at %s %s loses nothing', async (when, call) => {
    await addWord(a, 'alma');
    await a.sync();
    await a.write(saveRecords, 'attempt', manyAttempts(400));
    a.iCloud[when] = (name) => name === call && Promise.reject(new Error('Killed'));
    await a.sync();
    expect(stateOf(a).status).toBe('failed');
    expect(wordsOf(await freshInstall())).toEqual(['alma']);

    a.iCloud[when] = none;
    a.restart();
    await syncAll(a, b);
    expect(countAttempts(b)).toBe(400);
  });

  test("a page that iCloud's first download discards is written again, unasked", async () => {
    const early = createPhone(account);
    await addWord(early, 'alma');
    await early.syncer.sync();
    await syncAll(early, b);
    expect(wordsOf(b)).toEqual(['alma']);
  });

  test('what a sign-out cut off is sent on signing in again', async () => {
    await a.write(saveRecords, 'attempt', manyAttempts(3000));
    await a.syncer.sync();
    a.iCloud.signIn(null);
    a.iCloud.signIn(account);
    await syncForADay(a);
    await syncAll(a, b);
    expect(countAttempts(b)).toBe(3000);
  });

  test('a phone set up from a backup knows its account, with no file and its page replaced', async () => {
    account.deliversFiles = false;
    const twin = restoreFrom(a, account);
    await addWord(a, 'alma');
    await syncAll(a, twin);
    expect([stateOf(twin).status, wordsOf(twin)]).toEqual(['on', ['alma']]);
  });

  test('two phones from one backup overwrite nothing of each other', async () => {
    await addWord(a, 'alma');
    await a.sync();
    const twin = restoreFrom(a, account);
    await twin.sync();
    await addWord(a, 'ház');
    await addWord(twin, 'kör');
    await a.syncer.sync();
    await twin.syncer.sync();
    [a, twin].forEach((phone) => phone.iCloud.upload());
    await syncAll(b);
    expect(wordsOf(b)).toEqual(['alma', 'ház', 'kör']);
  });
});

describe('the quota', () => {
  test('10,000 answers, more than its 1 MiB, take under a fifth of it', async () => {
    await a.write(saveRecords, 'attempt', manyAttempts(10_000));
    await a.sync();
    expect(bytesUsed(account.values)).toBeLessThan(200_000);
    expect(countAttempts(await freshInstall())).toBe(10_000);
  });

  test('reinstalls free the keys of dead installs, and keep what they wrote', async () => {
    for (let install = 0; install < 12; install++) {
      const phone = createPhone(account);
      await phone.write(saveRecords, 'attempt', manyAttempts(250));
      await phone.sync();
      expect(countPages()).toBeLessThanOrEqual(9);
      expect(bytesUsed(account.values)).toBeLessThan(600_000);
    }
    expect(countAttempts(await freshInstall())).toBe(3000);
  });

  test('a store with all its 1,024 keys taken is cleared, and nothing in it lost', async () => {
    account.values.clear();
    const lines = Array.from({ length: 1024 }, (_, n) => `[1,"tokenSpend","play ${n}",${n}]`);
    lines.forEach((line, n) =>
      account.values.set(`page.${`${n}`.padStart(16, '0')}`, `[]\n${line}`),
    );
    await addWord(a, 'alma');
    await syncAll(a, b);
    expect(countPages()).toBeLessThanOrEqual(2);
    expect(wordsOf(b)).toEqual(['alma']);
    expect(contentsOf(b).tokenSpends).toHaveLength(1024);
  });

  test('idle devices write nothing, however crowded the store stays', async () => {
    account.values.set('later.format', 'x'.repeat(600_000));
    await addWord(a, 'alma');
    await addWord(b, 'ház');
    await syncAll(a, b);
    const before = [...account.values.keys(), ...account.files.keys()];
    await syncAll(a, b);
    expect([...account.values.keys(), ...account.files.keys()]).toEqual(before);
  });

  test('a push that is refused waits in the outbox, and keys of other kinds are left', async () => {
    account.values.set('later.format', 'x'.repeat(1024 * 1024 - bytesUsed(account.values) - 20));
    await addWord(a, 'alma');
    await a.sync();
    expect(stateOf(a)).toMatchObject({ status: 'failed', error: expect.stringMatching(/is full/) });
    expect(account.values.delete('later.format')).toBe(true);
    await syncAll(a, b);
    expect(wordsOf(b)).toEqual(['alma']);
  });
});

test('a page with a damaged first line still gives its records', async () => {
  account.values.set('page.0123456789abcdef', '["../oth\n[1,"tokenSpend","play",5]');
  await a.sync();
  expect(contentsOf(a).tokenSpends).toEqual([{ id: 'play', spentAt: 5 }]);
  expect(a.rows('SELECT line FROM keptAside')).toEqual([{ line: '["../oth' }]);
});
