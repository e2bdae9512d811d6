import settings from '../../test/fixtures/settings-1.0.json' with { type: 'json' };
import { playSession } from '../../test/history.js';
import { memoryStorage } from '../../test/memoryStorage.js';
import { databaseOf } from '../../test/releases.js';
import { openSqlite, storeOn } from '../../test/sqlite.js';
import { readWeights, resetHistory } from '../storage/attempts.js';
import { readBests } from '../storage/bests.js';
import { adoptFirstRelease } from '../storage/firstRelease.js';
import { loadPreferences } from '../storage/preferences.js';
import { readProposals } from '../storage/proposals.js';
import { readDrillScores } from '../storage/sessions.js';
import { eraseStory, readStory, saveFacts, saveRewrite } from '../storage/story.js';
import { readAllLines } from '../sync/restore.js';
import { makeBackup, restoreBackup } from './backup.js';
import { readBackupFile } from './backupFile.js';

async function deviceWith(values = {}, db = openSqlite()) {
  const preferences = await loadPreferences(memoryStorage());
  for (const [name, value] of Object.entries(values)) await preferences.set(name, value);
  const store = storeOn(db);
  await adoptFirstRelease(store, preferences);
  return { db, store, preferences };
}

const backupOf = async (device) =>
  readBackupFile(new Blob((await makeBackup(device, Date.now())).pieces));

test('all that release 1.0 stored reaches a new device', async () => {
  const db = databaseOf('1.0');
  const [old, fresh] = [await deviceWith(settings, db), await deviceWith()];
  const backup = await backupOf(old);
  expect(backup.contents).toEqual({
    words: 2,
    cards: 2,
    answers: 3,
    lessons: 1,
    days: 2,
    hasStory: false,
  });
  await restoreBackup(fresh, backup);
  expect(await fresh.store.read(readAllLines)).toEqual(await old.store.read(readAllLines));
  expect(await fresh.store.read(readWeights)).toEqual(await old.store.read(readWeights));
  expect(await fresh.store.read(readBests)).toEqual(settings.gameBests);
  expect(await fresh.store.read(readProposals)).toMatchObject([
    { hu: 'szervusz', status: 'queued' },
  ]);
  for (const name of ['settings', 'drillSetup', 'recentLookups']) {
    expect(fresh.preferences.get(name)).toMatchObject(settings[name]);
  }
});

test('My story merges field by field, comes back once erased, and is never queued for sync', async () => {
  const [old, here] = [await deviceWith(), await deviceWith()];
  await old.store.write(saveFacts, { 'me.familyName': 'Kiss', 'me.born': { year: '1985' } });
  await old.store.write(saveRewrite, 'job', { text: 'Pék vagyok.', basis: '' });
  const [backup, story] = [await backupOf(old), await old.store.read(readStory)];
  expect(backup.contents.hasStory).toBe(true);

  await here.store.write(saveFacts, { 'me.givenNames': 'Anna' });
  await restoreBackup(here, backup);
  expect((await here.store.read(readStory)).values).toEqual({
    ...story.values,
    'me.givenNames': 'Anna',
  });
  await old.store.write(eraseStory);
  await restoreBackup(old, backup);
  expect(await old.store.read(readStory)).toEqual(story);
  for (const { db } of [old, here])
    expect(db.sqlite.prepare('SELECT * FROM outbox').all()).toEqual([]);
});

test('settings and bests merge: what was changed here stays, and twice is the same as once', async () => {
  const backup = await backupOf(
    await deviceWith({
      settings: { owl: true, dailyGoal: 30 },
      gameBests: { pairs: 240, scramble: 10 },
      recentLookups: ['olvas', 'ír'],
    }),
  );
  const here = await deviceWith({
    settings: { dailyGoal: 50 },
    gameBests: { pairs: 100, scramble: 90 },
    recentLookups: ['ír', 'ad'],
  });
  for (let time = 0; time < 2; time++) {
    await restoreBackup(here, backup);
    expect(here.preferences.get('settings')).toMatchObject({ owl: true, dailyGoal: 50 });
    expect(await here.store.read(readBests)).toEqual({ pairs: 240, scramble: 90 });
    expect(here.preferences.get('recentLookups')).toEqual(['ír', 'ad', 'olvas']);
  }
});

test('being a curator, and leave to use an online voice, stay on their device', async () => {
  const curator = await deviceWith({ settings: { isCurator: true, mayUseOnlineVoice: true } });
  const backup = await backupOf(curator);
  expect(backup.preferences.settings).toMatchObject({ isCurator: false, mayUseOnlineVoice: false });
  await restoreBackup(curator, backup);
  expect(curator.preferences.get('settings').isCurator).toBe(true);
});

test('drill scores that were reset after the backup come back with their answers', async () => {
  const device = await deviceWith();
  await playSession(device.db, { at: Date.now() - 1000 });
  const backup = await backupOf(device);
  await device.store.write(resetHistory);
  await restoreBackup(device, backup);
  expect(await device.store.read(readDrillScores)).toEqual({
    harmony: { runs: 1, meanScore: 100 },
  });
});
