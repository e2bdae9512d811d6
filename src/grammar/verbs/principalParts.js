// The principal parts of a verb: its stem with each tense mark, ready for the personal endings.

import { endsInVowel } from '../sounds.js';
import { MID_LINK } from './endings.js';
import { add, because, tolerated } from './form.js';
import { addLinkingVowel, endsInCluster, IMPERATIVE_MARKS } from './soundRules.js';
import { secondForm, stemsBefore, stemsOf } from './stems.js';

const T = ['t'];
const TT = ['tt'];

/** tanul·t */
const shortPast = (form) => because('shortPast', add(form, 'mark', T));

/** tanít·o·tt */
const longPast = (form) => add(addLinkingVowel(form, MID_LINK, 'longPast'), 'mark', TT);

/** [the indefinite third person singular, every other cell] */
function pastStems(verb, { beforeVowel, beforeConsonant, full }) {
  if (endsInVowel(verb.stem)) {
    const forms = [because('pastAfterVowel', add(full[0], 'mark', TT))];
    return [forms, forms];
  }
  const long = beforeVowel.map(longPast);
  if (verb.alternation === 'hiddenVowel') {
    const either = ({ form, linking }) => (linking === 'never' ? shortPast(form) : longPast(form));
    const onFullStem = full.map(/[lr]$/.test(verb.stem) ? shortPast : longPast);
    return [[...long, ...onFullStem.map(tolerated)], beforeConsonant.map(either)];
  }
  const short = full.map(shortPast);
  const { stem } = full[0];
  // Where usage has shifted, the other mark is dated or regional: maradott, mondottam, oldtam.
  const shifted = endsInCluster(stem) && (verb.past !== 'long' || /[dgz]$/.test(stem));
  const shortFirst = shifted ? [...short, ...long.map(tolerated)] : short;
  const longFirst = shifted ? [...long, ...short.map(tolerated)] : long;
  if (verb.past === 'long') return [long, longFirst];
  const wavers = /.[ae]d$/.test(stem) || (verb.isIk && verb.past === 'short');
  if (verb.past === 'mixed') return [wavers ? [...long, tolerated(short[0])] : long, shortFirst];
  return [wavers ? [...short, tolerated(long[0])] : shortFirst, shortFirst];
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

export function principalPartsOf(verb) {
  const { present, other } = stemsOf(verb);
  const { irregularStems, potentialStems } = verb;
  const potential = potentialStems ?? other.full.map((form) => form.stem);
  if (irregularStems) {
    const past = irregularPart(irregularStems.past, verb);
    const beforeN = irregularPart(irregularStems.beforeN, verb);
    const imperative = irregularPart(irregularStems.imperative, verb);
    return { present, past3sg: past, past, beforeN, imperative, potential };
  }
  const [past3sg, past] = pastStems(verb, other);
  const imperative = other.full.map((form) => addImperativeMark(form, verb.imperative));
  return { present, past3sg, past, beforeN: stemsBefore('n', other), imperative, potential };
}
