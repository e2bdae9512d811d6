import Papa from 'papaparse';

/** The rows of cells in a text, or null if it has a stray quote. */
export function strictRows(text, delimiter) {
  // Spaces after a closing quote are taken everywhere but at the very end.
  const { data, errors } = Papa.parse(text.replace(/" +$/, '"'), { delimiter, newline: '\n' });
  return errors.length > 0 ? null : data;
}

export const hasOpenQuote = (text) => text.split('"').length % 2 === 0;

/** A text cut at each `joint`, except between two quotes that `isWhole` takes for a cell's. */
function cutOutsideQuotes(text, joint, isWhole) {
  const parts = [];
  let openedAt = -1;
  for (const piece of text.split(joint)) {
    parts.push(piece);
    if (!hasOpenQuote(piece)) continue;
    const joined = openedAt >= 0 && parts.slice(openedAt).join(joint);
    const isClosed = joined && isWhole(joined);
    if (isClosed) parts.splice(openedAt, Infinity, joined);
    openedAt = isClosed ? -1 : parts.length - 1;
  }
  return parts;
}

/** A line's cells. One with a stray quote stays as it was typed, and spoils no other. */
export function cellsOf(line, delimiter) {
  if (!line.includes('"')) return line.split(delimiter);
  const asCell = (text) => {
    const cells = strictRows(text, delimiter)?.[0];
    return cells?.length === 1 ? cells[0] : undefined;
  };
  return (
    strictRows(line, delimiter)?.[0] ??
    cutOutsideQuotes(line, delimiter, asCell).map((cell) => asCell(cell) ?? cell)
  );
}

/** The rows of a text with a stray quote, which must not swallow the rows after it. */
export const lenientRows = (text, delimiter) =>
  cutOutsideQuotes(text, '\n', (lines) => strictRows(lines, delimiter)?.length === 1).map((line) =>
    cellsOf(line, delimiter),
  );
