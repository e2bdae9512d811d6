import { INTERVIEW_TOPICS } from '../../content/interview/index.js';

function passageOf(line) {
  const [hu, en] = line.slice(2).split(' | ');
  return { hu, en };
}

function writtenAnswer(first, added) {
  const short = passageOf(first);
  const more = passageOf(added);
  const full = { hu: `${short.hu} ${more.hu}`, en: `${short.en} ${more.en}` };
  return { short, full, isExample: first.startsWith('~') };
}

function entryOf(block, topicId) {
  const [head, wordings, cues, first, added] = block.split('\n');
  const [id, english, alsoFit] = head.slice(2).split(' | ');
  const [en, task] = english.split(/ \(|\.\)$/);
  return {
    id,
    topicId,
    en,
    task,
    alsoFit: alsoFit?.split(' ') ?? [],
    wordings: wordings.split(' / '),
    cues: cues
      .slice(2)
      .split('; ')
      .map((cue) => cue.split(' = '))
      .map(([hu, meaning]) => ({ hu, en: meaning })),
    written: first ? writtenAnswer(first, added) : null,
  };
}

let entries;

/** Every question as content/interview writes it, with its blanks still open. */
export const questionBank = () =>
  (entries ??= INTERVIEW_TOPICS.flatMap(({ id, texts }) =>
    texts.flatMap((text) => text.trim().split('\n\n')).map((block) => entryOf(block, id)),
  ));

export const interviewTopic = (topicId) => INTERVIEW_TOPICS.find(({ id }) => id === topicId);
