// A nominal's form is a stem and the endings after it, each as { text, role, meaning }.

import { because } from '../form.js';
import { harmonise } from '../sounds.js';
import { harmonyAfter, lengthen } from './stems.js';

export const lastPartOf = ({ after }) => (after.length > 0 ? after[after.length - 1] : undefined);

/** The form with one more ending, and the rule that shaped it. */
export function append(form, text, role, meaning, rule = null) {
  const next = because(rule, form);
  const part = { text, role, meaning };
  next.after = form.after.length === 0 ? [part] : [...form.after, part];
  next.harmony = harmonyAfter(form.harmony, text);
  return next;
}

/** Appends the variant that suits the form's harmony. */
export const appendOneOf = (form, variants, role, meaning) =>
  append(form, harmonise(variants, form.harmony), role, meaning);

/** The form with its last piece rewritten: the last ending, or else the stem. */
export function rewriteEnd(form, rewrite, rule) {
  const last = lastPartOf(form);
  const text = rewrite(last ? last.text : form.stem);
  if (text === (last ? last.text : form.stem)) return form;
  const next = because(rule, form);
  if (last) next.after = [...form.after.slice(0, -1), { ...last, text }];
  else next.stem = text;
  return next;
}

/** A final a or e is long before an ending: almá-, házá-. */
export const lengthened = (form) => rewriteEnd(form, lengthen, 'lengthening');

/** flatMap, which costs several times as much, and every form passes through here. */
export function fromEach(forms, make) {
  if (forms.length === 1) return make(forms[0]);
  const made = [];
  for (let at = 0; at < forms.length; at += 1) made.push(...make(forms[at]));
  return made;
}

/** All that follows the stem, as one ending: ház + aim. */
export const stemAndEnding = ({ stem, after }) => ({
  stem,
  ending: after.map(({ text }) => text).join(''),
});
