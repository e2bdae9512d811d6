// The participles, and the other words that any verb makes: író, írt, írandó, írva, írható, írás.

import { formFrom, tolerated } from '../form.js';
import { DATED_ADVERBIAL, WORD_ENDINGS } from './endings.js';
import { otherStems, pastStems, potentialStems } from './principalParts.js';
import { replaceSzWithV } from './soundRules.js';
import { ended, secondForm } from './stems.js';

/** By the verb's `participle`: (the stem in v, the one in d or z) → [before -ó, before -ás]. */
const SZ_STEMS = {
  // alvó, alvás
  vOnly: (v) => [[v], [v]],
  // törekvő, törekvés; less often törekedő
  v: (v, second) => [
    [v, second],
    [v, second],
  ],
  // növekvő, but növekedés
  vBeforeO: (v, second) => [
    [v, second],
    [second, tolerated(v)],
  ],
  // veszekedő, veszekedés
  usual: (v, second) => [
    [second, tolerated(v)],
    [second, tolerated(v)],
  ],
};

/** A vowel that may drop mostly does in these words: vásárolok, but vásárló and vásárlás. */
function shortStemFirst(forms, { alternation, participle, secondStem }) {
  if (alternation !== 'dropping' || participle === 'full') return forms;
  const short = forms.filter(({ stem }) => stem === secondStem);
  const full = forms.filter(({ stem }) => stem !== secondStem);
  return [...short.map((form) => ({ ...form, label: null })), ...full];
}

/** [the stems before -ó, those before the other endings that start with a vowel] */
function vowelStems(verb) {
  const { irregularStems, alternation, stem } = verb;
  if (alternation === 'szStem') {
    const withV = formFrom(
      stem.endsWith('sz') ? replaceSzWithV(stem) : stem,
      verb.harmony,
      'szBecomesV',
    );
    return SZ_STEMS[verb.participle](withV, otherStems(verb).full[0]);
  }
  const forms = irregularStems
    ? [secondForm(irregularStems.beforeVowel, verb, 'irregularStem')]
    : shortStemFirst(otherStems(verb).beforeVowel, verb);
  return [forms, forms];
}

/** tev-ődik, érz-ődik */
export const stemsBeforeVowel = (verb) => vowelStems(verb)[1];

function adverbialParticiple(verb) {
  const stems = verb.irregularStems ? stemsBeforeVowel(verb) : otherStems(verb).full;
  return [
    ...ended(stems, WORD_ENDINGS.adverbialParticiple),
    ...ended(stems, DATED_ADVERBIAL).map(tolerated),
  ];
}

/** These endings keep a vowel that may drop, unless it must: ellenőrizetlen, javasolandó. */
function onFullStem(verb, cell) {
  if (verb.alternation !== 'dropping') return beforeVowel(verb, cell);
  const { full, beforeVowel: usual } = otherStems(verb);
  const keepsVowel =
    verb.dropping !== 'always' && (cell.tense === 'undone' || verb.dropping !== 'normally');
  const short = usual.filter(({ stem }) => stem !== full[0].stem);
  return ended(keepsVowel ? [...full, ...short] : usual, WORD_ENDINGS[cell.tense]);
}

const beforeVowel = (verb, { tense }) => ended(stemsBeforeVowel(verb), WORD_ENDINGS[tense]);

const onPotential = (verb, { tense }) => ended(potentialStems(verb), WORD_ENDINGS[tense]);

export const WORD_RULES = {
  presentParticiple: (verb) => ended(vowelStems(verb)[0], WORD_ENDINGS.presentParticiple),
  pastParticiple: (verb) => shortStemFirst(pastStems(verb).third, verb),
  futureParticiple: onFullStem,
  adverbialParticiple,
  possible: onPotential,
  impossible: onPotential,
  undone: onFullStem,
  verbalNoun: beforeVowel,
};
