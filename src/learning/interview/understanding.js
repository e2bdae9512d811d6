import { fairestOf, threesOf } from '../questions/fairness.js';
import { makeQuestion } from '../questions/question.js';
import { sample, shuffle } from '../random.js';
import { cuesIn, cuesText, gistOf, translationOf } from './questions.js';
import { HISTORY_KEY, HUNGARY_TOPICS, neediestFirst, ROUND_LENGTH } from './rehearsals.js';

const LONGEST_CHOICE = 120;
const LIKEST = 4;
const OF_THE_TOPIC = 3;
const COST_OF_AN_ECHO = 0.5;

/** The learner's own wording if a tile can hold it, or else the short answer. */
const replyOf = ({ answer: { rewrite, short } }) =>
  rewrite && rewrite.text.length <= LONGEST_CHOICE ? rewrite.text : short.hu;

/** "Tell me about yourself" takes any answer, and "Would you repeat it?" follows any question. */
export const hasOneAnswer = ({ alsoFit }) => !alsoFit.includes('*');

const isOfHungary = ({ topicId }) => HUNGARY_TOPICS.includes(topicId);

const mightFit = (other, question) =>
  // A bare name or date from history would answer a question about anyone's.
  (isOfHungary(other) && !isOfHungary(question)) ||
  other.reply === question.reply ||
  (other.id !== question.id && question.alsoFit.some((start) => other.id.startsWith(start))) ||
  // A parent who is also the Hungarian ancestor has answers in two topics.
  (other.topicId !== question.topicId &&
    Boolean(question.answer.subject) &&
    other.answer.subject?.hu === question.answer.subject.hu);

const pairsIn = (text) => [...new Set(Array.from(text, (_, at) => text.slice(at, at + 2)))];

/** How much a question's reply sounds like the prompt, by the pairs of letters that they share. */
function echoOf(prompt) {
  const heard = new Set(pairsIn(prompt));
  return ({ pairs }) => {
    let shared = 0;
    for (const pair of pairs) if (heard.has(pair)) shared += 1;
    return shared / (pairs.length + heard.size);
  };
}

/** A wording with the other replies, the likest first. Best is one that the answer does not echo most. */
function promptFor(question, others, random) {
  let ranking;
  for (const prompt of shuffle(question.wordings, random)) {
    const echo = echoOf(prompt);
    const own = echo(question);
    const ranked = others.map((other) => ({ other, lead: echo(other) - own }));
    ranking = { prompt, ranked: ranked.sort((a, b) => b.lead - a.lead) };
    if (ranked[0].lead > 0) break;
  }
  return ranking;
}

/** Threes of the replies that echo the prompt, others of its topic, and one shorter than the answer. */
function setsFor(question, ranked, random) {
  const ofTopic = ranked.filter(({ other }) => other.topicId === question.topicId);
  const shorter = ranked.find(({ other }) => other.reply.length < question.reply.length);
  const drawn = [
    ...ranked.slice(0, LIKEST),
    ...sample(ofTopic, OF_THE_TOPIC, random),
    shorter ?? ranked[0],
  ];
  const candidates = new Map(drawn.map((each) => [each.other.reply, each]));
  return threesOf([...candidates.values()]).map(({ wrong }) => ({
    wrong: wrong.map(({ other }) => ({
      text: other.reply,
      note: `Your choice answers “${other.en}”`,
    })),
    cost: wrong.some(({ lead }) => lead > 0) ? 0 : COST_OF_AN_ECHO,
  }));
}

function noteOn(question, prompt) {
  const { answer, reply } = question;
  const isExample = answer.isExample && reply === answer.short.hu;
  const caution = isExample ? ' The answer is an example, not your own facts.' : '';
  const asked = translationOf(prompt, question)
    ? `You were asked: “${question.en}”`
    : gistOf(prompt, question);
  return `${asked} ${cuesText(cuesIn(prompt, question))}.${caution}`;
}

/** A question of the interview for the drill screen, with three answers to others as wrong choices. */
function understandingOf(question, questions, random) {
  const others = questions.filter((other) => !mightFit(other, question));
  const { prompt, ranked } = promptFor(question, others, random);
  const answer = question.reply;
  return makeQuestion({
    id: question.key,
    historyKey: HISTORY_KEY,
    topicId: question.topicId,
    instruction: 'Which answer fits?',
    prompt,
    answer,
    wrong: fairestOf(setsFor(question, ranked, random), { answer, prompt }, random),
    ruleNote: noteOn(question, prompt),
    hearsPrompt: true,
    hasOwnText: !question.answer.isBundled || Boolean(question.answer.rewrite),
    isInterview: true,
  });
}

/** A round of one topic, or with no `topicId` of all. */
export function understandingQuestions(all, { topicId, length = ROUND_LENGTH }, random) {
  const questions = all.filter(hasOneAnswer).map((question) => {
    const reply = replyOf(question);
    return { ...question, reply, pairs: pairsIn(reply) };
  });
  const pool = questions.filter((question) => !topicId || question.topicId === topicId);
  return neediestFirst(pool, random)
    .slice(0, length)
    .map((question) => understandingOf(question, questions, random));
}
