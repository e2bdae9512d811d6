import { normalise } from '../../grammar/text.js';
import { sensesText } from '../dictionary/glosses.js';
import { translating } from '../kinds/synonyms.js';
import { clueTo, sensesOf, shareMeaning, withoutClosingMarks } from '../meanings.js';
import { pick, shuffle } from '../random.js';
import { selectQuestions } from '../selection.js';
import { fairestOf, threesOf } from './fairness.js';
import { CHOICE_COUNT, makeQuestion } from './question.js';

export const VOCAB_KEY_PREFIX = 'vocab:';

const DRILL_LENGTH = 10;
// The wrong choices are the fairest three of this many.
const RIVALS = 6;
const SHORTEST_CONTAINED_SENSE = 3;

const DIRECTIONS = [
  { from: 'hu', to: 'en', instruction: 'Choose the English' },
  { from: 'en', to: 'hu', instruction: 'Choose the Hungarian' },
];

/** The word that a key asks about, and the language that it is asked `to`. */
export const vocabKeyParts = (key) => ({
  wordId: key.slice(VOCAB_KEY_PREFIX.length, key.lastIndexOf(':')),
  to: key.slice(-2),
});

/** The words of a drill, each once. What a word's two directions weigh over 1 adds up. */
export function selectWordIds({ wordIds, weights, random }) {
  const byWord = new Map();
  for (const [key, weight] of weights) {
    const { wordId } = vocabKeyParts(key);
    byWord.set(wordId, (byWord.get(wordId) ?? 1) + weight - 1);
  }
  const pool = wordIds.map((key) => ({ key }));
  return selectQuestions({ pool, weights: byWord, length: DRILL_LENGTH, random }).map(
    ({ key }) => key,
  );
}

// "Bye" is too near "goodbye" to be marked wrong.
const contains = (sense, other) =>
  sense === other || (other.length >= SHORTEST_CONTAINED_SENSE && sense.includes(other));

const overlap = (senses, others) =>
  senses.some((sense) => others.some((other) => contains(sense, other) || contains(other, sense)));

/** An own word's part of speech, if the dictionary or its shape tells it. */
function partOfSpeechOf({ hu, en, partOfSpeech }, entries) {
  if (partOfSpeech) return partOfSpeech;
  const looksLikeVerb = /^to /i.test(en);
  const alike = entries.filter((entry) => shareMeaning(sensesText(entry), en));
  const entry = alike.find((each) => (each.partOfSpeech === 'verb') === looksLikeVerb) ?? alike[0];
  if (entry) return entry.partOfSpeech;
  if (/[.!?]$/.test(hu)) return 'phrase';
  if (looksLikeVerb) return 'verb';
  return entries[0]?.partOfSpeech ?? (hu.includes(' ') ? 'phrase' : 'noun');
}

// A learner's own asterisks and tildes must not be read as marks.
const unmarked = (text) => text.replace(/\*/g, '∗').replace(/~/g, '~\u2060');

const sideOf = (word, language) => (language === 'en' ? clueTo(word) : word.hu);

const meaningOf = ({ hu, en }) => `*${unmarked(hu)}* means “${unmarked(en)}”`;

/** A field may hold more than the word: "autó / kocsi", "autó, kocsi", "vár (valakire)". */
function alternativesIn(hu) {
  const bare = hu.replace(/ ?\(.*?\)/g, '');
  const isList =
    !/[.!?]$/.test(bare) && bare.split(',').every((part) => !part.trim().includes(' '));
  return [bare, ...bare.split(isList ? /[,;/]/ : /[;/]/)]
    .map((part) => part.trim())
    .filter((part) => part && part !== hu);
}

/**
 * A question on each of the `words`, into Hungarian if it `isTyped`, or else into the word's `to` or
 * either language. Wrong choices are curated words, and `entriesSpelt` is the dictionary's, which knows
 * what else a word means.
 */
export function vocabQuestions({ words, sections, entriesSpelt, random, isTyped }) {
  const curated = sections.flatMap((section) =>
    section.words.map((word) => ({ ...word, sectionId: section.id })),
  );
  const glossesBySpelling = new Map();
  for (const { hu, en } of [...curated, ...words]) {
    const spelling = normalise(hu);
    glossesBySpelling.set(spelling, [...(glossesBySpelling.get(spelling) ?? []), en]);
  }

  const entriesOf = (hu) => [...new Set([hu, withoutClosingMarks(hu)])].flatMap(entriesSpelt);

  // Kocsi may be kept as "carriage", but it also means "car", which rules out autó.
  const allSensesOf = ({ hu }) =>
    [...glossesBySpelling.get(normalise(hu)), ...entriesOf(hu).map(sensesText)].flatMap(sensesOf);

  function wrongWordsFor(word) {
    const partOfSpeech = partOfSpeechOf(word, entriesSpelt(word.hu));
    // The more alike the choices are, the less can be guessed from their look or their subject.
    const likeness = (other) =>
      4 * (other.partOfSpeech === partOfSpeech) +
      2 * (other.hu.endsWith('?') === word.hu.endsWith('?')) +
      (other.sectionId === word.sectionId);
    const byLikeness = Array.from({ length: 8 }, () => []);
    for (const other of curated) byLikeness[likeness(other)].push(other);

    const wrong = [];
    const taken = allSensesOf(word);
    for (const alike of byLikeness.reverse()) {
      for (const other of shuffle(alike, random)) {
        const senses = allSensesOf(other);
        if (normalise(other.hu) === normalise(word.hu) || overlap(senses, taken)) continue;
        taken.push(...senses);
        if (wrong.push(other) === RIVALS) return wrong;
      }
      if (wrong.length >= CHOICE_COUNT - 1) return wrong;
    }
    return wrong;
  }

  function otherWordsFor({ hu, en, partOfSpeech }) {
    const translates = translating(en);
    const isAlike = (other) =>
      !partOfSpeech || (other.partOfSpeech ?? partOfSpeech) === partOfSpeech;
    const synonyms = [...curated, ...words].filter(
      (other) => other.hu !== hu && isAlike(other) && translates(other.en),
    );
    return [...new Set([...synonyms.map((other) => other.hu), ...alternativesIn(hu)])];
  }

  return words.map((word) => {
    const { from, to, instruction } =
      DIRECTIONS.find((each) => each.to === (isTyped ? 'hu' : word.to)) ?? pick(DIRECTIONS, random);
    const rivals = wrongWordsFor(word).map((other) => ({
      text: sideOf(other, to),
      kind: 'meaning',
      note: meaningOf(other),
    }));
    const shown = { prompt: sideOf(word, from), answer: sideOf(word, to) };
    return makeQuestion({
      id: `${VOCAB_KEY_PREFIX}${word.id}:${from}-${to}`,
      topicId: 'vocab',
      level: 1,
      // Curated words have no source.
      hasOwnText: Boolean(word.source),
      instruction,
      ...shown,
      promptLanguage: from,
      choiceLanguage: to,
      accepted: to === 'hu' ? otherWordsFor(word) : undefined,
      wrong: rivals.length < CHOICE_COUNT ? rivals : fairestOf(threesOf(rivals), shown, random),
      ruleNote: meaningOf(word),
    });
  });
}
