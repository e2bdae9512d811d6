// The principal parts of a verb: its stem with each tense mark, ready for the personal endings.

import { add, because, coreOf, isShown, labelled, mapped, tolerated } from '../form.js';
import { endsInVowel } from '../sounds.js';
import { MID_LINK } from './endings.js';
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
    const forms = [...short, ...mapped(long, (form) => labelled('literary', form))];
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

function tolerating(forms, others) {
  const isNew = (other) => forms.every((form) => coreOf(form) !== coreOf(other));
  return [...forms, ...mapped(others.filter(isNew), tolerated)];
}

/** ugrott, ugrottam; hiányzott, hiányoztam */
function pastOfHiddenVowel(verb, { beforeVowel, beforeConsonant, full }) {
  const long = mapped(beforeVowel, longPast);
  const onFullStem = mapped(full.filter(isShown), /[lr]$/.test(verb.stem) ? shortPast : longPast);
  const inOrder = mapped(beforeConsonant, ({ form, linking }) => {
    if (linking === 'never') return shortPast(form);
    return verb.past === 'mixed' ? tolerated(long[0]) : long[0];
  });
  return { third: tolerating(long, onFullStem), others: inOrder };
}

/** "te-tt" is the stem te with the mark tt. */
function irregularPart(name, verb) {
  if (!verb.irregularStems) return null;
  const [stem, mark = ''] = verb.irregularStems[name].split('-');
  return [add(secondForm(stem, verb, 'irregularStem'), 'mark', [mark])];
}

function withPastMark(verb, stems) {
  const irregular = irregularPart('past', verb);
  if (irregular) return { third: irregular, others: irregular };
  if (verb.alternation === 'hiddenVowel') return pastOfHiddenVowel(verb, stems);
  const { stem } = stems.full[0];
  if (endsInVowel(stem)) {
    const forms = [because('pastAfterVowel', add(stems.full[0], 'mark', TT))];
    return { third: forms, others: forms };
  }
  const short = mapped(stems.full, shortPast);
  const long = mapped(stems.beforeVowel, longPast);
  const [third, others] = PAST_CLASSES[verb.past](short, long);
  // Where usage has shifted, the other mark is dated or regional: maradott, tagadt, mondottam, oldtam,
  // nyílottak, mozgottak.
  const hasShifted =
    (verb.linking !== 'never' && verb.linking !== 'always') ||
    (verb.isIk && verb.past.startsWith('short')) ||
    (verb.alternation === 'dropping' && verb.past === 'mixed');
  const thirdHasShifted = /.[ae]d$/.test(stem) || (verb.past === 'short' && hasShifted);
  return {
    third: thirdHasShifted ? tolerating(third, [...short, ...long]) : third,
    others: hasShifted ? tolerating(others, [...short, ...long]) : others,
  };
}

function addImperativeMark(form, rule) {
  const command = because(rule, form);
  [command.stem, command.mark] = IMPERATIVE_MARKS[rule](form.stem);
  return command;
}

/** Each part is worked out when a form first needs it. */
function principalParts(verb) {
  if (!verb.parts) {
    const { present, other } = stemsOf(verb);
    verb.parts = { present, other, past: null, beforeN: null, imperative: null };
  }
  return verb.parts;
}

export const presentStems = (verb) => principalParts(verb).present;

/** The stems outside the present. */
export const otherStems = (verb) => principalParts(verb).other;

/** The indefinite `third` singular (olvasott), and the stem of the `others` (olvast-). */
export const pastStems = (verb) =>
  (principalParts(verb).past ??= withPastMark(verb, otherStems(verb)));

/** olvas-ni, tanít-a-na */
export const stemsBeforeN = (verb) =>
  (principalParts(verb).beforeN ??=
    irregularPart('beforeN', verb) ?? stemsBefore('n', otherStems(verb)));

/** kérj-, olvass- */
export const imperativeStems = (verb) =>
  (principalParts(verb).imperative ??=
    irregularPart('imperative', verb) ??
    mapped(otherStems(verb).full, (form) => addImperativeMark(form, verb.imperative)));

/** al-hat, e-het, ugor-hat */
export function potentialStems(verb) {
  const { full } = otherStems(verb);
  const formOf = (stem) =>
    (!verb.irregularStems && full.find((form) => form.stem === stem)) ||
    secondForm(stem, verb, 'potentialStem');
  return verb.potentialStems?.map(formOf) ?? full.filter(isShown);
}
