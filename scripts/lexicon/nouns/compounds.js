// Hunspell lists many compounds with the endings that their shape suggests: üzletemberje,
// szemhéjek. Such a noun takes the facts of its last member instead.

import { COMBINING_FORMS, SHORT_MEMBERS } from '../../../src/content/nouns/compounds.js';
import { nounCell, nounForms } from '../../../src/grammar/nouns/index.js';
import { nominalFrom } from '../../../src/grammar/nouns/nominal.js';

const SHORTEST_MEMBER = 3;
const PARTICIPLE = /...[óő]$/;
const SHORT_HEADS = ['fű', 'mű', 'őr', 'öv', 'út'];

const wordsIn = (text) => new Set(text.split(/\s+/));

// Words end in these by chance or by a suffix, or their compounds go their own way: csavaranyája.
const NO_HEADS = wordsIn(`alom cos elem ész fark gisz ing lat lég lék lik lom net rad rum sin tré
  anya apa atya belső disznó fiú gyapjú odú szak szó tét`);

// These only look like compounds, or have parted from their last members.
const OWN_WORDS = wordsIn(`álomszuszék amiláz aranyom árkád asztag balfék balgatag barikád
  békéltető csíptető csöpögtető felcser fezőr flipper ismertető jobbágy kantár keltető klipper
  köptető külcsín lépcső likőr malachit nagypéntek pipitér portál rezgőnyár sintér sóhaj szarvas
  szextett színpad tantál tartár tolvaj üdvözlégy`);

const CELLS = [{ number: 'pl' }, { case: 'accusative' }, { case: 'allative' }, { owner: '3sg' }];

const firstForms = (nominal) => CELLS.map((cell) => nounForms(nominal, nounCell(cell))[0]);

function declinesAs(compound, { lead, head }) {
  const own = firstForms(compound);
  return firstForms(head).every((form, at) => lead + form === own[at]);
}

/** The ways to part a noun, the longest last member first. */
function splitsOf(lemma, { nouns, leads }) {
  const splits = [];
  for (let at = 2; at < lemma.length - 1; at += 1) {
    const [lead, last] = [lemma.slice(0, at), lemma.slice(at)];
    const isHead = last.length >= SHORTEST_MEMBER || SHORT_HEADS.includes(last);
    if (isHead && !NO_HEADS.has(last) && (leads.has(lead) || PARTICIPLE.test(lead))) {
      splits.push(...(nouns.get(last) ?? []).map((head) => ({ lead, head })));
    }
  }
  return splits;
}

/** The head's facts, with the lead before each stem that they spell out. */
function factsAfter({ lead, head }) {
  const lemma = lead + head.lemma;
  const withLead = ([name, value]) => {
    if (name === 'stem') return [name, lead + value];
    return [name, value.replace?.(/[^?*|+]+\+/g, `${lead}$&`) ?? value];
  };
  const facts = Object.fromEntries(Object.entries(head.facts).map(withLead));
  const { harmony } = head;
  return nominalFrom(lemma, facts).harmony === harmony ? facts : { ...facts, harmony };
}

/** `words` ([[lemma, facts]]), with each compound noun declining as its last member does. */
export function followingHeads(words, { spellings, heads }) {
  const isNoun = ([, { partOfSpeech, like }]) => partOfSpeech === 'noun' && !like;
  // lemma → its homonyms, the commonest first.
  const nouns = new Map();
  for (const noun of heads.values()) {
    if (noun.partOfSpeech === 'noun')
      nouns.set(noun.lemma, [...(nouns.get(noun.lemma) ?? []), noun]);
  }
  const leads = new Set([
    ...[...spellings, ...nouns.keys()].filter(({ length }) => length >= SHORTEST_MEMBER),
    ...Object.keys(COMBINING_FORMS),
    ...SHORT_MEMBERS,
  ]);
  const mended = new Map();
  // A last member may itself be a compound, so the shorter words are settled first.
  for (const word of words.filter(isNoun).sort(([a], [b]) => a.length - b.length)) {
    const [lemma, facts] = word;
    if (nouns.has(lemma)) continue;
    const splits = OWN_WORDS.has(lemma) ? [] : splitsOf(lemma, { nouns, leads });
    const noun = nominalFrom(lemma, facts);
    const strays = splits.length > 0 && !splits.some((split) => declinesAs(noun, split));
    if (strays) mended.set(word, factsAfter(splits[0]));
    nouns.set(lemma, [strays ? nominalFrom(lemma, mended.get(word)) : noun]);
  }
  return words.map((word) => (mended.has(word) ? [word[0], mended.get(word)] : word));
}
