// A sentence's words as the verb phrases see them: each in its clause, and read only when asked.

import { ARTICLES, CONJUNCTIONS } from '../../content/verbs/phraseWords.js';
import { hasAccents } from '../text.js';
import { formsBehind, wordsBeginning } from './formsBehind.js';
import { prefixSpeltBy } from './prefixSpellings.js';

// No prefix or auxiliary strays further from its verb, and so a long text takes linear time.
const REACH = 8;

const isWord = (token) => /[a-záéíóöőúüű\d]/.test(token);

/** The places of the clause's words on one side (-1 or 1) of a place, the nearest first. */
export function placesBeside(at, step, endsClause) {
  const places = [];
  for (let to = at + step; !endsClause(to) && places.length < REACH; to += step) places.push(to);
  return places;
}

export function sentenceOf(tokens, blind) {
  // The -e of a question is no part of the verb: meg tudod-e csinálni?
  const words = tokens.map((token) => token.replace(/-e$/, ''));
  const endsClause = (at) => !isWord(words[at] ?? '') || CONJUNCTIONS.has(words[at]);
  const known = new Map();

  function formsAt(at, loosePrefix) {
    const hits = formsBehind(words[at], { blind, loosePrefix });
    const exact = hits.filter(({ text }) => text === words[at]);
    // Text with no accents may be missing them; an accent that was typed is meant.
    return exact.length > 0 && hasAccents(words[at]) ? exact : hits;
  }

  /** The word's forms with a loose prefix, and its adjective in -ható, which may have a `plural`. */
  const readWith = (loosePrefix, at) => [
    ...formsAt(at, loosePrefix),
    ...wordsBeginning(words[at], { blind, loosePrefix })
      .map((hit) => ({ ...hit, plural: words[at].slice(hit.text.length) }))
      .filter(({ cell, plural }) => cell.tense === 'possible' && /^(?:[ae]?k)?$/.test(plural)),
  ];

  function prefixAt(at) {
    const prefix = prefixSpeltBy(words[at] ?? '');
    return blind || prefix === words[at] ? prefix : undefined;
  }

  // Without its accents a prefix may still be a verb: hozza, hozzá.
  const mayBeVerb = (at) =>
    !endsClause(at) && prefixAt(at) !== words[at] && !ARTICLES.has(words[at - 1]);

  function verbsAt(at) {
    if (!mayBeVerb(at)) return [];
    if (!known.has(at)) known.set(at, formsAt(at));
    return known.get(at);
  }

  const beside = (at, step) => placesBeside(at, step, endsClause);

  /** What ends the clause. */
  const markAfter = (at) => words[at + beside(at, 1).length + 1] ?? '';

  return { words, endsClause, markAfter, prefixAt, mayBeVerb, verbsAt, readWith, beside };
}
