// Three suffixes make new verbs so freely that no list holds them all. Their verbs are regular.

import { harmonise } from '../sounds.js';
import { MID_LINK } from './endings.js';
import { stemsBeforeVowel } from './participles.js';
import { otherStems } from './principalParts.js';
import { classOf, syllablesIn } from './shape.js';
import { endsInCluster } from './soundRules.js';
import { secondForm } from './stems.js';
import { derivationOf, makeVerb } from './verb.js';

const [GAT, AT, TAT, ODIK] = [
  ['gat', 'get'],
  ['at', 'et'],
  ['tat', 'tet'],
  ['ódik', 'ődik'],
];

/** How the stem of such a verb ends, with or without accents: ·ogat, ·tet, ·ód. */
export const SUFFIX_SPELLINGS = /(?:[oeö]?g[ae]t|t?[ae]t|[oóöő]d)$/;

/** These keep their short stem before a suffix, and so need a vowel: ugrat, mozgat, lövet. */
function boundStem(inflection) {
  const { alternation, dropping, isSibilant } = inflection;
  const isBound = alternation === 'hiddenVowel' ? !isSibilant : dropping === 'always';
  return isBound || alternation === 'vStem' ? otherStems(inflection).beforeVowel[0] : null;
}

/** "now and then": olvasgat, írogat, eszeget, lövöget */
function frequentatives({ inflection }) {
  const form = boundStem(inflection) ?? otherStems(inflection).full[0];
  if (!form || (inflection.irregularStems && !inflection.isSibilant)) return [];
  const links = syllablesIn(form.stem) === 1 || endsInCluster(form.stem);
  return [links ? [form, MID_LINK, GAT] : [form, GAT]];
}

/** "have it done": csináltat, festet, mosat, etet, altat */
function causatives({ inflection, transitivity }) {
  const { potentialStems, irregularStems } = inflection;
  if (irregularStems && transitivity === 'none') return [];
  if (potentialStems) return potentialStems.map((stem) => [secondForm(stem, inflection), TAT]);
  if (boundStem(inflection)) return [[boundStem(inflection), AT]];
  return otherStems(inflection).full.flatMap((form) => {
    if (form.stem.endsWith('t')) return [[form, endsInCluster(form.stem) ? AT : TAT]];
    const mayBeShort = syllablesIn(form.stem) === 1 && transitivity === 'normal';
    return mayBeShort ? [AT, TAT].map((suffix) => [form, suffix]) : [[form, TAT]];
  });
}

/** "get done": íródik, képződik, tevődik */
const middles = ({ inflection, transitivity }) =>
  transitivity === 'normal' ? stemsBeforeVowel(inflection).map((form) => [form, ODIK]) : [];

const SUFFIXES = { frequentative: frequentatives, causative: causatives, middle: middles };
const KINDS = Object.keys(SUFFIXES);

/** [{ kind, stem, lemma }]: what the suffixes can make of a verb, without its prefix. */
export function suffixesOn(verb) {
  const made = [];
  for (const kind of verb.tenses ? [] : KINDS) {
    for (const [{ stem, harmony }, ...suffixes] of SUFFIXES[kind](verb)) {
      let lemma = stem;
      for (const variants of suffixes) lemma += harmonise(variants, harmony);
      made.push({ kind, stem, lemma });
    }
  }
  return made;
}

export const suffixedVerb = (base, { kind, stem, lemma }) =>
  makeVerb(classOf(lemma), {
    prefix: base.prefix,
    splits: base.splits,
    transitivity: kind === 'middle' ? 'none' : 'normal',
    suffixedFrom: base.id,
    derivation: derivationOf(base, kind, stem),
    byRule: true,
  });
