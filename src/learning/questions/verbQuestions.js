import {
  BEHIND_US,
  LASTING,
  OF_THINGS,
  TOGETHER,
  UNWILLED,
} from '../../content/exercises/verbUse.js';
import { explain, formsOf, PERSONS, PRONOUNS, TENSE_NAMES } from '../../grammar/verbs/index.js';
import { misbuiltVerbForms, protectedForms } from '../../grammar/verbs/mistakes.js';
import { verbGloss } from '../dictionary/glosses.js';
import { pick } from '../random.js';
import { crossedChoices } from './crossing.js';
import { plainWords } from './plainWords.js';
import { makeQuestion } from './question.js';

const OBJECT_KEYS = { indefinite: 'indef', definite: 'def', you: 'you' };
const OBJECT_NAMES = { indefinite: 'indefinite', definite: 'definite', you: 'I → you' };

export const POLITE_PRONOUNS = { '3sg': 'Ön', '3pl': 'Önök' };

// The present also serves for the future, so it is never set against that.
const RIVAL_TENSES = {
  present: 'past',
  past: 'present',
  conditional: 'present',
  pastConditional: 'conditional',
  future: 'past',
  imperative: 'present',
};

/** "olvas:past:def:3sg", as it stands in a key. */
export const verbCellKey = (verb, { tense, object, person }) =>
  [verb.id, tense, OBJECT_KEYS[object], person].filter(Boolean).join(':');

export const conjugationKey = (verb, cell) => `conj:${verbCellKey(verb, cell)}`;

/** Whether people say this cell of the verb. One that rarely takes an object is not drilled with one. */
export function isNatural(verb, { tense, object, person }) {
  const { id } = verb;
  const isThird = person === '3sg' || person === '3pl';
  if (verb.impersonal && person !== '3sg') return false;
  if (OF_THINGS.has(id) && (!isThird || tense === 'imperative')) return false;
  if (tense === 'imperative' && (UNWILLED.has(id) || object === 'you')) return false;
  if (LASTING.has(id) && tense !== 'present' && tense !== 'past') return false;
  if (BEHIND_US.has(id) && tense !== 'past' && !(isThird && tense === 'present')) return false;
  if (TOGETHER.has(id) && person?.endsWith('sg')) return false;
  if (object === 'indefinite' || object === null) return true;
  return verb.transitivity === 'normal' && (object === 'definite' || verb.takesPerson);
}

const finite = (tense, person) => ({ tense, object: 'indefinite', person });

/** The changes to a cell that give the forms which learners take for it. */
function rivalsOf(verb, { tense, object, person }, { withTense, withObject = true }) {
  if (tense === 'infinitive') {
    return ['present', 'conditional'].flatMap((other) =>
      ['1sg', '3sg', '3pl'].map((each) => finite(other, each)),
    );
  }
  const tenses = withTense && tense in RIVAL_TENSES ? [{ tense: RIVAL_TENSES[tense] }] : [];
  const columns = ['indefinite', 'definite'].filter((other) => other !== object);
  const objects = columns.map((other) => ({ object: other }));
  if (object === 'you') {
    return [...objects, ...objects.map((change) => ({ person: '2sg', ...change })), ...tenses];
  }
  const persons = PERSONS.filter((other) => other !== person).map((other) => ({ person: other }));
  const hasColumns = withObject && object && verb.transitivity === 'normal';
  return [...(hasColumns ? objects : []), ...persons, ...tenses];
}

/** Many verbs in -zik are also heard without it (reggeliz, kávéz), so that is never offered. */
const withoutIk = ({ isIk, stem }) => (isIk && stem.endsWith('z') ? [stem] : []);

/** Three wrong choices for the `answer` to a `prompt`. `withTense` and `withObject` say what may differ. */
export function wrongVerbForms({ verb, cell, ...options }, random) {
  return crossedChoices(
    {
      ...options,
      rights: [...protectedForms(verb, cell), ...withoutIk(verb)],
      changes: rivalsOf(verb, cell, options),
      formAfter: (change) => formsOf(verb, { ...cell, ...change })[0],
      mistakesAfter: (change) => misbuiltVerbForms(verb, { ...cell, ...change }),
    },
    random,
  );
}

/** The most particular rule and one more, with a rule from the topic's own page in front. */
export function noteOn(form, pageId) {
  const onTopic = form.rules.find((rule) => rule.pageId === pageId);
  const rules = [...new Set([onTopic, ...form.rules])].filter(Boolean).slice(0, 2);
  return { ruleNote: rules.map((rule) => rule.note).join(' '), pageId: rules[0].pageId };
}

/** The dictionary form, unless that is the answer. */
export const citationOf = (verb, answer) => (answer === verb.id ? verb.infinitive : verb.id);

function pronounFor(verb, { person }, random) {
  const polite = !OF_THINGS.has(verb.id) && !verb.impersonal && POLITE_PRONOUNS[person];
  return pick([PRONOUNS[person], polite || PRONOUNS[person]], random);
}

function detailOf(verb, cell, level, random) {
  if (cell.tense === 'infinitive') return '“to …” · infinitive';
  const pronoun = pronounFor(verb, cell, random);
  const plain = level === 1 && plainWords(verb, cell, pronoun);
  return [plain && `“${plain}”`, `*${pronoun}*`, TENSE_NAMES[cell.tense], OBJECT_NAMES[cell.object]]
    .filter(Boolean)
    .join(' · ');
}

export function conjugationQuestion({ verb, cell, topic, level }, random) {
  const [form] = explain(verb, cell);
  const shown = { prompt: citationOf(verb, form.text), answer: form.text };
  // A beginner may know one tense only.
  const withTense = level > 1 || cell.tense !== 'present';
  return makeQuestion({
    id: conjugationKey(verb, cell),
    topicId: topic.id,
    level,
    instruction: 'Choose the right form',
    ...shown,
    gloss: verbGloss(verb),
    detail: detailOf(verb, cell, level, random),
    asks: { verb, cell },
    wrong: wrongVerbForms({ verb, cell, ...shown, withTense, focus: topic.focus }, random),
    ...noteOn(form, topic.pageId),
  });
}
