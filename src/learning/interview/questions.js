import { ANY_RELATIVE } from '../../content/interview/index.js';
import { capitalise } from '../../grammar/text.js';
import { localDate } from '../calendar.js';
import { answersTo } from '../story/answers/index.js';
import { checkStory } from '../story/check.js';
import { withRewrite } from '../story/rewrites.js';
import { questionBank } from './bank.js';
import { clockWords } from './clock.js';

const BLANK = /\{(\w+)\}/g;
const EITHER = /\[(.*?)\|(.*?)\]/g;

const filled = (text, words) => text.replace(BLANK, (_, name) => words[name]);

/** `isOther` takes the second of each [one|other]. */
function worded({ written, ...entry }, subject, isOther) {
  const { hu: who, accusative: whom, dative: toWhom, instrumental: withWhom } = subject ?? {};
  const say = (text, words) =>
    capitalise(filled(text.replace(EITHER, isOther ? '$2' : '$1'), words));
  const wordings = entry.wordings.map((text) => say(text, { who, whom, toWhom, withWhom }));
  return { ...entry, wordings, hu: wordings[0], en: say(entry.en, { who: subject?.en }) };
}

function writtenQuestion(entry, clock) {
  const inLanguage = (text, language) => text.replace(BLANK, (_, name) => clock[name][language]);
  const passage = ({ hu, en }) => ({ hu: inLanguage(hu, 'hu'), en: inLanguage(en, 'en') });
  const { id, en, written } = entry;
  const { short, full, isExample } = written;
  const answer = { key: id, title: en, short: passage(short), full: passage(full), isExample };
  return { ...worded(entry), key: id, answer: { ...answer, isBundled: true, basis: '' } };
}

function storyQuestions(story, today) {
  const { facts } = checkStory(story, today);
  const entries = new Map(questionBank().map((entry) => [entry.id, entry]));
  const answers = answersTo(facts);
  const isAncestorDead = answers.some(({ id }) => id === 'ancestorDied');
  const questions = answers.map((answer) => {
    const { id, key, subject } = answer;
    const isOther = id.startsWith('sibling') ? facts.siblings.list.length !== 1 : isAncestorDead;
    return { ...worded(entries.get(id), subject, isOther), key, answer };
  });
  // A parent may be the Hungarian ancestor too, and is then asked about once.
  const byWording = new Map();
  for (const question of questions) {
    const earlier = byWording.get(question.hu);
    if (!earlier || (earlier.answer.isExample && !question.answer.isExample)) {
      byWording.set(question.hu, question);
    }
  }
  return [...byWording.values()];
}

// The clock is read for each question of a rehearsal, and the story seldom changes meanwhile.
let latest = {};

function keptStoryQuestions(story, today) {
  const request = JSON.stringify([story, today]);
  if (latest.request !== request) latest = { request, questions: storyQuestions(story, today) };
  return latest.questions;
}

/**
 * What this learner may be asked at an `instant`, in the order of the topics:
 * `{ id, key, topicId, wordings, hu, en, task, cues, alsoFit, answer }`. An `id` is asked under a `key`
 * for each relative, `hu` is the one wording that `en` translates, and `answer` is from withRewrite.
 */
export function interviewQuestions({ story, rewrites }, instant, zone) {
  const clock = clockWords(instant, zone);
  const fromStory = keptStoryQuestions(story, localDate(instant, zone));
  return questionBank()
    .flatMap((entry) =>
      entry.written ? writtenQuestion(entry, clock) : fromStory.filter(({ id }) => id === entry.id),
    )
    .map((question) => ({ ...question, answer: withRewrite(question.answer, rewrites) }));
}

let askedOfAnyone;

/** Whether the question itself tells of the story, as "When did your wife die?" does. */
export function givesAway({ wordings, answer }, today) {
  if (answer.isBundled) return false;
  askedOfAnyone ??= new Set(storyQuestions({}, today).flatMap((question) => question.wordings));
  return !wordings.every((wording) => askedOfAnyone.has(wording));
}

function anyRelative(id) {
  const kind = Object.keys(ANY_RELATIVE).find((start) => id.startsWith(start)) ?? 'partner';
  const [hu, accusative, dative, instrumental, en] = ANY_RELATIVE[kind];
  return { hu, accusative, dative, instrumental, en };
}

/** Every question that anyone may be asked, with no answers. */
export const allQuestions = () =>
  questionBank().map((entry) => worded(entry, anyRelative(entry.id), true));

/** The English, if it translates this wording. */
export const translationOf = (wording, { hu, en }) => (wording === hu ? en : undefined);

/** What a wording asks, in English that does not pass for a translation unless it is one. */
export const gistOf = (wording, question) =>
  translationOf(wording, question) ?? `Much the same as “${question.en}”`;

/** The words to listen for that this wording has. */
export const cuesIn = (wording, { cues }) =>
  cues.filter(({ hu }) => wording.toLowerCase().includes(hu.toLowerCase()));

/** As marked text. */
export const cuesText = (cues) =>
  `Listen for ${cues.map(({ hu, en }) => `*${hu}* (${en})`).join(', ')}`;
