// What verbs make: the verb in -hat/-het, and the participles.

import {
  acceptableForms,
  badgesOf,
  describeCell,
  formsOf,
  knownVerb,
  PERSONS,
  potentialOf,
  PRONOUNS,
} from '../../grammar/verbs/index.js';
import { verbGloss } from '../dictionary/glosses.js';
import { cellsOn, gridTopic, movesOn, upTo } from './grids.js';
import { makeTopic } from './topic.js';
import { sentencesIn, verbSentenceItem } from './verbSentences.js';

const rightForms = (verb, cell) => [
  ...new Set([...formsOf(verb, cell), ...acceptableForms(verb, cell)]),
];

const shownWith = (word, detail) => ({ prompt: word, gloss: verbGloss(knownVerb(word)), detail });

const ABLE_VERBS = ['megy jön eszik iszik vár kér', 'tesz vesz visz marad fizet', 'segít lakik ül'];
const ABLE = { present: 'may', past: 'was allowed to', conditional: 'would be allowed to' };
const TENSES = Object.keys(ABLE);

const potentialForms = ({ word, ...cell }) =>
  rightForms(potentialOf(knownVerb(word)), { ...cell, object: 'indefinite' });

const POTENTIAL = {
  cells: (level) =>
    cellsOn({ word: upTo(level, ABLE_VERBS), tense: TENSES.slice(0, level), person: PERSONS }),
  forms: potentialForms,
  names: ({ tense, person }) => `the ${tense} for *${PRONOUNS[person]}*`,
  shown: ({ word, tense, person }) =>
    shownWith(word, `“${ABLE[tense]}” · *${PRONOUNS[person]}* · ${tense}`),
  changes: (cell) => movesOn({ person: PERSONS, tense: TENSES }, cell),
  /** Built on the stem of the present: ~~megyhetek~~. */
  mistakes(cell) {
    const verb = knownVerb(cell.word);
    if (!badgesOf(verb).includes('irregular')) return [];
    const { id } = potentialOf(verb);
    const stem = id.slice(0, -'hat'.length);
    const text = potentialForms(cell)[0].replace(stem, verb.stem);
    return [{ text, kind: 'stem', note: `This verb has a stem of its own here: *${id}*.` }];
  },
  rule: ({ word }) => `*${word}* makes the regular verb *${potentialOf(knownVerb(word)).id}*.`,
};

const PARTICIPLE_VERBS = ['ír olvas fizet zár', 'nyit főz kitölt javít', 'aláír mellékel lefordít'];

const PARTICIPLES = {
  presentParticiple: 'that is doing it',
  pastParticiple: 'that has been done',
  adverbialParticiple: 'in the state of being done',
  possible: 'that can be done',
  futureParticiple: 'that is to be done',
};
const PARTICIPLE_SIDES = { tense: Object.keys(PARTICIPLES) };

const PARTICIPLE = {
  cells: (level) => cellsOn({ word: upTo(level, PARTICIPLE_VERBS), ...PARTICIPLE_SIDES }),
  forms: ({ word, tense }) => rightForms(knownVerb(word), { tense, object: null, person: null }),
  says: ({ tense }) => PARTICIPLES[tense],
  shown: ({ word, tense }) => shownWith(word, `“${PARTICIPLES[tense]}”`),
  changes: (cell) => movesOn(PARTICIPLE_SIDES, cell),
  rule: ({ tense }) => `This is the ${describeCell({ tense })}.`,
};

const topic = (id, title, grid) => gridTopic({ id, title, group: 'Verbs in use' }, grid);

const withSentences = ({ pool, ...fields }) =>
  makeTopic(fields, ({ level }) => [
    ...pool(level),
    ...(level > 1 ? sentencesIn('potential') : []).map((each) =>
      verbSentenceItem(each, fields, level),
    ),
  ]);

export const VERB_WORD_TOPICS = [
  withSentences(topic('verbs-potential', 'May and can', POTENTIAL)),
  topic('participles', 'Participles', PARTICIPLE),
];
