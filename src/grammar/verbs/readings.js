// What a word may be as a verb, in the shape that the analyser gives every reading.

import { isShown } from '../form.js';
import { newReading } from '../reading.js';
import { harmonyOf } from '../sounds.js';
import { formsBehind, wordsBeginning } from './formsBehind.js';
import { coreParts, prefixPart } from './partMeanings.js';
import { rootVerb } from './verb.js';

function partsOf({ verb, cell, form }) {
  const parts = coreParts(form, verb, cell);
  return verb.prefix ? [prefixPart(verb.prefix), ...parts] : parts;
}

/** The lemma is the verb under any suffix that the lexicon does not list: olvas for olvashatok. */
export function readingOf({ verb, cell, form }, text, parts) {
  const source = verb.byRule ? 'derived' : 'listed';
  const reading = newReading(rootVerb(verb).id, 'verb', source, cell, form, text, parts);
  reading.label = form.label?.replace(/(?:, )?one word$/, '') || null;
  reading.verb = verb;
  return reading;
}

export const readingOfHit = (hit) => readingOf(hit, hit.text, partsOf(hit));

/** Every reading of a normalised word as a verb's form or participle. With `blind`, accents do not count. */
export const verbReadings = (word, options) => formsBehind(word, options).map(readingOfHit);

function wordOf(hit) {
  const { verb, cell, form, text } = hit;
  const partOfSpeech = cell.tense === 'verbalNoun' ? 'noun' : 'adjective';
  // The last vowel decides rounding: ülő and lévő, but ülés. Írt is back, as ír is.
  const isRounded = harmonyOf(text) === 'rounded';
  const harmony = isRounded ? 'rounded' : form.harmony === 'back' ? 'back' : 'front';
  return {
    lemma: text,
    partOfSpeech,
    kind: cell.tense,
    parts: partsOf(hit),
    label: isShown(form) ? null : form.label,
    source: 'derived',
    facts: { partOfSpeech, harmony, lowering: cell.tense === 'pastParticiple' },
    verb,
    cell,
  };
}

/** The nouns and adjectives made from verbs that begin a word, with the `facts` to decline them by. */
export const wordsFromVerbs = (word, options) => wordsBeginning(word, options).map(wordOf);
