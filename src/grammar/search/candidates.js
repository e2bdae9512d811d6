// The verbs that might lie behind a word: those with a stem that begins it.

import { withoutAccents } from '../text.js';
import { ALL_CELLS, cellKey } from '../verbs/cells.js';
import { allEntries, isListed } from '../verbs/entries.js';
import { derivedVerb, knownVerb } from '../verbs/lexicon.js';
import { potentialsOf } from '../verbs/potential.js';
import { idsByRoot } from '../verbs/roots.js';
import { inflect, listedForms } from '../verbs/tenses.js';
import { prefixesStarting } from './prefixes.js';

// Between them, these cells show every stem that the rules can make.
const TELLING_KEYS = [
  'present indefinite 3sg',
  'present definite 1sg',
  'present definite 1pl',
  'present you 1sg',
  'past indefinite 1sg',
  'imperative definite 2sg',
  'infinitive',
];

const beginnings = new WeakMap();
let tellingCells;

/** How a verb's own forms can begin, and how its -hat forms can, without accents. */
function beginningsOf(inflection) {
  if (!beginnings.has(inflection)) {
    tellingCells ??= ALL_CELLS.filter((cell) => TELLING_KEYS.includes(cellKey(cell)));
    const listed = inflection.forms ? ALL_CELLS : [];
    const forms = [
      ...tellingCells.flatMap((cell) => inflect(inflection, cell)),
      ...listed.flatMap((cell) => listedForms(inflection, cell) ?? []),
    ];
    beginnings.set(inflection, {
      own: [...new Set(forms.map((form) => form.stem))].map(withoutAccents),
      potential: inflection.parts.potential.map((stem) => `${withoutAccents(stem)}h`),
    });
  }
  return beginnings.get(inflection);
}

/** The verbs that a prefix ('' for none) makes of an entry. Kidolgoz is ki + dolgozik. */
function verbsOn(prefix, id) {
  const ownPrefix = allEntries().get(id).prefix;
  const base = knownVerb(id);
  if (ownPrefix || !prefix) return (ownPrefix ?? '') === prefix ? [base] : [];
  const withoutIk = base.isIk && isListed(prefix + base.stem) ? [prefix + base.stem] : [];
  return [prefix + id, ...withoutIk]
    .map((prefixed) => derivedVerb(prefixed))
    .filter((verb) => verb?.prefix === prefix);
}

function verbsWithStem(prefix, core) {
  const begins = (stem) => core.startsWith(stem);
  const verbs = [];
  for (const id of idsByRoot(core)) {
    const { own, potential } = beginningsOf(knownVerb(id).inflection);
    if (own.some(begins)) verbs.push(...verbsOn(prefix, id));
    if (potential.some(begins)) {
      const potentials = verbsOn(prefix, id).flatMap(potentialsOf);
      // As verbFor will give it: törhet belongs to both tör and törik.
      verbs.push(...potentials.map((verb) => derivedVerb(verb.id)));
    }
  }
  return verbs;
}

/**
 * [{ verb, core }] for a word without accents, `core` being the word less its prefix.
 * A prefix that was typed apart from the word is passed on its own.
 */
export function candidatesFor(word, loosePrefix) {
  const prefixes = loosePrefix ? [loosePrefix] : ['', ...prefixesStarting(word)];
  return prefixes.flatMap((prefix) => {
    const core = loosePrefix ? word : word.slice(prefix.length);
    return verbsWithStem(prefix, core).map((verb) => ({ verb, core }));
  });
}
