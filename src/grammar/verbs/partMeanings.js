// A form's parts, each with what it means in a learner's English.

import PREFIX_MEANINGS from '../../content/verbs/prefixMeanings.js';
import { isListed } from './entries.js';
import { rootVerb } from './verb.js';

const WHO = {
  '1sg': 'I',
  '2sg': 'you (te)',
  '3sg': 'he, she, it or you (Ön)',
  '1pl': 'we',
  '2pl': 'you (ti)',
  '3pl': 'they or you (Önök)',
};

const WHOM = { definite: ', with a definite object', you: ', with "you" as the object' };

const MARKS = {
  past: 'past',
  pastConditional: 'past',
  conditional: 'would',
  imperative: 'command or wish',
  infinitive: 'to …',
  personalInfinitive: 'to …',
  presentParticiple: '-ing; one who or that does it',
  pastParticiple: '-ed; that has done it, or had it done',
  futureParticiple: 'to be …-ed',
  adverbialParticiple: 'while …-ing; in the state of being …-ed',
  possible: '-able; that can be …-ed',
  impossible: 'un-…-able; that cannot be …-ed',
  undone: 'un-…-ed',
  verbalNoun: '-ing; the act or its result',
};

const SUFFIXES = {
  potential: 'can, may',
  causative: 'have it done, make someone do it',
  frequentative: 'now and then, again and again',
  middle: 'get done, by itself',
};

const tenseMeaning = ({ tense }) => MARKS[tense] ?? '';

export const personMeaning = ({ object, person }) =>
  person ? WHO[person] + (WHOM[object] ?? '') : '';

export const prefixPart = (text) => ({
  text,
  role: 'prefix',
  meaning: text.includes('-')
    ? 'now and again'
    : (PREFIX_MEANINGS[text] ?? 'a prefix that changes the meaning'),
});

/** The stem, and the suffixes that have become part of it: olvas·gat·hat. */
function stemParts({ stem }, verb) {
  const root = rootVerb(verb);
  // Some bases are no word without their prefix: kidolgoz.
  const lemma = !root.prefix || isListed(root.inflection.lemma) ? root.inflection.lemma : root.id;
  if (!verb.derivation) return [{ text: stem, role: 'stem', lemma }];
  const { suffixes } = verb.derivation;
  const parts = [{ text: stem.slice(0, suffixes[0].at), role: 'stem', lemma }];
  suffixes.forEach(({ kind, at }, index) => {
    const text = stem.slice(at, suffixes[index + 1]?.at);
    parts.push({ text, role: 'suffix', meaning: SUFFIXES[kind] });
  });
  return parts;
}

/**
 * [{ text, role, meaning }] for a form without its prefix; the stem has a `lemma` in place of a
 * meaning. A linking vowel goes with the part after it, and a lone suffix says all: ír·d, ír·t.
 */
export function coreParts(form, verb, cell) {
  const parts = stemParts(form, verb);
  const { link, mark, ending } = form;
  const tense = tenseMeaning(cell);
  const person = personMeaning(cell);
  if (mark && ending) {
    parts.push({ text: link + mark, role: 'tense', meaning: tense });
    parts.push({ text: ending, role: 'ending', meaning: person });
  } else if (mark || ending) {
    const meaning = tense && person ? `${tense}: ${person}` : tense || person;
    parts.push({ text: link + mark + ending, role: mark ? 'tense' : 'ending', meaning });
  }
  return parts;
}
