import frames from '../../content/exercises/nounSentences.json' with { type: 'json' };
import { nounCell, nounForms, nounNote, NUMBERS, OWNERS } from '../../grammar/nouns/index.js';
import { isVowel } from '../../grammar/sounds.js';
import { nounPageId } from '../topicPages.js';
import { drillNoun, isCountable } from './drillNouns.js';
import { gapQuestion } from './gaps.js';
import { wrongNounForms } from './nounForms.js';

function featureOf(word) {
  if (NUMBERS.includes(word)) return { number: word };
  if (OWNERS.includes(word)) return { owner: word };
  return word === 'unowned' ? { owner: null } : { case: word };
}

/** "inessive pl 1sg" as part of a cell. */
const featuresOf = (words) => Object.assign({}, ...words.split(' ').map(featureOf));

/** {a} and {A} stand for the definite article, which is az before a vowel. */
function hungarianFor(frame, noun) {
  const z = isVowel(noun.lemma[0].toLowerCase()) ? 'z' : '';
  return frame.hu.replace(/\{([aA])\}/, `$1${z}`);
}

/** {} stands for the English noun, and {a} for the same after "a" or "an". */
function englishFor(frame, english) {
  const article = /^[aeiou]/.test(english) ? 'an' : 'a';
  return frame.en.replace('{a}', `${article} {}`).replace('{}', english);
}

/** An entry is a lemma and its English in this sentence: "gyerek=children". */
const readEntry = (entry) => entry.split('=');

/** The frame's own rivals, and those that its English rules out: "the office" is one, and not mine. */
function changesFor(frame, noun, cell, english) {
  const changes = frame.rivals.map(featuresOf);
  const has = (feature) => changes.some((change) => Object.keys(change).join() === feature);
  const isOne = cell.number === 'sg' && isCountable(noun) && !english.endsWith('s');
  if (isOne && !has('number')) changes.push({ number: 'pl' });
  if (!cell.owner && noun.tags.includes('owned') && !/\b[Mm]y\b/.test(frame.en)) {
    changes.push({ owner: '1sg' });
  }
  return changes;
}

/** What else the sentence may have, and so may be typed: Annát elnöknek választották. */
const otherRightForms = ({ also = [] }, noun, cell) =>
  also.flatMap((words) => nounForms(noun, { ...cell, ...featuresOf(words) }));

function sentenceQuestion(frame, entry, { focus, ...fields }, random) {
  const [lemma, english] = readEntry(entry);
  const noun = drillNoun(lemma);
  const cell = nounCell(featuresOf(frame.cell));
  const shown = { prompt: hungarianFor(frame, noun), answer: nounForms(noun, cell)[0] };
  const changes = changesFor(frame, noun, cell, english);
  return gapQuestion({
    ...shown,
    gloss: englishFor(frame, english),
    asks: { noun, cell },
    accepted: otherRightForms(frame, noun, cell),
    wrong: wrongNounForms({ noun, cell, ...shown, changes, focus }, random),
    ruleNote: [frame.why, nounNote(noun, cell)].filter(Boolean).join(' '),
    pageId: nounPageId(cell),
    ...fields,
  });
}

/** Pool items for the frames that pass `hasFrame`. `fieldsFor(noun)` completes each question. */
export const nounSentenceItems = (hasFrame, fieldsFor) =>
  frames.filter(hasFrame).flatMap((frame) =>
    frame.nouns.map((entry) => {
      const noun = drillNoun(readEntry(entry)[0]);
      const key = `gap:${frame.id}:${noun.lemma}`;
      const build = (random) =>
        sentenceQuestion(frame, entry, { id: key, ...fieldsFor(noun) }, random);
      return { key, noun, isSentence: true, build };
    }),
  );

export const nounSentenceTopicId = (frameId) => frames.find(({ id }) => id === frameId)?.topic;
