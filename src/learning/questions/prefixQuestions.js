import prefixMeanings from '../../content/exercises/prefixMeanings.json' with { type: 'json' };
import sentences from '../../content/exercises/prefixSentences.json' with { type: 'json' };
import families from '../../content/exercises/prefixedVerbs.json' with { type: 'json' };
import { formsOf, knownVerb } from '../../grammar/verbs/index.js';
import { shuffle } from '../random.js';
import { gapQuestion } from './gaps.js';
import { makeQuestion } from './question.js';

const wrongPrefix = (text) => ({ text, kind: 'prefix' });
const wrongOrder = (text) => ({ text, kind: 'wordOrder' });

const meaningOf = (prefix) => `*${prefix}-* ${prefixMeanings[prefix]}`;

function meaningQuestion({ verb, gloss, senses }, prefix, random, fields) {
  const others = Object.keys(senses).filter((other) => other !== prefix);
  return makeQuestion({
    instruction: 'Choose the verb with the right prefix',
    prompt: senses[prefix],
    promptLanguage: 'en',
    detail: `from *${verb}*, ${gloss}`,
    answer: prefix + verb,
    accepted: [],
    wrong: shuffle(others, random).map((other) => wrongPrefix(other + verb)),
    ruleNote: `${meaningOf(prefix)}, and *${prefix}${verb}* is “${senses[prefix]}”.`,
    pageId: 'prefixes',
    ...fields,
  });
}

const beforeVerb = ({ prefix, others }, form) => ({
  answer: prefix + form,
  wrong: others.map((other) => wrongPrefix(other + form)),
});

const afterVerb = ({ prefix, others }, form) => ({
  answer: `${form} ${prefix}`,
  wrong: [
    wrongOrder(prefix + form),
    ...others.map((other) => wrongPrefix(`${form} ${other}`)),
    wrongOrder(`${prefix} ${form}`),
    wrongOrder(`${prefix}${form} ${prefix}`),
  ],
});

// Megírd! is a real, threatening command, so the unsplit form is never offered as wrong.
const inCommand = ({ prefix, others }, form) => ({
  answer: `${form} ${prefix}`,
  wrong: [...others.map((other) => wrongPrefix(`${form} ${other}`)), wrongOrder(form + prefix)],
});

// Akarom megnézni is heard too, so it is not offered either.
function aroundAuxiliary({ prefix, verb }, auxiliary) {
  const { infinitive } = knownVerb(verb);
  return {
    answer: `${prefix} ${auxiliary} ${infinitive}`,
    accepted: [`${auxiliary} ${prefix}${infinitive}`],
    wrong: [
      `${prefix}${auxiliary} ${infinitive}`,
      `${auxiliary} ${infinitive} ${prefix}`,
      `${prefix} ${auxiliary} ${prefix}${infinitive}`,
    ].map(wrongOrder),
  };
}

// Where each kind of sentence puts the prefix, and why.
const PATTERNS = {
  neutral: [beforeVerb, 'In a neutral statement the prefix stays on the front of the verb'],
  negation: [afterVerb, 'After a negative word the prefix follows the verb'],
  question: [afterVerb, 'After a question word the prefix follows the verb'],
  focus: [afterVerb, 'After a phrase with *csak* the prefix follows the verb'],
  command: [inCommand, 'In a command the prefix follows the verb, as a separate word'],
  auxiliary: [aroundAuxiliary, 'The prefix stands before the helping verb, as a separate word'],
};

function sentenceQuestion(sentence, fields) {
  const [tense, object, person] = sentence.cell.split(' ');
  const verb = knownVerb(sentence.auxiliary ?? sentence.verb);
  const [form, ...otherForms] = formsOf(verb, { tense, object, person });
  const [choicesFor, reason] = PATTERNS[sentence.pattern];
  const choices = choicesFor(sentence, form);
  const whole = `*${sentence.prefix}${sentence.verb}*`;
  return gapQuestion({
    prompt: sentence.hu,
    gloss: sentence.en,
    cue: [sentence.auxiliary, sentence.prefix + sentence.verb].filter(Boolean).join(' + '),
    accepted: otherForms.map((other) => choicesFor(sentence, other).answer),
    ...choices,
    ruleNote: `The verb is ${whole}, and ${meaningOf(sentence.prefix)}. ${reason}: *${choices.answer}*.`,
    pageId: sentence.pattern === 'neutral' ? 'prefixes' : 'prefixes-splitting',
    ...fields,
  });
}

/** Plain directions at level 1; then idiomatic verbs, and sentences in which the prefix may split. */
export function prefixItems(fields) {
  const atLevel = ({ level }) => level === fields.level;
  const meanings = families.filter(atLevel).flatMap((family) =>
    Object.keys(family.senses).map((prefix) => {
      const id = `prefix:${prefix}${family.verb}`;
      return {
        key: id,
        build: (random) => meaningQuestion(family, prefix, random, { id, ...fields }),
      };
    }),
  );
  const gaps = sentences.filter(atLevel).map((sentence) => {
    const id = `prefix:${sentence.prefix}${sentence.verb}:${sentence.pattern}`;
    return { key: id, build: () => sentenceQuestion(sentence, { id, ...fields }) };
  });
  return [...meanings, ...gaps];
}
