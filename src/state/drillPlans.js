import { entriesSpelt } from '../learning/dictionary/entries.js';
import { prepareQuestions } from '../learning/kinds/index.js';
import { drillQuestions, topicOrFirst } from '../learning/questions/topics.js';
import {
  selectWordIds,
  VOCAB_KEY_PREFIX,
  vocabQuestions,
} from '../learning/questions/vocabQuestions.js';
import { FEWEST_DRILL_WORDS } from '../learning/wordLists.js';
import { readWeights } from '../storage/attempts.js';
import { getRecord, getRecords } from '../storage/records.js';
import { withoutOwnTwins } from '../storage/words.js';
import { COURSE_PLANS } from './coursePlans.js';
import { planUnderstanding } from './interviewPlans.js';
import { planReview } from './mistakes.js';
import { readDecentWordIds } from './vulgarWords.js';

const PLANS = {
  async drill(tx, { topicId, level, length }, { random }) {
    const topic = topicOrFirst(topicId);
    const weights = await readWeights(tx);
    const questions = drillQuestions({ topic, level, length, weights, random });
    return { title: topic.title, level, topicId: topic.id, weights, questions };
  },

  ...COURSE_PLANS,

  mistakes: planReview,

  interview: planUnderstanding,

  async vocab(tx, { sectionId, way }, { random, sections }) {
    const [section] = await withoutOwnTwins(
      tx,
      sections.filter(({ id }) => id === sectionId),
    );
    const curated = new Map(section?.words.map((word) => [word.id, { ...word, sectionId }]));
    const wordIds = [...curated.keys(), ...(await readDecentWordIds(tx, sectionId))];
    if (wordIds.length < FEWEST_DRILL_WORDS) {
      throw new Error(`A drill needs at least ${FEWEST_DRILL_WORDS} words.`);
    }
    const weights = await readWeights(tx, VOCAB_KEY_PREFIX);
    const asked = selectWordIds({ wordIds, weights, random });
    const own = await getRecords(tx, 'word', asked);
    const words = asked.map((id) => own.get(id) ?? curated.get(id));
    const { title = 'My words' } = section ?? (await getRecord(tx, 'wordList', sectionId)) ?? {};
    return {
      title,
      topicId: sectionId ?? 'my-words',
      weights,
      questions: vocabQuestions({ words, sections, entriesSpelt, random, isTyped: way === 'type' }),
    };
  },
};

/**
 * The title, session record and questions of a new run. The `request` names its `kind` and its `way`
 * of answering, and the `context` is `{ random, sections, canHear }`.
 */
export async function planRun(tx, request, context) {
  const {
    kind = request.kind,
    topicId,
    questions,
    ...plan
  } = await PLANS[request.kind](tx, request, context);
  return {
    session: { id: tx.newId(), kind, topicId, startedAt: tx.now() },
    ...plan,
    questions: prepareQuestions(questions, { ...context, way: request.way }),
  };
}
