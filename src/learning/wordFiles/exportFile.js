import Papa from 'papaparse';

// Excel takes a cell that starts with = + - or @ for a formula, and Anki a line with # for a comment.
// A word joiner in front keeps it text in both, and unlike an apostrophe it does not show.
const JOINER = '\u2060';
export const TEXT_MARK = new RegExp(`^${JOINER}`);
const asText = (cell) => cell.replace(/^(?=[=+\-@#\u2060])/, JOINER);

// This tells Anki how to read the file.
export const OPENING = '#separator:comma\n#html:false\n#columns:Hungarian,English,Notes\n';
// And this tells Excel that it is UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

/** Words as a CSV file for Excel and Anki, in the shape that `saveFile` takes. */
export function exportFile(title, words) {
  const rows = words.map(({ hu, en, notes }) => [hu, en, notes].map(asText));
  const name = title.replace(/[^\p{L}\p{N}]+/gu, ' ').trim() || 'Words';
  return {
    name: `${name}.csv`,
    mimeType: 'text/csv',
    pieces: [BYTE_ORDER_MARK + OPENING, `${Papa.unparse(rows, { quotes: true, newline: '\n' })}\n`],
  };
}

/** Such a file's table, in which nothing needs guessing or cleaning. */
export function exportedTable(text) {
  const { data } = Papa.parse(text, { delimiter: ',', newline: '\n' });
  return { rows: data.fill([], 0, OPENING.split('\n').length - 1), isPlain: true, isExport: true };
}
