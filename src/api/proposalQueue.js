import {
  followWords,
  noteAnswers,
  noteDelay,
  noteRefusal,
  readContributorIds,
  readProposals,
  readQueued,
} from '../storage/proposals.js';
import { coalesced, takeTurns } from '../storage/turns.js';
import { ApiError } from './ApiError.js';

async function nextToSend(tx, isDue) {
  await followWords(tx);
  return (await readQueued(tx)).find(isDue);
}

/** Keeps the stored proposals in step with the server. Both actions throw if it is out of reach. */
export function createProposalQueue(api, store) {
  const inTurn = takeTurns();

  // One that looked queued when it was edited or withdrawn may have arrived, with its answer lost.
  async function learn(answers) {
    for (const givenUp of await store.write(noteAnswers, answers)) await api.withdraw(givenUp);
  }

  async function send(proposal) {
    try {
      await learn([await api.submit(proposal)]);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isRefusal) return store.write(noteRefusal, proposal.id, error.message);
      await store.write(noteDelay, error.message);
      // A 500 may be this proposal's own fault, and must not hold up those behind it.
      if (error.status !== 500) throw error;
    }
  }

  async function sendQueued(isWanted) {
    const tried = new Set();
    const isDue = (proposal) => !tried.has(proposal.id) && isWanted(proposal);
    for (let next; (next = await store.write(nextToSend, isDue)); tried.add(next.id))
      await send(next);
  }

  async function readOutcomes(contributorId, after) {
    const { proposals, next } = await api.outcomes({ contributorId, after });
    return next ? [...proposals, ...(await readOutcomes(contributorId, next))] : proposals;
  }

  async function catchUp() {
    await sendQueued(() => true);
    const contributorIds = await store.read(readContributorIds);
    const answers = (await Promise.all(contributorIds.map((id) => readOutcomes(id)))).flat();
    await learn(answers);

    // A server that was restored from a backup, or started empty, is offered what it has lost.
    const held = new Set(answers.map(({ id }) => id));
    for (const proposal of await store.read(readProposals)) {
      if (!held.has(proposal.id) && ['pending', 'approved'].includes(proposal.status))
        await send(proposal);
    }
  }

  return {
    /** Sends what the server has not answered yet, with one call each. */
    sendNew: coalesced(() => sendQueued(({ isRefused }) => !isRefused), inTurn),
    /** Sends all that is queued, and learns what has become of the rest. */
    catchUp: coalesced(catchUp, inTurn),
  };
}
