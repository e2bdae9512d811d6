// The verbs that might lie behind a word: those with a stem that begins it.

import { withoutAccents } from '../text.js';
import { ALL_CELLS, cellKey } from '../verbs/cells.js';
import { derivedVerb } from '../verbs/derived.js';
import { isListed } from '../verbs/entries.js';
import { entryVerb, knownVerb } from '../verbs/lexicon.js';
import { potentialsOf } from '../verbs/potential.js';
import { idsByRoot } from '../verbs/roots.js';
import { suffixedLemmas } from '../verbs/suffixes.js';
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

/** How a verb's own forms can begin, and those of its -hat and other suffixed verbs, without accents. */
function beginningsOf(verb) {
  const { inflection } = verb;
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
      // Without the t or the ik, which some forms lose: olvasgass, íródott.
      suffixed: suffixedLemmas(verb).map((lemma) => [
        withoutAccents(lemma.replace(/(?:t|ik)$/, '')),
        lemma,
      ]),
    });
  }
  return beginnings.get(inflection);
}

/** The verbs that a prefix ('' for none) makes of an entry. Kidolgoz is ki + dolgozik. */
function verbsOn(prefix, id) {
  const base = entryVerb(id);
  if (base.prefix || !prefix) return (base.prefix ?? '') === prefix && knownVerb(id) ? [base] : [];
  const withoutIk = base.isIk && isListed(prefix + base.stem) ? [prefix + base.stem] : [];
  return [prefix + id, ...withoutIk]
    .map((prefixed) => derivedVerb(prefixed))
    .filter((verb) => verb?.prefix === prefix);
}

/** As verbFor will give them: törhet belongs to both tör and törik. */
const potentialVerbs = (verbs) =>
  verbs.flatMap(potentialsOf).flatMap((verb) => derivedVerb(verb.id) ?? []);

function verbsWithStem(prefix, core) {
  const begins = (stem) => core.startsWith(stem);
  const verbs = [];
  for (const id of idsByRoot(core)) {
    const { own, potential, suffixed } = beginningsOf(entryVerb(id));
    if (own.some(begins)) verbs.push(...verbsOn(prefix, id));
    if (potential.some(begins)) verbs.push(...potentialVerbs(verbsOn(prefix, id)));
    for (const [beginning, lemma] of suffixed) {
      const verb = begins(beginning) && derivedVerb(prefix + lemma);
      if (!verb?.suffixedFrom || (verb.prefix ?? '') !== prefix) continue;
      verbs.push(
        verb,
        ...(/h[ae]/.test(core.slice(beginning.length)) ? potentialVerbs([verb]) : []),
      );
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
