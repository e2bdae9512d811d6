import { capitalise } from '../../../grammar/text.js';
import { checkStory } from '../check.js';
import { exampleFacts } from '../example.js';
import { passage, sentence } from '../phrases.js';
import { ANCESTOR } from './ancestor.js';
import { CHILDREN } from './children.js';
import { FREE_TIME, HUNGARIAN, MOTIVES } from './leisure.js';
import { PARENTS } from './parents.js';
import { PARTNER } from './partner.js';
import { WORK } from './work.js';
import { HOME, YOU } from './you.js';

const BY_STEP = {
  you: YOU,
  home: HOME,
  partner: PARTNER,
  children: CHILDREN,
  parents: PARENTS,
  ancestor: ANCESTOR,
  work: WORK,
  hungarian: HUNGARIAN,
  'free-time': FREE_TIME,
  motives: MOTIVES,
};

export const ANSWER_IDS = Object.values(BY_STEP).flatMap((answers) => answers.map(({ id }) => id));

const peopleOf = ({ each, about }, facts) => each?.(facts) ?? [about?.(facts)];

/** The model's counterpart of a relative, called by the same words. */
function modelOf(definition, person, model) {
  if (!person) return undefined;
  const people = peopleOf(definition, model);
  const counterpart = people.find(({ key }) => key === person.key) ?? people[0];
  // Until the ancestor is picked, the model's own great-grandmother reads better.
  if (counterpart?.line && !person.line) return counterpart;
  const { my, myObject, they } = person;
  return { ...counterpart, my, myObject, they };
}

function answerFor(definition, person, facts, model) {
  const { id, title, say, each } = definition;
  const own = say(facts, person);
  const isExample = !own[0];
  const phrases = isExample ? say(model(), modelOf(definition, person, model())) : own;
  const [first, ...more] = phrases.filter(Boolean);
  const full = more[0]?.replacesShort ? more : [first, ...more];
  const subject = person?.your() ?? null;
  return {
    id,
    key: each ? `${id}:${person.key}` : id,
    title: subject ? `${capitalise(subject.en)}: ${title}` : title,
    subject,
    isExample,
    short: passage([sentence(first)]),
    full: passage(full.map(sentence)),
  };
}

/** The answers that apply to these facts, of one step or of all. */
export function answersTo(facts, stepId) {
  let example;
  const model = () => (example ??= exampleFacts(facts));
  return (stepId ? BY_STEP[stepId] : Object.values(BY_STEP).flat())
    .filter(({ when }) => !when || when(facts))
    .flatMap((definition) =>
      peopleOf(definition, facts).map((person) => answerFor(definition, person, facts, model)),
    );
}

/** `today` is a date such as 2027-01-06. docs/interview.md describes an answer. */
export const storyAnswers = (story, today) => answersTo(checkStory(story, today).facts);
