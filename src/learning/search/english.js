// English to Hungarian, the everyday word first.

import { createLineIndex } from '../../grammar/lineIndex.js';
import { fold } from '../../grammar/text.js';
import { recentCache } from '../../grammar/recentCache.js';
import { allMeanings, entryAt } from '../dictionary/entries.js';
import { rankCost } from '../readings/costs.js';
import { sensesFor } from './englishForms.js';
import { byCost, distinct, entryMatch } from './matches.js';

const NOT_ENGLISH = /[áíóöőúüű\d]/;
// What may follow a whole sense: its end, its note, or its own punctuation.
const AFTER_SENSE = ';(.!?…';
const MOST_ENTRIES = 24;

// Most phrases stand at the dictionary's end, however common they are.
const ANY_PHRASE = 8.5;
const LATER_SENSE = 1.2;
// Between equals, the word that means nothing else.
const EACH_SENSE = 0.02;
const LABELS = { formal: 1, informal: 1, dated: 3, vulgar: 6 };
const LEVELS = { A1: -1.2, A2: -0.6 };
// Helló is found as Hungarian anyway, and whoever types English wants the other word.
const SAME_WORD = 1.5;
// "Please" by itself is kérem, not "to please".
const SAID_ALONE = -1.5;
// "Used to" is no form of "use" with a word left over.
const WITH_ITS_TO = -3;
const OTHER_KIND = 9;
// However common its answer, English yields to an everyday Hungarian word that is spelt so: hat.
const asReadingCost = (score) => 6.5 + 0.3 * score;

const recent = recentCache(200);

let index;

/** Each line is ";know(a fact);can(ability);", by plain replacements, which are the quickest. */
export const meaningsText = () =>
  `\n;${allMeanings().join(';\n;')};\n`
    .toLowerCase()
    .replaceAll(' (', '(')
    .replaceAll('; ', ';')
    .replaceAll(';… ', ';')
    .replaceAll(';to ', ';')
    .replaceAll(';the ', ';');

export const meaningsWith = (needle, options) =>
  (index ??= createLineIndex(meaningsText()))(needle, options).map(entryAt);

export const mayBeEnglish = (text) => !NOT_ENGLISH.test(text);

const bare = ({ meaning }) =>
  meaning
    .toLowerCase()
    .replace(/^… /, '')
    .replace(/ \(.*|[.!?…].*/, '')
    .replace(/^(?:to )?(?:the )?/, '');

function matchesOf({ sense, kinds, cost }, text) {
  const entries = meaningsWith(`;${sense}`, { before: AFTER_SENSE, limit: MOST_ENTRIES });
  return entries.flatMap((entry) => {
    const place = entry.senses.findIndex((each) => bare(each) === sense);
    if (place < 0) return [];
    const { label, meaning } = entry.senses[place];
    const kind = entry.head ?? entry.partOfSpeech;
    // The "to" of "to you" is part of the sense, as a verb's is not.
    const needsTo = kind !== 'verb' && meaning.startsWith('to ');
    const isAsTyped = text.includes(' ') && meaning.toLowerCase().split(' (')[0] === text;
    const fits = isAsTyped || (!needsTo && (!kinds || kinds.includes(kind)));
    // "Apples" is no verb's form, but "a few" and "to the left" need not be what their first word says.
    if (!fits && cost > 0) return [];
    const score =
      (entry.partOfSpeech === 'phrase' ? ANY_PHRASE : rankCost(entry)) +
      cost +
      (entry.partOfSpeech === 'phrase' ? 2 : 1) * LATER_SENSE * Math.log2(1 + place) +
      (kind === 'interjection' ? SAID_ALONE : 0) +
      EACH_SENSE * entry.senses.length +
      (LABELS[label] ?? 0) +
      (LEVELS[entry.level] ?? 0) +
      (fold(entry.lemma) === sense ? SAME_WORD : 0) +
      (isAsTyped && text.endsWith(' to') ? WITH_ITS_TO : 0) +
      (fits ? 0 : OTHER_KIND);
    return entryMatch(entry, 'english', asReadingCost(score), entry.senses[place]);
  });
}

/** The entries that have the text, in any of its forms, for a whole sense. */
export const englishMatches = (text) =>
  mayBeEnglish(text)
    ? recent(text, () =>
        distinct(
          sensesFor(text)
            .flatMap((sense) => matchesOf(sense, text))
            .sort(byCost),
        ),
      )
    : [];
