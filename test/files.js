// expo-file-system and the share sheets as the app uses them, over the state in device.js.
import { device } from './device.js';

// Android's heap is larger, but a whole file is in it several times over.
const LONGEST_READ = 8 * 2 ** 20;

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  /** Cancelling, and any failure of the picker, gives no result. */
  static async pickFileAsync() {
    if (device.fileToPick === null) return { result: null, canceled: true };
    const result = new File(device.pickedUri);
    device.files.set(result.uri, Buffer.from(device.fileToPick));
    return { result, canceled: false };
  }

  get size() {
    return device.files.get(this.uri).length;
  }

  get exists() {
    return device.files.has(this.uri);
  }

  delete() {
    if (!device.files.delete(this.uri)) throw new Error('Unable to delete: it does not exist');
  }

  create({ intermediates }) {
    if (this.exists) throw new Error('File already exists');
    if (!intermediates) throw new Error('No such file or directory');
    device.files.set(this.uri, Buffer.alloc(0));
  }

  async copy(destination, { overwrite }) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    device.files.set(destination.uri, device.files.get(this.uri));
  }

  open() {
    const bytes = device.files.get(this.uri);
    return {
      offset: 0,
      size: bytes.length,
      readBytes(length) {
        const piece = new Uint8Array(bytes.subarray(this.offset, this.offset + length));
        this.offset += piece.length;
        return piece;
      },
      close() {},
    };
  }

  #whole() {
    if (this.size > LONGEST_READ) throw new Error('java.lang.OutOfMemoryError');
    return device.files.get(this.uri);
  }

  write(content, { append } = {}) {
    if (device.isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)');
    const kept = append ? [device.files.get(this.uri)] : [];
    device.files.set(this.uri, Buffer.concat([...kept, Buffer.from(content)]));
  }

  get name() {
    return decodeURIComponent(new URL(this.uri).pathname).split('/').at(-1);
  }

  async arrayBuffer() {
    return Uint8Array.from(this.#whole()).buffer;
  }

  /** iOS refuses bytes that are not UTF-8. */
  async text() {
    return new TextDecoder('utf-8', { fatal: true }).decode(this.#whole());
  }
}

class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get #files() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.#files.length > 0;
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete: it does not exist');
    for (const uri of this.#files) device.files.delete(uri);
  }
}

export const fileSystem = {
  Directory,
  File,
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache' },
};

function offer(uri) {
  if (device.shareTo)
    device.shared.push({ name: uri.split('/').at(-1), bytes: device.files.get(uri) });
}

/** expo-sharing tells nothing of what became of the file. */
export const sharing = { shareAsync: async (uri) => offer(uri) };

/** iOS's own sheet. `shareTo` is null to cancel it, and false to cancel what was chosen in it. */
export const actionSheets = {
  showShareActionSheetWithOptions({ url }, onFailure, onClose) {
    offer(url);
    if (device.shareTo !== false) onClose(Boolean(device.shareTo), device.shareTo);
  },
};
