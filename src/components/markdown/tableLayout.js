import { GAP } from '../../theme.js';

const FONT_SIZES = [16, 14, 13];
const SPLIT_FONT_SIZE = 14;

export const CELL_PADDING = GAP / 2 - 1;

/** The width of a bold letter as a share of the font size, with a little to spare. */
function letterWidth(letter) {
  if (/[mwA-Z]/.test(letter)) return 0.92;
  return /[fiíjlrt]/.test(letter) ? 0.4 : 0.63;
}

const wordWidth = (word) => [...word].reduce((sum, letter) => sum + letterWidth(letter), 0);
const widestWord = (text) => Math.max(...text.split(/\s/).map(wordWidth));
const totalWidth = (columns) => columns.reduce((sum, column) => sum + column.width, 0);

function fitColumns(wordWidths, width, fontSize) {
  const [first, ...others] = wordWidths.map((share, index) => ({
    index,
    width: share * fontSize + 2 * CELL_PADDING,
  }));
  const parts = [];
  for (const column of others) {
    const part = parts.at(-1);
    const fits = part && totalWidth([...part, column]) <= width;
    if (fits) part.push(column);
    else parts.push([first, column]);
  }
  return parts;
}

/**
 * Lays out rows of text so that no word is broken. A table that is still too wide in smaller type
 * is cut into `parts` to stack, each a list of `{ index, width }` that repeats the first column.
 */
export function tableLayout(rows, width, fontScale) {
  const wordWidths = rows[0].map((_, at) => Math.max(...rows.map((row) => widestWord(row[at]))));
  const layoutAt = (fontSize) => ({
    fontSize,
    parts: fitColumns(wordWidths, width, fontSize * fontScale),
  });
  const isWhole = ({ parts }) => parts.length === 1 && totalWidth(parts[0]) <= width;
  return FONT_SIZES.map(layoutAt).find(isWhole) ?? layoutAt(SPLIT_FONT_SIZE);
}
