import { readFileSync, statSync } from 'node:fs';
import { INTERVIEW_TOPICS } from '../../src/content/interview/index.js';
import { localDate } from '../../src/learning/calendar.js';
import { interviewTopic } from '../../src/learning/interview/bank.js';
import { allQuestions } from '../../src/learning/interview/questions.js';
import { storyCv } from '../../src/learning/story/cv.js';
import { readStoryFile } from '../../src/learning/story/file.js';
import { handoutText, tutorAnswers } from '../../src/learning/story/handout.js';
import { InputError } from './InputError.js';

const LARGEST_FILE = 200_000;
const PROBLEMS_SHOWN = 20;
const CAUSES = {
  ENOENT: 'There is no such file.',
  EISDIR: 'That is a folder.',
  EACCES: 'The file may not be read.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'It is not UTF-8 text. Save it as UTF-8.',
};

function textIn(file) {
  try {
    if (statSync(file).size > LARGEST_FILE) throw new Error('A story is under 200 kB.');
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
  } catch (error) {
    throw new InputError(CAUSES[error.code] ?? error.message);
  }
}

function jsonIn(text) {
  if (text.trim() === '') throw new InputError('The file is empty.');
  if (text.includes('\0')) throw new InputError(CAUSES.ERR_ENCODING_INVALID_ENCODED_DATA);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`It is not JSON: ${error.message}`);
  }
}

function storyIn(file) {
  const today = localDate(Date.now());
  const { story, rewrites, problems } = readStoryFile(jsonIn(textIn(file)), today);
  if (problems.length > 0) throw new InputError(problems.slice(0, PROBLEMS_SHOWN).join('\n  '));
  return { cv: storyCv(story, today), answers: tutorAnswers(story, rewrites, today) };
}

const questionsOf = (topicId) => allQuestions().filter((question) => question.topicId === topicId);

export const allInputs = () => INTERVIEW_TOPICS.map(({ id }) => id);

/** An input is a topic, or else a story's file. */
export function describe(input) {
  const topic = interviewTopic(input);
  if (!topic) {
    const { cv, answers } = storyIn(input);
    return handoutText(cv, answers).trimEnd();
  }
  const blocks = questionsOf(input).map(({ en, wordings }) => [en, ...wordings].join('\n  '));
  return [topic.title, ...blocks].join('\n\n');
}

export function rows(input) {
  if (interviewTopic(input)) {
    return questionsOf(input).flatMap(({ wordings, en }) => wordings.map((hu) => [hu, en]));
  }
  return storyIn(input).answers.map(({ question, rewrite, full, isExample }) => [
    question.hu,
    question.en,
    rewrite?.text ?? full.hu,
    isExample && !rewrite ? 'example' : 'own',
  ]);
}
