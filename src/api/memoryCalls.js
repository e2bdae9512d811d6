import { pairKey } from '../learning/wordRules.js';
import {
  curatorView,
  failures,
  MAX_PAGE_SIZE,
  pageOf,
  publicView,
  readApprovalsQuery,
  readContributor,
  readId,
  readOffer,
  readOutcomesQuery,
  readPageQuery,
  readProposal,
  readSince,
} from './protocol.js';

/** What the stand-in does on each call, to its `data`. */
export function createMemoryCalls(data, newId) {
  const sectionOf = ({ sectionId }) => data.sections.find(({ id }) => id === sectionId);
  const twinOf = (offer) => sectionOf(offer).words.find((word) => pairKey(word) === pairKey(offer));
  const wordOf = (proposal) => sectionOf(proposal).words.find(({ id }) => id === proposal.wordId);
  const isChangeable = (proposal) => proposal.status === 'approved' && !wordOf(proposal).isBundled;
  const pageAfter = (after, limit, isWanted) =>
    pageOf(
      data.proposals.filter((row) => row.position > after && isWanted(row)),
      limit,
    );

  function publish(...offers) {
    data.revision += 1;
    const marks = () => ({ version: data.revision, stamp: newId() });
    for (const offer of offers) Object.assign(sectionOf(offer), marks());
  }

  function check(offer, wordId) {
    if (!sectionOf(offer)) throw failures.unknownSection(offer.sectionId);
    if (twinOf(offer) && twinOf(offer).id !== wordId) throw failures.duplicate();
  }

  function find(id, contributorId) {
    const proposal = data.proposals.find((row) => row.id === id);
    if (!proposal) throw failures.unknownProposal();
    if (contributorId && proposal.contributorId !== contributorId) throw failures.idTaken();
    return proposal;
  }

  function updateWithTwins(proposal, fields) {
    const twins = data.proposals.filter(({ wordId }) => wordId && wordId === proposal.wordId);
    for (const row of [proposal, ...twins]) Object.assign(row, fields);
    return curatorView(proposal);
  }

  function takeWord(proposal) {
    if (!isChangeable(proposal)) throw failures.bundled();
    const { words } = sectionOf(proposal);
    return words.splice(words.indexOf(wordOf(proposal)), 1)[0];
  }

  function putWord({ id, approvedIn }, offer) {
    const { words } = sectionOf(offer);
    words.push({ id, approvedIn, hu: offer.hu, en: offer.en });
    words.sort((a, b) => (a.approvedIn ?? 0) - (b.approvedIn ?? 0));
  }

  const decide = (status) => (id) => {
    const proposal = find(readId(id));
    if (proposal.status === status) return curatorView(proposal);
    if (proposal.status !== 'pending') throw failures.alreadyDecided(proposal.status);
    if (status === 'rejected') return updateWithTwins(proposal, { status });
    if (!twinOf(proposal)) {
      publish(proposal);
      putWord({ id: newId(), approvedIn: data.revision }, proposal);
    }
    return updateWithTwins(proposal, { status, wordId: twinOf(proposal).id });
  };

  const forLearners = {
    submit(body) {
      const proposal = readProposal(body);
      if (!data.proposals.some(({ id }) => id === proposal.id)) {
        check(proposal);
        const stamps = { position: (data.position += 1), createdAt: new Date().toISOString() };
        data.proposals.push({ ...proposal, ...stamps, status: 'pending' });
      }
      return publicView(find(proposal.id, proposal.contributorId));
    },
    withdraw(body) {
      const proposal = find(readId(body.id), readContributor(body));
      if (proposal.status !== 'pending') throw failures.alreadyDecided(proposal.status);
      data.proposals = data.proposals.filter((row) => row !== proposal);
      return publicView(proposal);
    },
    outcomes(body) {
      const { contributorId, after } = readOutcomesQuery(body);
      return pageAfter(after, MAX_PAGE_SIZE, (row) => row.contributorId === contributorId);
    },
    catalogue: () => ({
      sections: data.sections.map(({ id, version, stamp }) => ({ id, version, stamp })),
    }),
    sectionsSince(value) {
      const since = readSince(value);
      const sections = data.sections
        .filter(({ version }) => version > since)
        .map(({ stamp, words, ...section }) => ({
          ...section,
          words: words.map(({ id, hu, en }) => ({ id, hu, en })),
        }));
      return { version: data.revision, sections };
    },
  };

  const forCurators = {
    list(query = {}) {
      const { status, after, limit } = readPageQuery(query);
      return pageAfter(after, limit, (row) => row.status === status);
    },
    approvals(query = {}) {
      const { search, after, limit } = readApprovalsQuery(query);
      const isWanted = (row) => isChangeable(row) && pairKey(row).includes(search);
      const rows = data.proposals.filter((row) => row.position < after && isWanted(row));
      return pageOf(rows.reverse(), limit);
    },
    approve: decide('approved'),
    reject: decide('rejected'),
    reopen(id) {
      const proposal = find(readId(id));
      if (proposal.status === 'approved') {
        takeWord(proposal);
        publish(proposal);
      }
      return updateWithTwins(proposal, { status: 'pending', wordId: null });
    },
    correct(id, body) {
      const offer = readOffer(body);
      const proposal = find(readId(id));
      if (proposal.status === 'rejected') throw failures.alreadyDecided(proposal.status);
      const isSame = Object.keys(offer).every((field) => offer[field] === proposal[field]);
      if (isSame) return curatorView(proposal);
      check(offer, proposal.wordId);
      if (proposal.status === 'approved') {
        putWord(takeWord(proposal), offer);
        publish(proposal, offer);
      }
      return updateWithTwins(proposal, offer);
    },
  };

  return { forLearners, forCurators };
}
