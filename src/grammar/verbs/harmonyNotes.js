// Why vowel harmony chose the variant that a form has.

import { harmonise, harmonyOf } from '../sounds.js';
import { plainStemOf } from './notes.js';

/** What the stem's vowels are, as far as it matters to the choice: rounding only among three. */
function vowelsFor({ harmony, choices }) {
  if (harmony === 'back') return 'is a back-vowel stem';
  if (choices.length === 2) return 'has front vowels';
  return harmony === 'rounded'
    ? 'has a rounded last vowel'
    : 'has front vowels, the last one unrounded';
}

function reasonFor({ form, base, cell }) {
  const { harmony, choices, link } = form;
  const stem = plainStemOf(form, base, cell);
  if (harmony === 'back' && harmonyOf(stem) !== 'back') {
    return harmonyOf(base.stem) === 'back'
      ? ['harmony', `The dropped vowel of **${base.stem}** still counts as back`]
      : ['backException', `**${base.stem}** has no back vowel but counts as back`];
  }
  if (link === 'e' && choices.length === 3 && harmonyOf(stem) === 'rounded') {
    return ['harmony', 'The linking **e** ends the rounding'];
  }
  return ['harmony', `**${stem}** ${vowelsFor(form)}`];
}

export function harmonyRule(context) {
  const { choices, harmony, ending, mark, link } = context.form;
  const chosen = choices && harmonise(choices, harmony);
  // An assimilated ending (olvas·sa) is no longer the variant that harmony chose.
  if (!choices || ![ending, mark, link].includes(chosen)) return [];
  const others = choices.filter((variant) => variant !== chosen).map((variant) => `**${variant}**`);
  const [id, reason] = reasonFor(context);
  const note = `${reason}, so the form has **${chosen}**, not ${others.join(' or ')}.`;
  return [{ id, note, pageId: 'harmony' }];
}
