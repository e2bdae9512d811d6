const PATIENCE = 30_000;

export const STORE_IS_FULL =
  'The space that iCloud gives this app for changes is full, so they are not reaching your other devices.';
const NO_ANSWER = 'iCloud is not answering. If that goes on, restart this device.';
const NOT_SYNCHRONISED = 'iCloud would not take the changes from this device.';

const UNREADABLE = () => null;

/** A native call's result, or a failure if it takes longer than a working iCloud ever needs. */
function inTime(call) {
  let timer;
  const late = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error(NO_ANSWER)), PATIENCE);
  });
  return Promise.race([call, late]).finally(() => clearTimeout(timer));
}

/** The calls that sync makes to react-native-cloud-storage, none of which can hang or fail unseen. */
export function createICloudCalls({ CloudStorage, CloudKVStorage }) {
  const drive = new CloudStorage();
  const events = new CloudKVStorage();
  const beingRead = new Set();
  let values;
  let isUnsaved = false;

  function change(call) {
    isUnsaved = true;
    return inTime(call).catch((error) => {
      throw error.code === 'ERR_KV_QUOTA_EXCEEDED' ? new Error(STORE_IS_FULL) : error;
    });
  }

  return {
    isAvailable: () => inTime(drive.isCloudAvailable()),
    listFiles: () => inTime(drive.readdir('/')),
    writeFile: (path, text) => inTime(drive.writeFile(path, text)),

    /** Null for a file that cannot be read, or whose last reading has yet to return. */
    async readFile(path) {
      if (beingRead.has(path)) return null;
      beingRead.add(path);
      const reading = drive.readFile(path).catch(UNREADABLE);
      return inTime(reading.finally(() => beingRead.delete(path)));
    },

    /** Starts downloads. That fails for a file that iOS has not heard of, and is worth repeating. */
    askFor: (paths) => inTime(Promise.allSettled(paths.map((path) => drive.triggerSync(path)))),

    readValues() {
      // An instance queues its writes, so one that never returned would hold up all later ones.
      values = new CloudKVStorage();
      return inTime(values.getAllItems());
    },
    setValue: (key, value) => change(values.setItem(key, value)),
    removeValue: (key) => change(values.removeItem(key)),

    /** Apple throttles `synchronize()`, so it is called only after a write, or if `isForced`. */
    async synchronise(isForced) {
      if (!isUnsaved && !isForced) return;
      if (!(await inTime(values.sync()))) throw new Error(NOT_SYNCHRONISED);
      isUnsaved = false;
    },

    subscribe(listener) {
      events.subscribeToExternalChanges(listener);
      drive.subscribeToCloudAvailability(listener);
      return () => {
        events.unsubscribeFromExternalChanges(listener);
        drive.unsubscribeFromCloudAvailability(listener);
      };
    },
  };
}
