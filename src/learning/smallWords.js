// The forms of adjectives, pronouns and postpositions, which pages show and drills ask by name.

import { PERSONAL_PRONOUNS } from '../content/nouns/pronouns.js';
import { isShown, textOf } from '../grammar/form.js';
import { listedNominals, nounCell, nounForms } from '../grammar/nouns/index.js';
import { withoutTag } from '../grammar/nouns/nominal.js';
import { tabledWords } from '../grammar/pronouns/tables.js';
import { PERSONS } from '../grammar/verbs/index.js';

/** Many of these words are nouns as well: a jó, az én. */
export function wordNamed(lemma) {
  const nominals = listedNominals(lemma).filter((nominal) => nominal.lemma === withoutTag(lemma));
  return nominals.find(({ partOfSpeech }) => partOfSpeech !== 'noun') ?? nominals[0];
}

export const wordForms = (lemma, part) => nounForms(wordNamed(lemma), nounCell(part));

export const personalForms = (caseId, person) =>
  wordForms(PERSONAL_PRONOUNS[PERSONS.indexOf(person)], { case: caseId });

let tables;

export function postpositionForms(word, person) {
  tables ??= new Map(tabledWords());
  return tables
    .get(word)
    .table.filter(({ cell, form }) => cell?.person === person && isShown(form))
    .map(({ form }) => textOf(form));
}
