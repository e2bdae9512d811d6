// A compound follows our correction of its last member, its head, where Hunspell bears that out.

import { isShown, textOf } from '../../../src/grammar/form.js';
import { correctedWords } from '../../../src/grammar/nouns/corrections.js';
import { nominalFrom, withLead } from '../../../src/grammar/nouns/nominal.js';
import { bearsOut, formsOfPart, PART_NAMES } from './fit.js';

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
    const compound = head && withLead(lemma.slice(0, at), head);
    if (head && PART_NAMES.every((name) => agrees(compound, name, attested[name]))) return head.id;
  }
  return null;
}
