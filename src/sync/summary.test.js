import { playSession } from '../../test/history.js';
import { bytesUsed, createAccount } from '../../test/iCloud.js';
import { addThreeYears } from '../../test/longLearner.js';
import {
  addWord,
  answer,
  contentsOf,
  createPhone,
  progressOf,
  restoreFrom,
  syncAll,
  wordsOf,
} from '../../test/syncing.js';
import { readWeights, resetHistory } from '../storage/attempts.js';
import { saveRecords } from '../storage/records.js';
import { readAllLines, restoreLines } from './restore.js';
import { TIER_NAMES } from './summary.js';

const stateOf = (phone) => phone.syncer.getState();
const weightsOf = (phone) => phone.store.read(readWeights);
const countOf = (phone, table) => phone.rows(`SELECT count(*) AS n FROM ${table}`)[0].n;

async function learnerWith(amounts) {
  const phone = createPhone(null);
  await phone.write(addThreeYears, amounts);
  return phone;
}

/** The learner's phone on an account whose files never arrive, and a new phone there. */
async function withoutFiles(learner, limits) {
  const account = createAccount({ deliversFiles: false });
  const [old, fresh] = [
    restoreFrom(learner, account, { limits }),
    createPhone(account, { limits }),
  ];
  await old.sync();
  await fresh.sync();
  return { account, old, fresh };
}

test('with no file, a new phone gets the progress of 3,000 words and three years', async () => {
  const { account, old, fresh } = await withoutFiles(
    await learnerWith({ words: 3000, answers: 22_000 }),
  );
  const progress = await progressOf(old);
  expect(progress.streak.current).toBeGreaterThan(1000);
  expect(await progressOf(fresh)).toEqual(progress);
  expect((await weightsOf(old)).size).toBeGreaterThan(2500);
  expect(await weightsOf(fresh)).toEqual(await weightsOf(old));
  expect(countOf(fresh, 'attempts')).toBeLessThan(2000);
  expect(stateOf(fresh)).toMatchObject({ status: 'on', isWaiting: true, missing: [] });
  expect(bytesUsed(account.values)).toBeLessThan(800_000);
});

describe('a smaller learner whose files do not arrive', () => {
  const FEW_ANSWERS = { sizes: { part: 500, lessonRuns: 1000, sessions: 3, answers: 10 } };
  let learner;

  beforeAll(async () => {
    learner = await learnerWith({ words: 200, answers: 3000 });
  });

  test('past what fits, the last in order gives way first, and the state names it', async () => {
    const firstMissing = new Set();
    for (const summaryBytes of [5000, 30_000, 52_000, 62_000, 76_000]) {
      const { old, fresh } = await withoutFiles(learner, { summaryBytes, ...FEW_ANSWERS });
      const { missing } = stateOf(fresh);
      expect(missing).toEqual(TIER_NAMES.slice(TIER_NAMES.indexOf(missing[0])));
      const [wanted, got] = [await progressOf(old), await progressOf(fresh)];
      const whole = Object.keys(wanted).filter((tier) => !missing.includes(tier));
      whole.forEach((tier) => expect(got[tier]).toEqual(wanted[tier]));
      firstMissing.add(missing[0]);
    }
    expect([...firstMissing]).toEqual(['words', 'cards', 'lessons', 'streak', 'mistakes']);
  });

  test('tallies count on with new answers, and give way to the files with none counted twice', async () => {
    const { account, old, fresh } = await withoutFiles(learner, FEW_ANSWERS);
    const [[key, weight]] = await weightsOf(old);
    fresh.time -= 4 * 365 * 86_400_000;
    await answer(fresh, key);
    await syncAll(fresh, old);
    expect((await weightsOf(fresh)).get(key)).toBeGreaterThanOrEqual(weight + 2);
    expect(await weightsOf(fresh)).toEqual(await weightsOf(old));

    account.deliversFiles = true;
    await syncAll(fresh, old);
    expect(contentsOf(fresh)).toEqual(contentsOf(old));
    expect(stateOf(fresh)).toMatchObject({ isWaiting: false, missing: [] });
  });

  test('a phone that has only the summary hands it on to the next', async () => {
    const { account, old, fresh } = await withoutFiles(learner, { ...FEW_ANSWERS, pageBytes: 500 });
    for (const phone of [old, fresh]) {
      await phone.write(saveRecords, 'tokenSpend', [{ id: 'play', spentAt: old.time }]);
    }
    for (let count = 0; count < 10; count++) await answer(fresh, `new ${count}`, true);
    const heads = () => [...account.values.keys()].filter((key) => key.startsWith('summary.'));
    const [before] = heads();
    await fresh.sync();
    expect(heads()).toEqual([expect.not.stringMatching(before)]);
    const third = createPhone(account);
    await third.sync();
    expect(await progressOf(third)).toEqual(await progressOf(old));
    expect(await weightsOf(third)).toEqual(await weightsOf(old));
    expect(stateOf(third)).toMatchObject({ isWaiting: true, missing: [] });
  });

  test('a reset clears the tallies for good, and a backup brings them back', async () => {
    const { old, fresh } = await withoutFiles(learner, FEW_ANSWERS);
    const [weights, backup] = [await weightsOf(fresh), await fresh.store.read(readAllLines)];
    await old.write(resetHistory);
    await syncAll(old, fresh);
    await fresh.write((tx) => tx.run(`DELETE FROM meta WHERE name = 'syncCursor'`));
    await fresh.sync();
    expect((await weightsOf(fresh)).size).toBe(0);
    await restoreLines(fresh.store, backup);
    expect(await weightsOf(fresh)).toEqual(weights);
  });

  test('a summary that has only partly arrived is not reported as whole', async () => {
    const { account } = await withoutFiles(learner);
    account.values.delete([...account.values.keys()].find((key) => key.startsWith('part.')));
    const next = createPhone(account);
    await next.sync();
    expect(stateOf(next).missing).toEqual(TIER_NAMES);
  });

  test('two summaries written at once, too large together, become one with both', async () => {
    const account = createAccount({ deliversFiles: false });
    const limits = { summaryBytes: 120_000, ...FEW_ANSWERS };
    const phones = [0, 1].map(() => restoreFrom(learner, account, { limits }));
    for (const [index, phone] of phones.entries()) {
      await addWord(phone, `szó ${index}`);
      phone.iCloud.download();
      await phone.syncer.sync();
    }
    await syncAll(...phones);
    await addWord(phones[0], 'alma');
    await syncAll(...phones);
    expect(bytesUsed(account.values)).toBeLessThan(120_000 + 2 * 48_000);
    const next = createPhone(account);
    await next.sync();
    expect(wordsOf(next)).toEqual(expect.arrayContaining(['alma', 'szó 0', 'szó 1']));
    expect(wordsOf(next)).toHaveLength(203);
  });
});

test.each([0, 1, 5, 10])(
  'a balance of %i tokens survives when few sessions are sent',
  async (tokens) => {
    const learner = await learnerWith({ words: 0, answers: 1000 });
    const spentAt = learner.time;
    const plays = Array.from({ length: 20 }, (_, index) => ({ id: `play ${index}`, spentAt }));
    await learner.write(saveRecords, 'tokenSpend', plays);
    for (let pass = 1; pass <= tokens; pass++)
      await playSession(learner.db, { at: spentAt + pass });
    const sizes = { part: 500, lessonRuns: 0, sessions: 0, answers: 0 };
    const { fresh } = await withoutFiles(learner, { sizes, pageBytes: 300 });
    expect((await progressOf(fresh)).tokens).toBe(tokens);
  },
);
