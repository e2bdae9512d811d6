// From one word to the verbs and cells that produce it. Roots propose verbs and the engine confirms
// them, so no grammar is written backwards and no form is indexed.

import { withoutAccents } from '../text.js';
import { ALL_CELLS } from '../verbs/cells.js';
import { allForms } from '../verbs/conjugate.js';
import { allEntries, isListed } from '../verbs/entries.js';
import { coreOf } from '../verbs/form.js';
import { derivedVerb, knownVerb } from '../verbs/lexicon.js';
import { potentialsOf } from '../verbs/potential.js';
import { idsByRoot } from '../verbs/roots.js';
import { ONE_WORD_TENSES } from '../verbs/tenses.js';
import { prefixesStarting } from './prefixes.js';
import { beginningsOf, cellsEndingLike } from './shortlist.js';

/** The verbs that a prefix ('' for none) makes of a base. Kidolgoz is ki + dolgozik. */
function verbsOn(prefix, baseId) {
  const ownPrefix = allEntries().get(baseId).prefix;
  if (ownPrefix) return ownPrefix === prefix ? [knownVerb(baseId)] : [];
  const base = knownVerb(baseId);
  if (!prefix) return [base];
  const ids = [prefix + baseId];
  if (base.isIk && isListed(prefix + base.stem)) ids.push(prefix + base.stem);
  return ids.map(derivedVerb).filter((verb) => verb?.prefix === prefix);
}

/** The verbs, -hat verbs too, that have a stem with which `core` begins. */
function candidates(prefix, core) {
  const verbs = [];
  for (const id of idsByRoot(core)) {
    const { stems, potentials } = beginningsOf(knownVerb(id).inflection);
    const begins = (stem) => core.startsWith(stem);
    if (stems.some(begins)) verbs.push(...verbsOn(prefix, id));
    if (potentials.some(begins)) verbs.push(...verbsOn(prefix, id).flatMap(potentialsOf));
  }
  return verbs;
}

/** [{ verb, cell, form }] for each form of the verb whose core, without accents, is `core`. */
export function readingsIn(verb, core, cells = cellsEndingLike(verb.inflection, core)) {
  const readings = [];
  for (const cell of cells) {
    for (const form of allForms(verb, cell)) {
      const own = coreOf(form);
      if (own.length === core.length && withoutAccents(own) === core) {
        readings.push({ verb, cell, form });
      }
    }
  }
  return readings;
}

/**
 * The verbs that may lie behind a word without accents, as [{ verb, core }]: `core` is the word
 * less its prefix. A prefix that was typed apart from the word is passed on its own.
 */
export function candidatesFor(word, loosePrefix) {
  const splits = loosePrefix
    ? [[loosePrefix, word]]
    : [['', word], ...prefixesStarting(word).map((prefix) => [prefix, word.slice(prefix.length)])];
  return splits.flatMap(([prefix, core]) =>
    candidates(prefix, core).map((verb) => ({ verb, core })),
  );
}
