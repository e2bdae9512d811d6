// A question made again from the key in a learner's history.

import { CASES, nounCell, NUMBERS, OWNERS } from '../../grammar/nouns/index.js';
import { ALL_CELLS, formsOf, verbFor } from '../../grammar/verbs/index.js';
import { lessonById, lessonQuestions } from '../lessons.js';
import { nounPageId } from '../topicPages.js';
import { drillNoun } from './drillNouns.js';
import { isSayable } from './nounCells.js';
import { nounFormQuestion } from './nounForms.js';
import { nounSentenceTopicId } from './nounSentences.js';
import { LEVELS } from './topic.js';
import { drillTopic } from './topics.js';
import { conjugationKey, conjugationQuestion } from './verbQuestions.js';
import { isAsked } from './verbTopics.js';

const TOPIC_OF_TENSE = {
  pastConditional: 'verbs-conditional',
  personalInfinitive: 'verbs-infinitive',
};

const tenseTopicId = (tense) => TOPIC_OF_TENSE[tense] ?? `verbs-${tense}`;

const itemsByTopic = new Map();

/** The item at the lowest level that has it. */
function pooled(key, topicId) {
  const topic = drillTopic(topicId);
  if (!topic) return undefined;
  if (!itemsByTopic.has(topicId)) {
    const items = LEVELS.flatMap((level) => topic.pool(level)).reverse();
    itemsByTopic.set(topicId, new Map(items.map((item) => [item.key, item])));
  }
  const item = itemsByTopic.get(topicId).get(key);
  return item && { key, topicId, build: item.build };
}

const isTabled = ({ case: caseId, number, owner }) =>
  CASES.some(({ id }) => id === caseId) &&
  NUMBERS.includes(number) &&
  (owner === null || OWNERS.includes(owner));

// By the key's first part. A bare form needs no pool, so it outlives a change of the pools.
const FINDERS = {
  conj(key, id, tense) {
    const verb = verbFor(id);
    if (!verb || verb.byRule) return undefined;
    const cell = ALL_CELLS.find(
      (each) => each.tense === tense && conjugationKey(verb, each) === key,
    );
    if (!cell || !isAsked(verb, cell) || formsOf(verb, cell).length === 0) return undefined;
    const topic = drillTopic(tenseTopicId(tense));
    const build = (random) => conjugationQuestion({ verb, cell, topic, level: 1 }, random);
    return { key, topicId: topic.id, build };
  },

  decl(key, lemma, caseId, number, owner = null) {
    const noun = drillNoun(lemma);
    const cell = nounCell({ case: caseId, number, owner });
    if (!noun || !isTabled(cell) || !isSayable(noun, cell)) return undefined;
    const topicId = nounPageId(cell);
    const build = (random) => nounFormQuestion(noun, cell, { topicId, level: 1 }, random);
    return { key, topicId, build };
  },

  say: (key, id, tense) => pooled(key, tenseTopicId(tense)) ?? pooled(key, 'verbs-potential'),
  gap: (key, frameId) => pooled(key, nounSentenceTopicId(frameId)),
  prefix: (key, verb, pattern) => pooled(key, pattern ? 'prefixes-splitting' : 'prefixes'),
  ask: pooled,
  order: (key) => pooled(key, 'word-order'),
  hear: (key, sort) => pooled(key, sort === 'word' ? 'hear-sounds' : `hear-${sort}s`),

  lesson(key, id) {
    if (!lessonById(id)?.questionIds.includes(key)) return undefined;
    const build = () => lessonQuestions(id).find((question) => question.id === key);
    return { key, topicId: `lesson-${id}`, build };
  },
};

/**
 * `{ key, topicId, build(random) }` for a key of any drill or lesson, or undefined if that question is
 * no longer asked. A vocabulary key needs its word from the database: see `vocabKeyParts`.
 */
export function itemForKey(key) {
  const [type, ...parts] = key.split(':');
  const isKnown = Object.keys(FINDERS).includes(type) && parts.length > 0;
  return isKnown ? FINDERS[type](key, ...parts) : undefined;
}
