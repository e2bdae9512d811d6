import { storeOn } from '../../test/sqlite.js';
import { saveRecords } from './records.js';
import { remembered } from './remembered.js';

const spend = (tx, id) => saveRecords(tx, 'tokenSpend', [{ id, spentAt: 1 }]);

async function countSpends(tx, { from }) {
  return (await tx.first('SELECT count(*) AS count FROM tokenSpends WHERE id >= ?', from)).count;
}

test('a query runs again only for other values or after a row has changed', async () => {
  const store = storeOn();
  const query = jest.fn(countSpends);
  const count = (from) => store.read(remembered(query), { from });
  await store.write(spend, 'a');
  expect([await count('a'), await count('a')]).toEqual([1, 1]);
  await store.write((tx) => tx.run('DELETE FROM bests'));
  expect([await count('b'), await count('a')]).toEqual([0, 1]);
  expect(query).toHaveBeenCalledTimes(2);
  await store.write(spend, 'b');
  expect(await count('b')).toBe(1);
});

test('a write sees its own changes, and what it saw is forgotten if it fails', async () => {
  const store = storeOn();
  const count = (tx) => remembered(countSpends)(tx, { from: '' });
  const seen = [];
  async function failing(tx) {
    seen.push(await count(tx));
    await spend(tx, 'a');
    seen.push(await count(tx));
    throw new Error('disk full');
  }
  await expect(store.write(failing)).rejects.toThrow('disk full');
  expect([...seen, await store.read(count)]).toEqual([0, 1, 0]);
});
