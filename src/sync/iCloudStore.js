import { writeMeta } from '../storage/meta.js';
import { createICloudCalls, STORE_IS_FULL } from './iCloudCalls.js';
import {
  linesOfPart,
  partIdsIn,
  summarised,
  summaryBytes,
  tiersMissing,
  writeSummary,
} from './iCloudSummary.js';
import { familyOf, keyOf, lookAt, pathOf, placeholderOf, sealedBy, union } from './iCloudView.js';
import { bytesIn, linesOf, pageText, splitForSealing } from './pages.js';
import { watchRefusals } from './refusals.js';

// iCloud settles a conflict by dropping one side, so nothing here is ever written twice: each page
// and file gets a new name, and a page is removed only once its records are in another page or a
// file. That needs no device identity, which a restored backup would copy.

// Inside iCloud's 1,024 keys and 1 MiB, with room for one more page and the summary's head.
const LIMITS = { pageBytes: 48_000, pages: 8, allPagesBytes: 200_000, summaryBytes: 750_000 };

const ID_LENGTH = 16;
const LINES_IN_A_PULL = 8000;
const PARTS_IN_A_PULL = 4;
// Asking for a file that is not even listed rarely helps, and there may be a thousand.
const UNLISTED_ASKED_FOR = 20;

/** The SyncStore on iCloud, over react-native-cloud-storage's two classes and the device database. */
export function createICloudStore({ store, newId, limits: ownLimits, ...library }) {
  const limits = { ...LIMITS, ...ownLimits };
  const calls = createICloudCalls(library);
  const refusals = watchRefusals(calls.subscribe);
  const newName = () => newId().replace(/-/g, '').slice(0, ID_LENGTH);
  const saveLog = (log) => store.write(writeMeta, 'iCloudLog', log);

  async function lookWhileOn() {
    const view = await lookAt(calls, store);
    if (view.status !== 'on') throw new Error('The iCloud account changed.');
    return view;
  }

  async function seal(log, id, lines) {
    await calls.writeFile(pathOf(id), lines.join('\n'));
    return { ...log, files: union(log.files, [id]), written: union(log.written, [id]) };
  }

  async function publish(log) {
    const pageId = (familyOf(log) + newName()).slice(0, ID_LENGTH);
    await calls.setValue(keyOf(pageId), pageText(log));
    await saveLog({ ...log, pageId });
    if (log.pageId) await calls.removeValue(keyOf(log.pageId));
  }

  /** Frees the keys of other installs, dead or alive, and takes over the naming of their files. */
  async function sweep(ownLog, pages) {
    let log = ownLog;
    for (const [id, { files, lines }] of pages) {
      log = await seal({ ...log, files: union(log.files, files) }, id, lines);
    }
    await saveLog(log);
    // Removed first, or a full store would have no room for the new page.
    for (const [id] of pages) await calls.removeValue(keyOf(id));
    await publish(log);
  }

  /** Tells whether it wrote to iCloud. */
  async function tidy({ log, items, pages, hasPage }, mustPublish) {
    const others = [...pages].filter(([id]) => id !== log.pageId);
    const bytes = bytesIn([...pages.keys()].map((id) => items[keyOf(id)]).join(''));
    const isCrowded = pages.size > limits.pages || bytes > limits.allPagesBytes;
    // Sweeping a lone page would free nothing, and two devices would take turns at it for ever.
    if (isCrowded && pages.size > 1) await sweep(log, others);
    // iCloud discards a value that is written before its first download, or that a sign-out cuts off.
    else if (!hasPage || mustPublish) await publish(log);
    else return false;
    return true;
  }

  /** The account's files, as those whose records this device has, and the others, latest first. */
  function sortFiles({ log, files }, since) {
    const had = new Set([...since.files, ...log.written, log.pageId]);
    return {
      known: union(
        files.filter((id) => had.has(id)),
        sealedBy(log),
      ),
      unread: files.filter((id) => !had.has(id)).reverse(),
    };
  }

  function pullValues({ log, items, pages }, since) {
    const newPages = [...pages].filter(([id]) => id !== log.pageId && !since.pages.includes(id));
    const applied = partIdsIn(items).filter((id) => since.parts?.includes(id));
    const newParts = partIdsIn(items)
      .filter((id) => !applied.includes(id))
      .slice(0, PARTS_IN_A_PULL);
    const parts = [...applied, ...newParts];
    if (newPages.length + newParts.length === 0) return null;
    const records = [
      ...newPages.flatMap(([, page]) => page.lines),
      ...newParts.flatMap((id) => linesOfPart(items, id)),
    ];
    return { records, cursor: { ...since, pages: [...pages.keys()], parts }, hasMore: true };
  }

  // Later files first, so that a reset tends to come before the answers that it covers.
  async function pullFiles(ids, since) {
    const read = [];
    let records = [];
    for (const id of ids) {
      if (records.length >= LINES_IN_A_PULL) break;
      const text = await calls.readFile(pathOf(id));
      if (text === null) continue;
      read.push(id);
      records = records.concat(linesOf(text));
    }
    if (read.length === 0) return null;
    return { records, cursor: { ...since, files: [...since.files, ...read] }, hasMore: true };
  }

  function askFor(unread, listed) {
    const unlisted = unread.filter((id) => !listed.has(id)).slice(0, UNLISTED_ASKED_FOR);
    const ids = [...unread.filter((id) => listed.has(id)), ...unlisted];
    return calls.askFor(ids.flatMap((id) => [pathOf(id), placeholderOf(id)]));
  }

  /** Whether some of this device's records have left the key-value store, and no summary has them. */
  function needsSummary({ log, items, files }) {
    const covered = summarised(items);
    const swept = files.filter((id) => id === log.pageId);
    return [...sealedBy(log), ...swept].some((id) => !covered.has(id));
  }

  return {
    status: async () => (await lookAt(calls, store)).status,

    async join() {
      const marker = newName();
      await calls.writeFile(pathOf(marker), '');
      await saveLog({ pageId: null, files: [], lines: [], written: [marker] });
    },

    async push(records) {
      const { log } = await lookWhileOn();
      const { sealed, kept } = splitForSealing([...log.lines, ...records], limits.pageBytes);
      const next = sealed.length > 0 ? await seal(log, newName(), sealed) : log;
      await publish({ ...next, lines: kept });
    },

    async pull(since = { pages: [], files: [] }) {
      let view = await lookWhileOn();
      const fromValues = pullValues(view, since);
      if (fromValues) return fromValues;

      // Only now, with every page applied, can this device send their records again if need be.
      const log = { ...view.log, misses: view.misses };
      if (JSON.stringify(log.misses) !== JSON.stringify(view.log.misses ?? null))
        await saveLog(log);
      const step = refusals.step(view.now);
      if (step !== 'rest' && (await tidy({ ...view, log }, step === 'retry')))
        view = await lookWhileOn();

      const { unread } = sortFiles(view, since);
      const fromFiles = await pullFiles(
        unread.filter((id) => view.downloaded.has(id)),
        since,
      );
      if (fromFiles) return fromFiles;
      await askFor(unread, view.listed);
      return {
        records: [],
        cursor: since,
        hasMore: false,
        isWaiting: unread.length > 0,
        // A file that no page names only marks that an install has joined.
        missing: tiersMissing(
          view.items,
          unread.filter((id) => view.named.has(id)),
        ),
        needsSummary: step !== 'rest' && needsSummary(view),
        needsRoom: summaryBytes(view.items) > limits.summaryBytes,
      };
    },

    async summarise(since = { pages: [], files: [] }, offer) {
      const view = await lookWhileOn();
      const { items } = view;
      // What has arrived since the last pull must be applied first.
      if (partIdsIn(items).some((id) => !since.parts?.includes(id))) return since;
      const place = { calls, newName, items, limits };
      return {
        ...since,
        parts: await writeSummary({ ...place, ...sortFiles(view, since) }, offer),
      };
    },

    async flush(isForced) {
      await calls.synchronise(isForced);
      if (refusals.isStanding()) throw new Error(STORE_IS_FULL);
    },

    subscribe: calls.subscribe,
  };
}
