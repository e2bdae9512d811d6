// A compound follows our correction of its last member, its head, where Hunspell bears that out.

import { wordsIn } from '../../../src/content/nouns/words.js';
import { isShown, textOf } from '../../../src/grammar/form.js';
import { correctedWords } from '../../../src/grammar/nouns/corrections.js';
import { nominalFrom, withLead } from '../../../src/grammar/nouns/nominal.js';
import { bearsOut, formsOfPart, PART_NAMES } from './fit.js';

// Words end in these by chance or by a suffix.
const NO_HEADS = new Set(
  wordsIn('alom cos elem ész fark gisz ing lat lég lék lett lik lom net rad rum sin szték tré tét'),
);

/** Nor does a word end in a foreign one's sound: londiner is no diner. */
export const canBeHead = ({ lemma, hyphen }) => !hyphen && !NO_HEADS.has(lemma);

/** "lemma partOfSpeech" → nominal, for the nouns and adjectives that we have corrected. */
export const correctedHeads = () =>
  new Map(
    correctedWords()
      .filter(([, { partOfSpeech }]) => partOfSpeech === 'noun' || partOfSpeech === 'adjective')
      .map(([id, facts]) => [`${id} ${facts.partOfSpeech}`, nominalFrom(id, facts)]),
  );

/** Hunspell has the forms shown, and for "his", which compounds vary in, no form of its own. */
function agrees(compound, name, attested) {
  if (attested.length === 0) return true;
  const forms = formsOfPart(compound, name);
  const all = forms.map(textOf);
  const hasOthers = name === 'his' && attested.some((form) => !all.includes(form));
  return forms.filter(isShown).map(textOf).every(bearsOut(name, attested)) && !hasOthers;
}

/** The corrected word that a compound is `like`: apa of nagyapa, but not of kapa. Or null. */
export function correctedHead(lemma, partOfSpeech, attested, heads) {
  if (attested.plural.length === 0) return null;
  for (let at = 2; at < lemma.length - 1; at += 1) {
    const head = heads.get(`${lemma.slice(at)} ${partOfSpeech}`);
    if (!head || !canBeHead(head)) continue;
    const compound = withLead(lemma.slice(0, at), head);
    if (PART_NAMES.every((name) => agrees(compound, name, attested[name]))) return head.id;
  }
  return null;
}
