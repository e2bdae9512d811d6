// What the server, its in-memory stand-in and the client agree on.
import { DUPLICATE_MESSAGE, validateWord } from '../learning/wordRules.js';
import { ApiError } from './ApiError.js';

export const TIMEOUT_MS = 10_000;
export const STATUSES = ['pending', 'approved', 'rejected'];

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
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

export function readProposal(body) {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new ApiError(400, 'The body must be a JSON object');
  }
  const id = readId(body.id);
  const contributorId = readId(body.contributorId, 'contributorId');
  if (typeof body.sectionId !== 'string' || !SECTION_ID.test(body.sectionId)) {
    throw new ApiError(400, 'sectionId must be the id of a section');
  }
  const { word, errors } = validateWord({ hu: body.hu, en: body.en });
  const faults = Object.entries(errors).map(([field, fault]) => `${fault} (${field})`);
  if (faults.length > 0) throw new ApiError(400, faults.join('; '));
  return { id, contributorId, sectionId: body.sectionId, hu: word.hu, en: word.en };
}

export function readPageQuery({ status = 'pending', after = 0, limit = PAGE_SIZE }) {
  if (!STATUSES.includes(status)) {
    throw new ApiError(400, `status must be one of ${STATUSES.join(', ')}`);
  }
  return {
    status,
    after: readWholeNumber(after, 'after'),
    limit: readWholeNumber(limit, 'limit', { least: 1, most: MAX_PAGE_SIZE }),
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

/** One page of the queue, from up to `limit + 1` rows: a spare row shows that more follow. */
export function pageOf(rows, limit) {
  return {
    proposals: rows.slice(0, limit).map(curatorView),
    next: rows.length > limit ? String(rows[limit - 1].position) : null,
  };
}
