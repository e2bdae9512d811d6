// Whether a name that is not listed is Hungarian or foreign, judged by the names that are.

import { listedNominals } from '../nouns/index.js';
import { allPlaces } from './listed.js';

// No Hungarian name has these letters or this lone y, nor ends in a short o.
const FOREIGN_SPELLING = /[^a-pr-vyzáéíóöőúüű-]|(?:^|[^glnt])y|o$/;
const HUNGARIAN_LETTERS = /[őű]/;
const SETTLEMENTS = ['town', 'village', 'state', 'province'];
const CONTEXT = 3;
const LETTERS = 40;
// How far a context gives way to a shorter one. Chosen by cross-validation on the listed names.
const SMOOTHING = 3;
// The lexicon has nearly every village in Hungary and few small towns abroad. These are log odds.
const IN_LEXICON = Math.log(0.9 / 0.25);
const NOT_IN_LEXICON = Math.log(0.1 / 0.75);

/** Each letter of the name and its end, with what stands before it: nothing, one letter, two… */
function stepsOf(name) {
  const text = `${'^'.repeat(CONTEXT)}${name}$`;
  return Array.from({ length: name.length + 1 }, (_, at) => ({
    letter: text[at + CONTEXT],
    contexts: Array.from({ length: CONTEXT + 1 }, (_, size) =>
      text.slice(at + CONTEXT - size, at + CONTEXT),
    ),
  }));
}

/** How often each letter follows each context. */
function modelOf(names) {
  const model = new Map();
  for (const { letter, contexts } of names.flatMap((name) => stepsOf(name.toLowerCase()))) {
    for (const context of contexts) {
      if (!model.has(context)) model.set(context, { total: 0, counts: new Map() });
      const seen = model.get(context);
      seen.total += 1;
      seen.counts.set(letter, (seen.counts.get(letter) ?? 0) + 1);
    }
  }
  return model;
}

/** The logarithm of the name's chance, with Witten–Bell smoothing. */
function likelihood(model, name) {
  let sum = 0;
  for (const { letter, contexts } of stepsOf(name)) {
    let chance = 1 / LETTERS;
    for (const { total, counts } of contexts.map((each) => model.get(each)).filter(Boolean)) {
      const weight = SMOOTHING * counts.size;
      chance = ((counts.get(letter) ?? 0) + weight * chance) / (total + weight);
    }
    sum += Math.log(chance);
  }
  return sum;
}

function learn() {
  const towns = allPlaces().filter(({ kind }) => SETTLEMENTS.includes(kind));
  return {
    hungarian: modelOf(towns.filter(({ kingdom }) => kingdom).map(({ name }) => name)),
    foreign: modelOf(towns.filter(({ kingdom }) => !kingdom).map(({ english }) => english)),
  };
}

const isInLexicon = (name) =>
  listedNominals(name).some(({ partOfSpeech }) => partOfSpeech === 'name');

let models;

/** Whether a lower-case name is spelt as no Hungarian one is. */
export const isSpeltForeign = (name) => FOREIGN_SPELLING.test(name);

/** A guess from the runs of letters in a lower-case name. */
export function looksForeign(name) {
  if (isSpeltForeign(name) || HUNGARIAN_LETTERS.test(name)) return isSpeltForeign(name);
  const { hungarian, foreign } = (models ??= learn());
  const odds = isInLexicon(name) ? IN_LEXICON : NOT_IN_LEXICON;
  return likelihood(foreign, name) > likelihood(hungarian, name) + odds;
}
