// What went wrong in an answer, as { mistakeKind, note }. Texts here are already comparable.

import { withoutAccents } from '../../grammar/text.js';
import { TENSE_NAMES } from '../../grammar/verbs/index.js';
import { isVulgar } from '../dictionary/glosses.js';
import { rankedReadings } from '../readings/index.js';
import { misbuiltForms, otherCellOf, rightForms } from './forms.js';
import { comparable, distance, lettersAgainst } from './typedText.js';

const NOTES = {
  harmony: 'Wrong harmony: the ending’s vowel does not suit this word.',
  sibilant: 'That ending cannot follow **s**, **sz** or **z**.',
  assimilation: 'Look at where the ending joins: the consonants that meet there change.',
  linkingVowel: 'Look at the linking vowel between the stem and the ending.',
  ik: 'This is an *-ik* verb.',
  stem: 'That is not the stem that this ending takes.',
  wordOrder: 'The words are right, but not their order.',
};

const named = (mistakeKind) => ({ mistakeKind, note: NOTES[mistakeKind] });
const wordsOf = (text) => text.split(' ');
const sorted = (text) => wordsOf(text).sort().join(' ');
const unspaced = (text) => text.replace(/[ -]/g, '');

const asOtherCell = (text, found) => ({
  mistakeKind: found[0].kind,
  note: `*${text}* is ${found.map(({ phrase }) => phrase).join(', and ')}.`,
});

/** A form of the word that is asked for: a sound one from another cell, or one built wrongly. */
function asFormOf(text, asks) {
  const other = otherCellOf(text, asks);
  if (other?.length === 1) return asOtherCell(text, other);
  const misbuilt = misbuiltForms(asks).filter(({ kind }) => kind in NOTES);
  const like = (fold) => (form) => fold(comparable(form)) === fold(text);
  const spelt = (fold) => misbuilt.find((each) => like(fold)(each.text));
  // Megirtem has the wrong harmony besides its missing accent, but fozol only lacks accents.
  const hasMoreThanAccents = !other && !rightForms(asks).some(like(withoutAccents));
  const mistake = spelt(String) ?? (hasMoreThanAccents && spelt(withoutAccents));
  return mistake ? named(mistake.kind) : other && asOtherCell(text, other);
}

/** The cells that the analyser takes a word to fill, for a question that does not say. */
const cellsFilledBy = (word) =>
  rankedReadings(word)
    .slice(0, 2)
    .filter(({ cell, verb, nominal }) => cell && (verb ? cell.tense in TENSE_NAMES : nominal))
    .map(({ verb, nominal, cell }) => (verb ? { verb, cell } : { noun: nominal, cell }));

function asOtherWord(word) {
  const { entry, lemma } = rankedReadings(word)[0] ?? {};
  if (!entry || isVulgar(entry)) return undefined;
  const means = comparable(lemma) === word ? 'means' : `is a form of *${entry.lemma}*,`;
  return { mistakeKind: 'meaning', note: `*${word}* ${means} “${entry.senses[0].meaning}”.` };
}

/** `[typed, right]` for the one word in which two texts differ, if it is only one. */
function differingWord(text, right) {
  const [words, rights] = [wordsOf(text), wordsOf(right)];
  const pairs = words.map((word, at) => [word, rights[at]]).filter(([a, b]) => a !== b);
  return words.length === rights.length && pairs.length === 1 ? pairs[0] : null;
}

/** What the text is instead, as far as the grammar and the dictionary can tell. */
function identify(text, right, asks) {
  const asked = asks && asFormOf(text, asks);
  const pair = differingWord(text, right);
  if (asked || !pair) return asked;
  const [word, rightWord] = pair;
  const targets = asks && word === text ? [] : cellsFilledBy(rightWord);
  return targets.map((each) => asFormOf(word, each)).find(Boolean) ?? asOtherWord(word);
}

function asAccentSlip(text, right, found) {
  const wrong = [...text].filter((letter, at) => letter !== right[at]);
  const isMissing = wrong.every((letter) => letter === withoutAccents(letter));
  // Whoever writes háztől has chosen the other ending.
  if (!isMissing && found?.mistakeKind === 'harmony') return found;
  const which = wrong.length === 1 ? 'an accent is' : 'the accents are';
  // The accent may be all that parts two words or forms: kor and kór, várna and várná.
  const besides = found && !(found.mistakeKind in NOTES) ? ` ${found.note}` : '';
  return {
    mistakeKind: 'accent',
    note: `Only ${which} ${isMissing ? 'missing' : 'wrong'}.${besides}`,
  };
}

/** One slip is put in words, for a learner who cannot see the marks. */
function spellingNote(text, right) {
  const marked = (one, other) => lettersAgainst(one, other).filter(({ differs }) => differs);
  const [extra, missing] = [marked(text, right), marked(right, text)];
  const [written, due] = [extra, missing].map(([part]) => part && `“${part.text.trim()}”`);
  if (Math.max(extra.length, missing.length) !== 1) return 'Compare the marked letters.';
  if (written && due) return `You wrote ${written}, and it needs ${due}.`;
  return written ? `There is an extra ${written}.` : `The ${due} is missing.`;
}

function compare(text, right, asks) {
  const found = identify(text, right, asks);
  if (withoutAccents(text) === withoutAccents(right)) return asAccentSlip(text, right, found);
  if (sorted(text) === sorted(right)) return named('wordOrder');
  if (unspaced(text) === unspaced(right)) {
    return {
      mistakeKind: 'spelling',
      note: 'The letters are right, but not where the words part.',
    };
  }
  if (found) return found;
  const isNear = distance(text, right) <= right.length / 2 + 1;
  return isNear ? { mistakeKind: 'spelling', note: spellingNote(text, right) } : {};
}

/** Why a typed text is not the `right` one. A mistake that the question foresees has its own say. */
export function diagnose(text, right, { asks, wrong }) {
  const seen = compare(text, right, asks);
  const foreseen = wrong.find((each) => comparable(each.text) === text);
  if (!foreseen || seen.mistakeKind === 'accent') return seen;
  const { kind, note = noteOnChoice(foreseen, { asks }) ?? seen.note, pageId } = foreseen;
  return { mistakeKind: kind, note, pageId };
}

/** The note for a wrong choice that brings none of its own. It may be a misbuilt `rival`. */
export function noteOnChoice({ text, kind, rival }, { asks }) {
  if (rival) {
    const other = rival.note ?? noteOnChoice(rival, { asks });
    return [NOTES[kind], other && `Mended, it is still not the one: ${other}`].join(' ').trim();
  }
  if (kind in NOTES) return kind === 'wordOrder' ? undefined : NOTES[kind];
  const other = asks && otherCellOf(comparable(text), asks);
  return other ? asOtherCell(text, other).note : undefined;
}
