import settings from '../../test/fixtures/settings-2.0.json' with { type: 'json' };
import { memoryStorage } from '../../test/memoryStorage.js';
import { accountOf, databaseOf, fixture, settingsStorageOf } from '../../test/releases.js';
import { storeOn } from '../../test/sqlite.js';
import { contentsOf, createPhone, progressOf, syncAll } from '../../test/syncing.js';
import { readWeights } from '../storage/attempts.js';
import { readBests } from '../storage/bests.js';
import { readDownloads } from '../storage/downloads.js';
import { readMarks } from '../storage/interviewMarks.js';
import { readLists } from '../storage/lists.js';
import { readPastedTexts } from '../storage/pastedTexts.js';
import { loadPreferences } from '../storage/preferences.js';
import { readProposals } from '../storage/proposals.js';
import { countDue } from '../storage/review.js';
import { readLessonScores, readStreak } from '../storage/sessions.js';
import { readStory } from '../storage/story.js';
import { readAside } from '../storage/study.js';
import { decode } from '../sync/format.js';
import { readAllLines } from '../sync/restore.js';
import { restoreBackup } from './backup.js';
import { readBackupFile } from './backupFile.js';

// The fixtures of release 2.0 are all of one learner, on this day.
const TODAY = '2027-01-16';

const readBackup = () => readBackupFile(new Blob([fixture('backup-2.0.jsonl')]));

const LEARNER = {
  streak: { current: 2, gameTokens: 1 },
  lessons: {
    vowels: { bestScore: 100, passed: true, passedInFirstRelease: false },
    'placement:everyday-things': { runs: 1 },
  },
  weights: { 'conj:olvas:past:def:3sg': 3, 'decl:ház:inessive:sg': 4 },
  due: 2,
  aside: [{ hu: 'hűtő' }],
  lists: [{ title: 'Week 1' }],
  bests: { pairs: 240, harmonySortUntimed: 29 },
  texts: [{ opening: 'Jó napot!\nA házban lakom.' }],
  proposals: [{ hu: 'tűzoltó', status: 'queued' }],
  story: {
    values: { 'me.familyName': 'Kiss', 'me.born': { year: '1985' } },
    rewrites: { job: { text: 'Pék vagyok.' } },
  },
  marks: { job: { mark: 'done', markedOn: TODAY, intervalDays: 3 } },
};

const readLearner = async (tx) => ({
  streak: await readStreak(tx, TODAY),
  lessons: await readLessonScores(tx),
  weights: Object.fromEntries(await readWeights(tx)),
  due: await countDue(tx, { today: TODAY, newPerDay: 10 }),
  aside: await readAside(tx),
  lists: await readLists(tx),
  bests: await readBests(tx),
  texts: await readPastedTexts(tx),
  proposals: await readProposals(tx),
  story: await readStory(tx),
  marks: await readMarks(tx),
});

describe('what release 2.0 wrote', () => {
  test('the database opens with every record that it held', async () => {
    const store = storeOn(databaseOf('2.0'));
    expect(await store.read(readLearner)).toMatchObject(LEARNER);
    expect(await store.read(readAllLines)).toEqual((await readBackup()).lines);
    expect(await store.read(readDownloads)).toMatchObject([{ words: [{ hu: 'körte' }] }]);
  });

  test('no setting falls back to its default', async () => {
    const preferences = await loadPreferences(settingsStorageOf('2.0'));
    const read = Object.keys(settings).map((name) => [name, preferences.get(name)]);
    expect(Object.fromEntries(read)).toMatchObject(settings);
  });

  test('the backup restores all its types of record, and the settings', async () => {
    const [store, preferences] = [storeOn(), await loadPreferences(memoryStorage())];
    const backup = await readBackup();
    expect(new Set(backup.lines.map((line) => decode(line).type)).size).toBe(19);
    await restoreBackup({ store, preferences }, backup);
    expect(await store.read(readLearner)).toMatchObject(LEARNER);
    expect(await store.read(readAllLines)).toEqual(backup.lines);
    expect(preferences.get('settings')).toMatchObject({ appearance: 'dark', newCardsPerDay: 10 });
    for (const name of ['aim', 'drillSetup', 'vocabWay', 'recentLookups', 'wordLevel']) {
      expect([name, preferences.get(name)]).toMatchObject([name, settings[name]]);
    }
  });

  test('a fresh install gets from iCloud all that an updated phone has synced', async () => {
    const account = accountOf('2.0');
    const [fresh, updated] = [
      createPhone(account),
      createPhone(account, { db: databaseOf('2.0') }),
    ];
    await syncAll(fresh);
    // A tally stays on its device, and so does the weight that comes of it.
    const { questionStats, ...records } = contentsOf(fresh);
    expect(contentsOf(updated)).toMatchObject(records);
    expect(questionStats).toContainEqual(expect.objectContaining({ weight: 3 }));
    await syncAll(updated);
    for (const { syncer } of [fresh, updated]) {
      expect(syncer.getState()).toMatchObject({ status: 'on', keptAside: 0, isWaiting: false });
    }
  });

  test('the summary gives the progress where no file arrives', async () => {
    const fresh = createPhone(accountOf('2.0', { deliversFiles: false }));
    const old = createPhone(null, { db: databaseOf('2.0') });
    await syncAll(fresh);
    expect(await progressOf(fresh, TODAY)).toEqual(await progressOf(old, TODAY));
  });
});
