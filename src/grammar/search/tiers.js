/** How good a match is, the best first. Within a tier, common verbs come first. */
export const TIERS = [
  'lemma',
  'form',
  'stem',
  'commonWithoutAccents',
  'byRule',
  'english',
  'withoutAccents',
  'byRuleWithoutAccents',
  'besidePhrase',
  'doubtfulPrefix',
  'lemmaBegun',
  'formBegun',
  'englishBegun',
  'guess',
];

export function matchOf(verb, tier, via, { cells = [], form = verb.id, otherForms = [] } = {}) {
  const match = { verb, cells, form, otherForms, via, isPartial: tier.endsWith('Begun') };
  return { match, tier: TIERS.indexOf(tier) };
}

export function tierOf(verb, isExact, exactTier) {
  if (verb.byRule) return isExact ? 'byRule' : 'byRuleWithoutAccents';
  if (isExact) return exactTier;
  return verb.rank === Infinity ? 'withoutAccents' : 'commonWithoutAccents';
}
