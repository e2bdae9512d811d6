// One line of the dictionary: lemma|part of speech|senses|level|example|translation

import { parseTakes } from './takes.js';

const PARTS_OF_SPEECH = {
  n: 'noun',
  v: 'verb',
  adj: 'adjective',
  adv: 'adverb',
  pron: 'pronoun',
  num: 'numeral',
  conj: 'conjunction',
  postp: 'postposition',
  art: 'article',
  prefix: 'prefix',
  part: 'particle',
  interj: 'interjection',
  phr: 'phrase',
  nphr: 'phrase',
  vphr: 'phrase',
};

const HEADS = { nphr: 'noun', vphr: 'verb' };

const FIELDS = /^([^#|]*)(?:#([^|]*))?\|([^|]*)\|([^|]*)\|?([^|]*)\|?([^|]*)\|?([^|]*)/;
const SENSE = /^(?:\[(\w+)\] )?(.*?)(?: \{(.*)\})?$/;

function parseSense(text) {
  if (text[0] !== '[' && !text.endsWith('}')) return { meaning: text, label: null, takes: [] };
  const [, label = null, meaning, takes] = SENSE.exec(text);
  return { meaning, label, takes: takes ? parseTakes(takes) : [] };
}

/** Senses as a line has them, without their labels and what they take. */
export const withoutMarks = (senses) =>
  senses.includes('[') || senses.includes('{') ? senses.replace(/\[\w+\] | \{.*?\}/g, '') : senses;

/**
 * An entry is `{ id, lemma, tag, partOfSpeech, head, rank, level, senses, example }`.
 * - `tag` tells homonyms of one part of speech apart: the id `noun:szél#edge` has the tag "edge".
 * - `head` is what a phrase's last word inflects as: "verb" in részt vesz, null in jó napot.
 * - A sense is `{ meaning, label, takes }`, and the example `{ hu, en }`. What is lacking is null.
 */
export function parseLine(line, rank) {
  const [, lemma, tag = null, code, senses, level, hu, en] = FIELDS.exec(line);
  const partOfSpeech = PARTS_OF_SPEECH[code];
  return {
    id: `${partOfSpeech}:${lemma}${tag ? `#${tag}` : ''}`,
    lemma,
    tag,
    partOfSpeech,
    head: HEADS[code] ?? null,
    rank,
    level: level || null,
    senses: senses.includes('; ') ? senses.split('; ').map(parseSense) : [parseSense(senses)],
    example: hu ? { hu, en } : null,
  };
}
