import Papa from 'papaparse';

// Excel takes a cell that starts with = + - or @ for a formula, and Anki a line with # for a comment.
// A word joiner in front keeps it text in both, and unlike an apostrophe it does not show.
const JOINER = '\u2060';
export const TEXT_MARK = new RegExp(`^${JOINER}`);
const asText = (cell) => cell.replace(/^(?=[=+\-@#\u2060])/, JOINER);

// The byte order mark tells Excel that it is UTF-8, and the rest tells Anki how to read it.
const OPENING = '\ufeff#separator:comma\r\n#html:false\r\n#columns:Hungarian,English,Notes\r\n';

/** Words as a CSV file for Excel and Anki, in the shape that `saveFile` takes. */
export function exportFile(title, words) {
  const rows = words.map(({ hu, en, notes }) => [hu, en, notes].map(asText));
  const name = title.replace(/[^\p{L}\p{N}]+/gu, ' ').trim() || 'Words';
  return {
    name: `${name}.csv`,
    mimeType: 'text/csv',
    pieces: [OPENING, Papa.unparse(rows, { quotes: true }), '\r\n'],
  };
}
