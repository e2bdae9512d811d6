// Every form of a cell, tolerated ones too: the one-word forms, with prefix and auxiliary put in place.

import { DIRECTIONS } from '../../content/verbs/prefixes.js';
import { because, isShown, mapped, TOLERATED, tolerated } from '../form.js';
import { INFINITIVE } from './cells.js';
import { gapIn, isMarginal } from './gaps.js';
import { classOf } from './shape.js';
import { inflect, listedForms } from './tenses.js';

export const SPACE = { role: 'space', text: ' ' };
const VOLNA = { role: 'auxiliary', text: 'volna' };
const CALL_STEMS = ['gyere', 'gyer'];

let fog;

function placed(rule, before, form, after, label) {
  const phrase = because(rule, form, label);
  if (before) phrase.before = before;
  if (after) phrase.after = after;
  return phrase;
}

const prefixPart = (verb) => ({ role: 'prefix', text: verb.prefix });

/** megírom */
function joinPrefix(forms, verb) {
  if (!verb.prefix) return forms;
  const before = [prefixPart(verb)];
  return mapped(forms, (form) => placed('prefixStays', before, form));
}

/** írd meg, then (hogy) megírd. Gyere is only ever a call to move: gyere be, but jöjj rá. */
function splitCommand(forms, verb) {
  const prefix = prefixPart(verb);
  const before = [prefix];
  const after = [SPACE, prefix];
  const split = [];
  const joined = [];
  for (const form of forms) {
    const isCall = CALL_STEMS.includes(form.stem);
    if (!isCall || DIRECTIONS.includes(verb.prefix)) {
      split.push(placed('prefixFollows', null, form, after));
    }
    const label = form.label ? `${form.label}, one word` : 'one word';
    if (!isCall) joined.push(placed('prefixInClause', before, form, null, label));
  }
  return split.concat(joined);
}

/** Not a one-word command, which makes sense only after hogy. */
export const standsAlone = ({ label }) => !label?.endsWith('one word');

/** olvasni fogok, meg fogom írni; and the order that follows nem: fogok olvasni, fogom megírni. */
function future(verb, { object, person }) {
  const auxiliary = inflect((fog ??= classOf('fog')), { tense: 'present', object, person })[0];
  const stem = { role: 'auxiliary', text: auxiliary.stem };
  const ending = { role: 'ending', text: auxiliary.ending };
  const prefix = verb.prefix ? [prefixPart(verb)] : [];
  const infinitives = inflect(verb.inflection, INFINITIVE);
  const forms = mapped(infinitives, (form) =>
    verb.splits
      ? placed('prefixBeforeFog', [prefixPart(verb), SPACE, stem, ending, SPACE], form)
      : placed(null, prefix, form, [SPACE, stem, ending]),
  );
  forms.push(placed(null, [stem, ending, SPACE, ...prefix], infinitives[0], null, TOLERATED));
  return forms;
}

/** olvastam volna */
function pastConditional(verb, cell) {
  const { object, person } = cell;
  const past =
    listedForms(verb.inflection, cell) ??
    inflect(verb.inflection, { tense: 'past', object, person });
  return mapped(joinPrefix(past, verb), (form) => placed(null, null, form, [SPACE, VOLNA]));
}

/** Builds a cell whether or not the verb uses it. */
export function buildForms(verb, cell) {
  if (cell.tense === 'pastConditional') return pastConditional(verb, cell);
  if (cell.tense === 'future') {
    const listed = listedForms(verb.inflection, cell);
    return listed ? joinPrefix(listed, verb) : future(verb, cell);
  }
  const forms = inflect(verb.inflection, cell);
  return cell.tense === 'imperative' && verb.splits
    ? splitCommand(forms, verb)
    : joinPrefix(forms, verb);
}

export function allForms(verb, cell) {
  if (gapIn(verb, cell)) return [];
  const forms = buildForms(verb, cell);
  return isMarginal(verb, cell) ? mapped(forms, tolerated) : forms;
}

export const shownForms = (verb, cell) => allForms(verb, cell).filter(isShown);
