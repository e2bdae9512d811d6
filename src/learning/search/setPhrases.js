// Set phrases in a sentence, whatever form their words have: szükségem volt, nem vett részt.

import { fold } from '../../grammar/text.js';
import { allLemmas, entryAt } from '../dictionary/entries.js';
import { readingsOf } from './hungarian.js';

// The letters that no ending changes, accents aside.
const START = 2;
const REACH = 6;
const TO_BE = { nincs: 'van', sincs: 'van', lesz: 'van', lehet: 'van' };

const startOf = (word) => fold(word.slice(0, START));
const rootOf = ({ lemma }) => TO_BE[lemma] ?? lemma;

let shelves;

/** The phrases by the start of their first word, each with the starts of all of its words. */
function shelvePhrases() {
  const byStart = new Map();
  allLemmas().forEach((lemma, rank) => {
    if (!lemma.includes(' ')) return;
    const words = lemma.replaceAll(',', '').split(' ');
    const start = startOf(words[0]);
    if (!byStart.has(start)) byStart.set(start, []);
    byStart.get(start).push({ rank, words, starts: null });
  });
  return byStart;
}

const phraseShelves = () => (shelves ??= shelvePhrases());

/** Any form stands for the verb of részt vesz, and for the definite one of jól érzi magát. */
const isConjugated = (own, reading) =>
  Boolean(reading.verb) &&
  own.cell.tense === 'present' &&
  [reading.lemma, rootOf(reading)].includes(own.lemma);

/** Szüksége van changes with the person. So does magát, which may lose its -t: magam. */
const hasOtherPerson = ({ lemma, cell }, other) =>
  lemma === 'maga'
    ? other.case === cell.case || (cell.case === 'accusative' && Boolean(other.owner))
    : Boolean(cell.owner && other.owner) && other.case === cell.case;

/** Whether a reading is the phrase's own word, changed only as the phrase allows. */
function isFormOf(own, reading, { head }, isLast) {
  if (own.verb) return head === 'verb' && isConjugated(own, reading);
  if (reading.verb || reading.lemma !== own.lemma || !own.cell || !reading.cell) return false;
  return head === 'noun' ? isLast : hasOtherPerson(own, reading.cell);
}

function fits(unit, word, entry, isLast) {
  const isSpelt = ({ text }) => text.toLowerCase() === word.toLowerCase();
  if (unit.readings.some(isSpelt) || unit.typed.toLowerCase() === word.toLowerCase()) return true;
  if (!entry.head || !unit.starts.includes(startOf(word))) return false;
  const owns = readingsOf(word).filter(({ isExact }) => isExact);
  return owns.some((own) => unit.readings.some((reading) => isFormOf(own, reading, entry, isLast)));
}

/** The units that make the phrase from the one at `first`. Only a verb's phrase may move apart. */
function unitsOf(entry, words, units, first) {
  const taken = [];
  const near = units.filter(
    (unit, at) => unit.clause === units[first].clause && Math.abs(at - first) <= REACH,
  );
  for (const [at, word] of words.entries()) {
    const places = entry.head === 'verb' && at > 0 ? near : units.slice(first + at, first + at + 1);
    const isLast = at === words.length - 1;
    const unit = places.find((each) => !taken.includes(each) && fits(each, word, entry, isLast));
    if (!unit) return null;
    taken.push(unit);
  }
  return taken;
}

/** [{ entry, places }] for a sentence's units, the longest phrases first. */
export function setPhrasesAmong(plainUnits) {
  const units = plainUnits.map((unit) => ({
    ...unit,
    starts: [...new Set([unit.typed, ...unit.readings.map(rootOf)].map(startOf))],
  }));
  const present = new Set(units.flatMap(({ starts }) => starts));
  const found = [];
  units.forEach(({ starts }, first) => {
    for (const phrase of starts.flatMap((start) => phraseShelves().get(start) ?? [])) {
      phrase.starts ??= phrase.words.map(startOf);
      if (!phrase.starts.every((start) => present.has(start))) continue;
      const entry = entryAt(phrase.rank);
      const taken = unitsOf(entry, phrase.words, units, first);
      if (taken)
        found.push({ entry, places: taken.flatMap(({ places }) => places).sort((a, b) => a - b) });
    }
  });
  return found.sort((a, b) => b.places.length - a.places.length);
}
