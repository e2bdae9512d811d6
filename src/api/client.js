import { ApiError } from './ApiError.js';
import { DOWNLOAD_TIMEOUT_MS, failures, fitsInHeader, STATUSES, TIMEOUT_MS } from './protocol.js';

const hasText = (value, ...fields) => fields.every((field) => typeof value?.[field] === 'string');
const isListOf = (list, isItem) => Array.isArray(list) && list.every(isItem);
const isWord = (word) => hasText(word, 'id', 'hu', 'en');
const isProposal = (proposal) => isWord(proposal) && STATUSES.includes(proposal.status);
const isPage = (page) => isListOf(page?.proposals, isProposal);
const hasVersion = (value) => Number.isInteger(value?.version);
const isSection = (section) =>
  hasText(section, 'id', 'title') && hasVersion(section) && isListOf(section.words, isWord);
const isUpdate = (update) => hasVersion(update) && isListOf(update.sections, isSection);
const isCatalogue = (catalogue) =>
  isListOf(catalogue?.sections, (entry) => hasText(entry, 'id', 'stamp') && hasVersion(entry));

function queryOf(parameters) {
  return Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function exchange(url, { timeoutMs = TIMEOUT_MS, ...request }) {
  const controller = new AbortController();
  // The limit covers the body too: a connection can stall after the headers.
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    return { ok: response.ok, status: response.status, answer: parseJson(await response.text()) };
  } catch {
    throw controller.signal.aborted ? failures.tooSlow() : failures.unreachable();
  } finally {
    clearTimeout(timer);
  }
}

const posting = (body) => ({
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(body),
});

const pathOf = (id, verb) => `/proposals/${encodeURIComponent(id)}/${verb}`;

/** The calls of the proposals server. Each resolves to its answer or throws an ApiError. */
export function createClient(address) {
  async function call(path, request, isExpected) {
    const { ok, status, answer } = await exchange(address.replace(/\/+$/, '') + path, request);
    if (!ok) {
      const message = hasText(answer, 'message') ? answer.message : `The server answered ${status}`;
      throw new ApiError(status, message);
    }
    // A hotel's sign-in page answers 200 too.
    if (!isExpected(answer)) throw failures.unreadable();
    return answer;
  }

  async function callAsCurator(code, path, request, isExpected) {
    if (!fitsInHeader(code)) throw failures.notAuthorised();
    const headers = { ...request.headers, Authorization: `Bearer ${code}` };
    return call(path, { ...request, headers }, isExpected);
  }

  const decide = (verb) => (code, id) =>
    callAsCurator(code, pathOf(id, verb), { method: 'POST' }, isProposal);

  return {
    submit: ({ id, contributorId, sectionId, hu, en }) =>
      call('/proposals', posting({ id, contributorId, sectionId, hu, en }), isProposal),
    withdraw: ({ id, contributorId }) =>
      call(pathOf(id, 'withdraw'), posting({ contributorId }), isProposal),
    outcomes: ({ contributorId, after }) =>
      call('/outcomes', posting({ contributorId, after }), isPage),
    list: (code, { status = 'pending', after, limit } = {}) =>
      callAsCurator(code, `/proposals?${queryOf({ status, after, limit })}`, {}, isPage),
    approvals: (code, { search, after, limit } = {}) =>
      callAsCurator(code, `/approvals?${queryOf({ search, after, limit })}`, {}, isPage),
    approve: decide('approve'),
    reject: decide('reject'),
    reopen: decide('reopen'),
    correct: (code, id, { sectionId, hu, en }) =>
      callAsCurator(code, pathOf(id, 'correct'), posting({ sectionId, hu, en }), isProposal),
    catalogue: () => call('/catalogue', {}, isCatalogue),
    sectionsSince: (since) =>
      call(`/sections?${queryOf({ since })}`, { timeoutMs: DOWNLOAD_TIMEOUT_MS }, isUpdate),
  };
}
