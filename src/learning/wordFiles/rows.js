import { asTitle } from '../wordLists.js';
import { comparable, pairKey, validateWord } from '../wordRules.js';
import { columnsOf, isHeader, isSubheading, openingOf } from './columns.js';
import { TEXT_MARK } from './exportFile.js';
import { entriesOf } from './languages.js';
import { listsIn } from './layouts.js';
import { checkRowCount, ImportRefusal } from './limits.js';
import { withoutListMarks } from './listMarks.js';
import { plainText } from './markup.js';
import { meaningFor, problemOf } from './remedies.js';

// A row is `{ place, hu, en, notes, list, isFilledIn, problem }`, where `place` is "Row 17".

const ROWS_AT_ONCE = 1000;
// Ruling a word out takes the analyser longest, and nobody reads more doubts than this.
const MOST_DOUBTS = 500;
// A line under a header, a chat's code fence, or only separators.
const RULE = /^(:?-{2,}:?|={3,}|```\w*|[;,|]+)$/;
const LEGACY_LETTERS = { õ: 'ő', û: 'ű', Õ: 'Ő', Û: 'Ű' };

/** A table's rows that hold something, each with its place and its cells as plain text. */
function filledRows({ name, rows, isPlain, isExport }, isOneOfSeveral) {
  const textOf = (cell = '') => (isPlain ? cell : plainText(cell)).trim().replace(TEXT_MARK, '');
  return rows.flatMap((row, at) => {
    const cells = Array.from(row, textOf);
    if (cells.every((cell) => cell === '' || (!isExport && RULE.test(cell)))) return [];
    return { cells, place: `Row ${at + 1}${isOneOfSeveral ? ` of ${name}` : ''}` };
  });
}

/** "alma, körte, szilva" in a bare list is three words, and "Köszönöm, jól." is not. */
function wordsOfLine(text) {
  const parts = text.split(/[,;] ?/).filter(Boolean);
  const known = parts.filter((part) => entriesOf(part).length > 0);
  return /[.!?]$/.test(text) || entriesOf(text).length > 0 || known.length <= parts.length / 2
    ? [text]
    : parts;
}

const sideOf = (cell = '') =>
  cell.replace(/[,;]? ?\n+/g, '; ').replace(/^["„“]([^"„“”]+)["”]$/, '$1');

function draftsOf(rows, columns) {
  const taken = Object.values(columns);
  return rows.flatMap(({ place, cells }) => {
    // Windows-1252 has õ and û where Windows-1250 has ő and ű.
    const hu = sideOf(cells[columns.hu]).replace(/[õûÕÛ]/g, (letter) => LEGACY_LETTERS[letter]);
    const notes = cells.filter((cell, at) => cell && !taken.includes(at)).join('\n');
    const common = { place, notes, list: asTitle(cells[columns.list]) };
    if (columns.en !== undefined) return { ...common, hu, en: sideOf(cells[columns.en]) };
    return wordsOfLine(hu).map((word) => ({ ...common, hu: word, isBare: true }));
  });
}

const exportedDrafts = (rows, isSwapped) =>
  rows.map(({ place, cells: [hu, en, list, ...notes] }) => ({
    place,
    ...(isSwapped ? { hu: en, en: hu } : { hu, en, isVouchedFor: true }),
    list: asTitle(list),
    notes: notes.join('\n'),
  }));

function readList(all, isSwapped) {
  const { header, above } = openingOf(all);
  const isHeading = (row) =>
    isSubheading(row) || (header && isHeader(row) && String(row.cells) === String(header.cells));
  const below = all.slice(above.length);
  const rows = withoutListMarks(below.filter((row) => !isHeading(row)));
  const found = columnsOf(rows, header);
  const columns = isSwapped ? { ...found, hu: found.en, en: found.hu } : found;
  return {
    drafts: draftsOf(rows, columns),
    remarks: [...above, ...below.filter(isHeading)].map(
      ({ place, cells }) =>
        `${place} is a heading, and is left out: ${JSON.stringify(cells.filter(Boolean).join(' · ').slice(0, 100))}`,
    ),
  };
}

function readTable(table, isOneOfSeveral, isSwapped) {
  const all = filledRows(table, isOneOfSeveral);
  if (table.isExport) return [{ drafts: exportedDrafts(all, isSwapped), remarks: [] }];
  return listsIn(all).map((rows) => readList(rows, isSwapped));
}

/** A draft, or a row that the learner has mended, tidied and checked unless it `isVouchedFor`. */
export function checkedRow({ place, list, isBare, isVouchedFor, ...fields }, checks = {}) {
  const { word, errors } = validateWord(fields, Infinity);
  if (isVouchedFor && Object.keys(errors).length === 0)
    return { place, list, ...word, problem: null };
  const meaning = isBare && word.en === '' ? meaningFor(word.hu) : '';
  const whole = { ...word, en: meaning || word.en };
  return {
    place,
    list,
    ...whole,
    isBare,
    isFilledIn: meaning !== '',
    problem: problemOf(whole, checks),
  };
}

/**
 * The `rows` of these tables, and `remarks` on what was left out or not checked. It awaits `onProgress(share)`
 * now and then, which is the moment to let the screen draw.
 */
export async function readRows(tables, { isSwapped = false, onProgress } = {}) {
  const used = tables.filter(({ rows }) => rows.length > 0);
  // A title and a header are no words, so they may be over the limit.
  checkRowCount(
    used.reduce((sum, { rows }) => sum + rows.filter((row) => row.some(Boolean)).length - 5, 0),
  );
  const read = used.flatMap((table) => readTable(table, used.length > 1, isSwapped));
  const drafts = read.flatMap((table) => table.drafts);
  checkRowCount(drafts.length);
  if (drafts.length === 0) throw new ImportRefusal('There are no words in it.');
  const hasLongVowels = drafts.some(({ hu }) => /[őű]/i.test(hu));
  const rows = [];
  const remarks = [...new Set(read.flatMap((table) => table.remarks))];
  let doubts = 0;
  for (const draft of drafts) {
    const checks = { hasLongVowels, checksSpelling: doubts < MOST_DOUBTS };
    let row = checkedRow(draft, checks);
    // Columns that the learner has swapped stay so.
    if (row.problem?.isReversed && !isSwapped)
      row = checkedRow({ ...row, ...row.problem.fix }, checks);
    if (row.problem && !row.problem.isBlocking && ++doubts === MOST_DOUBTS) {
      remarks.unshift(
        `${row.place} is the ${MOST_DOUBTS}th in doubt, so spelling is not checked past it.`,
      );
    }
    if (rows.push(row) % ROWS_AT_ONCE === 0) await onProgress?.(rows.length / drafts.length);
  }
  return { rows, remarks };
}

/**
 * Sorts rows, each with its `index`, into the `fresh`, the `known` and those `toLookAt`, and gives the
 * `words` to add. `kept` has the pair keys of the learner's words. A repeat in one list gives its notes
 * to the first, and a row that the learner has left out is null.
 */
export function sortRows(rows, kept) {
  const sorted = { fresh: [], known: [], toLookAt: [] };
  const firsts = new Map();
  rows.forEach((row, index) => {
    if (!row) return;
    const { place, hu, en, notes, list, problem } = row;
    const key = pairKey(row);
    const filedKey = `${comparable(list)}\n${key}`;
    const first = firsts.get(filedKey);
    if (kept.has(key))
      return sorted.known.push({
        ...row,
        index,
        remark: 'is among your words, and stays as you have it.',
      });
    if (first) {
      if (!first.notes.includes(notes)) first.notes = `${first.notes}\n${notes}`.trim();
      return sorted.known.push({
        ...row,
        index,
        remark: `repeats ${first.place.replace('R', 'r')}.`,
      });
    }
    sorted[problem ? 'toLookAt' : 'fresh'].push({ ...row, index });
    if (!problem?.isBlocking) firsts.set(filedKey, { place, hu, en, notes, list });
  });
  sorted.toLookAt.sort((a, b) => Boolean(b.problem.isBlocking) - Boolean(a.problem.isBlocking));
  return { ...sorted, words: [...firsts.values()] };
}
