import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const BYTES_AT_ONCE = 4 * 2 ** 20;
const COPY_TO_CLIPBOARD = 'com.apple.UIKit.activity.CopyToPasteboard';

// A file waits here, since Android's share sheet closes before the other app has read it.
const copies = () => new Directory(Paths.cache, 'Copies');

/** Deletes the app's own copy of the last file that it handed over, which may hold My story. */
export function discardCopies() {
  if (copies().exists) copies().delete();
}

/**
 * Hands the learner a file made of these pieces of text or bytes, through the share sheet.
 * Gives whether they kept it, or null where the system does not tell.
 */
export async function saveFile({ name, mimeType, pieces }) {
  discardCopies();
  const file = new File(copies(), name);
  file.create({ intermediates: true });
  for (const piece of pieces) file.write(piece, { append: true });
  if (Platform.OS !== 'ios') {
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
    return null;
  }
  // Unlike expo-sharing, this tells a cancelled sheet from a used one.
  const { action, activityType } = await Share.share({ url: file.uri });
  if (activityType === COPY_TO_CLIPBOARD) return null;
  return action === Share.sharedAction;
}

/** Android reads a whole file into Java's small heap, so a long one is read a piece at a time. */
async function readInPieces(file, take) {
  // A handle on another app's document can be closed under its reader.
  const copy = new File(Paths.cache, 'chosen');
  await file.copy(copy, { overwrite: true });
  const handle = copy.open(FileMode.ReadOnly);
  try {
    while (handle.offset < handle.size) take(handle.readBytes(BYTES_AT_ONCE));
  } finally {
    handle.close();
    copy.delete();
  }
}

async function textOf(file) {
  const decoder = new TextDecoder();
  const pieces = [];
  await readInPieces(file, (bytes) => pieces.push(decoder.decode(bytes, { stream: true })));
  return pieces.join('');
}

async function bufferOf(file) {
  const all = new Uint8Array(file.size);
  let offset = 0;
  await readInPieces(file, (bytes) => {
    all.set(bytes, offset);
    offset += bytes.length;
  });
  return all.buffer;
}

// On Android `name` is a document's id, which ends in its name (primary:Lecke.csv) or not (msf:1042).
const nameOf = ({ uri, name }) =>
  uri.startsWith('content:') ? (name.match(/[^:]+\.\w+$/)?.[0] ?? '') : name;

/** The learner's choice as `{ name, size, text(), arrayBuffer() }`, or null. The name may be empty. */
export async function pickFile() {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return null;
  const isShort = file.size <= BYTES_AT_ONCE;
  return {
    name: nameOf(file),
    size: file.size,
    text: () => (isShort ? file.text() : textOf(file)),
    arrayBuffer: () => (isShort ? file.arrayBuffer() : bufferOf(file)),
  };
}
