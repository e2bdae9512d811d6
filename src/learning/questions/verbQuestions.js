import { explain, mistakesFor, PRONOUNS, TENSE_NAMES } from '../../grammar/verbs/index.js';
import { verbGloss } from '../dictionary/glosses.js';
import { sample } from '../random.js';
import { makeQuestion } from './question.js';

const OBJECT_KEYS = { indefinite: 'indef', definite: 'def', you: 'you' };
const OBJECT_NAMES = { indefinite: 'indefinite', definite: 'definite', you: 'I → you' };

export const conjugationKey = (verb, { tense, object, person }) =>
  `conj:${verb.id}:${tense}:${OBJECT_KEYS[object]}:${person}`;

/** The mistake that the topic is about, or else the likeliest, and two of the next few at random. */
function wrongChoices(verb, cell, aboutMistake, random) {
  const mistakes = mistakesFor(verb, cell);
  const first = mistakes.find(({ kind }) => kind === aboutMistake) ?? mistakes[0];
  const others = mistakes.filter((mistake) => mistake !== first).slice(0, 4);
  return [first, ...sample(others, 2, random)];
}

/** The most particular rule and one more, with a rule from the topic's own page in front. */
function noteOn(form, pageId) {
  const onTopic = form.rules.find((rule) => rule.pageId === pageId);
  const rules = [...new Set([onTopic, ...form.rules])].filter(Boolean).slice(0, 2);
  return { ruleNote: rules.map((rule) => rule.note).join(' '), pageId: rules[0].pageId };
}

export function conjugationQuestion({ verb, cell, topic, level }, random) {
  const [form] = explain(verb, cell);
  return makeQuestion({
    id: conjugationKey(verb, cell),
    topicId: topic.id,
    level,
    instruction: 'Choose the right form',
    prompt: verb.id,
    gloss: verbGloss(verb),
    detail: `*${PRONOUNS[cell.person]}* · ${TENSE_NAMES[cell.tense]} · ${OBJECT_NAMES[cell.object]}`,
    asks: { verb, cell },
    answer: form.text,
    wrong: wrongChoices(verb, cell, topic.aboutMistake, random),
    ...noteOn(form, topic.pageId),
  });
}
