import prefixMeanings from '../../content/exercises/prefixMeanings.json' with { type: 'json' };
import sentences from '../../content/exercises/prefixSentences.json' with { type: 'json' };
import families from '../../content/exercises/prefixedVerbs.json' with { type: 'json' };
import { formsOf, knownVerb, PERSONS, PRONOUNS } from '../../grammar/verbs/index.js';
import { crossedChoices } from './crossing.js';
import { gapQuestion } from './gaps.js';
import { makeQuestion } from './question.js';

const meaningOf = (prefix) => `*${prefix}-* ${prefixMeanings[prefix]}`;

function meaningQuestion({ verb, gloss, senses }, prefix, fields, random) {
  const shown = { prompt: senses[prefix], answer: prefix + verb };
  const rivals = {
    rights: [],
    changes: Object.keys(senses).map((other) => ({ prefix: other })),
    formAfter: (change) => change.prefix + verb,
    noteAfter: (change) => `*${change.prefix}${verb}* is “${senses[change.prefix]}”.`,
  };
  return makeQuestion({
    instruction: 'Choose the verb with the right prefix',
    ...shown,
    promptLanguage: 'en',
    detail: `from *${verb}*, ${gloss}`,
    accepted: [],
    wrong: crossedChoices({ ...shown, ...rivals }, random),
    ruleNote: `${meaningOf(prefix)}, and *${prefix}${verb}* is “${senses[prefix]}”.`,
    pageId: 'prefixes',
    ...fields,
  });
}

// Where a prefix may be put, and what is amiss where it should not have been.
const ORDERS = {
  joined: [(prefix, form) => prefix + form, 'Here the prefix cannot stay on the verb.'],
  after: [(prefix, form) => `${form} ${prefix}`],
  apart: [
    (prefix, form) => `${prefix} ${form}`,
    'Just before its verb, a prefix is never a word of its own.',
  ],
  glued: [(prefix, form) => form + prefix, 'Behind its verb, a prefix is a word of its own.'],
  around: [(prefix, form, verb) => `${prefix} ${form} ${verb}`],
  onHelper: [
    (prefix, form, verb) => `${prefix}${form} ${verb}`,
    'The prefix is not joined to the helping verb.',
  ],
  last: [
    (prefix, form, verb) => `${form} ${verb} ${prefix}`,
    'The prefix does not follow the infinitive.',
  ],
  twice: [
    (prefix, form, verb) => `${prefix} ${form} ${prefix}${verb}`,
    'The prefix is said only once.',
  ],
};

const follows = (after) => [
  ['after', 'joined', 'apart', 'glued'],
  `${after} the prefix follows the verb`,
];

// [the right order and the wrong ones, why]. An order that is heard too is never offered as wrong:
// Megyek ki (I am on my way out), Megírd! (a threat), Akarom megnézni.
const PATTERNS = {
  neutral: [
    ['joined', 'apart', 'glued'],
    'In a neutral statement the prefix stays on the front of the verb',
  ],
  negation: follows('After a negative word'),
  question: follows('After a question word'),
  focus: follows('After a phrase with *csak*'),
  command: [
    ['after', 'glued', 'apart'],
    'In a command the prefix follows the verb, as a separate word',
  ],
  auxiliary: [
    ['around', 'onHelper', 'last', 'twice'],
    'The prefix stands before the helping verb, as a separate word',
  ],
};

/** Changes of person and tense that the English rules out. Its "you" might be any of four. */
function verbChanges({ auxiliary }, { tense, person }) {
  const persons = person.startsWith('1') ? PERSONS : ['1sg', '1pl'];
  const other = { present: 'past', past: 'present' }[tense];
  return [
    ...(auxiliary === 'kell' ? [] : persons.map((each) => ({ person: each }))),
    ...(other && auxiliary !== 'fog' ? [{ tense: other }] : []),
  ];
}

const NOTES = {
  prefix: (prefix) => `${meaningOf(prefix)}.`,
  order: (order) => ORDERS[order][1],
  person: (person) => `That is the form for *${PRONOUNS[person]}*.`,
  tense: (tense) => `That is the ${tense}.`,
};

function sentenceQuestion(sentence, { focus, ...fields }, random) {
  const { prefix, auxiliary, others = [] } = sentence;
  const [tense, object, person] = sentence.cell.split(' ');
  const [[order, ...wrongOrders], reason] = PATTERNS[sentence.pattern];
  const right = { prefix, order, tense, object, person };
  const verb = knownVerb(auxiliary ?? sentence.verb);
  const { infinitive } = knownVerb(sentence.verb);
  const phrases = (choice) =>
    formsOf(verb, choice).map((form) => ORDERS[choice.order][0](choice.prefix, form, infinitive));
  const [answer, ...accepted] = phrases(right);
  // Akarom megnézni is never offered as wrong, but only szeretném megnézni opens a plain sentence.
  const joined = auxiliary ? [`${formsOf(verb, right)[0]} ${prefix}${infinitive}`] : [];
  if (auxiliary === 'szeret' || !sentence.hu.startsWith('___')) accepted.push(...joined);
  const rivals = {
    rights: [...accepted, ...joined],
    changes: [
      ...others.map((other) => ({ prefix: other })),
      ...(focus === 'wordOrder' ? wrongOrders.map((other) => ({ order: other })) : []),
      ...verbChanges(sentence, right),
    ],
    formAfter: (change) => phrases({ ...right, ...change })[0],
    noteAfter: (change) =>
      Object.entries(change)
        .map(([feature, value]) => NOTES[feature](value))
        .join(' '),
  };
  const whole = prefix + sentence.verb;
  return gapQuestion({
    prompt: sentence.hu,
    gloss: sentence.en,
    cue: [auxiliary, whole].filter(Boolean).join(' + '),
    answer,
    accepted,
    wrong: crossedChoices({ prompt: sentence.hu, answer, focus: [focus], ...rivals }, random),
    ruleNote: `The verb is *${whole}*, and ${meaningOf(prefix)}. ${reason}: *${answer}*.`,
    ...fields,
  });
}

function sentenceItem(sentence, fields) {
  const id = `prefix:${sentence.prefix}${sentence.verb}:${sentence.pattern}`;
  const build = (random) => sentenceQuestion(sentence, { id, ...fields }, random);
  return { key: id, isSentence: true, build };
}

/** Plain meanings at level 1; then idiomatic verbs too, and sentences in which the prefix decides. */
export function prefixMeaningItems(fields) {
  const isInReach = ({ level }) => level <= fields.level && level > 1 === fields.level > 1;
  const meanings = families.filter(isInReach).flatMap((family) =>
    Object.keys(family.senses).map((prefix) => {
      const id = `prefix:${prefix}${family.verb}`;
      const build = (random) => meaningQuestion(family, prefix, { id, ...fields }, random);
      return { key: id, build };
    }),
  );
  const gaps = sentences
    .filter((sentence) => isInReach(sentence) && sentence.others?.length > 1)
    .map((sentence) => sentenceItem(sentence, { ...fields, focus: 'prefix', pageId: 'prefixes' }));
  return [...meanings, ...gaps];
}

// The level from which each kind of sentence is asked.
const FROM_LEVEL = { neutral: 1, negation: 1, command: 1, question: 2, focus: 3, auxiliary: 3 };

export const prefixSplittingItems = (fields) =>
  sentences
    .filter(
      ({ pattern, level }) => FROM_LEVEL[pattern] <= fields.level && level <= fields.level + 1,
    )
    .map((each) => sentenceItem(each, { ...fields, focus: 'wordOrder', pageId: fields.topicId }));
