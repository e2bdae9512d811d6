// A cell's forms with their parts and rules, all read from the forms as they were built.

import { partsOf, textOf } from '../form.js';
import { buildForms, shownForms, standsAlone } from './conjugate.js';
import { harmonyRule } from './harmonyNotes.js';
import { COMMONPLACE, LABELLING, noteOn } from './notes.js';
import { tenseRule } from './tenseNotes.js';
import { withFacts } from './verb.js';

const IRREGULAR_RULES = ['irregularForm', 'irregularStem'];

/** An irregular verb has regular forms too (vannak, jönnék), and the usual rules explain those. */
function regularTwinOf(form, verb, cell) {
  if (!form.rules.some((rule) => IRREGULAR_RULES.includes(rule))) return form;
  const inflection = withFacts(verb.inflection, { irregularStems: null, forms: null });
  const regular = buildForms({ ...verb, inflection }, cell);
  return regular.find((other) => textOf(other) === textOf(form)) ?? form;
}

function rulesOf(form, verb, cell) {
  const word = `*${textOf(form)}*`;
  // In "evett volna", a rule of the stem or the ending shaped only the one word.
  const core = cell.tense === 'pastConditional' ? `*${textOf({ ...form, after: [] })}*` : word;
  const context = { word, core, form, verb, base: verb.inflection, cell };
  const applied = [...form.rules].reverse().flatMap((rule) => noteOn(rule, context));
  const isCommonplace = ({ id }) => COMMONPLACE.includes(id);
  const isLabelling = ({ id }) => LABELLING.includes(id);
  const harmony = harmonyRule(context);
  return [
    ...applied.filter(isLabelling),
    ...applied.filter((rule) => !isLabelling(rule) && !isCommonplace(rule)),
    ...harmony.filter(({ id }) => id === 'backException'),
    ...tenseRule(context),
    ...harmony.filter(({ id }) => id === 'harmony'),
    ...applied.filter(isCommonplace),
  ];
}

/** [{ text, label, parts, rules }] for the shown forms; the most particular rule comes first. */
export const explain = (verb, cell) =>
  shownForms(verb, cell).map((shown) => {
    const form = regularTwinOf(shown, verb, cell);
    const rules = rulesOf(form, verb, cell);
    return { text: textOf(form), label: shown.label, parts: partsOf(form), rules };
  });

/** The same without a prefixed verb's one-word commands. */
export const tableForms = (verb, cell) => explain(verb, cell).filter(standsAlone);
