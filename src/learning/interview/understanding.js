import { fairestOf, threesOf } from '../questions/fairness.js';
import { makeQuestion } from '../questions/question.js';
import { sample, shuffle } from '../random.js';
import { cuesIn } from './questions.js';
import { HISTORY_KEY, HUNGARY_TOPICS, neediestFirst, ROUND_LENGTH } from './rehearsals.js';

const LONGEST_CHOICE = 120;
const LIKEST = 5;
const OF_THE_TOPIC = 4;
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
  replyOf(other) === replyOf(question) ||
  (other.id !== question.id && question.alsoFit.some((start) => other.id.startsWith(start))) ||
  // A parent who is also the Hungarian ancestor has answers in two topics.
  (other.topicId !== question.topicId &&
    Boolean(question.answer.subject) &&
    other.answer.subject?.hu === question.answer.subject.hu);

const pairsIn = (text) => new Set(Array.from(text, (_, at) => text.slice(at, at + 2)));

/** How much a text sounds like the prompt, by the pairs of letters that they share. */
function echoOf(prompt) {
  const heard = pairsIn(prompt);
  return (text) => {
    const pairs = [...pairsIn(text)];
    return pairs.filter((pair) => heard.has(pair)).length / (pairs.length + heard.size);
  };
}

/** A wording with the other replies, the likest first. Best is one that the answer does not echo most. */
function promptFor(question, others, random) {
  let ranking;
  for (const prompt of shuffle(question.wordings, random)) {
    const echo = echoOf(prompt);
    const own = echo(replyOf(question));
    const ranked = others.map((other) => ({ other, lead: echo(replyOf(other)) - own }));
    ranking = { prompt, ranked: ranked.sort((a, b) => b.lead - a.lead) };
    if (ranked[0].lead > 0) break;
  }
  return ranking;
}

/** Threes of the replies that echo the prompt and of others of its topic. */
function setsFor(question, ranked, random) {
  const ofTopic = ranked.filter(({ other }) => other.topicId === question.topicId);
  const drawn = [...ranked.slice(0, LIKEST), ...sample(ofTopic, OF_THE_TOPIC, random)];
  const candidates = new Map(drawn.map((each) => [replyOf(each.other), each]));
  return threesOf([...candidates.values()]).map(({ wrong }) => ({
    wrong: wrong.map(({ other }) => ({
      text: replyOf(other),
      note: `Your choice answers “${other.en}”`,
    })),
    cost: wrong.some(({ lead }) => lead > 0) ? 0 : COST_OF_AN_ECHO,
  }));
}

function noteOn(question, prompt) {
  const cues = cuesIn(prompt, question).map(({ hu, en }) => `*${hu}* (${en})`);
  return `You were asked: “${question.en}” Listen for ${cues.join(', ')}.`;
}

/** A question of the interview for the drill screen, with three answers to others as wrong choices. */
function understandingOf(question, questions, random) {
  const others = questions.filter((other) => !mightFit(other, question));
  const { prompt, ranked } = promptFor(question, others, random);
  const answer = replyOf(question);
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
  const questions = all.filter(hasOneAnswer);
  const pool = questions.filter((question) => !topicId || question.topicId === topicId);
  return neediestFirst(pool, random)
    .slice(0, length)
    .map((question) => understandingOf(question, questions, random));
}
