// The principal parts of a verb: its stem with each tense mark, ready for the personal endings.

import { endsInVowel } from '../sounds.js';
import { MID_LINK } from './endings.js';
import { add, because, coreOf, isShown, labelled, tolerated } from '../form.js';
import { addLinkingVowel, IMPERATIVE_MARKS } from './soundRules.js';
import { secondForm, stemsBefore, stemsOf } from './stems.js';

const T = ['t'];
const TT = ['tt'];

/** tanul·t */
const shortPast = (form) => because('shortPast', add(form, 'mark', T));

/** tanít·o·tt */
const longPast = (form) => add(addLinkingVowel(form, MID_LINK, 'longPast'), 'mark', TT);

/** Class → (forms in -t, forms in -ott) → [the indefinite third singular, every other cell]. */
const PAST_CLASSES = {
  // tanult, tanultam
  short: (short) => [short, short],
  // adott, adtam
  mixed: (short, long) => [long, short],
  // támadt or támadott, támadtam
  shortOrMixed: (short, long) => [[...short, ...long], short],
  // tévedett or tévedt, tévedtem
  mixedOrShort: (short, long) => [[...long, ...short], short],
  // futott, futottam
  long: (short, long) => [long, long],
  // furcsállta or furcsállotta
  shortOrLong: (short, long) => {
    const forms = [...short, ...long.map((form) => labelled('literary', form))];
    return [forms, forms];
  },
  // hullottak or hulltak
  longOrShort: (short, long) => [
    [...long, ...short],
    [...long, ...short],
  ],
  // küzdött, küzdöttem or küzdtem
  longOrMixed: (short, long) => [long, [...long, ...short]],
  // lopódzott, lopództam or lopódzottam
  mixedOrLong: (short, long) => [long, [...short, ...long]],
};

const tolerating = (forms, others) => [
  ...forms,
  ...others.filter((other) => forms.every((form) => coreOf(form) !== coreOf(other))).map(tolerated),
];

/** ugrott, ugrottam; hiányzott, hiányoztam */
function pastOfHiddenVowel(verb, { beforeVowel, beforeConsonant, full }) {
  const long = beforeVowel.map(longPast);
  const onFullStem = full.filter(isShown).map(/[lr]$/.test(verb.stem) ? shortPast : longPast);
  const inOrder = beforeConsonant.map(({ form, linking }) => {
    if (linking === 'never') return shortPast(form);
    return verb.past === 'mixed' ? tolerated(long[0]) : long[0];
  });
  return [tolerating(long, onFullStem), inOrder];
}

function pastStems(verb, stems) {
  if (verb.alternation === 'hiddenVowel') return pastOfHiddenVowel(verb, stems);
  const { stem } = stems.full[0];
  if (endsInVowel(stem)) {
    const forms = [because('pastAfterVowel', add(stems.full[0], 'mark', TT))];
    return [forms, forms];
  }
  const short = stems.full.map(shortPast);
  const long = stems.beforeVowel.map(longPast);
  const [third, others] = PAST_CLASSES[verb.past](short, long);
  // Where usage has shifted, the other mark is dated or regional: maradott, tagadt, mondottam, oldtam,
  // nyílottak, mozgottak.
  const hasShifted =
    (verb.linking !== 'never' && verb.linking !== 'always') ||
    (verb.isIk && verb.past.startsWith('short')) ||
    (verb.alternation === 'dropping' && verb.past === 'mixed');
  const thirdHasShifted = /.[ae]d$/.test(stem) || (verb.past === 'short' && hasShifted);
  return [
    thirdHasShifted ? tolerating(third, [...short, ...long]) : third,
    hasShifted ? tolerating(others, [...short, ...long]) : others,
  ];
}

function addImperativeMark(form, rule) {
  const command = because(rule, form);
  [command.stem, command.mark] = IMPERATIVE_MARKS[rule](form.stem);
  return command;
}

/** "te-tt" is the stem te with the mark tt. */
function irregularPart(written, verb) {
  const [stem, mark = ''] = written.split('-');
  return [add(secondForm(stem, verb, 'irregularStem'), 'mark', [mark])];
}

function buildParts(verb) {
  const { present, other } = stemsOf(verb);
  const { irregularStems, potentialStems } = verb;
  const potential = potentialStems ?? other.full.filter(isShown).map((form) => form.stem);
  if (irregularStems) {
    const past = irregularPart(irregularStems.past, verb);
    const beforeN = irregularPart(irregularStems.beforeN, verb);
    const imperative = irregularPart(irregularStems.imperative, verb);
    return { present, other, past3sg: past, past, beforeN, imperative, potential };
  }
  const [past3sg, past] = pastStems(verb, other);
  const imperative = other.full.map((form) => addImperativeMark(form, verb.imperative));
  return { present, other, past3sg, past, beforeN: stemsBefore('n', other), imperative, potential };
}

export const principalPartsOf = (verb) => (verb.parts ??= buildParts(verb));
