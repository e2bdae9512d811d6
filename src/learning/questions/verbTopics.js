import { badgesOf, cellsOf, commonVerbs, formsOf, verbFor } from '../../grammar/verbs/index.js';
import { isChangedBy } from '../../grammar/verbs/mistakes.js';
import { makeTopic } from './topic.js';
import { conjugationKey, conjugationQuestion, isNatural } from './verbQuestions.js';
import { sentencesIn, verbSentenceItem } from './verbSentences.js';

// By level: how far down the common verbs it reaches, and the tenses that it mixes.
const REACH = { 1: 100, 2: 300, 3: 700 };
const TENSES = {
  1: ['present'],
  2: ['present', 'past', 'conditional'],
  3: ['past', 'conditional', 'future', 'imperative'],
};
const VERBS_PER_LEVEL = 50;
const SHORTEST_DRILL = 10;

/** The bare third person is the dictionary form. Only the -ik of lakik is worth asking, from lakni. */
export const isAsked = (verb, cell) =>
  isNatural(verb, cell) &&
  (cell.tense !== 'present' ||
    cell.object !== 'indefinite' ||
    cell.person !== '3sg' ||
    (verb.isIk && verb.infinitive !== null));

const isComplete = (verb) => !verb.impersonal && !verb.tenses && !verb.persons;

const formItem = (verb, cell, topic, level) => ({
  key: conjugationKey(verb, cell),
  verb,
  cell,
  build: (random) => conjugationQuestion({ verb, cell, topic, level }, random),
});

/** Evenly spread over the reach, so that each level brings new verbs. */
function verbsWithin(reach, hasVerb, count) {
  const verbs = commonVerbs(reach).filter((verb) => isComplete(verb) && hasVerb(verb));
  const step = Math.max(1, Math.floor(verbs.length / count));
  return verbs.filter((_, index) => index % step === 0);
}

const always = () => true;

/**
 * Forms of the verbs that pass `hasVerb`, in the cells of `tenses(level)` that pass `hasCell`, and the
 * sentences that ask for such a form. A class that `changes` some cells is asked only in those.
 */
function verbTopic({ hasVerb = always, hasCell = always, hasSentence, changes, ...options }) {
  const {
    tenses = (level) => TENSES[level],
    reach = REACH,
    sentencesFrom = 2,
    moreSentences = () => [],
    ...fields
  } = options;
  const topic = makeTopic({ focus: changes && [changes], ...fields }, ({ level }) => {
    const showsClass = (verb, cell) => !changes || isChangedBy(changes, verb, cell);
    const cells = tenses(level)
      .flatMap(cellsOf)
      .filter((cell) => hasCell(cell, level));
    // Each cell of a class has to be built to be judged, so a class has fewer verbs.
    const count = changes && cells.length > 20 ? VERBS_PER_LEVEL / 3 : VERBS_PER_LEVEL;
    const forms = verbsWithin(reach[level], hasVerb, count).flatMap((verb) =>
      cells
        .filter((cell) => isAsked(verb, cell) && showsClass(verb, cell))
        .map((cell) => formItem(verb, cell, topic, level)),
    );
    if (level < sentencesFrom) return forms;
    const isOnTopic = ({ verb, cell, ...clues }) =>
      hasVerb(verb) &&
      hasCell(cell, level) &&
      showsClass(verb, cell) &&
      (hasSentence?.(clues) ?? true);
    const sentences = [...tenses(level).flatMap(sentencesIn).filter(isOnTopic), ...moreSentences()];
    return [...forms, ...sentences.map((sentence) => verbSentenceItem(sentence, topic, level))];
  });
  return topic;
}

const isIrregular = (verb) => badgesOf(verb).includes('irregular');
const isRegular = (verb) => !isIrregular(verb);

const startsIndefinite = (cell, level) =>
  level > 1 || (cell.object !== 'definite' && cell.object !== 'you');
const withPast = (level) => (level === 1 ? ['present', 'past'] : TENSES[level]);

// Few of the commonest verbs belong to any one class.
const CLASS_REACH = { 1: 200, 2: 400, 3: 700 };

