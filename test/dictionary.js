import { tidy } from '../src/grammar/text.js';
import { LONGEST_GLOSS, senseText } from '../src/learning/dictionary/glosses.js';
import { parseLine } from '../src/learning/dictionary/line.js';

const NAME = /^\p{L}[\p{L}\d ,–-]*\.?(#[a-z]+)?$/u;
const MEANING = /^[^;()[\]{}]*(\([^;()[\]{}]+\)[^;()[\]{}]*)*$/;
const SENTENCE = /^[\p{Lu}\d].{1,88}[.?!]$/u;
const LABELS = [null, 'formal', 'informal', 'vulgar', 'dated'];
const LEVELS = [null, 'A1', 'A2', 'B1', 'B2'];

// Az before a consonant is right only as the pronoun "that": az a ház, az nem baj.
const WRONG_ARTICLE =
  /(^|\s)(a [aáeéiíoóöőuúüű]|az (?!(nem|sem|volt|lesz|van)\b)[^aáeéiíoóöőuúüű\d])/i;

const everySense = (test) => (entry) => entry.senses.every(test);
const ofExample = (test) => (entry) => !entry.example || test(entry.example);

const RULES = {
  'the part of speech is a known one': ({ partOfSpeech }) => partOfSpeech,
  'the level is A1, A2, B1 or B2': ({ level }) => LEVELS.includes(level),
  'a label is formal, informal, vulgar or dated': everySense(({ label }) => LABELS.includes(label)),
  'a sense is [label] meaning (note) {takes}, and "; " parts two': everySense(
    ({ meaning }) => meaning !== '' && MEANING.test(meaning),
  ),
  'a sense fits a saved word': everySense((sense) => senseText(sense).length <= LONGEST_GLOSS),
  'no sense is given twice': ({ senses }) => new Set(senses.map(senseText)).size === senses.length,
  'what a sense takes is in the vocabulary': everySense(({ takes }) => takes.flat().every(Boolean)),
  'a verb’s senses are infinitives, or modals such as "can"': ({ partOfSpeech, senses }) =>
    partOfSpeech !== 'verb' ||
    senses.every(({ meaning }) => /^(to \S|can|may|must|should|will|would)/.test(meaning)),
  'a verb is one word, with fel- rather than föl-': ({ partOfSpeech, lemma }) =>
    partOfSpeech !== 'verb' || /^(?!föl(?!d|öz))[\p{Ll}-]+$/u.test(lemma),
  'a phrase that inflects has several words': ({ head, lemma }) => !head || lemma.includes(' '),
  'an example and its translation are short, whole sentences': ofExample(
    ({ hu, en }) => SENTENCE.test(hu) && SENTENCE.test(en),
  ),
  'a question is translated as a question': ofExample(
    ({ hu, en }) => hu.endsWith('?') === en.endsWith('?'),
  ),
  'the article is az before a vowel and a before a consonant': ofExample(
    ({ hu }) => !WRONG_ARTICLE.test(hu),
  ),
};

/** The rules of docs/dictionary.md that a line breaks. */
export function rulesBrokenBy(line) {
  const fields = line.split('|');
  if (![3, 4, 6].includes(fields.length) || fields.at(-1) === '') {
    return ['a line has three, four or six fields'];
  }
  if (fields.some((field) => field !== tidy(field) || /[`\\$]/.test(field))) {
    return ['a field is tidy, plain text'];
  }
  if (!NAME.test(fields[0])) return ['a lemma is words, and perhaps a #tag'];
  const entry = parseLine(line, 0);
  return Object.keys(RULES).filter((rule) => !RULES[rule](entry));
}
