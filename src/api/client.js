import { ApiError } from './ApiError.js';
import { failures, fitsInHeader, STATUSES, TIMEOUT_MS } from './protocol.js';

const hasText = (value, ...fields) => fields.every((field) => typeof value?.[field] === 'string');
const isListOf = (list, isItem) => Array.isArray(list) && list.every(isItem);
const isWord = (word) => hasText(word, 'id', 'hu', 'en');
const isProposal = (proposal) => isWord(proposal) && STATUSES.includes(proposal.status);
const isPage = (page) => isListOf(page?.proposals, isProposal);
const isSection = (section) =>
  hasText(section, 'id', 'title') &&
  Number.isInteger(section.version) &&
  isListOf(section.words, isWord);
const isUpdate = (update) =>
  Number.isInteger(update?.version) && isListOf(update.sections, isSection);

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

async function exchange(url, request) {
  const controller = new AbortController();
  // The limit covers the body too: a connection can stall after the headers.
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    return { ok: response.ok, status: response.status, answer: parseJson(await response.text()) };
  } catch {
    throw controller.signal.aborted ? failures.tooSlow() : failures.unreachable();
  } finally {
    clearTimeout(timer);
  }
}

/** The five calls of the proposals server. Each resolves to its answer or throws an ApiError. */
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

  async function callAsCurator(code, method, path, isExpected) {
    if (!fitsInHeader(code)) throw failures.notAuthorised();
    return call(path, { method, headers: { Authorization: `Bearer ${code}` } }, isExpected);
  }

  const decide = (verb) => (code, id) =>
    callAsCurator(code, 'POST', `/proposals/${encodeURIComponent(id)}/${verb}`, isProposal);

  return {
    submit({ id, contributorId, sectionId, hu, en }) {
      const body = JSON.stringify({ id, contributorId, sectionId, hu, en });
      const headers = { 'Content-Type': 'application/json' };
      return call('/proposals', { method: 'POST', headers, body }, isProposal);
    },
    list: (code, { status = 'pending', after, limit } = {}) =>
      callAsCurator(code, 'GET', `/proposals?${queryOf({ status, after, limit })}`, isPage),
    approve: decide('approve'),
    reject: decide('reject'),
    sectionsSince: (since) => call(`/sections?${queryOf({ since })}`, {}, isUpdate),
  };
}
