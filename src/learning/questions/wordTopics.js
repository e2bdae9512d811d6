// Adjectives, pronouns and postpositions.

import { DEGREES } from '../../grammar/nouns/index.js';
import { postpositionSet } from '../../grammar/pronouns/tables.js';
import { PERSONS } from '../../grammar/verbs/index.js';
import { glossFor } from '../dictionary/glosses.js';
import { personalForms, postpositionForms, wordForms, wordNamed } from '../smallWords.js';
import { cellsOn, gridTopic, movesOn, upTo } from './grids.js';

const ADJECTIVES = [
  'jó szép gyors olcsó drága könnyű nehéz',
  'rossz hosszú rövid pontos hangos erős egyszerű',
  'boldog szomorú kényelmes udvarias türelmes óvatos világos',
];

// What learners say who keep the plain stem, take the plural's vowel, or take the other adverb ending.
const MISBUILT = {
  comparative: {
    jó: 'jóbb',
    szép: 'szépebb',
    nehéz: 'nehézebb',
    drága: 'drágabb',
    gyors: 'gyorsobb',
    pontos: 'pontosobb',
    hangos: 'hangosobb',
    erős: 'erősöbb',
    boldog: 'boldogobb',
  },
  adverb: {
    jó: 'jóan',
    szép: 'szépül',
    nehéz: 'nehézen',
    drága: 'drágaan',
    rossz: 'rosszan',
    gyors: 'gyorsul',
    pontos: 'pontosul',
  },
};

/** A superlative, plural or adverb that is built on a wrong comparative is wrong in the same way. */
function misbuiltForms({ word, ...part }) {
  if (!part.degree && part.case !== 'adverb') return [];
  const [name, base] = part.degree ? ['comparative', { degree: 'comparative' }] : ['adverb', part];
  const wrong = MISBUILT[name][word];
  if (!wrong) return [];
  const [right] = wordForms(word, base);
  const text = wordForms(word, part)[0].replace(right, wrong);
  return [{ text, kind: 'stem', note: `The ${name} of *${word}* is *${right}*.` }];
}

const DEGREE_WORDS = { comparative: '“more”', superlative: '“most”' };

const termsOf = ({ degree = 'plain', number, case: caseId }) =>
  [degree, caseId === 'adverb' ? 'adverb' : 'adjective', number === 'pl' && 'in the plural']
    .filter(Boolean)
    .join(' ');

const adjectiveGrid = (sides, isAsked, rule) => ({
  cells: (level) => cellsOn({ word: upTo(level, ADJECTIVES), ...sides }).filter(isAsked),
  forms: ({ word, ...part }) => wordForms(word, part),
  names: (cell) => `the ${termsOf(cell)}`,
  shown: (cell) => ({
    prompt: cell.word,
    gloss: glossFor(cell.word, wordNamed(cell.word).partOfSpeech),
    detail: [DEGREE_WORDS[cell.degree], cell.case === 'adverb' && 'how?', termsOf(cell)]
      .filter(Boolean)
      .join(' · '),
  }),
  changes: (cell) => movesOn(sides, cell),
  mistakes: misbuiltForms,
  focus: ['stem'],
  rule,
});

const COMPARISON = adjectiveGrid(
  { degree: DEGREES, number: ['sg', 'pl'] },
  () => true,
  () => 'The comparative ends in *-bb*, and the superlative puts *leg-* before it.',
);

const ADVERBS = adjectiveGrid(
  { degree: [undefined, ...DEGREES], case: ['nominative', 'adverb'] },
  ({ degree, case: caseId }) => caseId === 'adverb' || degree === 'comparative',
  ({ case: caseId }) =>
    caseId === 'adverb'
      ? 'An adverb says how, and most end in *-an/-en*.'
      : 'An adjective has no adverb’s ending.',
);

const WHOM = {
  '1sg': 'me',
  '2sg': 'you (one friend)',
  '3sg': 'him or her',
  '1pl': 'us',
  '2pl': 'you (several friends)',
  '3pl': 'them',
};

