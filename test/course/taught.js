// What a learner knows by each lesson, and what a text would ask of them beyond it.

import { LESSONS } from '../../src/content/lessons/index.js';
import { entryNamed } from '../../src/learning/lessonWords.js';
import { expandTables } from '../../src/learning/pageTables/index.js';
import { tokensOf } from '../../src/learning/search/query.js';
import { readSentence } from '../../src/learning/search/sentences.js';
import { hungarianIn } from '../spelling.js';

const PERSONAL = ['én', 'te', 'ő', 'mi', 'ti', 'ők'];

const ending = (name) => `[${name}]`;
const isEnding = (need) => need.startsWith('[');
const plain = (text) => tokensOf(text.toLowerCase()).join(' ');
const withoutMarks = (text) => plain(text.replace(/[.,;:!?]/g, ''));

function oncePerLesson(make) {
  const made = {};
  return (lesson) => (made[lesson.id] ??= make(lesson));
}

export const bodyOf = oncePerLesson(({ cards }) =>
  cards.flatMap((card) => card.body).map(expandTables),
);
export const examplesOf = (lesson) =>
  lesson.cards.flatMap((card) => card.examples.map(([hungarian]) => hungarian));

const verbEndings = ({ verb, cell }) => [
  cell.tense,
  cell.object !== 'indefinite' && cell.object,
  verb.prefix && verb.splits && 'prefix',
  ...(verb.derivation?.suffixes ?? []).map(({ kind }) => kind),
];

function otherEndings({ cell, lemma, partOfSpeech }) {
  if (!cell) return [partOfSpeech === 'prefix' && 'prefix'];
  const isPlain = !cell.case || cell.case === 'nominative';
  const isOblique = !isPlain && cell.case !== 'accusative';
  return [
    !isPlain && cell.case,
    cell.number === 'pl' && !PERSONAL.includes(lemma) && (cell.owner ? 'ownerPlural' : 'plural'),
    cell.owner && 'owner',
    cell.degree,
    cell.possessee && 'possessee',
    cell.family && 'family',
    cell.person && 'postpositionPerson',
    isOblique && PERSONAL.includes(lemma) && 'personalCase',
    isOblique && ['ez', 'az'].includes(lemma) && 'demonstrativeCase',
  ];
}

/** How a word is made of others: szegedi, harmadik, hatszor, barátság, vasútállomás. */
function makingOf({ parts, number, partOfSpeech }) {
  const suffixes = parts.filter(({ role }) => role === 'derivation').map(({ text }) => text);
  if (number || partOfSpeech === 'numeral') {
    return [
      'numeral',
      ...suffixes.map((text) => (/dik|els/.test(text) ? 'ordinal' : 'numeralEnding')),
    ];
  }
  const isCompound = parts.filter(({ role }) => role === 'stem').length > 1;
  return [
    ...suffixes.map((text) => (text === 'i' ? 'origin' : 'derivation')),
    isCompound && 'compound',
  ];
}

/** The ways to know a reading, each a list of words and [endings]: as a whole, or by its parts. */
function routesTo(reading) {
  const named = (names) => names.filter(Boolean).map(ending);
  const endings = named(reading.verb ? verbEndings(reading) : otherEndings(reading));
  const isFree = (lemma) => /^\p{Lu}/u.test(lemma) || reading.partOfSpeech === 'prefix';
  const words = (lemmas) => lemmas.filter((lemma) => !isFree(lemma));
  const stems = reading.parts.flatMap(({ lemma }) => (lemma && !reading.number ? [lemma] : []));
  const making = named(reading.verb ? [] : makingOf(reading));
  const byParts =
    making.length > 0 || reading.verb ? [[...words(stems), ...making, ...endings]] : [];
  return [[...words([reading.lemma]), ...endings], ...byParts];
}

const unitsOf = (text) =>
  readSentence(tokensOf(text)).units.filter(({ isDoubtful, said }) => !isDoubtful && !said);

const phrasesOf = oncePerLesson(({ phrases }) => phrases.map(([hu]) => ` ${withoutMarks(hu)} `));

/** Whether a word stands in `text` as part of one of these lessons' set phrases. */
function inPhrases(lessons, text) {
  const whole = ` ${withoutMarks(text)} `;
  const words = lessons
    .flatMap((lesson) => phrasesOf(lesson).filter((phrase) => whole.includes(phrase)))
    .flatMap((phrase) => phrase.trim().split(' '));
  return (typed) =>
    plain(typed)
      .split(' ')
      .every((word) => words.includes(word));
}

/** A card gives the English of its words, and so teaches them. A set phrase teaches only itself. */
const lemmasOnCards = (lesson) =>
  [...bodyOf(lesson).flatMap(hungarianIn), ...examplesOf(lesson)]
    .flatMap((text) => {
      const isSet = inPhrases(lessonsUpTo(lesson.id), text);
      return unitsOf(text).filter(({ typed }) => !isSet(typed));
    })
    .flatMap(({ readings }) => readings.slice(0, 2).map(({ lemma }) => lemma));

const lessonsUpTo = (id) => LESSONS.slice(0, LESSONS.findIndex((lesson) => lesson.id === id) + 1);

const listedIn = oncePerLesson(({ words }) => words.map((name) => entryNamed(name)?.lemma));

const taughtBy = oncePerLesson((lesson) => [
  ...lesson.teaches.map(ending),
  ...listedIn(lesson),
  ...lemmasOnCards(lesson),
]);

/** Gives the words of a text that need more than the course has taught by this lesson, and what. */
export function untaughtBy(id) {
  const lessons = lessonsUpTo(id);
  const known = new Set(lessons.flatMap(taughtBy));
  const listed = new Set(lessons.flatMap(listedIn));

  return (text, { isGlossed = false } = {}) => {
    const isSet = inPhrases(lessons, text);
    return unitsOf(text).flatMap(({ typed, readings }) => {
      if (isSet(typed) || listed.has(plain(typed))) return [];
      const isName = /^\p{Lu}/u.test(typed) && new RegExp(`[\\p{L},] ${typed}`, 'u').test(text);
      const lacks = (route) =>
        route.filter((need) => !known.has(need) && (isEnding(need) || !(isGlossed || isName)));
      const missing = readings.flatMap(routesTo).map(lacks);
      // A word with no reading is a foreign name, or the spelling test's business.
      if (missing.length === 0 || missing.some((route) => route.length === 0)) return [];
      return [`${typed} needs ${missing[0].join(' ')}`];
    });
  };
}
