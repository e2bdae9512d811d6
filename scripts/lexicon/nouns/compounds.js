// Hunspell lists many compounds with the endings that their shape suggests: üzletemberje,
// szemhéjek, ősmagyarak. Such a word takes the facts of its last member instead.

import { COMBINING_FORMS, SHORT_MEMBERS } from '../../../src/content/nouns/compounds.js';
import { wordsIn } from '../../../src/content/nouns/words.js';
import { isShown, textOf } from '../../../src/grammar/form.js';
import { nominalFrom } from '../../../src/grammar/nouns/nominal.js';
import { writtenPart } from '../../../src/grammar/nouns/principalParts.js';
import { formsOfPart } from './fit.js';
import { canBeHead } from './heads.js';

const SHORTEST_MEMBER = 3;
// No word ends in so long a one by chance.
const SURE_HEAD = 5;
const PARTICIPLE = /..[óő]$/;
const SHORT_HEADS = wordsIn('fű íj mű őr öv út');
// First members that are no words: nyughely.
const BOUND_LEADS = wordsIn('eny fek men nyug tenyész ábécés');

// The compounds of these go their own way, unless their stem changes too: csavaranyája.
const LOOSE_HEADS = new Set(wordsIn('anya apa atya belső disznó fiú gyapjú odú száj szak szó'));

// These only look like compounds, or have parted from their last members.
const OWN_WORDS = new Set(
  wordsIn(`álomszuszék amiláz aranyom árkád asztag balfék balgatag barikád békéltető csíptető
  csöpögtető felcser fezőr flipper ismertető jobbágy kantár keltető klipper köptető külcsín lépcső
  likőr malachit nagypéntek pipitér portál rezgőnyár sintér sóhaj szarvas szextett színpad tantál
  tartár tolvaj üdvözlégy`),
);

// The parts that show how a word of each class declines.
const PARTS = {
  noun: ['plural', 'accusative', 'superessive', 'my', 'his', 'hisMany'],
  adjective: ['plural', 'accusative', 'comparative', 'adverb'],
};

const textsOf = (nominal, name) => formsOfPart(nominal, name).map(textOf);

const declinesAs = (compound, { lead, head }) =>
  compound.harmony === head.harmony &&
  PARTS[head.partOfSpeech].every((name) => {
    const [[own], [heads]] = [compound, head].map((word) => textsOf(word, name));
    return !own || !heads || own === lead + heads;
  });

function isCompoundOf(word, lead, head, leads) {
  const last = head.lemma;
  if (!canBeHead(head) || word.partOfSpeech !== head.partOfSpeech) return false;
  if (head.stem && word.stem === lead + head.stem) return true;
  if (LOOSE_HEADS.has(last) || OWN_WORDS.has(word.lemma)) return false;
  if (last.length < SHORTEST_MEMBER && !SHORT_HEADS.includes(last)) return false;
  const isLong = last.length >= SURE_HEAD && lead.length >= SHORTEST_MEMBER;
  return isLong || leads.has(lead) || PARTICIPLE.test(lead);
}

/** The ways to part a word, the longest last member first. */
function splitsOf(word, { settled, leads }) {
  const splits = [];
  for (let at = 2; at < word.lemma.length - 1; at += 1) {
    const lead = word.lemma.slice(0, at);
    for (const head of settled.get(word.lemma.slice(at)) ?? []) {
      if (isCompoundOf(word, lead, head, leads)) splits.push({ lead, head });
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

/** A variant that the head does not show is only tolerated: öregemberje. */
function factsWithin(word, { lead, head }) {
  const facts = { ...word.facts };
  for (const name of PARTS[word.partOfSpeech].filter((each) => facts[each])) {
    const shown = formsOfPart(head, name).filter(isShown).map(textOf);
    const texts = textsOf(word, name);
    const isExtra = (at) => at > 0 && !shown.includes(texts[at].slice(lead.length));
    facts[name] = writtenPart(word, name)
      .split('|')
      .map((variant, at) => (isExtra(at) ? variant.replace(/^[?*]?/, '?') : variant))
      .join('|');
  }
  return facts;
}

function factsFollowing(word, splits) {
  if (splits.length === 0) return word.facts;
  const agreeing = splits.find((split) => declinesAs(word, split));
  return agreeing ? factsWithin(word, agreeing) : factsAfter(splits[0]);
}

/** `words` ([[lemma, facts]]), with each compound declining as its last member does. */
export function followingHeads(words, { spellings, heads }) {
  // lemma → its homonyms, the commonest first.
  const settled = new Map();
  const settle = (word) => settled.set(word.lemma, [...(settled.get(word.lemma) ?? []), word]);
  heads.forEach(settle);
  const leads = new Set([
    ...[...spellings, ...settled.keys()].filter(({ length }) => length >= SHORTEST_MEMBER),
    ...Object.keys(COMBINING_FORMS),
    ...SHORT_MEMBERS,
    ...BOUND_LEADS,
  ]);
  const isOpen = ([lemma, { partOfSpeech, like }]) =>
    PARTS[partOfSpeech] && !like && !heads.has(`${lemma} ${partOfSpeech}`);
  const mended = new Map();
  // A last member may itself be a compound, so the shorter words are settled first.
  for (const row of words.filter(isOpen).sort(([a], [b]) => a.length - b.length)) {
    const word = nominalFrom(...row);
    mended.set(row, factsFollowing(word, splitsOf(word, { settled, leads })));
    settle(nominalFrom(word.lemma, mended.get(row)));
  }
  return words.map((row) => [row[0], mended.get(row) ?? row[1]]);
}
