// The participles, and the other words that any verb makes: író, írt, írandó, írva, írható, írás.

import { formFrom, tolerated } from '../form.js';
import { DATED_ADVERBIAL, WORD_ENDINGS } from './endings.js';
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
  second: (v, second) => [
    [second, tolerated(v)],
    [second, tolerated(v)],
  ],
};

/** [the stems before -ó, those before the other endings that start with a vowel] */
function vowelStems(verb) {
  const { irregularStems, alternation, stem, parts } = verb;
  if (!irregularStems && alternation !== 'szStem') {
    return [parts.other.beforeVowel, parts.other.beforeVowel];
  }
  if (irregularStems) {
    const forms = [secondForm(irregularStems.beforeVowel, verb, 'irregularStem')];
    return [forms, forms];
  }
  const withV = stem.endsWith('sz') ? replaceSzWithV(stem) : stem;
  return SZ_STEMS[verb.participle](
    formFrom(withV, verb.harmony, 'szBecomesV'),
    parts.other.full[0],
  );
}

/** tev-ődik, érz-ődik */
export const stemsBeforeVowel = (verb) => vowelStems(verb)[1];

/** al-ható, e-hető, ugor-ható */
const potentialStems = (verb) =>
  verb.parts.potential.map((stem) => {
    const regular =
      !verb.irregularStems && verb.parts.other.full.find((form) => form.stem === stem);
    return regular || secondForm(stem, verb, 'potentialStem');
  });

function adverbialParticiple(verb) {
  const stems = verb.irregularStems ? stemsBeforeVowel(verb) : verb.parts.other.full;
  return [
    ...ended(stems, WORD_ENDINGS.adverbialParticiple),
    ...ended(stems, DATED_ADVERBIAL).map(tolerated),
  ];
}

/** This ending keeps a vowel that others drop: ellenőrizetlen, jegyezetlen. */
function undone(verb, cell) {
  if (verb.alternation !== 'dropping') return beforeVowel(verb, cell);
  const { full, beforeVowel: usual } = verb.parts.other;
  const short = usual.filter(({ stem }) => stem !== full[0].stem);
  return ended([...full, ...short.map(tolerated)], WORD_ENDINGS.undone);
}

const beforeVowel = (verb, { tense }) => ended(stemsBeforeVowel(verb), WORD_ENDINGS[tense]);

const onPotential = (verb, { tense }) => ended(potentialStems(verb), WORD_ENDINGS[tense]);

export const WORD_RULES = {
  presentParticiple: (verb) => ended(vowelStems(verb)[0], WORD_ENDINGS.presentParticiple),
  pastParticiple: ({ parts }) => parts.past3sg,
  futureParticiple: beforeVowel,
  adverbialParticiple,
  possible: onPotential,
  impossible: onPotential,
  undone,
  verbalNoun: beforeVowel,
};
