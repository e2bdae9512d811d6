import { pairKey } from '../learning/wordRules.js';
import { getRecord, getRecords, recordFrom, saveRecords } from './records.js';
import { MERGES } from './twins.js';

// A proposal is saved as `queued` before it is sent, and then takes the server's status. A queued
// one has the `reason` why it waits, and `isRefused` if the server objects to it. `wordId` is the
// word that it came from, and `wordText` what that word said at the time.

const JOINED = 'proposals LEFT JOIN words ON words.id = wordId';
// Deleting a word only hides its queued proposal, so that Undo brings back both.
const WANTED = `NOT proposals.deleted AND NOT (status = 'queued' AND words.deleted IS 1)`;

export const textOf = ({ hu, en }) => `${hu}\n${en}`;

async function readWhere(tx, clause, ...values) {
  const rows = await tx.all(
    `SELECT proposals.* FROM ${JOINED} WHERE ${clause} ORDER BY proposals.createdAt, proposals.rowid`,
    ...values,
  );
  return rows.map((row) => recordFrom('proposal', row));
}

/** Those that are neither withdrawn nor gone with their word, oldest first. */
export const readProposals = (tx) => readWhere(tx, WANTED);
export const readQueued = (tx) => readWhere(tx, `${WANTED} AND status = 'queued'`);

export async function readContributorIds(tx) {
  const rows = await tx.all('SELECT DISTINCT contributorId FROM proposals');
  return rows.map((row) => row.contributorId);
}

async function update(tx, proposals, fieldsFor) {
  const changed = proposals.flatMap((proposal) => {
    const fields = fieldsFor(proposal);
    const isSame = Object.keys(fields).every((name) => fields[name] === proposal[name]);
    return isSame ? [] : [{ ...proposal, ...fields }];
  });
  if (changed.length > 0) await saveRecords(tx, 'proposal', changed);
}

const remove = (tx, proposals) => update(tx, proposals, () => ({ deleted: true }));

async function readTwins(tx, offer) {
  const inSection = await readWhere(tx, `${WANTED} AND proposals.sectionId = ?`, offer.sectionId);
  return inSection.filter((other) => other.id !== offer.id && pairKey(other) === pairKey(offer));
}

const isUndecided = ({ status }) => status === 'queued' || status === 'pending';

/** Queues an offer in place of any decided one like it. Gives false if one still awaits its answer. */
async function enqueue(tx, offer) {
  const twins = await readTwins(tx, offer);
  if (twins.some(isUndecided)) return false;
  await remove(tx, twins);
  const state = { status: 'queued', reason: null, isRefused: false, deleted: false };
  await saveRecords(tx, 'proposal', [{ createdAt: tx.now(), ...offer, ...state, id: tx.newId() }]);
  return true;
}

/** Offers an own word to a section. */
export async function addProposal(tx, { wordId, sectionId, contributorId }) {
  const { hu, en } = await getRecord(tx, 'word', wordId);
  return enqueue(tx, { contributorId, sectionId, hu, en, wordId, wordText: textOf({ hu, en }) });
}

/** A contributor cannot change the text under an id, so the edited proposal gets a new one. */
export async function reviseProposal(tx, id, fields) {
  const proposal = await getRecord(tx, 'proposal', id);
  const isQueued = await enqueue(tx, { ...proposal, ...fields });
  if (isQueued) await remove(tx, [proposal]);
  return isQueued;
}

export const withdrawProposal = async (tx, id) => remove(tx, [await getRecord(tx, 'proposal', id)]);

/** Has each queued proposal follow its word, whether that changed here or on another device. */
export async function followWords(tx) {
  const united = await tx.all(
    `SELECT proposals.*, intoId FROM proposals CROSS JOIN ${MERGES}
     WHERE merged.id = wordId AND NOT proposals.deleted`,
  );
  const moved = united.map((row) => ({ ...recordFrom('proposal', row), wordId: row.intoId }));
  if (moved.length > 0) await saveRecords(tx, 'proposal', moved);

  const isOutdated = `status = 'queued' AND wordText != words.hu || char(10) || words.en`;
  for (const proposal of await readWhere(tx, `${WANTED} AND ${isOutdated}`)) {
    const { hu, en } = await getRecord(tx, 'word', proposal.wordId);
    await enqueue(tx, { ...proposal, hu, en, wordText: textOf({ hu, en }) });
    await remove(tx, [proposal]);
  }
}

/** Takes over what the server says. Gives those that it holds as pending but that were given up. */
export async function noteAnswers(tx, answers) {
  const byId = new Map(answers.map((answer) => [answer.id, answer]));
  const known = [...(await getRecords(tx, 'proposal', [...byId.keys()])).values()];
  const wanted = new Set((await readProposals(tx)).map(({ id }) => id));
  const isGivenUp = ({ id }) => !wanted.has(id) && byId.get(id).status === 'pending';
  await update(
    tx,
    known.filter((proposal) => !isGivenUp(proposal)),
    ({ id }) => {
      const { status, sectionId, hu, en } = byId.get(id);
      return { status, sectionId, hu, en, reason: null, isRefused: false };
    },
  );
  return known.filter(isGivenUp);
}

/** A failure says nothing of a proposal that was sent before, so only queued ones show it. */
export async function noteRefusal(tx, id, reason) {
  const refused = (await readQueued(tx)).filter((proposal) => proposal.id === id);
  await update(tx, refused, () => ({ reason, isRefused: true }));
}

export async function noteDelay(tx, reason) {
  const waiting = (await readQueued(tx)).filter(({ isRefused }) => !isRefused);
  await update(tx, waiting, () => ({ reason }));
}
