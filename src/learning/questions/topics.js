import { selectQuestions } from '../selection.js';
import { GRAMMAR_TOPICS } from './grammarTopics.js';
import { HEARING_TOPICS } from '../kinds/hearingTopics.js';
import { WORD_ORDER } from '../kinds/wordOrderTopic.js';
import { ONE_VERB, oneVerbTopic, VERB_TOPICS } from './verbTopics.js';

export const LEVELS = [1, 2, 3];
export const LENGTHS = [10, 20, 30];

export const DRILL_TOPICS = [...VERB_TOPICS, ...GRAMMAR_TOPICS, WORD_ORDER, ...HEARING_TOPICS];

export const TOPIC_GROUPS = [...new Set(DRILL_TOPICS.map((topic) => topic.group))].map((title) => ({
  title,
  topics: DRILL_TOPICS.filter((topic) => topic.group === title),
}));

export const topicById = (id) =>
  id.startsWith(ONE_VERB)
    ? oneVerbTopic(id.slice(ONE_VERB.length))
    : DRILL_TOPICS.find((topic) => topic.id === id);

/** A remembered topic may be damaged, or come from the backup of a release with more topics. */
export const topicOrFirst = (id) => topicById(id) ?? DRILL_TOPICS[0];

export const drillQuestions = ({ topic, level, length, weights, random }) =>
  selectQuestions({
    pool: topic.pool(level),
    wholeTopic: weights.size > 0 ? LEVELS.flatMap((each) => topic.pool(each)) : [],
    weights,
    length,
    random,
  }).map((item) => item.build(random));
