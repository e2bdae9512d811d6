// What a tapped word may be, the likeliest first.
//
// A sentence is { hu, en?, isOwn?, mayLackAccents?, pins? }. `pins` maps a word's place to the tags
// that its right look-up has, where only the sense of the text can tell.
// A look-up is { id, lemma, partOfSpeech, meaning, parts, places }, and perhaps its `entry`, its
// `reading`, the `words` that say its digits, and `isGuess`. `places` are those of all of its words.

import { readingsByRule } from '../../grammar/analyser/lemmas.js';
import { recentCache } from '../../grammar/recentCache.js';
import { entriesSpelt } from '../dictionary/entries.js';
import { sensesText } from '../dictionary/glosses.js';
import { rankedReadings } from '../readings/index.js';
import { numberIn, readingsOf, verbReadingsOf } from '../search/hungarian.js';
import { formMatches } from '../search/matches.js';
import { tokensOf } from '../search/query.js';
import { readSentence } from '../search/sentences.js';
import { meaningOf } from '../search/wording.js';
import { asPossibleName, namesAmong } from './names.js';

const LONGEST_WORD = 60;
const recent = recentCache(200);

const anyReadings = (word) => (word.length > LONGEST_WORD ? [] : readingsOf(word));

/** In a text that has its accents, kerek is not kérek. A slip of one is still understood. */
function exactReadings(word) {
  const readings = anyReadings(word);
  const exact = readings.filter(({ isExact }) => isExact);
  return exact.length > 0 ? exact : readings;
}

/** The full stop that ends a sentence makes no ordinal of its last number, though it does of a day. */
function tokensIn(hu) {
  const tokens = tokensOf(hu);
  const isDay = numberIn(tokens.slice(-2).join(' '))?.type === 'date';
  if (isDay || !/^\d+\.$/.test(tokens.at(-1))) return tokens;
  return [...tokens.slice(0, -1), tokens.at(-1).slice(0, -1), '.'];
}

function analysisOf({ hu, mayLackAccents }) {
  return recent(`${Number(Boolean(mayLackAccents))}${hu}`, () => {
    const tokens = tokensIn(hu);
    const read = mayLackAccents ? anyReadings : exactReadings;
    const { units, phrases } = readSentence(tokens, read);
    return { tokens, read, units, phrases, names: namesAmong(units) };
  });
}

function ofEntry(entry, places, parts = []) {
  const { id, lemma, partOfSpeech } = entry;
  return { id, lemma, partOfSpeech, entry, meaning: sensesText(entry), parts, places };
}

function ofSaid({ type, digits, english, words }, lemma, places) {
  const partOfSpeech = type === 'date' || type === 'time' ? type : 'numeral';
  return {
    id: `${type}:${digits}`,
    lemma,
    partOfSpeech,
    meaning: english ?? digits,
    words,
    parts: [],
    places,
  };
}

function ofReadings(readings, places) {
  if (readings.length === 0) return [];
  return formMatches(readings).flatMap((match) =>
    match.readings.map((reading) => ({
      id: match.id,
      lemma: match.lemma,
      partOfSpeech: match.partOfSpeech,
      entry: match.entry,
      meaning: meaningOf(match) || (match.partOfSpeech === 'name' ? 'a name' : ''),
      words: /\d|^[IVXLC]+\b/.test(reading.text) ? reading.number?.words : undefined,
      parts: reading.parts,
      reading,
      places,
    })),
  );
}

const ofUnit = ({ said, typed, readings, places }) =>
  said ? [ofSaid(said, typed, places)] : ofReadings(readings, places);

/** The word with its full stop: dr. But at a sentence's end, szül. is the verb. */
function ofShortened(tokens, place) {
  const isWordAtEnd = place === tokens.length - 2 && exactReadings(tokens[place])[0]?.entry;
  if (tokens[place + 1] !== '.' || isWordAtEnd) return [];
  return entriesSpelt(`${tokens[place]}.`).map((entry) => ofEntry(entry, [place]));
}

/** A word that nothing explains: its digits said aloud, or the ending that it seems to have. */
function ofUnknown(word, places) {
  const unknown = {
    id: `unknown:${word}`,
    lemma: word,
    partOfSpeech: '',
    meaning: '',
    parts: [],
    places,
  };
  if (word.length > LONGEST_WORD) return [unknown];
  const said = numberIn(word);
  if (said) return [ofSaid(said, word, places)];
  if (/^\d/.test(word)) return [{ ...unknown, meaning: 'a number' }];
  const [guess] = rankedReadings(word, { readings: readingsByRule(word) });
  const hasEnding = guess?.parts.some(({ role, text }) => role === 'case' && text.length > 2);
  return [
    hasEnding ? { ...unknown, lemma: guess.lemma, parts: guess.parts, isGuess: true } : unknown,
  ];
}

const tagsOf = ({ id, partOfSpeech, reading }) => [
  id.slice(id.indexOf(':') + 1),
  partOfSpeech,
  ...Object.values(reading?.cell ?? {}),
];

export const fitsPin = (lookUp, pin) => pin.every((tag) => tagsOf(lookUp).includes(tag));

function distinct(lookUps) {
  const keyOf = ({ id, parts }) => `${id} ${parts.map(({ meaning }) => meaning)}`;
  const keys = lookUps.map(keyOf);
  return lookUps.filter((_, at) => keys.indexOf(keys[at]) === at);
}

/** The look-ups of the word at a place: a name or set phrase that it is in, its verb, then itself. */
export function lookUpsAt(sentence, place) {
  const { tokens, read, units, phrases, names } = analysisOf(sentence);
  const isHere = ({ places }) => places.includes(place);
  const word = tokens[place];
  const here = units.filter(isHere).sort((a, b) => Boolean(a.isDoubtful) - Boolean(b.isDoubtful));
  const known = [
    ...ofShortened(tokens, place),
    ...here.flatMap(ofUnit),
    ...ofReadings(read(word), [place]),
  ];
  const own = known.length > 0 ? known : ofUnknown(word, [place]);
  const pin = sentence.pins?.[place];
  const pinnedFirst = (lookUps) => [
    ...lookUps.filter((each) => pin && fitsPin(each, pin)),
    ...lookUps,
  ];
  const { parts } = pinnedFirst(own)[0];
  const asName = names.some(isHere) ? [] : asPossibleName(here[0]);
  return distinct(
    pinnedFirst([
      ...names.filter(isHere),
      ...phrases.filter(isHere).map(({ entry, places }) => ofEntry(entry, places, parts)),
      // A capitalised word with no known meaning is a name before all else: Deák tér.
      ...(own[0].meaning || own[0].isGuess ? [...own, ...asName] : [...asName, ...own]),
    ]),
  );
}

/** Steps that build the indexes, which the first tap would otherwise wait for. */
export const WARM_UP_STEPS = [
  () => verbReadingsOf('olvas'),
  () => readingsOf('ház'),
  () => lookUpsAt({ hu: 'Ma nem vettem részt.' }, 0),
  () => lookUpsAt({ hu: 'Kassára 1921-ben költöztek el.' }, 0),
];
