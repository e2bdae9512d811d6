import frames from '../../content/exercises/nounSentences.json' with { type: 'json' };
import { nounCell, nounForms, nounNote, NUMBERS, OWNERS } from '../../grammar/nouns/index.js';
import { isVowel } from '../../grammar/sounds.js';
import { nounPageId } from '../topicPages.js';
import { drillNoun } from './drillNouns.js';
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

function sentenceQuestion(frame, entry, { focus, ...fields }) {
  const [lemma, english] = readEntry(entry);
  const noun = drillNoun(lemma);
  const cell = nounCell(featuresOf(frame.cell));
  return gapQuestion({
    prompt: hungarianFor(frame, noun),
    gloss: englishFor(frame, english),
    asks: { noun, cell },
    answer: nounForms(noun, cell)[0],
    // A sentence is about which ending is needed, more than about how it is built.
    wrong: wrongNounForms(noun, cell, frame.rivals.map(featuresOf), { focus, leading: 2 }),
    ruleNote: [frame.why, nounNote(noun, cell)].filter(Boolean).join(' '),
    pageId: nounPageId(cell),
    ...fields,
  });
}

/** Pool items for the sentences written for a topic. `fieldsFor(noun)` completes each question. */
export const sentenceItems = (topic, level, fieldsFor) =>
  frames
    .filter((frame) => frame.topic === topic && frame.level === level)
    .flatMap((frame) =>
      frame.nouns.map((entry) => {
        const [lemma] = readEntry(entry);
        const key = `gap:${frame.id}:${lemma}`;
        const build = () =>
          sentenceQuestion(frame, entry, { id: key, ...fieldsFor(drillNoun(lemma)) });
        return { key, build };
      }),
    );
