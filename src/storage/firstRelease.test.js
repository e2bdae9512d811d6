import settings from '../../test/fixtures/settings-1.0.json' with { type: 'json' };
import { settingsStorageOf } from '../../test/releases.js';
import { storeOn } from '../../test/sqlite.js';
import { readDownloads } from './downloads.js';
import { adoptFirstRelease } from './firstRelease.js';
import { loadPreferences } from './preferences.js';
import { followWords, readProposals, withdrawProposal } from './proposals.js';
import { saveWord } from './words.js';

const [{ wordKey, createdAt, ...proposal }] = settings.proposals;

function oldDevice() {
  const [storage, store] = [settingsStorageOf('1.0'), storeOn()];
  return {
    storage,
    store,
    start: async () => adoptFirstRelease(store, await loadPreferences(storage)),
  };
}

test('proposals and downloaded sections move whole from the settings to the database', async () => {
  const { storage, store, start } = oldDevice();
  await start();
  expect(await store.read(readProposals)).toMatchObject([
    { ...proposal, createdAt: Date.parse(createdAt) },
  ]);
  expect(await store.read(readDownloads)).toMatchObject(settings.sectionDownload.sections);
  const preferences = await loadPreferences(storage);
  expect([preferences.get('proposals'), preferences.get('sectionDownload').sections]).toEqual([
    [],
    [],
  ]);
});

test('a move that was cut short brings back nothing that has been withdrawn since', async () => {
  const { storage, store, start } = oldDevice();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(start()).rejects.toThrow('disk full');
  await store.write(withdrawProposal, proposal.id);
  await start();
  expect(await store.read(readProposals)).toEqual([]);
});

test('a queued proposal finds its word, and follows it from then on', async () => {
  const { store, start } = oldDevice();
  const { id } = await store.write(saveWord, { hu: 'Szervusz', en: 'hello' });
  await start();
  await store.write(saveWord, { id, en: 'hi' });
  await store.write(followWords);
  expect(await store.read(readProposals)).toMatchObject([{ hu: 'Szervusz', en: 'hi' }]);
});

test('a word with an invisible character is found as a duplicate', async () => {
  const { store, start } = oldDevice();
  await store.write(saveWord, { hu: 'al\u200dma', en: 'apple' });
  await store.write((tx) => tx.run('UPDATE words SET pairKey = hu || char(10) || en'));
  await start();
  expect(await store.write(saveWord, { hu: 'alma', en: 'apple' })).toBeNull();
});
