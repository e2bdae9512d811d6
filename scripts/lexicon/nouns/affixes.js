// Applies Magyar Ispell's suffix rules, to get the few forms of a word that show how it declines.

import { readFileSync } from 'node:fs';

import { tagOf, utf8 } from '../hunspell.js';

const PARTS = {
  PLUR: 'plural',
  ACC: 'accusative',
  SUE: 'superessive',
  INE: 'inessive',
  ALL: 'allative',
  INSTR: 'instrumental',
  POSS_SG_1: 'my',
  POSS_SG_3: 'his',
  'PLUR POSS_SG_3': 'hisMany',
  'PLUR POSS_SG_1': 'myMany',
  bb_COMPARATIVE_adj: 'comparative',
  An_MODE_adv: 'adverb',
};
const NEEDS_AFFIX = 'u';
const SUBSTANDARD = '&';

/** "is:PLUR is:NOM" as ['PLUR'], from the kinds of tag that `kinds` matches. */
const featuresIn = (tags, kinds) =>
  tags
    .filter((tag) => kinds.test(tag))
    .map((tag) => tag.slice(3))
    .filter((feature) => feature !== 'NOM');

/** flag → [{ strip, add, condition, features }], for the rules that make one of PARTS. */
export function readSuffixRules(path) {
  const lines = readFileSync(`${path}.aff`, 'latin1').split('\n');
  const table = (name) => lines.filter((line) => line.startsWith(`${name} `));
  const flagSets = table('AF').map((line) => line.split(/[ \t]/)[1]);
  const tagSets = table('AM').map((line) => utf8(line).split(' '));
  const rules = new Map();
  for (const line of table('SFX')) {
    const [, flag, strip, affix, condition, tags] = line.split(/[ \t]+/);
    const features = featuresIn(tagSets[tags] ?? [], /^(?:is|ds|po):/);
    const [add, flags] = (affix ?? '').split('/');
    if (!PARTS[features.join(' ')] || flagSets[flags]?.includes(SUBSTANDARD)) continue;
    const text = (field) => (field === '0' ? '' : utf8(field));
    const ends = new RegExp(`${utf8(condition).replace(/-/g, '\\x2d')}$`);
    if (!rules.has(flag)) rules.set(flag, []);
    rules.get(flag).push({ strip: text(strip), add: text(add), condition: ends, features });
  }
  return rules;
}

function formsOfEntry(entry, rules) {
  const { word, flags, tags } = entry;
  const inherent = featuresIn(tags, /^(?:is|ds):/);
  const bare = { form: word, features: featuresIn(tags, /^(?:is|ds|ts):/) };
  const suffixed = [...flags]
    .flatMap((flag) => rules.get(flag) ?? [])
    .filter(({ strip, condition }) => word.endsWith(strip) && condition.test(word))
    .map(({ strip, add, features }) => ({
      form: word.slice(0, word.length - strip.length) + add,
      features: [...inherent, ...features],
    }));
  return flags.includes(NEEDS_AFFIX) || !tagOf(entry, 'st') ? suffixed : [bare, ...suffixed];
}

/** { plural: ['házak'], … } from a word's own entry and those of its other stems. */
export function formsIn(entries, rules, forbidden) {
  const forms = Object.fromEntries(Object.values(PARTS).map((name) => [name, []]));
  for (const { form, features } of entries.flatMap((entry) => formsOfEntry(entry, rules))) {
    const found = forms[PARTS[features.join(' ')]];
    if (found && !found.includes(form) && !forbidden.has(form)) found.push(form);
  }
  return forms;
}
