// People's names, whose words are not to be translated: Kovács János is no smith.

import { capitalise } from '../../grammar/text.js';

// Common surnames that are ordinary words as well.
const SURNAMES =
  `Nagy Kis Kovács Szabó Varga Molnár Farkas Takács Juhász Mészáros Fekete Fehér Vörös
  Szőke Király Katona Pásztor Kocsis Pintér Szűcs Lakatos Bíró Hegedűs Sipos Boros Fazekas Halász
  Kerekes Bognár Pap Vas Török Lengyel Orosz Marton`.split(/\s+/);
const GREETINGS = ['Kedves', 'Drága', 'Tisztelt', 'Szia'];
const TITLE = /^(?:dr|id|ifj|özv|prof)$/i;

const isCapitalised = ({ typed }) =>
  /^\p{Lu}\p{Ll}/u.test(typed) && !GREETINGS.includes(typed) && !TITLE.test(typed);
const isOpening = ({ places }) => places[0] === 0;
const follows = (unit, before) => before?.places.at(-1) + 1 === unit?.places[0];
const isWife = ({ readings: [first] }) =>
  Boolean(first && !first.verb) && /^\p{Lu}.+né$/u.test(first.lemma);
const isSurname = ({ typed, readings: [first] }) =>
  SURNAMES.includes(typed) || (first?.nominal && SURNAMES.includes(capitalise(first.lemma)));

const asName = ({ readings }) =>
  readings.find(({ partOfSpeech, place }) => partOfSpeech === 'name' && !place);
const mayBeName = (unit) =>
  Boolean(asName(unit)) || isSurname(unit) || isWife(unit) || unit.readings.length === 0;

/** Any word may open a sentence with a capital, and only the last word of a name takes an ending. */
function mayLead(unit) {
  const { cell } = asName(unit) ?? unit.readings[0] ?? {};
  const hasEnding = cell?.case && cell.case !== 'nominative' && !SURNAMES.includes(unit.typed);
  return !hasEnding && (!isOpening(unit) || mayBeName(unit));
}

function nameOf(run) {
  const last = run.at(-1);
  const reading = asName(last) ?? last.readings.find(({ nominal }) => nominal);
  const words = run.map(({ typed }) => typed);
  const lemma = [...words.slice(0, -1), capitalise(reading?.lemma ?? last.typed)].join(' ');
  return {
    id: `name:${lemma}`,
    lemma,
    partOfSpeech: 'name',
    meaning: run.some(isWife) ? 'a married woman’s name: -né is “Mrs”' : 'a name',
    parts: (reading?.parts ?? []).map((part) =>
      part.role === 'stem' ? { ...part, text: capitalise(part.text), meaning: '' } : part,
    ),
    places: run.flatMap(({ places }) => places),
  };
}

function isName(run, before, next) {
  const last = run.at(-1);
  if (TITLE.test(before?.typed ?? '')) return mayBeName(last) || !next;
  // Kiss Pál is a person, but Budapest Keleti is not.
  if (run.length > 1) return mayBeName(last) && (!last.readings[0]?.place || run.some(mayBeName));
  // Alone, Fekete is a name only inside a sentence, and not in Fekete Ház.
  const isAddressed = !next || ['úr', 'asszony'].includes(next.readings[0]?.lemma);
  return isSurname(last) && !isOpening(last) && isAddressed;
}

/** The look-ups of the names among a sentence's units. */
export function namesAmong(units) {
  const names = [];
  let run = [];
  units.forEach((unit, at) => {
    if (!isCapitalised(unit) || unit.places.length > 1) return;
    run = [...(follows(unit, run.at(-1)) && mayLead(run.at(-1)) ? run : []), unit];
    const next = follows(units[at + 1], unit) && isCapitalised(units[at + 1]) && units[at + 1];
    if (next && mayBeName(next) && mayLead(unit)) return;
    if (isName(run, units[at - run.length], next)) names.push(nameOf(run));
  });
  return names;
}

/** An ordinary word with a capital inside a sentence may be a name, if nothing else fits. */
export function asPossibleName(unit) {
  const isOrdinary = unit.readings.every(({ partOfSpeech }) => partOfSpeech !== 'name');
  const mayBe = unit.places.length === 1 && !isOpening(unit) && isCapitalised(unit) && isOrdinary;
  return mayBe ? [nameOf([unit])] : [];
}
