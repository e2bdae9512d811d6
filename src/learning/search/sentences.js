// A sentence as the things that can be looked up in it.

import { fold, hasAccents, normalise } from '../../grammar/text.js';
import { verbPhrases } from '../../grammar/verbs/index.js';
import { rankedReadings } from '../readings/index.js';
import { contextCost, isCommand, surroundingsOf } from './context.js';
import { isNumber, namesPlace, numberIn, readingsOf } from './hungarian.js';
import { byCost, likelyReadings } from './matches.js';
import { isWord } from './query.js';
import { setPhrasesAmong } from './setPhrases.js';

const LONGEST_RUN = 4;
const AS_ITS_CLAUSE_TELLS = 2;
const NEARLY_AS_LIKELY = 1;
// A year, a month, or a part of an hour.
const STARTS_TIME =
  /^(?:\d{4}|\d+\.|ezer|ketezer|jan|feb|mar|apr|maj|ju[nl]|aug|szep|okt|nov|dec|fel$|negyed|haromnegyed)/;
const ARTICLES = ['a', 'az', 'egy'];

function inContext(readings, sentence, at) {
  if (readings.length < 2) return readings;
  const here = surroundingsOf(sentence, at);
  const exact = readings.filter(({ isExact }) => isExact);
  return likelyReadings(
    (sentence.blind || exact.length === 0 ? readings : exact)
      .map((reading) => ({ ...reading, cost: reading.cost + contextCost(reading, here) }))
      .sort(byCost),
  );
}

/** Words that stood apart are not shown as one form: el … menni. */
const withGaps = (text, places) =>
  text
    .split(' ')
    .map((word, at) => (places[at] > places[at - 1] + 1 ? `… ${word}` : word))
    .join(' ');

/** A verb with its prefix, fog or volna. Its cells come likeliest first, as its clause tells. */
function joinedUnits(sentence) {
  const { words } = sentence;
  return verbPhrases(words, { blind: true }).map(({ at, places, readings, isDoubtful }) => {
    const typed = places.map((place) => words[place].replace(/-e$/, '')).join(' ');
    const ranked = rankedReadings(typed, { blind: true, readings }).map((reading) => ({
      ...reading,
      text: withGaps(reading.text, places),
      cost: reading.cost - (isCommand(reading) && isCommand(readings[0]) ? AS_ITS_CLAUSE_TELLS : 0),
    }));
    return { at, places, typed, readings: inContext(ranked, sentence, at), isDoubtful };
  });
}

/** A place, date or time of several words that starts at `at`: Egyesült Államokban, fél három. */
function runAt({ tokens, words }, at) {
  for (let end = Math.min(at + LONGEST_RUN, tokens.length); end > at + 1; end -= 1) {
    const run = tokens.slice(at, end);
    if (!run.every(isWord) || ARTICLES.includes(words[at])) continue;
    const [typed, places] = [run.join(' '), run.map((_, step) => at + step)];
    if (namesPlace(words.slice(at, end).join(' ')))
      return { places, typed, readings: likelyReadings(readingsOf(typed)) };
    const mayBeTime = STARTS_TIME.test(fold(run[0])) && isNumber(run[run.length - 1]);
    const said = mayBeTime && numberIn(typed);
    if (said?.type === 'date' || said?.type === 'time')
      return { places, typed, readings: [], said };
  }
  return null;
}

/** The vagy of "személyesen vagy postai úton" is no form of úton van. */
const withLikeliest = ({ readings, ...unit }) => ({
  ...unit,
  readings: readings.filter(({ cost }) => cost < readings[0].cost + NEARLY_AS_LIKELY),
});

/**
 * `{ units, phrases }` for words and punctuation as `tokensOf` gives them.
 * - A unit is `{ places, typed, readings, clause }`: a word, a verb with what stands apart from it,
 *   a place of several words, or a date or time, which has `said` in place of readings. A joined
 *   verb is `at` one place, and if it `isDoubtful` it leaves its words their own units too.
 * - A phrase is `{ entry, places }`: a set phrase of the dictionary.
 * `read` gives a word's ranked readings.
 */
export function readSentence(tokens, read = readingsOf) {
  const words = tokens.map(normalise);
  const text = words.join(' ');
  const sentence = { tokens, words, read, blind: !hasAccents(text) };
  const joined = joinedUnits(sentence);
  const taken = new Set(joined.flatMap(({ places, isDoubtful }) => (isDoubtful ? [] : places)));
  const units = [];
  let clause = 0;
  tokens.forEach((typed, at) => {
    units.push(
      ...joined.filter(({ places }) => places[0] === at).map((unit) => ({ ...unit, clause })),
    );
    if (!isWord(typed)) clause += 1;
    else if (!taken.has(at)) {
      const unit = runAt(sentence, at) ?? {
        places: [at],
        typed,
        readings: inContext(read(typed), sentence, at),
      };
      unit.places.forEach((place) => taken.add(place));
      units.push({ ...unit, clause });
    }
  });
  return { units, phrases: setPhrasesAmong(units.map(withLikeliest)) };
}
