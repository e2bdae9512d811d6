import { isHeader } from './columns.js';
import { englishShare, hasPair, hungarianShare, isEitherWay, mean } from './languages.js';

// Words across one row, and their meanings in the row below. To fit a page there may be several bands.

const OPENING_ROWS = 6;
const SAMPLE_ROWS = 30;
const JUDGED_COLUMNS = 20;

const widthOf = ({ cells }) => cells.filter(Boolean).length;

const pairsDown = (upper, lower) =>
  upper.cells
    .slice(0, JUDGED_COLUMNS)
    .map((cell, at) => [cell, lower?.cells[at]])
    .filter(([one, other]) => one && other && one !== other);

const areKnown = (pairs) =>
  mean(pairs.map((cells, at) => isEitherWay(...cells) || (at === 0 && isHeader({ cells })))) > 0.5;

const leaningOf = (text) => hungarianShare(text) - englishShare(text);

/** From 1, where every pair has its Hungarian on top, to -1, where every pair has it below. */
const orderOf = (pairs) =>
  mean(pairs.map(([one, other]) => (leaningOf(one) - leaningOf(other)) / 2));

/** Where the first band starts, or -1. Phrases that the dictionary lacks need a wide, flat table. */
const firstBandAt = (rows) =>
  rows.slice(0, OPENING_ROWS).findIndex((row, at) => {
    const pairs = pairsDown(row, rows[at + 1]);
    if (pairs.length < 2 || (hasPair(row) && hasPair(rows[at + 1]))) return false;
    return areKnown(pairs) || (pairs.length > rows.length && Math.abs(orderOf(pairs)) > 0.7);
  });

const isNumbering = ({ cells }) =>
  cells.slice(1).filter(Boolean).length > 0 &&
  cells.slice(1).every((cell, at) => !cell || parseInt(cell, 10) === parseInt(cells[1], 10) + at);

// What stands alone at the start of a row is a title, unless it is a sentence.
const isNotes = (row) =>
  !hasPair(row) && (row.cells.slice(1).some(Boolean) || /\p{L}[.!?]$/u.test(row.cells[0]));

/** The rows in groups: a band's words, meanings and notes, or alone a title or another row. */
function groupsOf(rows, first) {
  const order = Math.sign(orderOf(pairsDown(rows[first], rows[first + 1])));
  const startsBand = (at) => {
    if (at <= first || at >= rows.length) return at === first;
    const pairs = pairsDown(rows[at], rows[at + 1]);
    return areKnown(pairs) || order * orderOf(pairs) > 0.5;
  };
  const groups = [];
  let band;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    if (startsBand(at)) groups.push((band = [row, rows[++at]]));
    else if (isNumbering(row) && startsBand(at + 1)) continue;
    else if (band && isNotes(row)) band.push(row);
    else groups.push([row]);
  }
  return groups;
}

function columnsAsRows(band) {
  const width = band.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  return Array.from({ length: width }, (_, at) => ({
    place: `${band[0].place}, column ${at + 1}`,
    cells: band.map(({ cells }) => cells[at] ?? ''),
  })).filter(widthOf);
}

/** A table that lies on its side, with a row for each word. Any other table stays as it is. */
export function upright(rows) {
  const first = firstBandAt(rows);
  if (first < 0) return rows;
  // A header in both languages looks like a band, but the rows below it have their own pairs.
  const sample = groupsOf(rows.slice(first, SAMPLE_ROWS), 0);
  const hasUprightRows = sample.some((group) => group.length === 1 && hasPair(group[0]));
  if (hasUprightRows || sample[0].length - 2 > widthOf(rows[first])) return rows;
  return groupsOf(rows, first).flatMap((group) =>
    group.length > 1 ? columnsAsRows(group) : group,
  );
}
