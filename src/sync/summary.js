import { tokenBalance } from '../learning/streak.js';
import { readKeptAside } from '../storage/keptAside.js';
import { getRecords } from '../storage/records.js';
import { RECORD_TYPES, SYNCING_TYPES } from '../storage/recordTypes.js';
import { tokenEvents } from '../storage/sessions.js';
import { countAnswers } from '../storage/stats.js';
import { inBatches } from './batches.js';
import { encode } from './format.js';

// A summary is what a device needs when the log's files do not reach it. Apart from the tallies, it
// is a choice of the records themselves, so it merges as they do and nothing is counted twice.

const SIZES = { part: 500, lessonRuns: 1000, sessions: 200, answers: 1000 };

const CHOSEN_BY_NAME = [
  ...['historyReset', 'wordMerge', 'word', 'flashcard', 'cardHold'],
  ...['rating', 'attempt', 'mistake', 'session', 'tokenSpend'],
];

/** `[type, key]` for the records of a type that these clauses select. */
async function choose(tx, type, clauses = '', ...values) {
  const { table, keyField } = RECORD_TYPES[type];
  const { keys } = await tx.first(
    `SELECT json_group_array(${keyField}) AS keys FROM (SELECT * FROM ${table} ${clauses})`,
    ...values,
  );
  return JSON.parse(keys).map((key) => [type, key]);
}

const together = async (...choices) => (await Promise.all(choices)).flat();

/**
 * The fewest earlier passes or plays that make the `chosen` ones give the true number of tokens.
 * Each moves the balance by at most one, and always the same way, so some number of them must.
 */
async function balancing(tx, chosen) {
  const events = await tx.all(tokenEvents('id'));
  const balanceOf = (some) => tokenBalance(some.map((event) => event.change));
  const chosenIds = new Set(chosen.map(([, id]) => id));
  const truth = balanceOf(events);
  function gapWith(extra) {
    const added = new Set(extra);
    return truth - balanceOf(events.filter((one) => chosenIds.has(one.id) || added.has(one)));
  }
  const direction = Math.sign(gapWith([]));
  const spare = events
    .filter((one) => one.change === direction && !chosenIds.has(one.id))
    .reverse();
  let [low, high] = [0, spare.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (gapWith(spare.slice(0, middle)) * direction > 0) low = middle + 1;
    else high = middle;
  }
  return spare.slice(0, low).map(({ id }) => [direction > 0 ? 'session' : 'tokenSpend', id]);
}

const LESSON_RUNS = `WHERE kind NOT IN ('drill', 'vocab') AND endedAt IS NOT NULL`;

// A card that has left the queue does without its place in it.
const HOLDS_IN_FORCE = `WHERE reason != 'queued'
  OR wordId IN (SELECT wordId FROM flashcards WHERE NOT deleted AND lastRating IS NULL)`;

// What a summary holds, in the order in which it gets room. Each sees what is `chosen` before it.
const TIERS = {
  words: (tx) =>
    together(
      choose(tx, 'historyReset'),
      choose(tx, 'word', 'WHERE NOT deleted ORDER BY createdAt, id'),
    ),
  cards: (tx) =>
    together(
      choose(tx, 'flashcard', 'WHERE NOT deleted ORDER BY dueDate DESC, wordId'),
      choose(tx, 'cardHold', HOLDS_IN_FORCE),
    ),
  // Beside max(), SQLite gives the other columns of the row that has it.
  lessons: (tx, sizes) =>
    together(
      choose(tx, 'session', `${LESSON_RUNS} GROUP BY kind, topicId, passed HAVING max(score) >= 0`),
      choose(tx, 'session', `${LESSON_RUNS} ORDER BY endedAt DESC LIMIT ?`, sizes.lessonRuns),
    ),
  streak: (tx, _, chosen) =>
    choose(
      tx,
      'session',
      `WHERE passed GROUP BY activeDate HAVING NOT max(id IN (SELECT value FROM json_each(?)))
       ORDER BY activeDate DESC`,
      JSON.stringify(chosen.filter(([type]) => type === 'session').map(([, id]) => id)),
    ),
  async tokens(tx, sizes, chosen) {
    const latest = await together(
      choose(tx, 'session', 'WHERE endedAt ORDER BY endedAt DESC LIMIT ?', sizes.sessions),
      choose(tx, 'tokenSpend', 'ORDER BY spentAt DESC LIMIT ?', sizes.sessions),
    );
    return [...latest, ...(await balancing(tx, [...chosen, ...latest]))];
  },
  others: (tx) =>
    together(
      ...SYNCING_TYPES.filter((type) => !CHOSEN_BY_NAME.includes(type)).map((type) =>
        choose(tx, type),
      ),
    ),
  async mistakes(tx) {
    const rows = await tx.all(
      'SELECT questionKey FROM questionStats WHERE weight > 1 ORDER BY weight DESC, questionKey',
    );
    return rows.map((row) => ['answerTally', row.questionKey]);
  },
  history: async (tx, sizes) =>
    together(
      choose(tx, 'word', 'WHERE deleted ORDER BY updatedAt DESC'),
      choose(tx, 'wordMerge'),
      choose(tx, 'flashcard', 'WHERE deleted ORDER BY updatedAt DESC'),
      choose(tx, 'attempt', 'ORDER BY answeredAt DESC LIMIT ?', sizes.answers),
      choose(tx, 'mistake', 'ORDER BY answeredAt DESC LIMIT ?', sizes.answers),
      choose(tx, 'rating', 'ORDER BY ratedAt DESC LIMIT ?', sizes.answers),
      (await readKeptAside(tx, 0, sizes.answers)).map(({ line }) => [null, line]),
    ),
};

export const TIER_NAMES = Object.keys(TIERS);

async function linesFor(tx, choices) {
  const lines = [];
  for (const type of new Set(choices.map(([each]) => each))) {
    const keys = choices.filter(([each]) => each === type).map(([, key]) => key);
    if (type === null) {
      lines.push(...keys);
      continue;
    }
    const records =
      type === 'answerTally'
        ? await countAnswers(tx, keys)
        : (await getRecords(tx, type, keys)).values();
    for (const record of records) lines.push(encode({ type, record }));
  }
  return lines;
}

/**
 * Offers the summary's lines to `take`, a part at a time, until it gives false for lack of room.
 * Gives the tiers that are not there whole.
 */
export async function offerSummary(store, take, sizes = SIZES) {
  const chosen = new Map();
  for (const [index, tier] of Object.values(TIERS).entries()) {
    const choices = await store.read(tier, sizes, [...chosen.values()]);
    const fresh = choices.filter((choice) => {
      const name = choice.join(' ');
      return !chosen.has(name) && chosen.set(name, choice);
    });
    for (const part of inBatches(fresh, sizes.part)) {
      if (!take(await store.read(linesFor, part))) return TIER_NAMES.slice(index);
    }
  }
  return [];
}
