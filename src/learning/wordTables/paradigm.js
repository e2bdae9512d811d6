// The paradigm of any word but a verb. A cell may name a `variant`, one of the word's other
// nominals: a postposition's partner, a reading of an unlisted place, or a kind of numeral.

import { partsOf, textOf } from '../../grammar/form.js';
import { decline, describeNounCell, nounNote } from '../../grammar/nouns/index.js';
import { spellOut } from '../../grammar/numbers/index.js';
import { PRONOUNS } from '../../grammar/verbs/index.js';
import { nounPageId } from '../topicPages.js';

const HAS_DIGITS = /\d/;

function shown(form) {
  const text = textOf(form);
  const spoken = HAS_DIGITS.test(text) ? spellOut(text) : text;
  return { text, spoken, label: form.label, parts: partsOf(form), built: form };
}

const describe = (cell) =>
  cell.case ? describeNounCell(cell) : (PRONOUNS[cell.person] ?? 'alone');

export function nominalParadigm(nominal, { variants = {}, isByRule }) {
  const nominalIn = ({ variant }) => variants[variant] ?? nominal;
  const known = new Map();

  function formsIn(cell) {
    const key = JSON.stringify(cell);
    if (!known.has(key)) known.set(key, decline(nominalIn(cell), cell).map(shown));
    return known.get(key);
  }

  function explain(cell) {
    const [form, ...others] = formsIn(cell);
    if (!form) return { caption: describe(cell), notes: ['This word has no such form.'] };
    const notes = [
      nounNote(nominalIn(cell), cell, form.built),
      ...(form.spoken === form.text ? [] : [`It is said *${form.spoken}*.`]),
      ...others.map(({ text, label }) => `Also right: *${text}*${label ? ` (${label})` : ''}.`),
    ];
    return { form, caption: describe(cell), notes, pageId: nounPageId(cell) };
  }

  return {
    formsIn,
    describe,
    explain,
    isByRule,
    isOwnText: isByRule || HAS_DIGITS.test(nominal.lemma),
  };
}
