import '@kayahr/text-encoding/encodings/iso-8859-2';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/utf-8';
import '@kayahr/text-encoding/encodings/windows-1250';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import { analyse } from 'chardet';
import { strFromU8, unzipSync } from 'fflate';
import { ankiTables, COLLECTIONS } from './ankiDeck.js';
import { checkUnpackedSize, ImportRefusal } from './limits.js';
import { textTable } from './textTable.js';
import { isWorkbookPart, workbookTables } from './workbook.js';

// A table is `{ name, rows, isPlain, isExport }`: rows of cells as the file has them, the empty ones too.
// In one that `isPlain`, nothing is markup, and one that `isExport` was written by this app.

const OTHER_KIND = 'This is not a word list that can be read. Save it as .xlsx, CSV or text.';
const CODE_PAGES = /^(windows-125[02]|ISO-8859-[12])$/;
const DETECTED_BYTES = 2 ** 16;

function decoded(bytes) {
  checkUnpackedSize(bytes.length);
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - 16) & ~1;
  const guesses = analyse(bytes.subarray(start, start + DETECTED_BYTES));
  // On a few words it may rank a code page above flawless UTF-8, which is never chance.
  const guess =
    guesses.find(({ name, confidence }) => /^UTF-(8|16)/.test(name) && confidence >= 80) ??
    guesses.find(({ name }) => CODE_PAGES.test(name));
  const text = new TextDecoder(guess?.name ?? 'windows-1250').decode(bytes);
  if (text.includes('\0') || text.startsWith('%PDF') || text.startsWith('{\\rtf')) {
    throw new ImportRefusal(OTHER_KIND);
  }
  return text;
}

/** Unpacks the wanted parts alone, once their stated sizes are known to be within the limit. */
function unpack(bytes, isWanted) {
  let size = 0;
  const count = (part) => isWanted(part.name) && checkUnpackedSize((size += part.originalSize));
  unzipSync(bytes, { filter: count });
  return unzipSync(bytes, { filter: ({ name }) => isWanted(name) });
}

function archiveTables(bytes, query) {
  const names = new Set();
  unpack(bytes, (name) => !names.add(name));
  const collection = COLLECTIONS.find((name) => names.has(name));
  if (collection) {
    return ankiTables(collection, unpack(bytes, (name) => name === collection)[collection], query);
  }
  if (!names.has('xl/workbook.xml')) throw new ImportRefusal(OTHER_KIND);
  const parts = unpack(bytes, isWorkbookPart);
  return workbookTables((name) => (parts[name] ? strFromU8(parts[name]) : ''));
}

/** The tables in a file's bytes, whatever its name. `query` reads an Anki deck's database. */
export async function fileTables(bytes, query) {
  if (strFromU8(bytes.subarray(0, 4), true) !== 'PK\x03\x04') return [textTable(decoded(bytes))];
  try {
    return await archiveTables(bytes, query);
  } catch (error) {
    if (error instanceof ImportRefusal) throw error;
    throw new ImportRefusal('The file is damaged. Save or export it again.', { cause: error });
  }
}
