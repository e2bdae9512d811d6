import { idsIn, union } from './iCloudView.js';
import { pack, unpack } from './packing.js';
import { bytesIn } from './pages.js';
import { TIER_NAMES } from './summary.js';

// The summary in the key-value store: parts of compressed lines, and a head that lists its `parts`,
// the `files` that it stands in for, and the tiers that were `leftOut`. Any device may write the next
// one, and it removes only parts that it has applied, so their content lives on in its own.

const headKey = (id) => `summary.${id}`;
const partKey = (id) => `part.${id}`;

function parseHead(text) {
  try {
    const { parts, files, leftOut } = JSON.parse(text);
    return [parts, files, leftOut].every(Array.isArray) ? [{ parts, files, leftOut }] : [];
  } catch {
    return [];
  }
}

export const partIdsIn = (items) => idsIn(Object.keys(items), partKey);

export const linesOfPart = (items, id) => unpack(items[partKey(id)]);

/** The heads all of whose parts have arrived. */
const wholeHeads = (items) =>
  idsIn(Object.keys(items), headKey)
    .flatMap((id) => parseHead(items[headKey(id)]))
    .filter((head) => head.parts.every((id) => partKey(id) in items));

/** The files that a summary stands in for. */
export const summarised = (items) => new Set(wholeHeads(items).flatMap((head) => head.files));

/** The tiers that a device may lack some of, while it has not read these files. */
export function tiersMissing(items, unread) {
  if (unread.length === 0) return [];
  const covered = summarised(items);
  if (!unread.every((id) => covered.has(id))) return TIER_NAMES;
  return union(...wholeHeads(items).map((head) => head.leftOut));
}

const bytesOf = (items, isMeant) => bytesIn(Object.entries(items).filter(isMeant).flat().join(''));

export const summaryBytes = (items) => bytesOf(items, ([key]) => key.startsWith('part.'));

/**
 * Replaces the summaries in `items`, which this device must have applied, with the lines that
 * `offer` gives. `known` and `unread` are the files that it has and lacks. Gives the parts' ids.
 */
export async function writeSummary({ calls, newName, limits, items, known, unread }, offer) {
  const oldIds = new Map(partIdsIn(items).map((id) => [items[partKey(id)], id]));
  const parts = new Map();
  let room = limits.summaryBytes - bytesOf(items, ([key]) => !/^(page|part|summary)\./.test(key));
  const cut = await offer((lines) => {
    const text = pack(lines);
    room -= text.length;
    // A part that has not changed keeps its key, and is not uploaded again.
    if (room >= 0) parts.set(oldIds.get(text) ?? newName(), text);
    return room >= 0;
  }, limits.sizes);

  const covered = summarised(items);
  const inherited = unread.filter((id) => covered.has(id));
  const head = {
    parts: [...parts.keys()],
    files: union(known, inherited),
    leftOut: union(cut, tiersMissing(items, inherited)),
  };
  // Removed first, since the store has no room for two.
  for (const id of idsIn(Object.keys(items), headKey)) await calls.removeValue(headKey(id));
  for (const id of partIdsIn(items)) if (!parts.has(id)) await calls.removeValue(partKey(id));
  for (const [id, text] of parts) if (!oldIds.has(text)) await calls.setValue(partKey(id), text);
  await calls.setValue(headKey(newName()), JSON.stringify(head));
  return head.parts;
}
