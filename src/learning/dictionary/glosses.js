// Meanings as plain text, for a table's heading, a question or a saved word.

import { PREFIX_VARIANTS } from '../../content/verbs/prefixes.js';
import { entriesFor, entryById } from './entries.js';

/** As much as a saved word holds. */
export const LONGEST_GLOSS = 80;

/** Such an entry is found, but never drilled or played with. */
export const isVulgar = (entry) => entry.senses[0].label === 'vulgar';

export const senseText = ({ meaning, label }) => (label ? `${meaning} (${label})` : meaning);

export const sensesText = (entry) => entry.senses.map(senseText).join('; ');

/** The first senses, as many as fit. A decent word's vulgar senses are left out. */
export function glossOf(entry) {
  let gloss = '';
  for (const sense of entry.senses) {
    if (sense.label === 'vulgar' && !isVulgar(entry)) continue;
    const longer = gloss ? `${gloss}; ${senseText(sense)}` : senseText(sense);
    if (longer.length > LONGEST_GLOSS) break;
    gloss = longer;
  }
  return gloss;
}

/** The gloss of szél is that of the wind, and szél#edge has its own. Empty if there is no entry. */
export function glossFor(name, partOfSpeech) {
  const entry = entryById(`${partOfSpeech}:${name}`) ?? entriesFor(name, partOfSpeech)[0];
  return entry ? glossOf(entry) : '';
}

const VARIANT_PREFIX = new RegExp(`^(?:${Object.keys(PREFIX_VARIANTS).join('|')})`);

/** Fölvesz means what felvesz does. */
const listedGloss = (id) =>
  glossFor(id, 'verb') ||
  glossFor(
    id.replace(VARIANT_PREFIX, (prefix) => PREFIX_VARIANTS[prefix]),
    'verb',
  );

/** A verb's own gloss, or for olvashat "can read; may read". */
export function verbGloss({ id, potentialOf }) {
  const own = listedGloss(id);
  if (own || !potentialOf) return own;
  const meaning = listedGloss(potentialOf).split('; ')[0].replace(/^to /, '');
  return meaning && `can ${meaning}; may ${meaning}`;
}
