import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands the learner a file made of these pieces of text or bytes, through the share sheet. */
export async function saveFile({ name, mimeType, pieces }) {
  // It stays in the cache, since Android's share sheet closes before the other app has read it.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  for (const piece of pieces) file.write(piece, { append: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

// On Android `name` is a document's id, which ends in its name (primary:Lecke.csv) or not (msf:1042).
const nameOf = ({ uri, name }) =>
  uri.startsWith('content:') ? (name.match(/[^:]+\.\w+$/)?.[0] ?? '') : name;

/** The learner's choice as `{ name, size, text(), arrayBuffer() }`, or null. The name may be empty. */
export async function pickFile() {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return null;
  return {
    name: nameOf(file),
    size: file.size,
    text: () => file.text(),
    arrayBuffer: () => file.arrayBuffer(),
  };
}
