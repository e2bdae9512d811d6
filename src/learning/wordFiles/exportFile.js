import Papa from 'papaparse';

// Excel takes a cell that starts with = + - or @ for a formula, and Anki a line with # for a comment.
// A word joiner in front keeps it text in both, and unlike an apostrophe it does not show.
const JOINER = '\u2060';
export const TEXT_MARK = new RegExp(`^${JOINER}`);
const asText = (cell) => cell.replace(/^(?=[=+\-@#\u2060])/, JOINER);

const DELIMITERS = { ',': 'comma', ';': 'semicolon' };

// To Anki the header is a comment. Given the columns' names, it would fill only fields so named.
export const FIRST_HEADING = '#Hungarian';
const openingLines = (delimiter) => [
  `#separator:${DELIMITERS[delimiter]}`,
  '#html:false',
  '#deck column:3',
  [FIRST_HEADING, 'English', 'List', 'Notes'].join(delimiter),
];
const opening = (delimiter) => `${openingLines(delimiter).join('\n')}\n`;

// This tells Excel that it is UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Each `{ hu, en, list, notes }` as a row of a CSV file for Excel and Anki, in the shape that
 * `saveFile` takes. Where the `decimalMark` is a comma, Excel parts cells at semicolons.
 */
export function exportFile(title, words, decimalMark) {
  const delimiter = decimalMark === ',' ? ';' : ',';
  const rows = words.map(({ hu, en, list = '', notes }) => [hu, en, list, notes].map(asText));
  const name = title.replace(/[^\p{L}\p{N}]+/gu, ' ').trim() || 'Words';
  const text = Papa.unparse(rows, { delimiter, quotes: true, newline: '\n' });
  return {
    name: `${name}.csv`,
    mimeType: 'text/csv',
    pieces: [BYTE_ORDER_MARK + opening(delimiter), `${text}\n`],
  };
}

/** The table of such a file, in which nothing needs guessing or cleaning. Null for any other text. */
export function exportedTable(text) {
  const delimiter = Object.keys(DELIMITERS).find((each) => text.startsWith(opening(each)));
  if (!delimiter) return null;
  const { data } = Papa.parse(text, { delimiter, newline: '\n' });
  return { rows: data.fill([], 0, openingLines(delimiter).length), isPlain: true, isExport: true };
}
