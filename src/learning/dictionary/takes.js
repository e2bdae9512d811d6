// What a sense takes, as Hungarian dictionaries write it: vár valakire, fél valamitől.

import { caseNamed } from '../../grammar/nouns/cases.js';

const CASES = {
  nominative: 'valaki valami',
  accusative: 'valakit valamit',
  dative: 'valakinek valaminek',
  instrumental: 'valakivel valamivel',
  causal: 'valakiért valamiért',
  translative: 'valakivé valamivé',
  terminative: 'valameddig',
  formal: 'valakiként valamiként',
  essive: 'valamiül',
  inessive: 'valakiben valamiben',
  illative: 'valakibe valamibe',
  elative: 'valakiből valamiből',
  superessive: 'valakin valamin',
  sublative: 'valakire valamire',
  delative: 'valakiről valamiről',
  adessive: 'valakinél valaminél',
  allative: 'valakihez valamihez',
  ablative: 'valakitől valamitől',
};

const POSTPOSITIONS = `alá alatt alól által elé ellen elől előtt felé felett felől fölé helyett iránt
  köré körül közé között közül mellé mellett miatt mögé mögött nélkül számára szerint után`;

const POSTPOSITIONS_AFTER_A_CASE = {
  instrumental: 'együtt szemben',
  superessive: 'át belül keresztül kívül túl',
  allative: 'képest',
};

const OTHERS = { valahol: 'where', valahova: 'to', valahonnan: 'from', '-ni': 'infinitive' };

function buildVocabulary() {
  const found = new Map();
  const add = (text, facts) =>
    found.set(text, { text, postposition: null, isPerson: false, ...facts });
  for (const [id, pronouns] of Object.entries(CASES)) {
    const following = id === 'nominative' ? POSTPOSITIONS : POSTPOSITIONS_AFTER_A_CASE[id];
    for (const pronoun of pronouns.split(' ')) {
      const facts = { case: id, isPerson: pronoun.startsWith('valaki') };
      if (id !== 'nominative') add(pronoun, facts);
      for (const postposition of following?.split(/\s+/) ?? []) {
        add(`${pronoun} ${postposition}`, { ...facts, postposition });
      }
    }
  }
  for (const [text, id] of Object.entries(OTHERS)) add(text, { case: id });
  return found;
}

let vocabulary;

/**
 * "valakinek, valamit/valamiről" is two slots, the second with a choice. A choice is
 * `{ text, case, postposition, isPerson }`, or undefined if it is not in the vocabulary.
 */
export function parseTakes(text) {
  vocabulary ??= buildVocabulary();
  return text.split(', ').map((slot) => slot.split('/').map((choice) => vocabulary.get(choice)));
}

const QUESTIONS = {
  where: 'where',
  to: 'where to',
  from: 'where from',
  infinitive: 'an infinitive',
};

function slotText(choices) {
  const byEnding = new Map();
  for (const { text, case: id, postposition } of choices) {
    const ending = QUESTIONS[id] ?? (postposition ? '' : `*${caseNamed(id).suffixes}*`);
    byEnding.set(ending, [...(byEnding.get(ending) ?? []), `*${text}*`]);
  }
  return [...byEnding]
    .map(([ending, texts]) => (ending ? `${ending} (${texts.join(', ')})` : texts.join(' or ')))
    .join(' or ');
}

/** Marked text: "*-ra/-re* (*valakire*, *valamire*)". */
export const takesText = (takes) => takes.map(slotText).join(' + ');
