import { VERB_SENTENCES } from '../../content/exercises/verbSentences/index.js';
import { explain, formsOf, knownVerb, potentialOf } from '../../grammar/verbs/index.js';
import { gapQuestion } from './gaps.js';
import { GAP_MARK } from './question.js';
import {
  citationOf,
  noteOn,
  POLITE_PRONOUNS,
  verbCellKey,
  wrongVerbForms,
} from './verbQuestions.js';

const OBJECTS = { def: 'definite', you: 'you' };

// English has one "you" for four.
const WHICH_YOU = {
  '2sg': 'informal, singular',
  '2pl': 'informal, plural',
  Ön: 'polite, singular',
  Önök: 'polite, plural',
};

// What a learner must be told, since Hungarian could also say it another way.
const DETAILS = { future: 'with *fog*', personalInfinitive: 'with the person’s ending' };

const OBJECT_REASONS = {
  indefinite: (object) => `With *${object}* as its object, the verb is indefinite.`,
  definite: (object) => `The object *${object}* is a particular one, so the verb is definite.`,
  you: (object) => `“I” with *${object}* as the object has an ending of its own.`,
};

const TIME_REASONS = {
  present: (time) => `*${time}* is still to come, and the present serves for that.`,
  past: (time) => `*${time}* puts it in the past.`,
  future: (time) => `*${time}* puts it in the future.`,
};

function readSentence(tense, line) {
  const [hu, en] = line.split(' | ');
  const [gap, inside] = /\[(.+)\]/.exec(hu);
  const [id, who = null, column] = inside.split(' ');
  const [lemma, suffix] = id.split('+');
  const polite = Object.keys(POLITE_PRONOUNS).find((person) => POLITE_PRONOUNS[person] === who);
  const object = tense.endsWith('nfinitive') ? null : (OBJECTS[column] ?? 'indefinite');
  return {
    verb: suffix ? potentialOf(knownVerb(lemma)) : knownVerb(lemma),
    cell: { tense: suffix ? 'present' : tense, object, person: polite ?? who },
    prompt: hu.replace(gap, GAP_MARK).replace(/[{}<>]/g, ''),
    gloss: who in WHICH_YOU ? `${en} (${WHICH_YOU[who]})` : en,
    objectWords: /\{(.+)\}/.exec(hu)?.[1],
    timeWords: /<(.+)>/.exec(hu)?.[1],
    politeWord: polite && who,
  };
}

const sentencesByTense = {};

/** [{ verb, cell, prompt, gloss }], with the `objectWords`, `timeWords` or `politeWord` that decide. */
export const sentencesIn = (tense) =>
  (sentencesByTense[tense] ??= VERB_SENTENCES[tense]
    .split('\n')
    .filter(Boolean)
    .map((line) => readSentence(tense, line)));

const reasonsFor = ({ cell, objectWords, timeWords, politeWord }) => [
  politeWord && `*${politeWord}* takes the third-person form.`,
  timeWords && TIME_REASONS[cell.tense](timeWords),
  objectWords && OBJECT_REASONS[cell.object](objectWords),
];

/** megírd belongs after hogy: it is not offered, but neither is it right if it is typed. */
const unsplitCommands = (forms) =>
  forms
    .filter(({ label }) => label?.includes('one word'))
    .map(({ text }) => ({ text, kind: 'wordOrder' }));

function sentenceQuestion(sentence, { key, topic, level }, random) {
  const { verb, cell, prompt, gloss, objectWords, timeWords } = sentence;
  const forms = explain(verb, cell);
  const answer = forms[0].text;
  const { ruleNote, pageId } = noteOn(forms[0], topic.pageId);
  // With no object in sight, the definite form could mean "it": Mikor kezdik?
  const settled = { withTense: Boolean(timeWords), withObject: Boolean(objectWords) };
  const options = { verb, cell, prompt, answer, focus: topic.focus, ...settled };
  const isAhead = timeWords && cell.tense === 'present';
  return gapQuestion({
    id: key,
    topicId: topic.id,
    level,
    prompt,
    gloss,
    detail: DETAILS[cell.tense],
    cue: verb.potentialOf ? `${verb.potentialOf} + -hat/-het` : citationOf(verb, answer),
    asks: { verb, cell },
    accepted: isAhead ? formsOf(verb, { ...cell, tense: 'future' }) : [],
    answer,
    wrong: [...wrongVerbForms(options, random), ...unsplitCommands(forms)],
    ruleNote: [...reasonsFor(sentence), ruleNote].filter(Boolean).join(' '),
    pageId: verb.potentialOf ? 'verbs-potential' : pageId,
  });
}

export function verbSentenceItem(sentence, topic, level) {
  const { verb, cell } = sentence;
  const key = `say:${verbCellKey(verb, cell)}`;
  const build = (random) => sentenceQuestion(sentence, { key, topic, level }, random);
  return { key, verb, cell, isSentence: true, build };
}
