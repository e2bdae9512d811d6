import { sayNumber } from '../../grammar/numbers/index.js';
import { fold } from '../../grammar/text.js';
import {
  englishShare,
  entriesOf,
  hasMeaningIn,
  hasPair,
  hungarianShare,
  isKnownPair,
  isPure,
  mean,
  wordsIn,
} from './languages.js';

const SAMPLE_ROWS = 100;
const OPENING_ROWS = 12;

// What a header calls its columns, without accents. A cell takes the first role that it names.
const HEADINGS = Object.entries({
  notes:
    'note notes comment comments example examples sentence megjegyzes jegyzet pelda peldamondat',
  hu: 'hungarian magyar magyarul hu hun',
  en: 'english angol angolul en eng',
  word: 'word words term phrase expression front question vocabulary szo szavak kifejezes kerdes',
  meaning: 'meaning meanings translation definition back answer jelentes jelentese forditas valasz',
  list: 'list lista',
  number: 'no nr number id sorszam ssz szam',
  other: 'tags tag type part of speech pos category lesson level in or new uj szofaj lecke',
}).map(([role, names]) => [role, names.split(' ')]);

function roleOf(cell) {
  if (cell === '#') return 'number';
  const words = cell.length > 40 ? [] : (fold(cell).match(/\p{L}+/gu) ?? []);
  const roles = words.map((word) => HEADINGS.findIndex(([, names]) => names.includes(word)));
  return HEADINGS[Math.min(...roles)]?.[0];
}

/** "magyar, English" is a header, and "magyar, Hungarian" a word with its meaning. */
export function isHeader({ cells }) {
  const roles = new Set(cells.map(roleOf));
  const has = (...some) => some.some((role) => roles.has(role));
  return (
    (has('hu', 'word') && has('en', 'meaning')) ||
    (has('word') && has('hu')) ||
    (has('hu', 'en') && has('meaning', 'word'))
  );
}

const filled = ({ cells }) => cells.filter(Boolean);

/** "Infinitive, E/3, English" names only one side. A word and its meaning would name the same. */
function isHalfHeader(row) {
  const roles = row.cells.map(roleOf).filter((role) => ['hu', 'en', 'meaning'].includes(role));
  const worded = row.cells.filter((cell) => !/\d/.test(cell));
  return roles.length === 1 && filled(row).length > 1 && !isPure(worded);
}

/** "Unit 4 – Travel" or "## Verbs", wherever it stands. */
export const isSubheading = ({ cells }) =>
  /^(unit|lesson|chapter|week) \d+[.:]?$|^#+ \S/i.test(cells[0]);

/** The header, if any, and the rows above the first word: it, and the titles. */
export function openingOf(rows) {
  const opening = rows.slice(0, OPENING_ROWS);
  const firstOf = (isOne) => opening.findIndex((row) => isOne(row) && !hasPair(row));
  const widest = Math.max(...opening.map((row) => filled(row).length));
  const topRow = opening.find((row) => filled(row).length === widest);
  const headerAt = [isHeader, (row) => row === topRow && isHalfHeader(row)]
    .map(firstOf)
    .find((at) => at >= 0);
  if (headerAt >= 0 && !opening.slice(0, headerAt).some(hasPair)) {
    return { header: rows[headerAt], above: rows.slice(0, headerAt + 1) };
  }
  const isTable = mean(opening.map((row) => filled(row).length > 1)) >= 0.5;
  const isTitle = (row) => {
    const [text, ...others] = filled(row);
    // A title can have the separator in it: Szavak, 3. lecke.
    if (others.length > 0)
      return (
        ['word', 'other'].includes(roleOf(text)) &&
        /\d/.test(row.cells.join()) &&
        !isPure(row.cells)
      );
    const isWord = entriesOf(text).length > 0 && !/^\p{Lu}/u.test(text);
    return !isWord && (isTable || /:$/.test(text) || ['hu', 'word'].includes(roleOf(text)));
  };
  const wordsAt = opening.findIndex((row) => !isTitle(row));
  return { above: opening.slice(0, Math.max(0, wordsAt)) };
}

const best = (columns, scoreOf) =>
  columns.map((column) => [scoreOf(column), column]).sort(([a], [b]) => b - a)[0]?.[1];

// Of two columns in one language, the one with the shorter cells has the words, not the examples.
const wordiness = (texts) => 0.03 * mean(texts.map((text) => Math.min(8, wordsIn(text).length)));

const isNumeral = (text) => text.length < 80 && Boolean(sayNumber(text)?.digits);

/** The columns for `hu`, for `en` (none in a bare list), for the rows' `number` and for their `list`. */
export function columnsOf(rows, header) {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  const sample = rows.filter((_, at) => at % step === 0);
  const all = [
    ...new Set(sample.flatMap(({ cells }) => cells.flatMap((cell, at) => (cell ? at : [])))),
  ]
    .sort((a, b) => a - b)
    .map((at) => ({
      at,
      texts: sample.map(({ cells }) => cells[at] ?? ''),
      role: roleOf(header?.cells[at] ?? ''),
    }));
  const isCounting = ({ texts }) =>
    mean(texts.filter(Boolean).map((text) => /^#?\d+[.)]?$/.test(text))) > 0.8;
  // In "1, egy" the digits are the meaning.
  const spellsNumbers = () => all.length === 2 && mean(all[1].texts.map(isNumeral)) > 0.5;
  const number =
    all.length > 1 && (all[0].role === 'number' || isCounting(all[0])) && !spellsNumbers()
      ? all[0]
      : null;
  const list = all.find(({ role }) => role === 'list');
  const columns = all.filter(
    (column) => ![number, list].includes(column) && (column.role !== 'notes' || all.length < 2),
  );
  const named = (role) => columns.find((column) => column.role === role);

  const hu =
    named('hu') ??
    best(
      columns.filter(({ role }) => role !== 'en'),
      ({ texts }) =>
        mean(texts.map((text) => 2 * hungarianShare(text) - englishShare(text))) *
          (new Set(texts).size / texts.length) ** 0.5 +
        mean(texts.map((text, at) => hasMeaningIn(sample[at].cells, text))) -
        wordiness(texts),
    );
  const en =
    named('en') ??
    best(
      columns.filter((column) => column !== hu),
      ({ texts }) =>
        mean(texts.map(englishShare)) * (new Set(texts).size / texts.length) +
        2 * mean(texts.map((text, at) => isKnownPair(hu?.texts[at] ?? '', text))) -
        wordiness(texts),
    );
  return { hu: hu?.at, en: en?.at, number: number?.at, list: list?.at };
}
