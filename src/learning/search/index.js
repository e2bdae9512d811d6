// The one search: Hungarian or English, a word or a sentence. docs/search.md describes it.

import { endingMatches } from './endings.js';
import { englishMatches } from './english.js';
import { englishInDigits } from './englishNumbers.js';
import { guessesFor, lastResortsFor } from './guesses.js';
import {
  headwordMatches,
  isNumber,
  namesPlace,
  numberIn,
  numberProblem,
  readingsOf,
  renamedPlaceMatches,
  verbReadingsOf,
  wordMatches,
} from './hungarian.js';
import { letterMatches } from './letters.js';
import { byCost, distinct, isExact, numberMatch } from './matches.js';
import { partialMatches } from './partial.js';
import { readQuery, tokensOf } from './query.js';
import { wordByWord } from './severalWords.js';

/** Partial matches fill the list up to this length. */
const LIST_LENGTH = 20;
const VERB_PREFERENCE = 5;
const CHANCE = 3;

const isVerb = ({ partOfSpeech, entry }) => partOfSpeech === 'verb' || entry?.head === 'verb';

/** A date or a time, or a number in English. The analyser reads any other number as a word. */
function numberMatches({ typed, text, words }, readings) {
  const digits = englishInDigits(text);
  const mayBeNumber =
    readings.length === 0 && (/^\d{4}/.test(typed) || isNumber(words[words.length - 1]));
  const said = digits ? numberIn(digits) : mayBeNumber && numberIn(typed);
  return said ? [numberMatch(said, digits || typed)] : [];
}

/** English comes after a beginner's Hungarian word that is spelt the same: hold, hat. */
function englishAfter(readings, text) {
  const own = readings.find(({ entry }) => entry?.lemma === text && entry.level?.startsWith('A'));
  const matches = englishMatches(text);
  const handicap = own && matches.length > 0 ? own.cost - matches[0].cost + 0.1 : 0;
  return handicap > 0
    ? matches.map((match) => ({ ...match, cost: match.cost + handicap }))
    : matches;
}

// A reading with no meaning of its own may be chance: "apples" as a compound.
const isChance = ({ entry, readings: [first], cost }, leader) =>
  !entry && first && !first.verb && !first.place && !first.number && cost > leader.cost + CHANCE;

/** A pronoun's form that has an entry yields to a verb that is spelt so: értem is "I understand". */
function asForm({ partOfSpeech, cost }, [first]) {
  const yields = partOfSpeech === 'pronoun' && first?.verb && first.isExact;
  return yields ? Math.max(cost, first.cost + 0.1) : cost;
}

/** What the query is as a whole: a word, a name, a set phrase, a number or an English sense. */
function wholeMatches(query, read) {
  const { words, text } = query;
  const whole = words.join(' ');
  // Only a place's name is read across a space.
  const readings = words.length === 1 || namesPlace(text) ? read(whole) : [];
  const matches = [...wordMatches(text, readings), ...englishAfter(readings, text)];
  if (read === verbReadingsOf) return matches.sort(byCost);
  // A headword is always listed, at the cost of its reading if it has one.
  const asRead = (match) => ({
    ...match,
    cost: readings.find(({ entry }) => entry === match.entry)?.cost ?? asForm(match, readings),
  });
  matches.push(
    ...numberMatches(query, readings),
    ...headwordMatches(query).map(asRead),
    ...renamedPlaceMatches(query),
    ...endingMatches(query),
    ...letterMatches(query),
  );
  return matches.sort(byCost).filter((match) => !isChance(match, matches[0]));
}

function knownMatches(query, read) {
  const whole = wholeMatches(query, read);
  if (query.words.length > 1) {
    const isSettled = whole.some(
      ({ via, ending, readings }) =>
        via === 'number' || via === 'english' || ending || readings.length > 0,
    );
    return isSettled ? whole : [...whole, ...wordByWord(query, read)];
  }
  // A hyphen that belongs to no word joins two: jön-megy.
  if (whole.length > 0 || !/\p{L}-/u.test(query.text)) return whole;
  return wordByWord({ ...query, tokens: tokensOf(query.typed.replaceAll('-', ' ')) }, read);
}

/** Verbs go first, unless only a stretch makes the text one: eleget is no eléget, nor visit visít. */
function withVerbsFirst(matches) {
  const [leader] = matches;
  const isFirst = (match) => {
    if (!isVerb(match)) return false;
    if (
      isExact(match) &&
      match.readings.some(({ text, source }) => text === match.lemma && source === 'listed')
    )
      return leader.via !== 'english' || !isVerb(leader);
    const isAsSure = isExact(match) || (match.via === leader.via && !isExact(leader));
    return match === leader || (isAsSure && match.cost < leader.cost + VERB_PREFERENCE);
  };
  return isVerb(leader)
    ? matches
    : [...matches.filter(isFirst), ...matches.filter((match) => !isFirst(match))];
}

/**
 * `{ problem, matches, lastResorts }`, the best first; matches.js describes a match. A guess from
 * the word's shape is among the matches only if it is no known word, and otherwise a last resort.
 * `verbs` may be 'first' or 'only', and `wholeOnly` leaves out partial matches and guesses.
 */
export function search(input, { verbs, wholeOnly = false } = {}) {
  const query = readQuery(input);
  if (query.problem) return { problem: query.problem, matches: [], lastResorts: [] };
  const isWanted = (match) => verbs !== 'only' || match.partOfSpeech === 'verb';
  const known = distinct(knownMatches(query, verbs === 'only' ? verbReadingsOf : readingsOf));
  const whole = (verbs === 'first' && known.length > 1 ? withVerbsFirst(known) : known).filter(
    isWanted,
  );
  if (wholeOnly) return { problem: null, matches: whole, lastResorts: [] };

  const wantsVerbs = Boolean(verbs);
  const isUnknown = known.length === 0;
  const room = LIST_LENGTH - whole.length;
  const partial = partialMatches(query, { room, wantsVerbs, isUnknown });
  const guesses = isUnknown ? guessesFor(query, wantsVerbs) : [];
  const matches = distinct([...whole, ...partial, ...guesses]).filter(isWanted);
  return {
    problem: isUnknown && matches.length === 0 ? numberProblem(query.typed) : null,
    matches,
    lastResorts: isUnknown ? [] : lastResortsFor(query, known, wantsVerbs),
  };
}

/** The steps that build the indexes, which the first keystroke would otherwise wait for. */
export const warmUpSteps = (options) => [
  () => verbReadingsOf('olvas'),
  () => readingsOf('ház'),
  () => englishMatches('read'),
  ...['olvas', 'részt vesz', 'budap', 'tizenöt'].map((text) => () => search(text, options)),
];
