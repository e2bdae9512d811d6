// The lexicon's files, merged on first use.

import COMMON from '../../content/verbs/common.json' with { type: 'json' };
import CORRECTIONS, { NOT_VERBS } from '../../content/verbs/corrections.js';
import DEFECTIVE from '../../content/verbs/defective.js';
import IRREGULAR from '../../content/verbs/irregular.js';
import DERIVED from '../../content/verbs/lexicon.json' with { type: 'json' };
import PREFIXED from '../../content/verbs/prefixed.json' with { type: 'json' };
import { POSTPOSITION_PREFIXES, PREFIXES } from '../../content/verbs/prefixes.js';

const NO_FACTS = {};
const TRANSITIVITY = {
  person: 'normal',
  thing: 'normal',
  sometimes: 'rare',
  rare: 'rare',
  none: 'none',
};

const wordsIn = (list) => list.trim().split(/\s+/);

function mergeEntries() {
  const entries = new Map();
  const amend = (lemma, facts) => entries.set(lemma, { ...entries.get(lemma), ...facts });
  DERIVED.forEach((row) => entries.set(row[0], row[1] ?? NO_FACTS));
  for (const lemma of wordsIn(NOT_VERBS)) entries.delete(lemma);
  for (const [prefix, transitivity, bases] of PREFIXED) {
    for (const base of wordsIn(bases)) amend(prefix + base, { prefix, transitivity });
  }
  for (const [facts, lemmas] of [...CORRECTIONS, ...DEFECTIVE]) {
    for (const lemma of wordsIn(lemmas)) amend(lemma, facts);
  }
  for (const lemma of Object.keys(IRREGULAR)) amend(lemma, IRREGULAR[lemma]);
  return entries;
}

let entries;
let prefixes;
let ranks;
let ids;

/** lemma → facts, for every verb but the prefixed ones that are listed only as common. */
export const allEntries = () => (entries ??= mergeEntries());

/** The prefixes that join any verb, and the rarer ones of listed verbs: észre-, tönkre-. */
export function allPrefixes() {
  if (!prefixes) {
    const found = new Set([...PREFIXES, ...POSTPOSITION_PREFIXES]);
    allEntries().forEach(({ prefix }) => prefix && found.add(prefix));
    prefixes = [...found];
  }
  return prefixes;
}

/** The most useful first. */
export const commonIds = () => COMMON.map((row) => row[0]);

export function rankOf(lemma) {
  if (!ranks) {
    ranks = new Map();
    COMMON.forEach((row, rank) => ranks.set(row[0], rank));
  }
  return ranks.get(lemma) ?? Infinity;
}

/** How a verb is used, if it is a common one. */
export function commonUsage(lemma) {
  const rank = rankOf(lemma);
  if (rank === Infinity) return undefined;
  const [, object, subject] = COMMON[rank];
  const transitivity = TRANSITIVITY[object];
  return {
    transitivity,
    takesPerson: object === 'person',
    objectBySense: object === 'sometimes',
    impersonal: !!subject,
    rank,
  };
}

/** A bound base, such as the dolgoz of kidolgoz, is an entry but no verb. */
export function isListed(lemma) {
  const facts = allEntries().get(lemma);
  return (facts !== undefined && !facts.bound) || rankOf(lemma) !== Infinity;
}

/** Every dictionary form, the common ones first. */
export function verbIds() {
  if (!ids) {
    ids = commonIds();
    allEntries().forEach((facts, id) => facts.bound || rankOf(id) !== Infinity || ids.push(id));
  }
  return ids;
}
