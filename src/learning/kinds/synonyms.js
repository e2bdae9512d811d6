import { normalise } from '../../grammar/text.js';
import { INFINITIVE } from '../../grammar/verbs/cells.js';
import { entriesSpelt } from '../dictionary/entries.js';
import { sensesText } from '../dictionary/glosses.js';
import { sensesOf } from '../meanings.js';
import { rankedReadings } from '../readings/index.js';

// The commas of a sentence part no senses: "The bill, please."
const whole = (part) => (/[.!?]$/.test(part) ? part.replaceAll(',', '') : part);

/** Each sense of a gloss, with whether it is a verb's and the words in brackets that narrow it. */
const narrowSenses = (gloss) =>
  normalise(gloss)
    .split(/; ?(?![^(]*\))/)
    .flatMap((part) => {
      const isVerb = part.startsWith('to ');
      const narrowing = /\((.*?)\)/.exec(part)?.[1].match(/\p{L}{3,}/gu) ?? [];
      return sensesOf(whole(part)).map((sense) => ({ sense, isVerb, narrowing }));
    });

/**
 * A test of whether a word with some gloss answers the prompt, whose first sense is the one that counts.
 * "To know (a fact)" is not "to know (a person)", "work" is not "to work", and a later, narrowed sense
 * such as "four; good (a mark)" is not plain "good".
 */
export function translating(prompt) {
  const [asked] = narrowSenses(prompt);
  if (!asked) return () => false;
  const [firstWord] = asked.sense.split(' ');
  const agrees = ({ sense, isVerb, narrowing }, place) =>
    sense === asked.sense &&
    isVerb === asked.isVerb &&
    asked.narrowing.every((word) => narrowing.includes(word)) &&
    (place === 0 || narrowing.length === asked.narrowing.length);
  return (gloss) => gloss.toLowerCase().includes(firstWord) && narrowSenses(gloss).some(agrees);
}

const infinitivesIn = (text) =>
  rankedReadings(text).filter(({ verb, cell }) => verb && cell.tense === INFINITIVE.tense);

/** The dictionary forms that a typed word stands for: itself, olvas for olvasni, ház for a ház. */
export const headwordsOf = (text) => [
  text,
  text.replace(/^az? /, ''),
  ...infinitivesIn(text).map(({ verb }) => verb.id.split('#')[0]),
];

/** Whether the dictionary gives a headword the prompt's meaning, as the same part of speech as the answer. */
export function isSynonym(headword, { prompt, answer }) {
  const translates = translating(prompt);
  const meaning = (word) => entriesSpelt(word).filter((entry) => translates(sensesText(entry)));
  const kinds = meaning(answer).map(({ partOfSpeech }) => partOfSpeech);
  return meaning(headword).some(
    ({ partOfSpeech }) => kinds.length === 0 || kinds.includes(partOfSpeech),
  );
}
