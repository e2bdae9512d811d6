// A phrase is { parts, en }: Hungarian in pieces, and its English. A part that comes from a fact has
// a `kind`: name, place, number or choice. Whatever is made from a missing fact is null.

import { spellOut } from '../../grammar/numbers/index.js';
import { capitalise } from '../../grammar/text.js';

const BAR = ' | ';

export const textOf = ({ parts }) => parts.map(({ text }) => text).join('');

export const fact = (kind, text, en = text) => ({ parts: [{ text, kind }], en });

function asPhrase(value) {
  if (typeof value === 'string') return { parts: [{ text: value }], en: value };
  return value.parts ? value : fact('choice', value.hu, value.en);
}

/**
 * The tag of a pattern: t`${place} lakom. | I live ${place}.` A value is a phrase, an option or a
 * string. Only the pattern is read for the bar, never a value.
 */
export function t(strings, ...values) {
  if (values.some((value) => !value && value !== '')) return null;
  const phrase = { parts: [], en: '' };
  let isEnglish = false;
  const add = (text) => text && phrase.parts.push({ text });
  strings.forEach((string, at) => {
    const bar = isEnglish ? -1 : string.indexOf(BAR);
    if (isEnglish) phrase.en += string;
    else if (bar < 0) add(string);
    else {
      add(string.slice(0, bar));
      phrase.en = string.slice(bar + BAR.length);
      isEnglish = true;
    }
    const value = values[at] && asPhrase(values[at]);
    if (value && isEnglish) phrase.en += value.en;
    else if (value) phrase.parts.push(...value.parts);
  });
  return phrase;
}

/** Those of the phrases that are there, with `between` them and `last` before the last one. */
export function joined(phrases, between = t`  |  `, last = between) {
  const present = (phrases ?? []).filter(Boolean).map(asPhrase);
  if (present.length === 0) return null;
  return present.reduce((all, next, at) => {
    const glue = at === present.length - 1 ? last : between;
    return t`${all}${glue}${next} | ${all}${glue}${next}`;
  });
}

export const withCommas = (phrases) => joined(phrases, t`,  | , `);

/** Two clauses that Hungarian joins with a comma alone. */
export const both = (...clauses) => joined(clauses, t`,  |  and `);

/** olvasni, úszni és főzni */
export const listed = (phrases) => joined(phrases, t`,  | , `, t` és  |  and `);

/** Clauses with subjects of their own take a comma before és too. */
export const inClauses = (phrases) => joined(phrases, t`,  | , `, t`, és  |  and `);

/** The phrase as a sentence, with its capital and one full stop. */
export function sentence(value) {
  const phrase = asPhrase(value);
  const [first, ...rest] = phrase.parts;
  const parts = [{ ...first, text: capitalise(first.text) }, ...rest];
  const stop = (text) => (text.endsWith('.') ? '' : '.');
  if (stop(textOf(phrase))) parts.push({ text: '.' });
  return { parts, hu: textOf({ parts }), en: capitalise(phrase.en) + stop(phrase.en) };
}

/** Sentences one after another. */
export const passage = (sentences) => ({
  sentences,
  hu: sentences.map(({ hu }) => hu).join(' '),
  en: sentences.map(({ en }) => en).join(' '),
});

/** The passage with its numbers in words, as it is said. */
export const spokenOf = ({ hu, sentences = [{ hu }] }) =>
  sentences.map((each) => capitalise(spellOut(each.hu))).join(' ');

/** What `say` makes of the picked options as a list, or the sentence of one that stands alone. */
export const ofPicked = (picked, say, join = listed) =>
  picked?.[0].isSole ? picked[0] : say(join(picked));

/**
 * A clause that tells when or where. The first detail that is known stands before the verb, as its
 * focus, and the others after it: 2010-ben házasodtunk össze Egerben.
 */
export function event(verb, ...details) {
  const [focus, ...rest] = details.filter(Boolean);
  return t`${focus && joined([focus, verb, ...rest])} | ${verb} ${joined(details)}`;
}

export const is = (option, ...values) => values.includes(option?.value);
