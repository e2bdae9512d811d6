import { readMeta } from '../storage/meta.js';
import { isId, parsePage } from './pages.js';

// A listing can miss files that are there, so one counts as lost only after this many in a row.
const MISSES_TO_BE_LOST = 3;
const BETWEEN_MISSES = 8 * 60 * 60 * 1000;

export const keyOf = (id) => `page.${id}`;
export const pathOf = (id) => `${id}.jsonl`;
export const placeholderOf = (id) => `.${pathOf(id)}.icloud`;

/** The ids in those of the names that are spelt the way `nameOf` spells them. */
export const idsIn = (names, nameOf) =>
  names.flatMap((name) => name.split('.').filter((id) => isId(id) && nameOf(id) === name));

export const union = (...lists) => [...new Set(lists.flat())];

/** The files that this device has filled, which leaves out the empty one that marks its joining. */
export function sealedBy(log) {
  const named = new Set(log.files);
  return log.written.filter((id) => named.has(id));
}

/** How the ids of an install's pages begin. A phone set up from its backup knows them by that too. */
export const familyOf = (log) => log.written[0].slice(0, 6);

/** `{ ids, count, at }` for own files that listing after listing has missed, or null. */
function missesAfter(log, listed, now) {
  const unlisted = sealedBy(log).filter((id) => !listed.has(id));
  if (unlisted.length === 0) return null;
  const ids = log.misses?.ids.filter((id) => !listed.has(id)) ?? [];
  if (ids.length === 0) return { ids: unlisted, count: 1, at: now };
  const { count, at } = log.misses;
  return Math.abs(now - at) < BETWEEN_MISSES
    ? { ids, count, at }
    : { ids, count: count + 1, at: now };
}

/**
 * What iCloud holds, as far as this device has heard. Its `log`, from the device database, is its
 * page (`pageId`, `files`, `lines`), the files that it has `written`, and their `misses`.
 */
export async function lookAt(calls, store) {
  if (!(await calls.isAvailable())) return { status: 'off' };
  const [log, now] = await store.read(async (tx) => [await readMeta(tx, 'iCloudLog'), tx.now()]);
  const items = await calls.readValues();
  if (!log) return { status: 'unjoined' };
  const names = await calls.listFiles();
  const pages = new Map(
    idsIn(Object.keys(items), keyOf).map((id) => [id, parsePage(items[keyOf(id)])]),
  );
  const downloaded = new Set(idsIn(names, pathOf));
  const listed = new Set([...downloaded, ...idsIn(names, placeholderOf)]);
  const named = new Set([...pages.values()].flatMap((page) => page.files));
  // A listing can miss a file, and a page can be lost, so each makes up for the other.
  const files = union([...named], [...listed]);
  const hasPage = pages.has(log.pageId) || files.includes(log.pageId);
  // The library does not name the account, so it is known by what this device left in it.
  const written = new Set(log.written);
  const isOwn = (id) => written.has(id) || id.startsWith(familyOf(log));
  if (!hasPage && ![...pages.keys(), ...files].some(isOwn)) return { status: 'otherAccount' };
  const misses = missesAfter(log, listed, now);
  const status = misses?.count >= MISSES_TO_BE_LOST ? 'unjoined' : 'on';
  return { status, now, log, misses, items, pages, files, named, listed, downloaded, hasPage };
}
