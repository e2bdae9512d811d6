// Personal pronouns and postpositions are tables of whole forms, as [{ cell, form }]. A
// postposition's cell is { person }, or null for the bare word.

import {
  IRREGULAR_POSTPOSITIONS,
  OTHER_POSTPOSITIONS,
  PERSONAL_CASES,
  PERSONAL_OBJECTS,
  PERSONAL_PRONOUNS,
  POSTPOSITION_SETS,
} from '../../content/nouns/pronouns.js';
import { formFrom, tolerated } from '../form.js';
import { caseNamed } from '../nouns/cases.js';
import { nounCell, OWNERS } from '../nouns/cells.js';
import { append } from '../nouns/endings.js';
import { nominalFrom, withoutTag } from '../nouns/nominal.js';
import { possessedForms } from '../nouns/possessives.js';
import { endsInVowel, harmonyOf } from '../sounds.js';

const PERSON_MEANINGS = ['me', 'you', 'him, her or it', 'us', 'you (plural)', 'them'];

const wordForm = (word) => formFrom(word, harmonyOf(word), null);

const formsIn = (written, role, meaning) =>
  written.split('|').map((variant) => {
    const [stem, ending] = variant.replace('?', '').split('-');
    const form = ending ? append(wordForm(stem), ending, role, meaning) : wordForm(stem);
    return variant.startsWith('?') ? tolerated(form) : form;
  });

/** nekem, and the stressed énnekem. Its stem is no word of its own, so it comes as a part. */
function caseForms(pronoun, caseId, at) {
  const { meaning } = caseNamed(caseId);
  const stressed = { text: pronoun.replace('ők', 'ő'), role: 'stress', meaning: 'for emphasis' };
  const written = PERSONAL_CASES[caseId].split(' ')[at];
  return formsIn(written, 'person', PERSON_MEANINGS[at]).flatMap((plain) => {
    const parts = [{ text: plain.stem, role: 'case', meaning }, ...plain.after];
    const form = { ...plain, stem: '', after: parts };
    return [form, tolerated({ ...form, before: [stressed] })];
  });
}

function personalTable(pronoun, at) {
  const rows = (caseId, forms) => forms.map((form) => ({ cell: nounCell({ case: caseId }), form }));
  return [
    ...rows('nominative', [wordForm(pronoun)]),
    ...rows('accusative', formsIn(PERSONAL_OBJECTS[at], 'case', caseNamed('accusative').meaning)),
    ...Object.keys(PERSONAL_CASES).flatMap((id) => rows(id, caseForms(pronoun, id, at))),
  ];
}

/** A postposition takes its person as a lowering noun takes its owner: alattam, mögé-jük. */
function formsByPerson(postposition) {
  const irregular = IRREGULAR_POSTPOSITIONS[postposition]?.split(' ');
  if (irregular)
    return irregular.map((written, at) => formsIn(written, 'person', PERSON_MEANINGS[at]));
  const vowel = harmonyOf(postposition) === 'back' ? 'a' : 'e';
  const his = endsInVowel(postposition) ? `~j${vowel}` : `~${vowel}`;
  const nominal = nominalFrom(postposition, { lowering: true, his });
  return OWNERS.map((person, at) =>
    possessedForms(nominal, 'sg', person).map((form) => {
      form.after = [{ text: form.after[0].text, role: 'person', meaning: PERSON_MEANINGS[at] }];
      return form;
    }),
  );
}

const postpositionTable = (postposition) => [
  { cell: null, form: wordForm(postposition) },
  ...formsByPerson(postposition).flatMap((forms, at) =>
    forms.map((form) => ({ cell: { person: OWNERS[at] }, form })),
  ),
];

/** [[id, facts]], each word's facts being its `table`. */
export function tabledWords() {
  const postpositions = [
    ...POSTPOSITION_SETS.flat().filter(Boolean),
    ...OTHER_POSTPOSITIONS,
    ...Object.keys(IRREGULAR_POSTPOSITIONS),
  ];
  return [
    ...PERSONAL_PRONOUNS.map((id, at) => [
      id,
      { partOfSpeech: 'pronoun', table: personalTable(withoutTag(id), at) },
    ]),
    ...[...new Set(postpositions)].map((word) => [
      word,
      { partOfSpeech: 'postposition', table: postpositionTable(word) },
    ]),
  ];
}

/** [where to, where, where from] for a postposition of place; otherwise undefined. */
export const postpositionSet = (word) => POSTPOSITION_SETS.find((set) => set.includes(word));
