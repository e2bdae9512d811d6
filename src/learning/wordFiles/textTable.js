import { exportedTable, FIRST_HEADING } from './exportFile.js';
import { hungarianShare, isEitherWay, isPure, JUDGED_CELLS, mean } from './languages.js';
import { checkRowCount, checkUnpackedSize } from './limits.js';
import { withoutChatStamps, withoutTabbedMark } from './listMarks.js';
import { htmlTableRows, isHtmlTable, plainText } from './markup.js';
import { cellsOf, hasOpenQuote, lenientRows, strictRows } from './quotes.js';

const SAMPLE_LINES = 60;
const SAMPLE_LENGTH = 20_000;
const MOST_WORDS = 16;
const TORN_FIT = 0.5;
const BARE_FIT = 1.2;
const PURE_FIT = 2;
const TAB = /\t/;
const QUOTED = /(?<!\S)"[^"]*"/g;
const DELIMITED = /[,;|:\t]\S/;

// Word and Apple's Notes end a line within a paragraph with one of these.
const OTHER_LINE_BREAKS = /[\v\f\u0085\u2028\u2029]/g;

// What Anki and Excel say about a file, above its rows.
const DIRECTIVE =
  /^"?(#(separator|html|tags|deck|notetype|(guid|notetype|deck|tags) column):|sep=)/;

// In a line such as "-ban – in" or "e-mail: email", the first of these that it has.
const DIVIDERS = [
  TAB,
  /(?<=\S) (?:-{1,2}|[–—=]|[-=]>|→)(?: |$)/,
  /[-=]>|(?<=\S) ?[–—=→]/,
  /: /,
  /(?<![. ]) ?\.{4,} ?(?=\p{L})/u,
];

