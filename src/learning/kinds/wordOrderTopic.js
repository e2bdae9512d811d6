import rules from '../../content/drills/wordOrder.json' with { type: 'json' };
import { buildQuestion } from './build.js';

const TOPIC_ID = 'word-order';

function itemOf({ level, note, pageId = TOPIC_ID }, { id, en, about, orders }) {
  const key = `order:${id}`;
  const fields = { id: key, topicId: TOPIC_ID, level, pageId, prompt: en, orders };
  return { key, build: () => buildQuestion({ ...fields, ruleNote: note.replace('{}', about) }) };
}

export const WORD_ORDER = {
  id: TOPIC_ID,
  pageId: TOPIC_ID,
  group: 'Sentences',
  title: 'Word order',
  isBuilt: true,
  captions: {
    1: 'Questions, “not”, and what comes before a noun or a verb.',
    2: 'Where the prefix goes, “too” and “never”.',
    3: 'Stress, “only”, and sentences of two clauses.',
  },
  pool: (level) =>
    rules
      .filter((rule) => rule.level === level)
      .flatMap((rule) => rule.sentences.map((sentence) => itemOf(rule, sentence))),
};
