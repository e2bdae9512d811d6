// A verb's cell in a beginner's English: "I read (it)", "you (polite) went".

import { IRREGULAR } from '../../content/english.js';
import { OF_THINGS } from '../../content/exercises/verbUse.js';
import { verbGloss } from '../dictionary/glosses.js';

// [subject, the same as an object, as an owner, reflexive], by Hungarian pronoun.
const PEOPLE = {
  én: ['I', 'me', 'my', 'myself'],
  te: ['you', 'you', 'your', 'yourself'],
  ő: ['she', 'her', 'her', 'herself'],
  Ön: ['you (polite)', 'you', 'your', 'yourself'],
  mi: ['we', 'us', 'our', 'ourselves'],
  ti: ['you (plural)', 'you', 'your', 'yourselves'],
  ők: ['they', 'them', 'their', 'themselves'],
  Önök: ['you (polite, plural)', 'you', 'your', 'yourselves'],
};
const THING = ['it', 'it', 'its', 'itself'];

const OBJECTS = { definite: ' (it)', you: ' (you)' };

function presentOf(verb, pronoun) {
  if (verb === 'be') return { én: 'am', ő: 'is' }[pronoun] ?? 'are';
  if (pronoun !== 'ő') return verb;
  if (verb === 'have') return 'has';
  return `${verb.replace(/([^aeiou])y$/, '$1ie').replace(/(?:[sxz]|[cs]h|[^o]o)$/, '$&e')}s`;
}

function pastOf(verb, pronoun) {
  if (verb === 'be') return pronoun === 'én' || pronoun === 'ő' ? 'was' : 'were';
  const listed = new RegExp(`(?:^|;\\s+)${verb} (\\w+)`).exec(IRREGULAR.verb);
  if (listed) return listed[1];
  // stop, travel
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$|[^aeiou]el$/.test(verb)) return `${verb}${verb.at(-1)}ed`;
  return `${verb.replace(/([^aeiou])y$/, '$1i').replace(/e$/, '')}ed`;
}

function command(verb, rest, [subject, object]) {
  if (object !== 'you') return `let ${object} ${verb}${rest}`;
  return `${verb}${rest}!${subject.slice(object.length)}`;
}

/** Undefined for a verb with no plain English, and in a tense that has none. */
export function plainWords(verb, { tense, object }, pronoun) {
  const [, head, tail] = /^to ([a-z]+)([^,;(]*)/.exec(verbGloss(verb)) ?? [];
  if (!head || head === 'not' || (head === 'lie' && tense === 'past')) return undefined;
  const person = pronoun === 'ő' && OF_THINGS.has(verb.id) ? THING : PEOPLE[pronoun];
  const own = tail
    .trimEnd()
    .replace('oneself', person[3])
    .replace(/one[’']s/, person[2]);
  const rest = own + (OBJECTS[object] ?? '');
  if (tense === 'imperative') return command(head, rest, person);
  const form = {
    present: presentOf(head, pronoun),
    past: pastOf(head, pronoun),
    conditional: `would ${head}`,
    future: `will ${head}`,
    personalInfinitive: `${presentOf('have', pronoun)} to ${head}`,
  }[tense];
  return form && `${person[0]} ${form}${rest}`;
}
