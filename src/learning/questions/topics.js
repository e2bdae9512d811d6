import { selectQuestions } from '../selection.js';
import { GRAMMAR_TOPICS } from './grammarTopics.js';
import { HEARING_TOPICS } from '../kinds/hearingTopics.js';
import { WORD_ORDER } from '../kinds/wordOrderTopic.js';
import { LEVELS } from './topic.js';
import { ONE_VERB, oneVerbTopic, VERB_TOPICS } from './verbTopics.js';

export { LEVELS };
export const LENGTHS = [10, 20, 30];

export const DRILL_TOPICS = [...VERB_TOPICS, ...GRAMMAR_TOPICS, WORD_ORDER, ...HEARING_TOPICS];

const GROUPS = new Set(DRILL_TOPICS.flatMap((topic) => topic.group ?? []));

export const TOPIC_GROUPS = [...GROUPS].map((title) => ({
  title,
  topics: DRILL_TOPICS.filter((topic) => topic.group === title),
}));

export const drillTopic = (id) => DRILL_TOPICS.find((topic) => topic.id === id);

/** Any of those, or the drill on one verb. */
export const topicById = (id) =>
  id.startsWith(ONE_VERB) ? oneVerbTopic(id.slice(ONE_VERB.length)) : drillTopic(id);

/** A remembered topic may be damaged, or come from the backup of a release with more topics. */
export const topicOrFirst = (id) => topicById(id) ?? DRILL_TOPICS[0];

export const drillQuestions = ({ topic, level, length, weights, random }) =>
  selectQuestions({
    pool: topic.pool(level),
    // A question of several levels is asked as at the last of these.
    wholeTopic: weights.size > 0 ? [...LEVELS, level].flatMap((each) => topic.pool(each)) : [],
    weights,
    length,
    random,
  }).map((item) => item.build(random));
