// Tables of adjectives, pronouns and postpositions.

import { caseNamed, PLACE_GRID } from '../../grammar/nouns/index.js';
import { postpositionSet } from '../../grammar/pronouns/tables.js';
import { PERSONS, PRONOUNS } from '../../grammar/verbs/index.js';
import { glossFor } from '../dictionary/glosses.js';
import { personalForms, postpositionForms, wordForms, wordNamed } from '../smallWords.js';
import { firstForm, hungarian, required, withMeaning } from './text.js';

const COLUMNS = {
  plural: ['plural', { number: 'pl' }],
  accusative: ['object', { case: 'accusative' }],
  superessive: ['on', { case: 'superessive' }],
  comparative: ['more', { degree: 'comparative' }],
  superlative: ['most', { degree: 'superlative' }],
  adverb: ['how', { case: 'adverb' }],
  comparativeAdverb: ['more so', { degree: 'comparative', case: 'adverb' }],
};

const POINTED_CASES = ['accusative', 'dative', 'instrumental', ...Object.values(PLACE_GRID).flat()];

const byPerson = (headings, columns, formsFor) => [
  ['who', ...headings],
  ...PERSONS.map((person) => [
    hungarian(PRONOUNS[person]),
    ...columns.map((column) => firstForm(formsFor(column, person), column)),
  ]),
];

const glossed = (word, partOfSpeech) => withMeaning(word, glossFor(word, partOfSpeech));

export const WORD_TABLES = {
  words: (names, lemmas) => [
    ['word', ...names.map((name) => COLUMNS[name][0])],
    ...lemmas.map((lemma) => [
      glossed(lemma, required(wordNamed(lemma), `the word ${lemma}`).partOfSpeech),
      ...names.map((name) => firstForm(wordForms(lemma, COLUMNS[name][1]), lemma)),
    ]),
  ],

  cased: (_, lemmas) => [
    ['case', ...lemmas.map(hungarian)],
    ...POINTED_CASES.map((id) => [
      caseNamed(id).meaning,
      ...lemmas.map((lemma) => firstForm(wordForms(lemma, { case: id }), lemma)),
    ]),
  ],

  pronouns: (_, caseIds) =>
    byPerson(
      caseIds.map((id) => caseNamed(id).meaning),
      caseIds,
      personalForms,
    ),

  persons: (_, words) =>
    byPerson(
      words.map((word) => glossed(word, 'postposition')),
      words,
      postpositionForms,
    ),

  directions: (_, words) => [
    ['where?', 'where to?', 'where from?'],
    ...words.map((word) => {
      const [to, , from] = required(postpositionSet(word), `the directions of ${word}`);
      return [glossed(word, 'postposition'), hungarian(to), hungarian(from)];
    }),
  ],
};
