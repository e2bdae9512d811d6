// -hat/-het, "can, may", makes a new, regular verb of any other.

import { harmonise } from '../sounds.js';
import { POTENTIAL } from './endings.js';
import { potentialStems } from './principalParts.js';
import { classOf } from './shape.js';
import { harmonyOfStem } from './stems.js';
import { derivationOf, makeVerb } from './verb.js';

const TENSES = ['present', 'past', 'conditional', 'pastConditional', 'imperative'];

const NOTE =
  'A verb in *-hat* or *-het* has no infinitive, so it has no future with *fog*: the present serves. Its imperative forms follow *hogy* ("so that … can").';

function potentialOn(stem, verb) {
  const harmony = harmonyOfStem(stem, verb) === 'back' ? 'back' : 'front';
  const lemma = stem + harmonise(POTENTIAL, harmony);
  return makeVerb(classOf(lemma, { harmony, past: 'mixed' }), {
    ...verb,
    splits: false,
    tenses: TENSES,
    note: verb.persons ? `${verb.note} ${NOTE}` : NOTE,
    potentialOf: verb.id,
    derivation: derivationOf(verb, 'potential', stem),
  });
}

/** The usual one first: alhat, aludhat. A defective verb has none. */
export const potentialsOf = (verb) =>
  verb.tenses ? [] : potentialStems(verb.inflection).map(({ stem }) => potentialOn(stem, verb));

export const potentialOf = (verb) => potentialsOf(verb)[0] ?? null;
