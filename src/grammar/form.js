// A form is built from a stem, a step at a time, and remembers the rules that each step applied.

import { harmonise } from './sounds.js';

/** The label of a dated or marginal variant: never shown, and never marked wrong. */
export const TOLERATED = 'tolerated';

const NONE = [];

export const formFrom = (stem, harmony, rule) => ({
  before: NONE,
  stem,
  link: '',
  mark: '',
  ending: '',
  after: NONE,
  harmony,
  // The variants among which vowel harmony last chose.
  choices: null,
  label: null,
  rules: rule ? [rule] : NONE,
});

// Written out because a spread costs several times as much, and every form passes through here.
const copyOf = (form) => ({
  before: form.before,
  stem: form.stem,
  link: form.link,
  mark: form.mark,
  ending: form.ending,
  after: form.after,
  harmony: form.harmony,
  choices: form.choices,
  label: form.label,
  rules: form.rules,
});

/**
 * As `forms.map(step)`, for lists that mostly hold one form. The built-in gives arrays of two kinds,
 * and each change of kind makes V8 compile the grammar again.
 */
export function mapped(forms, step) {
  if (forms.length === 1) return [step(forms[0])];
  const next = [];
  for (let at = 0; at < forms.length; at += 1) next.push(step(forms[at]));
  return next;
}

/** Fills the link, mark or ending with the variant that suits the form's harmony. */
export function add(form, slot, variants) {
  const next = copyOf(form);
  next[slot] = harmonise(variants, form.harmony);
  if (variants.length > 1) next.choices = variants;
  return next;
}

/** Records the rule that shaped a form, and the label that sets it apart from the usual form. */
export function because(rule, form, label = null) {
  const next = copyOf(form);
  if (rule) next.rules = form.rules.length > 0 ? [rule, ...form.rules] : [rule];
  if (label && form.label !== TOLERATED) next.label = label;
  return next;
}

export const labelled = (label, form) => (label ? because(null, form, label) : form);

export const tolerated = (form) => labelled(TOLERATED, form);

export const isShown = (form) => form.label !== TOLERATED;

/** The verb itself, without its prefix or auxiliary. */
export const coreOf = (form) => form.stem + form.link + form.mark + form.ending;

function joined(parts) {
  let text = '';
  for (let at = 0; at < parts.length; at += 1) text += parts[at].text;
  return text;
}

export const textOf = (form) => joined(form.before) + coreOf(form) + joined(form.after);

export const partsOf = (form) =>
  [
    ...form.before,
    { role: 'stem', text: form.stem },
    { role: 'link', text: form.link },
    { role: 'tense', text: form.mark },
    { role: 'ending', text: form.ending },
    ...form.after,
  ].filter((part) => part.text !== '');

/**
 * Reads a form as the content files write it: stem, stem-ending, stem-mark-ending or
 * stem-link-mark-ending, then perhaps a label in brackets. "té-gy- (literary)" is tégy.
 */
export function parseForm(written, harmony, rule) {
  const [, text, label = null] = /^(.+?)(?: \((.+)\))?$/.exec(written);
  const [stem, ...suffixes] = text.split('-');
  const [ending = '', mark = '', link = ''] = suffixes.reverse();
  return { ...formFrom(stem, harmony, rule), link, mark, ending, label };
}
