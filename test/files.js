// expo-file-system and expo-sharing as the app uses them, over the state in device.js.
import { device } from './device.js';

class File {
  constructor(...parts) {
    this.uri = parts.join('/');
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

  create({ overwrite } = {}) {
    if (device.files.has(this.uri) && !overwrite) throw new Error('File already exists');
    device.files.set(this.uri, Buffer.alloc(0));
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
    return Uint8Array.from(device.files.get(this.uri)).buffer;
  }

  /** iOS refuses bytes that are not UTF-8. */
  async text() {
    return new TextDecoder('utf-8', { fatal: true }).decode(device.files.get(this.uri));
  }
}

class Directory {
  constructor(...parts) {
    this.uri = parts.join('/');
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

export const fileSystem = { Directory, File, Paths: { cache: 'file:///cache' } };

/** The share sheet tells nothing of what became of the file. */
export const sharing = {
  async shareAsync(uri) {
    device.shared.push({ name: uri.split('/').at(-1), bytes: device.files.get(uri) });
  },
};
