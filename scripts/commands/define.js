import { sensesText } from '../../src/learning/dictionary/glosses.js';
import { searchDictionary } from '../../src/learning/dictionary/search.js';
import { InputError } from './InputError.js';

/** Whole matches, or failing those the entries that begin with the input or contain it. */
function matchesFor(input) {
  const { problem, matches } = searchDictionary(input);
  if (problem) throw new InputError(problem);
  const whole = matches.filter(({ isPartial }) => !isPartial);
  return whole.length > 0 ? whole : matches;
}

/** headword, part of speech, gloss, example, translation */
export const rows = (input) =>
  matchesFor(input).map(({ entry }) => [
    entry.lemma,
    entry.partOfSpeech,
    sensesText(entry),
    entry.example?.hu ?? '',
    entry.example?.en ?? '',
  ]);

const linesFor = ({ entry, form, readings }) => [
  `  ${entry.lemma} (${entry.partOfSpeech}): ${sensesText(entry)}`,
  ...(readings?.length ? [`    ${form}: ${readings.join(' | ')}`] : []),
  ...(entry.example ? [`    ${entry.example.hu}  ·  ${entry.example.en}`] : []),
];

export function describe(input) {
  const lines = matchesFor(input).flatMap(linesFor);
  return [input, ...(lines.length > 0 ? lines : ['  No entry found.'])].join('\n');
}
