// Wrong forms as learners make them: the same rules, run on a wrong belief about the verb or the cell.

import { textOf } from '../form.js';
import { ALL_CELLS, cellsOf } from './cells.js';
import { allForms, buildForms } from './conjugate.js';
import { gapIn } from './gaps.js';
import { knownVerb } from './lexicon.js';
import { classOf } from './shape.js';
import { withFacts } from './verb.js';

const ENOUGH = 6;

const OTHER_HARMONIES = { back: ['front'], front: ['back'], rounded: ['front', 'back'] };

const NEIGHBOURS = {
  '1sg': ['1pl', '2sg', '3sg'],
  '2sg': ['3sg', '2pl', '1sg'],
  '3sg': ['2sg', '3pl', '1sg'],
  '1pl': ['1sg', '2pl', '3pl'],
  '2pl': ['3pl', '2sg', '1pl'],
  '3pl': ['2pl', '3sg', '1pl'],
};

/** [kind, the facts believed, the one tense that it is tried in], the verb's own errors first. */
function wrongBeliefs(verb) {
  const { stem, harmony, isIk, linking, past } = verb;
  const regular = classOf(verb.lemma, { stem, harmony, alternation: 'none' });
  const changesStem = verb.irregularStems || verb.alternation !== 'none';
  const links = linking !== 'never' && linking !== 'rarely';
  return [
    changesStem && ['stem', regular],
    ['assimilation', { imperative: 'plainJ' }, 'imperative'],
    verb.isSibilant && ['sibilant', { isSibilant: false }],
    isIk && ['ik', { isIk: false, lemma: stem }],
    // lakikunk
    isIk && ['ik', { ...regular, isIk: false, isSibilant: false, stem: verb.lemma }, 'present'],
    links && ['linkingVowel', { linking: 'never', past: past === 'long' ? 'short' : past }],
    ['linkingVowel', { past: past === 'short' ? 'long' : 'short' }],
    ['linkingVowel', { past: 'long' }],
    ...(verb.wavers ? [] : OTHER_HARMONIES[harmony]).map((other) => [
      'harmony',
      { harmony: other },
    ]),
  ].filter(Boolean);
}

const believers = new WeakMap();

const believing = (verb, facts) => ({ ...verb, inflection: withFacts(verb.inflection, facts) });

/** The beliefs, each with the verb as it is believed to be. They are kept, since each works out its stems anew. */
function believersOf(verb) {
  if (!believers.has(verb)) {
    const beliefs = wrongBeliefs(verb.inflection);
    believers.set(
      verb,
      beliefs.map(([kind, facts, tense]) => [kind, believing(verb, facts), tense]),
    );
  }
  return believers.get(verb);
}

const usualText = ([form]) => form && textOf(form);

/** Whether the verb's class shows in this cell: whether one who did not know it would say otherwise. */
export function isChangedBy(kind, verb, cell) {
  // In a command every j follows a sibilant.
  const wanted = kind === 'sibilant' && cell.tense === 'imperative' ? 'assimilation' : kind;
  const believer = believersOf(verb).find(([each]) => each === wanted)?.[1];
  return !!believer && usualText(buildForms(believer, cell)) !== usualText(buildForms(verb, cell));
}

/** [kind, cell] for the cells that are confused with this one. */
function wrongCells(cell) {
  const { tense, object, person } = cell;
  const columns = object ? ['indefinite', 'definite'] : [];
  const ownColumn = object === 'you' ? 'indefinite' : object;
  return [
    ...columns.map((other) => ['definiteness', { tense, object: other, person }]),
    ...(NEIGHBOURS[person] ?? []).map((other) => [
      'person',
      { tense, object: ownColumn, person: other },
    ]),
  ];
}

/** Fills up where a defective verb or an infinitive has few neighbours. */
function fartherCells({ tense, object, person }) {
  const samePerson = (other) => other.person === (person ?? '3sg');
  return [
    ...ALL_CELLS.filter((other) => samePerson(other) && other.object === (object ?? 'indefinite')),
    ...cellsOf(tense),
  ].map((other) => [other.tense === tense ? 'person' : 'tense', other]);
}

/** Forms that must not be called wrong: the verb's own, and its twin's (hull, hullik; öregedik). */
export function protectedForms(verb, cell) {
  const { stem, secondStem } = verb.inflection;
  const stems = [stem, secondStem].filter(Boolean).map((each) => (verb.prefix ?? '') + each);
  const twins = stems.flatMap((each) => [each, `${each}ik`]).filter((id) => id !== verb.id);
  const verbs = [verb, ...twins.flatMap((id) => knownVerb(id) ?? [])];
  return verbs.flatMap((each) => allForms(each, cell).map(textOf));
}

/** A list of mistakes in the cell, which takes a form only if it is new and not acceptable there. */
function mistakesByBelief(verb, cell) {
  const seen = new Set(protectedForms(verb, cell));
  const mistakes = [];
  const offer = (kind, forms) => {
    const text = usualText(forms);
    if (text && !seen.has(text) && seen.add(text)) mistakes.push({ text, kind });
  };
  for (const [kind, believer, tense = cell.tense] of believersOf(verb)) {
    if (tense !== cell.tense) continue;
    // One belief gives both olvassz, a wrong ending, and olvasja, a j left as it was.
    const isAboutJ = kind === 'sibilant' && cell.object === 'definite';
    offer(isAboutJ ? 'assimilation' : kind, buildForms(believer, cell));
  }
  return { mistakes, offer };
}

/** [{ text, kind }]: the right cell, wrongly built. */
export const misbuiltVerbForms = (verb, cell) => mistakesByBelief(verb, cell).mistakes;

/** [{ text, kind }]: those and other cells' forms, never acceptable in this one, the likeliest first. */
export function mistakesFor(verb, cell) {
  const { mistakes, offer } = mistakesByBelief(verb, cell);
  for (const [kind, other] of wrongCells(cell)) offer(kind, allForms(verb, other));
  if (!verb.inflection.irregularStems && verb.inflection.alternation !== 'vStem') {
    offer('linkingVowel', buildForms(believing(verb, { linking: 'always' }), cell));
  }
  for (const [kind, other] of fartherCells(cell)) {
    const isUsable = gapIn(verb, other) !== 'object';
    if (isUsable && mistakes.length < (gapIn(verb, other) ? 3 : ENOUGH)) {
      offer(kind, buildForms(verb, other));
    }
  }
  return mistakes;
}