const classTopic = (id, title, fields) =>
  verbTopic({ id: `verbs-${id}`, group: 'Verb classes', title, ...fields });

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
  classTopic('harmony', 'Harmony in verbs', {
    pageId: 'harmony',
    focus: ['harmony'],
    hasVerb: isRegular,
    // In the future the endings are those of fog, whatever the verb's vowels.
    hasCell: (cell, level) => cell.tense !== 'future' && startsIndefinite(cell, level),
  }),
  classTopic('sibilant', 'Sibilant verbs', {
    focus: ['sibilant', 'assimilation'],
    hasVerb: (verb) => verb.isSibilant && isRegular(verb),
    tenses: (level) => (level === 3 ? ['present', 'imperative'] : ['present']),
    changes: 'sibilant',
  }),
  classTopic('ik', '-ik verbs', {
    hasVerb: (verb) => verb.isIk,
    tenses: () => ['present'],
    hasCell: ({ object, person }) => object === 'indefinite' && ['1sg', '3sg'].includes(person),
    changes: 'ik',
    focus: ['ik', 'person'],
    reach: CLASS_REACH,
  }),
  classTopic('linking', 'Linking vowels', {
    hasVerb: (verb) => isRegular(verb) && !['never', 'rarely'].includes(verb.inflection.linking),
    tenses: (level) => ['present', 'infinitive', ...(level > 1 ? ['conditional'] : [])],
    changes: 'linkingVowel',
    reach: CLASS_REACH,
  }),
  classTopic('irregular', 'Irregular verbs', {
    hasVerb: isIrregular,
    tenses: withPast,
    changes: 'stem',
  }),
  classTopic('stems', 'Stem-changing verbs', {
    hasVerb: (verb) => badgesOf(verb).includes('stem-changing'),
    tenses: withPast,
    changes: 'stem',
    reach: CLASS_REACH,
  }),
  classTopic('commands', 'Irregular commands', {
    hasVerb: isIrregular,
    tenses: () => ['imperative'],
    hasCell: startsIndefinite,
  }),
  tenseTopic('present', 'Present'),
  tenseTopic('past', 'Past'),
  tenseTopic('conditional', 'Conditional'),
  tenseTopic('future', 'Future'),
  tenseTopic('imperative', 'Imperative'),
  verbTopic({
    id: 'verbs-infinitive',
    group: 'Tenses',
    title: 'Infinitive, must and may',
    tenses: () => ['infinitive', 'personalInfinitive'],
    hasCell: ({ person }, level) => level > 1 || person === null || person === '1sg',
    // Only a sentence has kell or szabad.
    sentencesFrom: 1,
    moreSentences: () => sentencesIn('potential'),
  }),
  verbTopic({
    id: 'verbs-definite',
    group: 'Objects',
    title: 'Definite or indefinite',
    focus: ['definiteness'],
    hasVerb: (verb) => verb.transitivity === 'normal',
    // Here the two conjugations are alike: kértem, kérnénk.
    hasCell: ({ tense, object, person }) =>
      object === 'you' ||
      !['past 1sg', 'conditional 1pl', 'conditional 2pl'].includes(`${tense} ${person}`),
    hasSentence: ({ objectWords }) => Boolean(objectWords),
  }),
  verbTopic({
    id: 'verbs-lak',
    group: 'Objects',
    title: 'I … you',
    hasVerb: (verb) => verb.transitivity === 'normal' && verb.takesPerson,
    tenses: (level) => ['present', 'past', 'conditional'].slice(0, level),
    // The ordinary forms are asked too, or the ending would give the answer away.
    hasCell: ({ person }) => person === '1sg',
    hasSentence: ({ objectWords }) => Boolean(objectWords),
  }),
];

export const ONE_VERB = 'verb:';

// In "Drill this verb", the level from which each tense is asked.
const FROM_LEVEL = { present: 1, past: 1, conditional: 2, future: 2, imperative: 3 };

export function oneVerbTopic(verbId) {
  const verb = verbFor(verbId);
  const topic = makeTopic({ id: ONE_VERB + verbId, title: verbId }, ({ level }) =>
    Object.keys(FROM_LEVEL)
      .filter((tense) => FROM_LEVEL[tense] <= level)
      .flatMap(cellsOf)
      .filter((cell) => formsOf(verb, cell).length > 0 && isAsked(verb, cell))
      .map((cell) => formItem(verb, cell, topic, level)),
  );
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
