import {
  addWord,
  createPhone,
  manyAttempts,
  syncAll,
  twoPhones,
  wordsOf,
} from '../../test/syncing.js';
import { saveRecords } from '../storage/records.js';

const never = () => new Promise(() => {});
const stateOf = (phone) => phone.syncer.getState();
const failedWith = (reason) => ({ status: 'failed', error: expect.stringMatching(reason) });

let account, a, b;

async function syncPatiently(phone) {
  const round = phone.sync();
  await jest.advanceTimersByTimeAsync(30_000);
  await round;
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ account, a, b } = await twoPhones());
});

test.each([
  ...['isCloudAvailable', 'listFiles', 'createFile'],
  ...['kvGetAllItems', 'kvSetItem', 'kvRemoveItem', 'kvSync'],
])('a %s that never returns is reported, and the next round works', async (call) => {
  await addWord(a, 'alma');
  await a.write(saveRecords, 'attempt', manyAttempts(400));
  a.iCloud.beforeCall = (name) => name === call && never();
  await syncPatiently(a);
  expect(stateOf(a)).toMatchObject(failedWith(/not answering/));
  a.iCloud.beforeCall = () => {};
  await syncAll(a, b);
  expect([stateOf(a).status, wordsOf(b)]).toEqual(['on', ['alma']]);
});

test('a file whose reading never returns is reported, and then holds up nothing', async () => {
  await a.write(saveRecords, 'attempt', manyAttempts(400));
  await a.sync();
  await b.sync();
  b.iCloud.beforeCall = (name) => name === 'readFile' && never();
  await addWord(b, 'alma');
  await syncPatiently(b);
  expect(stateOf(b)).toMatchObject(failedWith(/not answering/));
  await syncAll(b, a);
  expect(stateOf(b)).toMatchObject({ status: 'on', isWaiting: true });
  expect(wordsOf(a)).toEqual(['alma']);
});

test('a failed synchronize() is reported until one succeeds', async () => {
  a.iCloud.canSynchronize = false;
  await a.syncer.sync();
  await a.syncer.check();
  expect(stateOf(a)).toMatchObject(failedWith(/would not take/));
  a.iCloud.canSynchronize = true;
  await a.syncer.check();
  expect(stateOf(a).status).toBe('on');
});

test('a quota violation is reported for as long as uploads are refused, and loses nothing', async () => {
  // The phone has not heard of this value, so only the server refuses.
  const unheard = { values: () => false };
  account.values.set('later.format', 'x'.repeat(1024 * 1024));
  await addWord(a, 'alma');
  await a.syncer.sync();
  for (let round = 0; round < 8; round++) {
    a.iCloud.upload();
    a.iCloud.download(unheard);
    await a.syncer.check();
    expect(stateOf(a)).toMatchObject(failedWith(/is full/));
    a.time += 30_000;
  }

  account.values.delete('later.format');
  for (let round = 0; round < 3; round++) {
    a.time += 60_000;
    await a.sync();
  }
  const fresh = createPhone(account);
  await fresh.sync();
  expect([stateOf(a).status, wordsOf(fresh)]).toEqual(['on', ['alma']]);
});
