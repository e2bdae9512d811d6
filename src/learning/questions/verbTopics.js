import { badgesOf, cellsOf, commonVerbs, formsOf, verbFor } from '../../grammar/verbs/index.js';
import { conjugationKey, conjugationQuestion } from './verbQuestions.js';

// By level: how far down the common verbs it reaches, and the tenses that it mixes.
const REACH = { 1: 100, 2: 300, 3: 700 };
const TENSES = {
  1: ['present'],
  2: ['present', 'past', 'conditional'],
  3: ['past', 'conditional', 'future', 'imperative'],
};
const VERBS_PER_LEVEL = 50;
const SHORTEST_DRILL = 10;

/** Whether people say this cell of the verb. One that rarely takes an object is not drilled with one. */
export function isNatural(verb, { object, person }) {
  if (verb.impersonal && person !== '3sg') return false;
  if (object === 'indefinite') return true;
  return verb.transitivity === 'normal' && (object === 'definite' || verb.takesPerson);
}

// The bare third person is the dictionary form, which the prompt already shows.
const isGivenAway = ({ tense, object, person }) =>
  tense === 'present' && object === 'indefinite' && person === '3sg';

const isComplete = (verb) => !verb.impersonal && !verb.tenses && !verb.persons;

function itemsOf(topic, level, verbs, cells) {
  const asked = cells.filter((cell) => !isGivenAway(cell));
  return verbs.flatMap((verb) =>
    asked
      .filter((cell) => isNatural(verb, cell))
      .map((cell) => ({
        key: conjugationKey(verb, cell),
        verb,
        cell,
        build: (random) => conjugationQuestion({ verb, cell, topic, level }, random),
      })),
  );
}

/** Evenly spread over the level's reach, so that each level brings new verbs. */
function verbsAt(level, hasVerb) {
  const verbs = commonVerbs()
    .slice(0, REACH[level])
    .filter((verb) => isComplete(verb) && hasVerb(verb));
  const step = Math.max(1, Math.floor(verbs.length / VERBS_PER_LEVEL));
  return verbs.filter((_, index) => index % step === 0);
}

function verbTopic({ hasVerb = () => true, hasCell = () => true, tenses, ...fields }) {
  const pools = {};
  const cellsAt = (level) =>
    (tenses?.(level) ?? TENSES[level]).flatMap(cellsOf).filter((cell) => hasCell(cell, level));
  const topic = {
    pageId: fields.id,
    ...fields,
    pool: (level) =>
      (pools[level] ??= itemsOf(topic, level, verbsAt(level, hasVerb), cellsAt(level))),
  };
  return topic;
}

const isIrregular = (verb) => badgesOf(verb).includes('irregular');
const isRegular = (verb) => !isIrregular(verb);

// In the future the endings are those of fog, whatever the verb's class.
const showsClass = (cell) => cell.tense !== 'future';
const startsIndefinite = (cell, level) => level > 1 || cell.object === 'indefinite';

const tenseTopic = (tense, title) =>
  verbTopic({
    id: `verbs-${tense}`,
    group: 'Tenses',
    title,
    tenses: (level) =>
      tense === 'conditional' && level === 3 ? [tense, 'pastConditional'] : [tense],
    hasCell: startsIndefinite,
  });

export const VERB_TOPICS = [
  verbTopic({
    id: 'verbs-harmony',
    group: 'Verb classes',
    title: 'Harmony in verbs',
    pageId: 'harmony',
    aboutMistake: 'harmony',
    hasVerb: isRegular,
    hasCell: (cell, level) => showsClass(cell) && startsIndefinite(cell, level),
  }),
  verbTopic({
    id: 'verbs-sibilant',
    group: 'Verb classes',
    title: 'Sibilant verbs',
    hasVerb: (verb) => verb.isSibilant && isRegular(verb),
    tenses: (level) => (level === 3 ? ['present', 'imperative'] : ['present']),
    // The cells that a sibilant changes: te, and wherever a j would follow.
    hasCell: ({ tense, object, person }) =>
      tense === 'imperative' ||
      (object === 'definite' ? !['1sg', '2sg'].includes(person) : person === '2sg'),
  }),
  verbTopic({
    id: 'verbs-ik',
    group: 'Verb classes',
    title: '-ik verbs',
    hasVerb: (verb) => verb.isIk,
    hasCell: showsClass,
  }),
  verbTopic({
    id: 'verbs-irregular',
    group: 'Verb classes',
    title: 'Irregular verbs',
    hasVerb: isIrregular,
  }),
  verbTopic({
    id: 'verbs-stems',
    group: 'Verb classes',
    title: 'Stem-changing verbs',
    aboutMistake: 'stem',
    hasVerb: (verb) => badgesOf(verb).includes('stem-changing'),
    tenses: (level) => (level === 1 ? ['present', 'past'] : TENSES[level]),
  }),
  tenseTopic('present', 'Present'),
  tenseTopic('past', 'Past'),
  tenseTopic('conditional', 'Conditional'),
  tenseTopic('future', 'Future'),
  tenseTopic('imperative', 'Imperative'),
  verbTopic({
    id: 'verbs-definite',
    group: 'Objects',
    title: 'Definite or indefinite',
    aboutMistake: 'definiteness',
    hasVerb: (verb) => verb.transitivity === 'normal',
  }),
];

export const ONE_VERB = 'verb:';

// In "Drill this verb", the level from which each tense is asked.
const FROM_LEVEL = { present: 1, past: 1, conditional: 2, future: 2, imperative: 3 };

export function oneVerbTopic(verbId) {
  const verb = verbFor(verbId);
  const cellsAt = (level) =>
    Object.keys(FROM_LEVEL)
      .filter((tense) => FROM_LEVEL[tense] <= level)
      .flatMap(cellsOf)
      .filter((cell) => formsOf(verb, cell).length > 0);
  const topic = {
    id: ONE_VERB + verbId,
    title: verbId,
    pool: (level) => itemsOf(topic, level, [verb], cellsAt(level)),
  };
  return topic;
}

/** A table made by rule is never drilled, nor a verb with too few forms to fill a drill. */
export const canDrill = (verb) =>
  !verb.byRule && oneVerbTopic(verb.id).pool(1).length >= SHORTEST_DRILL;

/** A drill on one verb that reaches as far as the tense in view. */
export const oneVerbDrill = (verb, tense) => ({
  kind: 'drill',
  topicId: ONE_VERB + verb.id,
  level: FROM_LEVEL[tense],
  length: SHORTEST_DRILL,
});
