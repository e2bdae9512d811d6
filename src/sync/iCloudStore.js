import { readMeta, writeMeta } from '../storage/meta.js';
import { bytesIn, isId, linesOf, pageText, parsePage, splitForSealing } from './pages.js';

// iCloud settles a conflict by dropping one side, so nothing here is ever written twice: each page
// and file gets a new name, and a page is removed only once its records are in another page or a
// file. That needs no device identity, which a restored backup would copy.

// Well inside iCloud's 1,024 keys and 1 MiB, since several devices may write at once.
const LIMITS = { pageBytes: 48_000, pages: 8, totalBytes: 512_000 };

const keyOf = (id) => `page.${id}`;
const pathOf = (id) => `${id}.jsonl`;
const placeholderOf = (id) => `.${pathOf(id)}.icloud`;

/** The ids in those of the names that are spelt the way `nameOf` spells them. */
const idsIn = (names, nameOf) =>
  names.flatMap((name) => name.split('.').filter((id) => isId(id) && nameOf(id) === name));

const union = (...lists) => [...new Set(lists.flat())];

/**
 * The SyncStore on iCloud, over react-native-cloud-storage's two classes. `store` is the device
 * database, where it keeps its log: its page, and the files that it has `written`.
 */
export function createICloudStore({ CloudStorage, CloudKVStorage, store, newId, limits = LIMITS }) {
  const drive = new CloudStorage();
  const values = new CloudKVStorage();
  const newName = () => newId().replace(/-/g, '').slice(0, 16);
  const saveLog = (log) => store.write(writeMeta, 'iCloudLog', log);

  /** What iCloud holds, as far as this device has heard. */
  async function look() {
    if (!(await drive.isCloudAvailable())) return { status: 'off' };
    await values.sync();
    const log = await store.read(readMeta, 'iCloudLog');
    const items = await values.getAllItems();
    const names = await drive.readdir('/');
    const pages = new Map(
      idsIn(Object.keys(items), keyOf).map((id) => [id, parsePage(items[keyOf(id)])]),
    );
    const downloaded = new Set(idsIn(names, pathOf));
    const listed = new Set([...downloaded, ...idsIn(names, placeholderOf)]);
    // A listing can miss a file, and a page can be lost, so each makes up for the other.
    const files = union(...[...pages.values()].map((page) => page.files), [...listed]);
    const hasPage = pages.has(log?.pageId) || files.includes(log?.pageId);
    const status = statusOf(log, hasPage, listed);
    return { status, log, items, pages, files, downloaded, hasPage };
  }

  // The library does not name the account, so it is known by what this device left in it.
  function statusOf(log, hasPage, listed) {
    if (!log) return 'unjoined';
    if (log.written.every((id) => listed.has(id))) return 'on';
    const hasOwnFile = log.written.some((id) => listed.has(id));
    return hasPage || hasOwnFile ? 'unjoined' : 'otherAccount';
  }

  async function lookWhileOn() {
    const view = await look();
    if (view.status !== 'on') throw new Error('The iCloud account changed');
    return view;
  }

  async function seal(log, id, lines) {
    await drive.writeFile(pathOf(id), lines.join('\n'));
    return { ...log, files: union(log.files, [id]), written: union(log.written, [id]) };
  }

  async function publish(log) {
    const pageId = newName();
    await values.setItem(keyOf(pageId), pageText(log));
    await saveLog({ ...log, pageId });
    if (log.pageId) await values.removeItem(keyOf(log.pageId));
    await values.sync();
  }

  /** Frees the keys of other installs, dead or alive, and takes over the naming of their files. */
  async function sweep(ownLog, pages) {
    let log = ownLog;
    for (const [id, { files, lines }] of pages) {
      log = await seal({ ...log, files: union(log.files, files) }, id, lines);
    }
    await saveLog(log);
    // Removed first, or a full store would have no room for the new page.
    for (const [id] of pages) await values.removeItem(keyOf(id));
    await publish(log);
  }

  async function tidy({ log, items, pages, hasPage }) {
    const others = [...pages].filter(([id]) => id !== log.pageId);
    const isCrowded =
      pages.size > limits.pages || bytesIn(Object.values(items).join('')) > limits.totalBytes;
    // Sweeping a lone page would free nothing, and two devices would take turns at it for ever.
    if (isCrowded && pages.size > 1) await sweep(log, others);
    // iCloud discards a value that is written before its first download, or that a sign-out cuts off.
    else if (log.pageId && !hasPage) await publish(log);
  }

  // Asking fails until iCloud has heard of the file, and is repeated at the next pull.
  const askFor = (id) =>
    drive
      .triggerSync(pathOf(id))
      .catch(() => drive.triggerSync(placeholderOf(id)))
      .catch(() => {});

  return {
    status: async () => (await look()).status,

    async join() {
      const marker = newName();
      await drive.writeFile(pathOf(marker), '');
      await saveLog({ pageId: null, files: [], lines: [], written: [marker] });
    },

    async push(records) {
      const { log } = await lookWhileOn();
      const { sealed, kept } = splitForSealing([...log.lines, ...records], limits.pageBytes);
      const next = sealed.length > 0 ? await seal(log, newName(), sealed) : log;
      await publish({ ...next, lines: kept });
    },

    async pull(since = { pages: [], files: [] }) {
      const view = await lookWhileOn();
      const { log, pages, files, downloaded } = view;

      const newPages = [...pages].filter(([id]) => id !== log.pageId && !since.pages.includes(id));
      if (newPages.length > 0) {
        const records = newPages.flatMap(([, page]) => page.lines);
        return { records, cursor: { ...since, pages: [...pages.keys()] }, hasMore: true };
      }
      // Only now, with every page applied, can this device send their records again if need be.
      await tidy(view);

      const known = new Set([...since.files, ...log.written]);
      // Later files first, so that a reset tends to come before the answers that it covers.
      const unread = files.filter((id) => !known.has(id)).reverse();
      for (const id of unread.filter((each) => downloaded.has(each))) {
        const text = await drive.readFile(pathOf(id)).catch(() => null);
        if (text === null) continue;
        const cursor = { ...since, files: [...since.files, id] };
        return { records: linesOf(text), cursor, hasMore: true };
      }
      for (const id of unread) await askFor(id);
      return { records: [], cursor: since, hasMore: false, isWaiting: unread.length > 0 };
    },

    subscribe(listener) {
      values.subscribeToExternalChanges(listener);
      drive.subscribeToCloudAvailability(listener);
      return () => {
        values.unsubscribeFromExternalChanges(listener);
        drive.unsubscribeFromCloudAvailability(listener);
      };
    },
  };
}
