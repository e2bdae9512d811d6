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

/** The file that the learner chooses, with `size`, `text()` and `arrayBuffer()`, or null. */
export const pickFile = async () => (await File.pickFileAsync({ mimeTypes: ['*/*'] })).result;
