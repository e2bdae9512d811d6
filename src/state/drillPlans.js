import { lessonById, lessonQuestions } from '../learning/lessons.js';
import { drillQuestions, topicById } from '../learning/questions/topics.js';
import { shuffleChoices } from '../learning/questions/question.js';
import { readWeights } from '../storage/attempts.js';

const PLANS = {
  async drill(tx, { topicId, level, length }, { random }) {
    const topic = topicById(topicId);
    const weights = await readWeights(tx);
    const questions = drillQuestions({ topic, level, length, weights, random });
    return { title: topic.title, level, topicId, weights, questions };
  },

  async lesson(tx, { lessonId }) {
    const { title, level } = lessonById(lessonId);
    const weights = await readWeights(tx);
    return { title, level, topicId: lessonId, weights, questions: lessonQuestions(lessonId) };
  },
};

/** The title, session record and questions of a new run of the kind that `request` names. */
export async function planRun(tx, request, context) {
  const { topicId, questions, ...plan } = await PLANS[request.kind](tx, request, context);
  return {
    ...plan,
    session: { id: tx.newId(), kind: request.kind, topicId, startedAt: tx.now() },
    questions: questions.map((question) => shuffleChoices(question, context.random)),
  };
}