const CASE_WORDS = {
  dative: 'for',
  instrumental: 'with',
  adessive: 'at',
  allative: 'towards',
  ablative: 'from',
  delative: 'about',
  inessive: 'in',
  superessive: 'on',
  sublative: 'onto',
};
const CASE_IDS = Object.keys(CASE_WORDS);

// English prepositions overlap, so the question names its case too.
const caseOf = (cell) => cell.case;

const PRONOUNS = {
  cells: (level) => cellsOn({ case: CASE_IDS.slice(0, 3 * level), person: PERSONS }),
  forms: (cell) => personalForms(cell.case, cell.person),
  says: (cell) => `${CASE_WORDS[cell.case]} ${WHOM[cell.person]}`,
  detail: caseOf,
  changes: (cell) => movesOn({ case: CASE_IDS, person: PERSONS }, cell),
  rule: () => 'The case is the stem, and the person is its ending.',
};

const POINTERS = { ez: { sg: 'this', pl: 'these' }, az: { sg: 'that', pl: 'those' } };
const THINGS = { ház: 'house', könyv: 'book', táska: 'bag' };

const DEMONSTRATIVES = {
  cells: (level) =>
    cellsOn({
      word: Object.keys(POINTERS),
      noun: Object.keys(THINGS).slice(0, level),
      case: CASE_IDS,
      number: level === 1 ? ['sg'] : ['sg', 'pl'],
    }),
  forms: ({ word, noun, ...part }) =>
    wordForms(word, part).map((form) => `${form} a ${wordForms(noun, part)[0]}`),
  says: ({ word, noun, number, case: caseId }) =>
    `${CASE_WORDS[caseId]} ${POINTERS[word][number]} ${THINGS[noun]}${number === 'pl' ? 's' : ''}`,
  detail: caseOf,
  changes: (cell) => movesOn({ word: Object.keys(POINTERS), case: CASE_IDS }, cell),
  rule: () => 'Both words take the ending, with the article between them.',
};

const PLACES = { alatt: 'under', előtt: 'in front of', mögött: 'behind', mellett: 'beside' };
const RELATIONS = { ...PLACES, után: 'after', nélkül: 'without', helyett: 'instead of' };
const DIRECTIONS = ['where to?', 'where?', 'where from?'];
const PLACE_SIDES = { word: Object.keys(PLACES), case: DIRECTIONS };

const POSTPOSITION_PLACES = {
  cells: () => cellsOn(PLACE_SIDES),
  forms: (cell) => [postpositionSet(cell.word)[DIRECTIONS.indexOf(cell.case)]],
  says: (cell) => `${PLACES[cell.word]} (${cell.case})`,
  changes: (cell) => movesOn(PLACE_SIDES, cell),
  rule: () => 'A postposition of place has one form each for where, where to and where from.',
};

const POSTPOSITION_PERSONS = {
  cells: (level) =>
    level === 1
      ? []
      : cellsOn({ word: Object.keys(level === 2 ? PLACES : RELATIONS), person: PERSONS }),
  forms: ({ word, person }) => postpositionForms(word, person),
  says: ({ word, person }) => `${RELATIONS[word]} ${WHOM[person]}`,
  // After is also behind, and so után is no rival to mögött.
  changes: (cell) =>
    movesOn({ word: ['alatt', 'előtt', 'mellett', 'nélkül'], person: PERSONS }, cell),
  rule: () => 'A postposition takes its person as a noun takes its owner.',
};

const topic = (id, title, ...grids) =>
  gridTopic({ id, title, group: 'Adjectives and pronouns' }, ...grids);

export const WORD_TOPICS = [
  topic('comparison', 'Comparison', COMPARISON),
  topic('adverbs', 'Adverbs', ADVERBS),
  topic('pronouns-endings', 'At my place, about you', PRONOUNS),
  topic('demonstratives', 'This and that', DEMONSTRATIVES),
  topic('postpositions', 'Postpositions', POSTPOSITION_PLACES, POSTPOSITION_PERSONS),
];
