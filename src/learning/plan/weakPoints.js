import { drillTopic } from '../questions/topics.js';
import { topicPractised } from './knowledge.js';

export const RECENT_MISTAKES = 50;
export const RECENT_DAYS = 30;

// A kind with a `topicId` has a topic of its own. The others are drilled where they were made most, or
// else in their `usual` topic, and in the `way` that can bring them out.
export const MISTAKE_KINDS = {
  harmony: { title: 'Vowel harmony', topicId: 'harmony' },
  definiteness: { title: 'Definite or indefinite', topicId: 'verbs-definite' },
  sibilant: { title: 'Verbs in s, sz and z', topicId: 'verbs-sibilant' },
  ik: { title: 'Verbs in -ik', topicId: 'verbs-ik' },
  wordOrder: { title: 'Word order', topicId: 'word-order', pageId: 'word-order' },
  person: { title: 'Who does it', usual: 'verbs-present' },
  tense: { title: 'Tense and mood', usual: 'verbs-past' },
  case: { title: 'Which case', usual: 'cases-all' },
  owner: { title: 'Whose it is', usual: 'possessives' },
  number: { title: 'One or several', usual: 'case-nominative' },
  prefix: { title: 'Verbal prefixes', usual: 'prefixes' },
  stem: { title: 'Stems that change', usual: 'declensions' },
  linkingVowel: { title: 'Linking vowels', usual: 'declensions' },
  assimilation: { title: 'Consonants that merge', usual: 'case-instrumental' },
  accent: { title: 'Accents', usual: 'harmony', pageId: 'pronunciation', way: 'type' },
  spelling: {
    title: 'Spelling and sounds',
    usual: 'harmony',
    pageId: 'pronunciation',
    way: 'type',
  },
  hearing: { title: 'Listening', usual: 'hear-sounds', pageId: 'pronunciation', way: 'listen' },
  // With no topic, the vocabulary drill.
  meaning: { title: 'What words mean' },
};

/** `[value, count]` pairs, the commonest first, and of equals the first met. */
function byCount(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a);
}

const sourceOf = ({ kind, topicId }) => (kind === 'vocab' ? kind : `${kind} ${topicId}`);

/** A mistake from where most were made. A review or a test asks from all over, so it is no place. */
function typicalOf(mistakes) {
  const placed = mistakes.filter((each) => each.kind === 'vocab' || topicPractised(each));
  const [commonest] = byCount(placed.map(sourceOf))[0] ?? [];
  return placed.find((each) => sourceOf(each) === commonest) ?? {};
}

function remedyFor(kind, typical) {
  const { topicId, usual, pageId, way } = MISTAKE_KINDS[kind];
  const topic = drillTopic(topicId) ?? topicPractised(typical) ?? drillTopic(usual);
  const rule = pageId ?? topic?.pageId;
  if (typical.kind !== 'lesson') return { pageId: rule, topicId: topic?.id, way };
  // A topic goes past what its first lesson taught, and its page does not teach the lesson's words.
  return { pageId: kind === 'meaning' ? undefined : rule, lessonId: typical.topicId };
}

/**
 * The kinds among these mistakes, the commonest first, as `{ kind, title, count, total }` with the
 * `pageId` of the rule, and the `lessonId` to ask again or the `topicId` and `way` of a drill.
 */
export function weakPoints(mistakes) {
  const named = mistakes.filter(({ mistakeKind }) => Object.hasOwn(MISTAKE_KINDS, mistakeKind));
  return byCount(named.map(({ mistakeKind }) => mistakeKind)).map(([kind, count]) => {
    const typical = typicalOf(named.filter(({ mistakeKind }) => mistakeKind === kind));
    const { title } = MISTAKE_KINDS[kind];
    return { kind, title, count, total: mistakes.length, ...remedyFor(kind, typical) };
  });
}
