// A stand-in for the native half of react-native-cloud-storage, written from its Swift source.
// Nothing travels by itself: a test calls `upload` and `download`, for as much as it likes.
import { createListeners } from '../src/storage/listeners.js';
import { loadCloudLibrary } from './iCloudLibrary.js';

const MAX_KEYS = 1024;
const MAX_BYTES = 1024 * 1024;

/**
 * What Apple's servers hold for one account. The library never runs the query that discovers files,
 * so unless `deliversFiles`, a phone knows only those that it wrote.
 */
export const createAccount = ({ deliversFiles = true } = {}) => ({
  values: new Map(),
  files: new Map(),
  deliversFiles,
});

export const bytesUsed = (values) => Buffer.byteLength([...values].flat().join(''));

const failure = (code) => Object.assign(new Error(code), { code });
const everything = () => true;

function change(values, key, value) {
  if (value === null) values.delete(key);
  else values.set(key, value);
  return values;
}

function emitter() {
  const { subscribe, notify } = createListeners();
  return { emit: notify, listen: (listener) => ({ remove: subscribe(listener) }) };
}

/** iCloud as one phone sees it, signed in to `account` unless that is null. */
export function createICloud(account = null) {
  const availability = emitter();
  const changes = emitter();
  const announce = (reason) => changes.emit({ reason, changedKeys: [] });
  const empty = () => ({
    values: new Map(),
    unsentValues: new Map(),
    hasDownloaded: false,
    // A file that is only a placeholder has null for its text.
    files: new Map(),
    unsentFiles: new Set(),
    wantedFiles: new Set(),
  });
  let local = empty();

  function container() {
    if (!account) throw failure('ERR_DIRECTORY_NOT_FOUND');
    return local.files;
  }

  function setValue(key, value) {
    change(local.values, key, value);
    local.unsentValues.set(key, value);
  }

  const valueCalls = {
    kvGetAllItems: () => [...local.values].map(([key, value]) => ({ key, value })),
    kvSetItem: setValue,
    kvRemoveItem: (key) => setValue(key, null),
    kvSync: () => iCloud.canSynchronize,
  };

  const fileCalls = {
    isCloudAvailable: () => account !== null,
    listFiles: () => [
      'Documents',
      ...[...container()]
        .filter(([name]) => iCloud.isListed(name))
        .map(([name, text]) => (text === null ? `.${name}.icloud` : name)),
    ],
    createFile(name, text) {
      container().set(name, text);
      local.unsentFiles.add(name);
    },
    readFile(name) {
      if (typeof container().get(name) !== 'string') throw failure('ERR_FILE_NOT_FOUND');
      return local.files.get(name);
    },
    triggerSync(name) {
      // Only starts the download, and fails for a file that this phone has not heard of.
      if (!container().has(name)) throw failure('ERR_FILE_NOT_DOWNLOADABLE');
      local.wantedFiles.add(name);
    },
  };

  const promised = (calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        async (...values) => {
          await iCloud.beforeCall(name, ...values);
          const result = call(...values);
          await iCloud.afterCall(name, ...values);
          return result;
        },
      ]),
    );

  function uploadValues(isSent) {
    const sent = [...local.unsentValues].filter(isSent);
    const next = sent.reduce((values, entry) => change(values, ...entry), new Map(account.values));
    sent.forEach(([key]) => local.unsentValues.delete(key));
    if (next.size > MAX_KEYS || bytesUsed(next) > MAX_BYTES) announce('quota_violation');
    else account.values = next;
  }

  /** Gives the reason to announce, if anything changed. */
  function downloadValues(isReceived) {
    const isFirst = !local.hasDownloaded;
    // What was written before the first download is discarded.
    if (isFirst) Object.assign(local, { hasDownloaded: true, unsentValues: new Map() });
    const keys = [...new Set([...local.values.keys(), ...account.values.keys()])].filter(
      (key) =>
        !local.unsentValues.has(key) &&
        local.values.get(key) !== account.values.get(key) &&
        (isFirst || isReceived()),
    );
    keys.forEach((key) => change(local.values, key, account.values.get(key) ?? null));
    if (isFirst) return 'initial_sync';
    return keys.length > 0 ? 'server_change' : null;
  }

  const iCloud = {
    /** Tests replace these to make a native call fail or wait, before or after it takes effect. */
    beforeCall() {},
    afterCall() {},
    /** And these, to make `synchronize()` give false, or a listing miss some files. */
    canSynchronize: true,
    isListed: everything,

    /** Changes the account, or with null signs out. What had not been uploaded is lost. */
    signIn(next) {
      account = next;
      local = empty();
      availability.emit({ available: account !== null });
      announce('account_change');
    },

    /** `values` and `files` say of each whether it gets through this time. */
    upload({ values = everything, files = everything } = {}) {
      if (!account) return;
      if (local.hasDownloaded) uploadValues(values);
      for (const name of [...local.unsentFiles].filter(files)) {
        account.files.set(name, local.files.get(name));
        local.unsentFiles.delete(name);
      }
    },

    /**
     * A new file arrives as a placeholder, and its text only once the app has asked for it.
     * An app that `isAsleep` misses the change event.
     */
    download({ values = everything, files = everything, isAsleep = false } = {}) {
      if (!account) return;
      const reason = downloadValues(values);
      if (reason && !isAsleep) announce(reason);
      if (!account.deliversFiles) return;
      for (const [name, text] of [...account.files].filter(files)) {
        if (local.wantedFiles.delete(name)) local.files.set(name, text);
        else if (!local.files.has(name)) local.files.set(name, null);
      }
    },

    transfer(some) {
      iCloud.upload(some);
      iCloud.download(some);
    },

    /** iOS frees space by turning uploaded files back into placeholders. */
    evictFiles() {
      for (const name of local.files.keys()) {
        if (!local.unsentFiles.has(name)) local.files.set(name, null);
      }
    },

    library: loadCloudLibrary({
      CloudStorageKVStore: { ...promised(valueCalls), onKVStoreChangedExternally: changes.listen },
      CloudStorageCloudKit: {
        ...promised(fileCalls),
        onCloudAvailabilityChanged: availability.listen,
      },
    }),
  };
  return iCloud;
}
