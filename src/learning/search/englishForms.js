// From English as it is typed to the senses that a dictionary would list it under.

import * as ENGLISH from '../../content/english.js';

const CHANGED = 1;
const SHORTENED = 2;
const ASKED_OF = / (?:are you|is (?:he|she|it))\b/;

const setOf = (list) => new Set(list.split(/\s+/));
const rowsOf = (list) => list.split(';').map((row) => row.trim().split(/\s+/));

let known;

function readLists() {
  const irregular = new Map();
  for (const [kinds, list] of Object.entries(ENGLISH.IRREGULAR)) {
    for (const [word, ...forms] of rowsOf(list))
      for (const form of forms) irregular.set(form, { word, kinds });
  }
  return {
    irregular,
    british: new Map(rowsOf(ENGLISH.SPELT_APART)),
    articles: setOf(ENGLISH.ARTICLES),
    beforeVerb: setOf(ENGLISH.BEFORE_VERB),
    prepositions: setOf(ENGLISH.PREPOSITIONS),
  };
}

const lists = () => (known ??= readLists());

/** Whether the word only leads into another: the, to, am. */
export const isLeadIn = (word) => lists().articles.has(word) || lists().beforeVerb.has(word);

export const isPreposition = (word) => lists().prepositions.has(word);

/** [{ word, kinds }]: what the word may be a form of, and as which parts of speech. */
function basesOf(word) {
  const irregular = lists().irregular.get(word);
  if (irregular) return [irregular];
  if (/n'?t$/.test(word) && isLeadIn(word)) return [{ word: 'not', kinds: 'particle' }];
  return ENGLISH.ENDINGS.filter(([ending]) => ending.test(word)).flatMap(
    ([ending, others, kinds]) =>
      others.map((other) => ({ word: word.replace(ending, other), kinds })),
  );
}

const inBritish = (word) =>
  lists().british.get(word) ??
  ENGLISH.SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), word);

/** A verb inflects at the start of its phrase and a noun at the end: looked for, post offices. */
function uninflected(words) {
  const last = words.length - 1;
  const swapping = (at, kind) =>
    basesOf(words[at])
      .filter(({ kinds }) => last === 0 || kinds.includes(kind))
      .map(({ word, kinds }) => ({ words: words.map((old, i) => (i === at ? word : old)), kinds }));
  return last === 0 ? swapping(0) : [...swapping(0, 'verb'), ...swapping(last, 'noun')];
}

/** The words as they stand, and then without each that leads in or trails: I am waiting for. */
function coresOf(words) {
  const { articles } = lists();
  const cores = [{ words, kinds: null, cost: 0 }];
  for (let at = 1; at < words.length && isLeadIn(words[at - 1]); at += 1) {
    const kinds = articles.has(words[at - 1]) ? 'noun adjective' : 'verb';
    // "To book" is no change at all, and in "I am hungry" the verb matters less than the rest.
    const isAfterBe =
      lists().irregular.get(words[at - 1])?.word === 'be' || /'(?:m|re|s)$/.test(words[at - 1]);
    cores.push({ words: words.slice(at), kinds: isAfterBe ? 'verb adjective' : kinds, cost: 0 });
  }
  const { words: core, kinds } = cores[cores.length - 1];
  if (core.length > 1 && isPreposition(core[core.length - 1]))
    cores.push({ words: core.slice(0, -1), kinds: kinds ?? 'verb adjective', cost: SHORTENED });
  // How old are you, where is she from.
  const asked = words.join(' ').replace(ASKED_OF, '').split(' ');
  if (asked.length > 1 && asked.length < words.length)
    cores.push({ words: asked, kinds: null, cost: SHORTENED });
  return cores;
}

const shared = (kinds, others) =>
  kinds
    ? others
        .split(' ')
        .filter((kind) => kinds.includes(kind))
        .join(' ')
    : others;

/**
 * [{ sense, kinds, cost }] for lower-case text. `kinds` names the parts of speech that fit, or is
 * null for any, and `cost` grows with how far the sense is from what was typed.
 */
export function sensesFor(text) {
  const senses = new Map();
  function offer(words, kinds, cost) {
    const [asTyped, british] = [words.join(' '), words.map(inBritish).join(' ')];
    const spellings = british === asTyped ? [asTyped] : [asTyped, british];
    if (british.includes(' ')) spellings.push(british.replaceAll(' ', '-'));
    if (british.includes('-')) spellings.push(british.replaceAll('-', ' '));
    for (const sense of spellings) {
      const key = `${sense}|${kinds}`;
      if (kinds !== '' && !senses.has(key)) senses.set(key, { sense, kinds, cost });
    }
  }
  for (const { words, kinds, cost } of coresOf(text.split(' '))) {
    offer(words, kinds, cost);
    for (const base of uninflected(words))
      offer(base.words, shared(kinds, base.kinds), cost + CHANGED);
  }
  return [...senses.values()];
}
