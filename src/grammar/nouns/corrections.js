import { ADJECTIVES, QUANTITIES } from '../../content/nouns/adjectives.js';
import { NAMES, NOUNS } from '../../content/nouns/corrections.js';
import { DECLINED_PRONOUNS, POINTING_ADVERBS } from '../../content/nouns/pronouns.js';
import { tabledWords } from '../pronouns/tables.js';

const TABLES = {
  noun: NOUNS,
  name: NAMES,
  adjective: ADJECTIVES,
  numeral: QUANTITIES,
  pronoun: DECLINED_PRONOUNS,
  adverb: POINTING_ADVERBS,
};

/** [[id, facts]] for the words that we describe ourselves. Each replaces Hunspell's word. */
export const correctedWords = () => [
  ...Object.entries(TABLES).flatMap(([partOfSpeech, table]) =>
    Object.entries(table).map(([id, facts]) => [id, { partOfSpeech, ...facts }]),
  ),
  ...tabledWords(),
  ['-e', { partOfSpeech: 'particle' }],
];

/** A word's facts may say only that it is `like` its last member: nagyapa is nagy + apa. */
export const factsBehind = (lemma, facts) =>
  facts.like
    ? { facts: TABLES[facts.partOfSpeech][facts.like], lead: lemma.slice(0, -facts.like.length) }
    : { facts, lead: '' };
