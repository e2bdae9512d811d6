import { pairKey } from '../learning/wordRules.js';
import { takeTurns } from '../storage/turns.js';
import { ApiError } from './ApiError.js';
import { failures } from './protocol.js';

const isSameOffer = (a, b) => a.sectionId === b.sectionId && pairKey(a) === pairKey(b);

/**
 * A contributor's proposals, oldest first. Each is saved as `queued` before it is sent, and then
 * takes the server's status. A queued one has the `reason` why it waits, and `isRefused` if the
 * server objects to it. `wordKey` ties it to the word that it came from, through later edits.
 */
export function createProposalQueue({ api, saved, save, newId, now }) {
  let proposals = saved;
  const saveInTurn = takeTurns();
  const sendInTurn = takeTurns();
  let nextRound = null;

  // One change at a time, so that each starts from what the one before it saved.
  const change = (edit) =>
    saveInTurn(async () => {
      const edited = edit(proposals);
      if (JSON.stringify(edited) === JSON.stringify(proposals)) return;
      await save(edited);
      proposals = edited;
    });

  const update = (isMeant, fields) =>
    change((all) => all.map((one) => (isMeant(one) ? { ...one, ...fields } : one)));

  /** Resolves to false when the server is out of reach, so that the rest need not be tried. */
  async function send(proposal) {
    const isThis = ({ id }) => id === proposal.id;
    try {
      if (!api) throw failures.noServer();
      const { status } = await api.submit(proposal);
      await update(isThis, { status, reason: null, isRefused: false });
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const reason = error.message;
      if (error.isRefusal) await update(isThis, { status: 'queued', reason, isRefused: true });
      else await update((one) => one.status === 'queued' && !one.isRefused, { reason });
      // A 500 may be this proposal's own fault, and must not hold up those behind it.
      return error.isRefusal || error.status === 500;
    }
  }

  async function sendRound() {
    const having = (status) => proposals.filter((proposal) => proposal.status === status);
    // Posting a pending proposal again is how its outcome is learnt.
    for (const proposal of [...having('queued'), ...having('pending')]) {
      const isWithdrawn = !proposals.some(({ id }) => id === proposal.id);
      if (!isWithdrawn && !(await send(proposal))) return;
    }
  }

  function withOffer(all, { contributorId, sectionId, hu, en, wordKey = pairKey({ hu, en }) }) {
    const offer = { contributorId, sectionId, hu, en, wordKey };
    if (all.some((other) => isSameOffer(other, offer))) return all;
    const state = { status: 'queued', reason: null, isRefused: false };
    return [...all, { id: newId(), ...offer, ...state, createdAt: new Date(now()).toISOString() }];
  }

  const without = (all, id) => all.filter((proposal) => proposal.id !== id);

  return {
    add: (offer) => change((all) => withOffer(all, offer)),
    withdraw: (id) => change((all) => without(all, id)),
    /** The server never changes the text under an id, so the edited proposal gets a new one. */
    revise: (proposal, fields) =>
      change((all) => withOffer(without(all, proposal.id), { ...proposal, ...fields })),
    /** Sends all that is undecided. Calls made during a round share one more round after it. */
    sendAll() {
      nextRound ??= sendInTurn(() => {
        nextRound = null;
        return sendRound();
      });
      return nextRound;
    },
  };
}
