import { knownNoun } from '../../grammar/nouns/index.js';
import { placeNamed } from '../../grammar/places/index.js';
import { commonVerbs } from '../../grammar/verbs/index.js';
import { entriesSpelt } from '../../learning/dictionary/entries.js';
import { clockWords } from '../../learning/interview/clock.js';
import { interviewQuestions } from '../../learning/interview/questions.js';
import { allUnits } from '../../learning/lessons.js';
import { topicOrFirst } from '../../learning/questions/topics.js';

// The first screen has been drawn by then.
const FIRST_STEP_AT = 1000;
const STEP_EVERY = 200;

// Each loads one thing, so that none holds up a tap for long.
const STEPS = [
  () => allUnits(),
  () => entriesSpelt('ház'),
  () => commonVerbs(1),
  () => topicOrFirst('').pool(1),
  () => knownNoun('ház'),
  () => placeNamed('Budapest'),
  () => clockWords(Date.now()),
  () => interviewQuestions({ story: {}, rewrites: {} }, Date.now()),
];

/** Loads the content that many screens share, so that the first of them need not wait for it. */
export function warmUp() {
  STEPS.forEach((step, at) => setTimeout(step, FIRST_STEP_AT + at * STEP_EVERY));
}
