// A compound declines as its last member, its head, does. Hunspell does not always see to that.

import { isShown, textOf } from '../../../src/grammar/form.js';
import { correctedWords } from '../../../src/grammar/nouns/corrections.js';
import { nominalFrom, withLead } from '../../../src/grammar/nouns/nominal.js';
import { formsOfPart, PART_NAMES } from './fit.js';

const SHORTEST_FIRST_MEMBER = 3;

// Heads that a word hardly ends in by chance, with the stem that Hunspell often forgets.
const SURE_HEADS = [
  [
    'díj fej fog föld fül ház héj hely jel könyv láb mell méz olaj öv szög tej tölgy ügy völgy vonal',
    { lowering: true },
  ],
  ['bokor gödör gyomor izom majom ökör selyem tükör vödör', { stemClass: 'dropping' }],
  ['cserép darázs szén', { stemClass: 'shortening' }],
  [
    'álom forradalom jövedelem kereskedelem mozgalom szorgalom társadalom uralom',
    { stemClass: 'dropping', lowering: true },
  ],
].flatMap(([heads, facts]) => heads.split(' ').map((head) => [head, facts]));

/** The facts that a noun has from a sure head, or undefined. */
export function sureHead(lemma, spellings) {
  const isHead = ([head]) => {
    const first = lemma.slice(0, -head.length);
    return lemma.endsWith(head) && first.length >= SHORTEST_FIRST_MEMBER && spellings.has(first);
  };
  return SURE_HEADS.find(isHead)?.[1];
}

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
  return forms.filter(isShown).every((form) => attested.includes(textOf(form))) && !hasOthers;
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
