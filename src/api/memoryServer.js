import { pairKey } from '../learning/wordRules.js';
import { ApiError } from './ApiError.js';
import {
  curatorView,
  failures,
  pageOf,
  publicView,
  readId,
  readPageQuery,
  readProposal,
  readSince,
  TIMEOUT_MS,
} from './protocol.js';

const wordOf = ({ id, hu, en }) => ({ id, hu, en });
const holds = (section, word) => section.words.some((other) => pairKey(other) === pairKey(word));
const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * A stand-in for the client and its server, for tests. `behave({ delayMs, fail, refuse })` makes
 * later calls slow, unreachable, or answered with the status `refuse`; `behave()` mends it.
 */
export function createMemoryServer({ sections: bundled, curatorCode }) {
  const proposals = new Map();
  const sections = new Map(
    bundled.map(({ id, title, words }) => [
      id,
      { id, title, version: 1, words: words.map(wordOf) },
    ]),
  );
  let revision = 1;
  let behaviour = {};

  const overNetwork =
    (handle) =>
    async (...parameters) => {
      const { delayMs = 0, fail, refuse } = behaviour;
      if (fail) throw failures.unreachable();
      if (delayMs > 0) await wait(Math.min(delayMs, TIMEOUT_MS));
      if (delayMs > TIMEOUT_MS) throw failures.tooSlow();
      if (refuse) throw new ApiError(refuse, `The server answered ${refuse}`);
      return handle(...parameters);
    };

  const forCurator = (handle) =>
    overNetwork((code, parameter) => {
      if (!curatorCode || code !== curatorCode) throw failures.notAuthorised();
      return handle(parameter);
    });

  function submit(body) {
    const proposal = readProposal(body);
    if (!proposals.has(proposal.id)) {
      const section = sections.get(proposal.sectionId);
      if (!section) throw failures.unknownSection(proposal.sectionId);
      if (holds(section, proposal)) throw failures.duplicate();
      const stamps = { position: proposals.size + 1, createdAt: new Date().toISOString() };
      proposals.set(proposal.id, { ...proposal, ...stamps, status: 'pending' });
    }
    const stored = proposals.get(proposal.id);
    if (stored.contributorId !== proposal.contributorId) throw failures.idTaken();
    return publicView(stored);
  }

  function list(query = {}) {
    const { status, after, limit } = readPageQuery(query);
    const rows = [...proposals.values()];
    return pageOf(
      rows.filter((row) => row.status === status && row.position > after),
      limit,
    );
  }

  function decide(id, status) {
    const proposal = proposals.get(readId(id));
    if (!proposal) throw failures.unknownProposal();
    if (proposal.status === 'pending') proposal.status = status;
    if (proposal.status !== status) throw failures.alreadyDecided(proposal.status);
    const section = sections.get(proposal.sectionId);
    if (status === 'approved' && !holds(section, proposal)) {
      revision += 1;
      const words = [...section.words, { ...wordOf(proposal), id: crypto.randomUUID() }];
      sections.set(section.id, { ...section, version: revision, words });
    }
    return curatorView(proposal);
  }

  function sectionsSince(version) {
    const since = readSince(version);
    const changed = [...sections.values()].filter((section) => section.version > since);
    return { version: revision, sections: changed };
  }

  return {
    submit: overNetwork(submit),
    list: forCurator(list),
    approve: forCurator((id) => decide(id, 'approved')),
    reject: forCurator((id) => decide(id, 'rejected')),
    sectionsSince: overNetwork(sectionsSince),
    behave(next = {}) {
      behaviour = next;
    },
  };
}
