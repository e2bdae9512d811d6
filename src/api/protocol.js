// What the server, its in-memory stand-in and the client agree on.
import {
  comparable,
  DUPLICATE_MESSAGE,
  MAX_WORD_LENGTH,
  validateWord,
} from '../learning/wordRules.js';
import { ApiError } from './ApiError.js';

export const TIMEOUT_MS = 10_000;
// 60,000 words are 2 MB, which a poor connection does not deliver in 10 seconds.
export const DOWNLOAD_TIMEOUT_MS = 120_000;
export const STATUSES = ['pending', 'approved', 'rejected'];

const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
const MAX_INTEGER = 2 ** 31 - 1;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const SECTION_ID = /^[\w-]{1,64}$/;

export const failures = {
  noServer: () => new ApiError(null, 'This copy of the app was built without a server address'),
  unreachable: () => new ApiError(null, 'The server cannot be reached'),
  tooSlow: () => new ApiError(null, 'The server took too long to answer'),
  unreadable: () => new ApiError(null, 'The server’s answer could not be read'),
  notAuthorised: () => new ApiError(401, 'Not authorised'),
  unknownSection: (sectionId) => new ApiError(400, `sectionId "${sectionId}" names no section`),
  unknownProposal: () => new ApiError(404, 'There is no proposal with this id'),
  duplicate: () => new ApiError(409, DUPLICATE_MESSAGE),
  idTaken: () => new ApiError(409, 'id belongs to another contributor’s proposal'),
  alreadyDecided: (status) => new ApiError(409, `This proposal is already ${status}`),
  bundled: () => new ApiError(409, 'This word comes with the app, so only a release can change it'),
};

/** A curator code travels in a header, which holds printable ASCII only. */
export const fitsInHeader = (code) => typeof code === 'string' && /^[ -~]+$/.test(code);

export function readId(value, name = 'id') {
  if (typeof value !== 'string' || !UUID.test(value)) {
    throw new ApiError(400, `${name} must be a UUID`);
  }
  return value.toLowerCase();
}

function readWholeNumber(value, name, { least = 0, most = MAX_INTEGER } = {}) {
  const number = /^\d+$/.test(value) ? Number(value) : NaN;
  if (number >= least && number <= most) return number;
  throw new ApiError(400, `${name} must be a whole number from ${least} to ${most}`);
}

function readObject(body) {
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) return body;
  throw new ApiError(400, 'The body must be a JSON object');
}

export const readContributor = (body) => readId(readObject(body).contributorId, 'contributorId');

/** A word for a section, as a contributor offers it or a curator corrects it. */
export function readOffer(body) {
  const { sectionId, hu, en } = readObject(body);
  if (typeof sectionId !== 'string' || !SECTION_ID.test(sectionId)) {
    throw new ApiError(400, 'sectionId must be the id of a section');
  }
  const { word, errors } = validateWord({ hu, en });
  const faults = Object.entries(errors).map(([field, fault]) => `${fault} (${field})`);
  if (faults.length > 0) throw new ApiError(400, faults.join('; '));
  return { sectionId, hu: word.hu, en: word.en };
}

export const readProposal = (body) => ({
  id: readId(readObject(body).id),
  contributorId: readContributor(body),
  ...readOffer(body),
});

const readLimit = (limit = PAGE_SIZE) =>
  readWholeNumber(limit, 'limit', { least: 1, most: MAX_PAGE_SIZE });

export function readPageQuery({ status = 'pending', after = 0, limit }) {
  if (!STATUSES.includes(status)) {
    throw new ApiError(400, `status must be one of ${STATUSES.join(', ')}`);
  }
  return { status, after: readWholeNumber(after, 'after'), limit: readLimit(limit) };
}

export const readOutcomesQuery = (body) => ({
  contributorId: readContributor(body),
  after: readWholeNumber(body.after ?? 0, 'after'),
});

/** Approvals come newest first, so their first page is the one after the highest position. */
export function readApprovalsQuery({ search = '', after = MAX_INTEGER, limit }) {
  if (typeof search !== 'string' || search.length > MAX_WORD_LENGTH || /\p{Cc}/u.test(search)) {
    throw new ApiError(400, `search must be text of at most ${MAX_WORD_LENGTH} characters`);
  }
  return {
    search: comparable(search),
    after: readWholeNumber(after, 'after'),
    limit: readLimit(limit),
  };
}

export const readSince = (since = 0) => readWholeNumber(since, 'since');

/** A proposal as anyone but the curator sees it: without its contributor. */
export function publicView({ id, sectionId, hu, en, status, createdAt }) {
  return { id, sectionId, hu, en, status, createdAt };
}

export function curatorView(proposal) {
  return { ...publicView(proposal), contributorId: proposal.contributorId };
}

/** One page of a list, from up to `limit + 1` rows: a spare row shows that more follow. */
export function pageOf(rows, limit) {
  return {
    proposals: rows.slice(0, limit).map(curatorView),
    next: rows.length > limit ? String(rows[limit - 1].position) : null,
  };
}
