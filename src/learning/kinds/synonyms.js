import { normalise } from '../../grammar/text.js';
import { INFINITIVE } from '../../grammar/verbs/cells.js';
import { entriesSpelt } from '../dictionary/entries.js';
import { sensesOf } from '../meanings.js';
import { rankedReadings } from '../readings/index.js';

/** Each sense of a gloss, with whether it is a verb's and the words in brackets that narrow it. */
const narrowSenses = (gloss) =>
  normalise(gloss)
    .split(/;(?![^(]*\))/)
    .flatMap((part) => {
      const isVerb = part.trim().startsWith('to ');
      const narrowing = /\((.*?)\)/.exec(part)?.[1].match(/\p{L}{3,}/gu) ?? [];
      return sensesOf(part).map((sense) => ({ sense, isVerb, narrowing }));
    });

// "To know (a person)" is not "to know (a fact)", nor "to work" the same as "work".
const agree = (one, other) =>
  one.sense === other.sense &&
  one.isVerb === other.isVerb &&
  (one.narrowing.length === 0 || one.narrowing.some((word) => other.narrowing.includes(word)));

/** Whether a word with the `gloss` answers a `prompt`. */
export function translates(gloss, prompt) {
  const senses = narrowSenses(gloss);
  return narrowSenses(prompt).some((asked) => senses.some((sense) => agree(asked, sense)));
}

const infinitivesIn = (text) =>
  rankedReadings(text).filter(({ verb, cell }) => verb && cell.tense === INFINITIVE.tense);

/** The dictionary forms that a typed word stands for: itself, olvas for olvasni, ház for a ház. */
export const headwordsOf = (text) => [
  text,
  text.replace(/^az? /, ''),
  ...infinitivesIn(text).map(({ verb }) => verb.id.split('#')[0]),
];

/** Whether the dictionary gives the headword the prompt's meaning. */
export const means = (headword, prompt) =>
  entriesSpelt(headword).some(({ senses }) =>
    senses.some(({ meaning, label }) =>
      translates(label ? `${meaning} (${label})` : meaning, prompt),
    ),
  );