function divide(line) {
  // A spreadsheet may put a whole "word – meaning" line in quotes.
  const text = line
    .replace(/\u00a0/g, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
  const roomy = text.replace(/ {2,}/g, ' ');
  // In "1\tegy" the tab is the divider, and in "1\talma – apple" it is not.
  for (const part of [withoutTabbedMark(roomy), roomy]) {
    const unquoted = part.replace(QUOTED, '""');
    const divider = DIVIDERS.find((each) => each.test(unquoted));
    if (divider) return divider === TAB ? cellsOf(part, '\t') : part.split(divider);
  }
  return text.split(/ {2,}/);
}

const byLines = (split) => (text) => text.split('\n').map(split);

const byDelimiter = (delimiter) => (text) => {
  const snug = text.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
  const rows = strictRows(snug, delimiter);
  return rows ? rejoined(rows, delimiter) : lenientRows(snug, delimiter);
};

/** In `idő,time, weather` the comma with a space after it belongs to the meaning. */
function rejoin(cells, delimiter) {
  if (!',;'.includes(delimiter) || cells[1]?.startsWith(' ')) return cells;
  const joined = [];
  for (const cell of cells) {
    joined.push(joined.length > 0 && /^ \S/.test(cell) ? joined.pop() + delimiter + cell : cell);
  }
  return joined;
}

/** A row that is as wide as the usual one has only a stray space after its comma. */
function rejoined(rows, delimiter) {
  const joined = rows.map((cells) => rejoin(cells, delimiter));
  const widths = joined
    .slice(0, SAMPLE_LINES)
    .filter((cells) => cells.some(Boolean))
    .map((cells) => cells.length);
  const usual = widths.sort((a, b) => a - b)[Math.floor((widths.length - 1) / 2)];
  return rows.map((cells, at) => (cells.length === usual ? cells : joined[at]));
}

/** "jó reggelt good morning" parts where the dictionary agrees, or else where the language changes. */
function divideByLanguage(line) {
  const words = line.trim().split(' ');
  const cuts = (words.length > MOST_WORDS ? [] : words.slice(1)).map((_, at) =>
    [words.slice(0, at + 1), words.slice(at + 1)].map((side) =>
      side.join(' ').replace(/^\((.*)\)$/, '$1'),
    ),
  );
  return cuts.find(([one, other]) => isEitherWay(one, other)) ?? cuts.find(isPure) ?? [line];
}

/** A word on one line and its meaning on the next, as a page of cards is copied. */
function byLinePairs(text) {
  const lines = text.split('\n').map((line) => line.trim());
  const rows = lines.map((line) => [line]);
  const filled = lines.flatMap((line, at) => (line && !DELIMITED.test(line) ? at : []));
  const pairAt = (turn) => [lines[filled[turn]] ?? '', lines[filled[turn + 1]] ?? ''];
  for (let turn = 0; turn < filled.length - 1; turn++) {
    const pair = pairAt(turn);
    // In a bare list, mozi and film are two words.
    const mayBePair = isPure(pair) && pair.some((side) => hungarianShare(side) < 1);
    if (isEitherWay(...pair) || (mayBePair && !isEitherWay(...pairAt(turn + 1)))) {
      rows[filled[turn]] = pair;
      rows[filled[++turn]] = [];
    }
  }
  return rows;
}

// Of two that fit equally well, the earlier.
const SPLITTERS = [byDelimiter('\t'), byLines(divide), ...[';', ',', '|'].map(byDelimiter)];

// These are also found within words and phrases, so most rows must bear them out.
const DOUBTFUL_SPLITTERS = [
  ...[':', '/'].map(byDelimiter),
  byLines((line) => line.split(/(?<=\p{L}) ?- ?(?=\p{L})/u)),
  byLines(divideByLanguage),
  byLinePairs,
];
const BORNE_OUT = 1.6;

/** A row fits if it has two cells, and better if one is all Hungarian and another all English. */
function fitOf(row) {
  const cells = row
    .slice(0, JUDGED_CELLS)
    .map(plainText)
    .filter((cell) => cell.trim() !== '');
  // Jó, köszönöm is one phrase, but 1,egy is no word.
  const isBare = cells.length === 1 && !DELIMITED.test(cells[0]) && hungarianShare(cells[0]) === 1;
  if (cells.length < 2) return isBare ? BARE_FIT : 0.3;
  // Half a pair of quotes shows a cut within a cell.
  if (cells.some(hasOpenQuote)) return TORN_FIT;
  return isPure(cells) ? PURE_FIT : 1;
}

function splitterFor(text) {
  const sample = text.slice(0, SAMPLE_LENGTH).split('\n', SAMPLE_LINES).join('\n');
  const fitsWith = (split) =>
    split(sample)
      .filter((row) => /[\p{L}\d]/u.test(row.join('')))
      .map(fitOf);
  const fits = SPLITTERS.map(fitsWith);
  const means = fits.map(mean);
  const best = means.indexOf(Math.max(...means));
  // A greeting and a sign-off around the list lower the mean, and are no reason for doubt.
  const isSure = means[best] >= BORNE_OUT || mean(fits[best].map((fit) => fit === PURE_FIT)) >= 0.5;
  const doubtful = !isSure && DOUBTFUL_SPLITTERS.find((split) => mean(fitsWith(split)) > BORNE_OUT);
  return doubtful || SPLITTERS[best];
}

/** The table in a CSV, a TSV, an Anki export or "word – meaning" lines. */
export function textTable(typed) {
  checkUnpackedSize(typed.length);
  const text = typed.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const exported = exportedTable(text);
  if (exported) return exported;
  if (isHtmlTable(text)) return { rows: htmlTableRows(text), isPlain: true };
  const opening = text.split('\n', 10);
  const directives = opening.slice(
    0,
    opening.concat('').findIndex((line) => !DIRECTIVE.test(line)),
  );
  const said = directives.join('\n');
  const body = withoutChatStamps(
    text
      .slice(said.length + Math.sign(said.length))
      .replace(/^("?)#columns:/, '$1')
      .replace(OTHER_LINE_BREAKS, '\n'),
  );
  // Notes may run over several lines, so this only spares parsing what is far too long.
  checkRowCount((body.match(/\S\n/g)?.length ?? 0) / 5);
  const rows = splitterFor(body)(body);
  // In our own export, saved again by Excel, the column of decks is the one of lists.
  const isOurs = body.slice(0, SAMPLE_LENGTH).toLowerCase().includes(FIRST_HEADING.toLowerCase());
  const unwanted = isOurs
    ? []
    : [...said.matchAll(/column:(\d+)/g)].map(([, number]) => number - 1);
  return {
    rows: [
      ...directives.map(() => []),
      ...rows.map((cells) => cells.filter((_, at) => !unwanted.includes(at))),
    ],
    isPlain: said.includes('#html:false'),
  };
}
