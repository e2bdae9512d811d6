import { isEitherWay } from './languages.js';
import { upright } from './sideways.js';

// Lists that are not laid out as one pair to a row. The dictionary must bear each reading out.

const SAMPLE_ROWS = 30;
const MOST_COLUMNS = 40;
const ENGLISH = /^(english|angol)$/i;
const LANGUAGE = /^(hungarian|english|magyar|angol)$/i;

const areMostKnown = (pairs) =>
  pairs.filter(([one, other]) => isEitherWay(one, other)).length > pairs.length / 2;

const withCells = (rows, cellsOf) =>
  rows.map(({ place, cells }) => ({ place, cells: cellsOf(cells) }));

/** Google Translate's saved phrases name both languages in every row. */
function withoutLanguageColumns(rows) {
  const namesBoth = ({ cells: [from, to, , other] }) =>
    other !== undefined && LANGUAGE.test(from) && LANGUAGE.test(to);
  return rows.length > 1 && rows.every(namesBoth)
    ? withCells(rows, ([from, , one, other, ...rest]) => [
        ...(ENGLISH.test(from) ? [other, one] : [one, other]),
        ...rest,
      ])
    : rows;
}

/** "alma – apple; híd – bridge" arrives as alma, "apple; híd" and bridge. */
function pairsOfRow(row) {
  const { place, cells } = row;
  const middles = cells.slice(1, -1);
  if (middles.length === 0 || !middles.every((cell) => /[;,]/.test(cell))) return row;
  const parted = middles.flatMap((cell) => {
    const at = cell.lastIndexOf(cell.includes(';') ? ';' : ',');
    return [cell.slice(0, at).trim(), cell.slice(at + 1).trim()];
  });
  const sides = [cells[0], ...parted, cells.at(-1)];
  const pairs = cells.slice(1).map((_, at) => sides.slice(2 * at, 2 * at + 2));
  return areMostKnown(pairs) ? pairs.map((pair) => ({ place, cells: pair })) : row;
}

/** Only where most wide rows are so: in a table with examples, one may look so by chance. */
function withRunsParted(rows) {
  const wide = rows.filter(({ cells }) => cells[2]).slice(0, SAMPLE_ROWS);
  const runs = wide.filter((row) => pairsOfRow(row) !== row);
  return runs.length > wide.length / 2 ? rows.flatMap(pairsOfRow) : rows;
}

/** Among rows with two sides, one that was typed another way: "ágy -bed", "szék, chair". */
function withSlipsDivided(rows) {
  if (rows.filter(({ cells }) => cells[1]).length <= rows.length / 4) return rows;
  return withCells(rows, (cells) => {
    const sides = !cells.slice(1).some(Boolean) && /^([^-,;:]+)[-,;:](.+)$/.exec(cells[0]);
    const pair = sides && sides.slice(1).map((side) => side.trim());
    return pair && isEitherWay(...pair) ? pair : cells;
  });
}

/** The columns at which a word and its meaning start. */
function pairColumns(rows) {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const starts = [];
  for (let at = 0; at < MOST_COLUMNS; at++) {
    const pairs = sample.map(({ cells }) => [cells[at], cells[at + 1]]);
    if (areMostKnown(pairs.filter((pair) => pair.every(Boolean)))) starts.push(at++);
  }
  return starts;
}

/** The rows of each list in a table: to fit a page, tutors set two or three side by side. */
export function listsIn(tableRows) {
  const rows = withSlipsDivided(withRunsParted(upright(withoutLanguageColumns(tableRows))));
  const starts = pairColumns(rows);
  if (starts.length < 2) return [rows];
  // What comes before the first pair, such as a number, comes before the others too.
  const edges = starts.map((start, at) => at && Math.max(start - starts[0], starts[at - 1] + 2));
  return edges.map((edge, at) =>
    withCells(rows, (cells) => cells.slice(edge, edges[at + 1])).filter(({ cells }) =>
      cells.some((cell) => cell && !/^\d+\.?$/.test(cell)),
    ),
  );
}
