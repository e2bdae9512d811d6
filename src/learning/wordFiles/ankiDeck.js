import { Decompress } from 'fzstd';
import { checkRowCount, checkUnpackedSize } from './limits.js';

/** Newest first: beside a newer one, collection.anki2 only says to update Anki. */
export const COLLECTIONS = ['collection.anki21b', 'collection.anki21', 'collection.anki2'];

const FIELD_BREAK = '\x1f';

function decompressed(packed) {
  const chunks = [];
  let size = 0;
  new Decompress((chunk) => {
    checkUnpackedSize((size += chunk.length));
    chunks.push(chunk.slice());
  }).push(packed, true);
  const bytes = new Uint8Array(size);
  chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
  return bytes;
}

/** A table for each type of note. `query(bytes, sql)` gives rows from a database held in memory. */
export async function ankiTables(name, collection, query) {
  const bytes = name === COLLECTIONS[0] ? decompressed(collection) : collection;
  // These two bytes may ask for a write-ahead log, which a database in memory cannot have.
  bytes.fill(1, 18, 20);
  const [{ count }] = await query(bytes, 'SELECT count(*) AS count FROM notes');
  checkRowCount(count);
  const types = await query(
    bytes,
    `SELECT json_group_array(flds) AS notes FROM (SELECT mid, flds FROM notes ORDER BY mid, id)
     GROUP BY mid`,
  );
  return types.map(({ notes }, at) => ({
    name: `note type ${at + 1}`,
    rows: JSON.parse(notes).map((fields) => fields.split(FIELD_BREAK)),
  }));
}
