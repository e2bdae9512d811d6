import { sensesText } from '../../src/learning/dictionary/glosses.js';
import { didYouMean } from '../../src/learning/search/didYouMean.js';
import { formsIn, kindOf, meaningOf, wordsOf } from '../../src/learning/search/wording.js';
import { matchesFor } from './matchesFor.js';
import { unmarked } from './plainText.js';

const glossOf = (match) => (match.entry ? sensesText(match.entry) : meaningOf(match));

/** Whole matches with a meaning, or failing those the words that begin with the input or contain it. */
function definedBy(input) {
  const whole = matchesFor(input, { wholeOnly: true }).filter(glossOf);
  return whole.length > 0 ? whole : matchesFor(input).filter(glossOf);
}

/** headword, part of speech, gloss, example, translation */
export const rows = (input) =>
  definedBy(input).map((match) => [
    match.lemma,
    match.entry?.partOfSpeech ?? kindOf(match),
    glossOf(match),
    match.entry?.example?.hu ?? '',
    match.entry?.example?.en ?? '',
  ]);

function linesFor(match) {
  const example = match.entry?.example;
  return [
    `  ${match.lemma} (${kindOf(match)}): ${glossOf(match)}`,
    ...formsIn(match).map(({ text, description }) => `    ${text}: ${description}`),
    ...wordsOf(match).map((words) => `    ${words}`),
    ...(example ? [`    ${example.hu}  ·  ${example.en}`] : []),
  ];
}

const correctionLine = ({ text, note = '' }) =>
  `  Did you mean ${text}? ${unmarked(note)}`.trimEnd();

export function describe(input) {
  const lines = [...didYouMean(input).map(correctionLine), ...definedBy(input).flatMap(linesFor)];
  return [input, ...(lines.length > 0 ? lines : ['  No entry found.'])].join('\n');
}
