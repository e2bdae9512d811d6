import { createAccount } from '../../test/iCloud.js';
import { createPhone } from '../../test/syncing.js';
import { createMemoryAccount, createMemoryStore } from './memoryStore.js';

const FORMS = {
  'in memory': {
    newAccount: createMemoryAccount,
    connect: (account) => ({ ...createMemoryStore(account), transfer() {} }),
  },
  'on iCloud': {
    newAccount: createAccount,
    connect(account) {
      const { syncStore, iCloud } = createPhone(account);
      iCloud.transfer();
      return { ...syncStore, signIn: iCloud.signIn, transfer: iCloud.transfer };
    },
  },
};

/** Everything after a cursor, however many pulls and transfers that takes. */
async function pullAll(store, since) {
  const records = [];
  let batch = { cursor: since, hasMore: true };
  while (batch.hasMore || batch.isWaiting) {
    store.transfer();
    batch = await store.pull(batch.cursor);
    records.push(...batch.records);
  }
  return { records, cursor: JSON.parse(JSON.stringify(batch.cursor)) };
}

async function send(store, records) {
  await store.push(records);
  store.transfer();
}

describe.each(Object.entries(FORMS))('a SyncStore %s', (_, { newAccount, connect }) => {
  let account, a, b;

  beforeEach(async () => {
    account = newAccount();
    [a, b] = [connect(account), connect(account)];
    await a.join();
    await b.join();
  });

  test('is unjoined until it joins, and then on', async () => {
    const store = connect(account);
    expect(await store.status()).toBe('unjoined');
    await expect(store.push(['early'])).rejects.toThrow();
    await store.join();
    expect(await store.status()).toBe('on');
  });

  test('gives another device what was pushed, letter for letter', async () => {
    const records = ['["tűzoltó 🚒"]', 'not even JSON'];
    await send(a, records);
    expect((await pullAll(b)).records).toEqual(records);
  });

  test('gives nothing after the last cursor, until more is pushed', async () => {
    await send(a, ['one']);
    const { cursor } = await pullAll(b);
    expect((await pullAll(b, cursor)).records).toEqual([]);
    await send(a, ['two']);
    expect((await pullAll(b, cursor)).records).toContain('two');
  });

  test('gives the same again for a cursor that was not saved', async () => {
    await send(a, ['one']);
    await pullAll(b);
    expect((await pullAll(b)).records).toEqual(['one']);
  });

  test('carries a long history whole', async () => {
    const records = Array.from({ length: 3000 }, (_, index) => `${index}`.padEnd(100, 'ő'));
    for (let at = 0; at < records.length; at += 100) await send(a, records.slice(at, at + 100));
    expect((await pullAll(b)).records.sort()).toEqual(records.sort());
  });

  test('keeps both sides of pushes that cross', async () => {
    await a.push(['from a']);
    await b.push(['from b']);
    [a, b].forEach((store) => store.transfer());
    expect((await pullAll(a)).records).toContain('from b');
    expect((await pullAll(b)).records).toContain('from a');
  });

  test('tells its subscribers of a push, until they stop', async () => {
    const listener = jest.fn();
    const stop = b.subscribe(listener);
    await send(a, ['one']);
    listener.mockClear();
    await send(a, ['two']);
    b.transfer();
    expect(listener).toHaveBeenCalledTimes(1);
    stop();
    await send(a, ['three']);
    b.transfer();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is off while signed out, and on again in the same account', async () => {
    await send(a, ['one']);
    a.signIn(null);
    expect(await a.status()).toBe('off');
    await expect(a.push(['two'])).rejects.toThrow();
    await expect(a.pull()).rejects.toThrow();
    a.signIn(account);
    a.transfer();
    expect(await a.status()).toBe('on');
  });

  test('exchanges nothing with a different account until it joins that one', async () => {
    await send(a, ['for the first']);
    const other = newAccount();
    const stranger = connect(other);
    await stranger.join();
    a.signIn(other);
    a.transfer();
    expect(await a.status()).toBe('otherAccount');
    await expect(a.push(['too soon'])).rejects.toThrow();
    await expect(a.pull()).rejects.toThrow();
    await a.join();
    await send(a, ['for the second']);
    expect((await pullAll(stranger)).records).toEqual(['for the second']);
  });
});
