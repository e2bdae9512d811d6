// The reference page that explains one part of a word taken apart.

import { PERSONAL_PRONOUNS } from '../content/nouns/pronouns.js';
import { tensePageId } from '../grammar/verbs/tenseNotes.js';

const FURTHER_CASE_PAGES = {
  temporal: 'clock',
  modal: 'case-formal',
  distributive: 'time-expressions',
  recurring: 'time-expressions',
  sociative: 'word-building',
  adverb: 'adverbs',
};

const NUMBER_PAGES = { day: 'dates', dated: 'dates', group: 'adverbs', times: 'adverbs' };

const isPersonal = ({ nominal }) =>
  nominal?.partOfSpeech === 'pronoun' && PERSONAL_PRONOUNS.includes(nominal.id);

function casePage(part, reading) {
  const caseId = reading.cell?.case;
  if (isPersonal(reading)) return caseId === 'accusative' ? 'pronouns-objects' : 'pronouns-endings';
  return caseId && (FURTHER_CASE_PAGES[caseId] ?? `case-${caseId}`);
}

const ownerPage = (part, { cell }) =>
  cell?.number === 'pl' ? 'possessives-plural' : 'possessives';

function pluralPage(part, { cell, partOfSpeech }) {
  if (cell?.owner) return 'possessives-plural';
  return partOfSpeech === 'adjective' ? 'adjectives' : 'case-nominative';
}

function verbPage({ text, role }, { cell }) {
  // A participle that is read as an adjective or a noun no longer has the verb's cell.
  if (!cell?.tense) return /^(v?[áé]s|[ae]?tl[ae]n)/.test(text) ? 'word-building' : 'participles';
  if (role === 'ending' && cell.object === 'you') return 'verbs-lak';
  const isPresentDefinite = cell.tense === 'present' && cell.object === 'definite';
  return isPresentDefinite ? 'verbs-definite' : tensePageId(cell.tense);
}

/** Only a stem that behaves in a way of its own has a page. */
function stemPage({ lemma }, { nominal }) {
  if (nominal?.facts.demonstrative) return 'demonstratives';
  const changes = nominal?.partOfSpeech === 'noun' && nominal.stemClass !== 'regular';
  return changes && nominal.stemClass && lemma === nominal.lemma
    ? `declension-${nominal.stemClass}`
    : undefined;
}

// By a part's role: its page, or how to find it.
const PAGES = {
  stem: stemPage,
  prefix: 'prefixes',
  suffix: ({ text }) => (/^h[ae]t/.test(text) ? 'verbs-potential' : 'causative'),
  tense: verbPage,
  ending: verbPage,
  auxiliary: verbPage,
  degree: 'comparison',
  plural: pluralPage,
  owner: ownerPage,
  possessee: 'possessive-pronouns',
  family: 'possessive-pronouns',
  case: casePage,
  particle: 'reported-speech',
  stress: 'pronouns-endings',
  person: (part, reading) => (isPersonal(reading) ? 'pronouns-endings' : 'postpositions'),
  derivation: (part, { number }) =>
    number ? (NUMBER_PAGES[number.kind] ?? 'numbers') : 'word-building',
};

export function partPageId(part, reading = {}) {
  const page = PAGES[part.role];
  return typeof page === 'function' ? page(part, reading) : page;
}
