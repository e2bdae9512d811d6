import { GAP } from '../../theme.js';

const FONT_SIZES = [16, 14, 13];
const SPLIT_FONT_SIZE = 14;
// The mean width of a bold letter, as a share of the font size.
const LETTER_WIDTH = 0.58;

export const CELL_PADDING = GAP / 2 - 1;

const longestWord = (text) => Math.max(...text.split(/\s/).map((word) => word.length));

function fitColumns(letterCounts, width, letterWidth) {
  const [first, ...others] = letterCounts.map((letters, index) => ({
    index,
    width: letters * letterWidth + 2 * CELL_PADDING,
  }));
  const parts = [];
  for (const column of others) {
    const part = parts.at(-1);
    const fits = part && part.reduce((sum, each) => sum + each.width, column.width) <= width;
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
  const letterCounts = rows[0].map((_, at) => Math.max(...rows.map((row) => longestWord(row[at]))));
  const layoutAt = (fontSize) => ({
    fontSize,
    parts: fitColumns(letterCounts, width, fontSize * fontScale * LETTER_WIDTH),
  });
  const isWhole = ({ parts }) =>
    parts.length === 1 && parts[0].reduce((sum, column) => sum + column.width, 0) <= width;
  return FONT_SIZES.map(layoutAt).find(isWhole) ?? layoutAt(SPLIT_FONT_SIZE);
}
