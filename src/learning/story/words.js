// Facts as phrases. Each gives null for a fact that is missing.

import { NATIONALITIES } from '../../content/story/languages.js';
import { LETTER_NAMES, MARK_NAMES } from '../../content/story/letters.js';
import { analyse } from '../../grammar/analyser/index.js';
import { knownNoun, nominalFrom, nounCell, nounForms } from '../../grammar/nouns/index.js';
import { dateInEnglish } from '../../grammar/numbers/dates.js';
import { articleFor, counting, dateInDigits } from '../../grammar/numbers/index.js';
import { recentCache } from '../../grammar/recentCache.js';
import { elapsed } from './dates.js';
import { fact, listed, t } from './phrases.js';
import { placeName } from './places.js';

// The same few relatives are declined again for every letter typed.
const forms = recentCache(1000);

/** A compound that the lexicon lacks declines as its last member: ikertestvéreim. */
const nominalFor = (word) =>
  knownNoun(word) ??
  analyse(word).find(({ nominal, lemma }) => nominal && lemma === word)?.nominal ??
  nominalFrom(word);

/** The word in one cell. Of a phrase, only the last word takes the ending: egyetemi tanárként. */
export const inflected = (words, cell) =>
  forms(`${words} ${cell.number} ${cell.owner} ${cell.case}`, () => {
    const word = words.split(' ').pop();
    return words.slice(0, -word.length) + nounForms(nominalFor(word), nounCell(cell))[0];
  });

export const withArticle = (words) => forms(words, () => `${articleFor(words)} ${words}`);

export const named = (text) => text && fact('name', text);

/** The family name comes first, and no name ever takes an ending. */
export function fullName({ familyName, givenNames }) {
  const names = [familyName, givenNames].filter(Boolean);
  return names.length > 0 && fact('name', names.join(' '), names.reverse().join(' '));
}

/** A name to stand beside "my mother", which a family name cannot do alone. */
export const personalName = (person) => person.givenNames && fullName(person);

/** Whether the family name is not the one at birth. Either may have been typed in capitals. */
export const wasRenamed = ({ birthName, familyName }) =>
  birthName?.toLowerCase() !== familyName?.toLowerCase();

const ENGLISH_SIGNS = { ' ': 'space', '.': 'full stop', '-': 'hyphen' };

function letterName(letter) {
  if (LETTER_NAMES[letter]) return LETTER_NAMES[letter];
  const [base, ...marks] = letter.normalize('NFD');
  const ofMarks = marks.map((mark) => MARK_NAMES[mark] ?? 'mellékjellel');
  return [LETTER_NAMES[base] ?? base, ...ofMarks].join(' ');
}

/** Letter by letter, since the sz of a name may be no digraph. */
export const spelt = (name) =>
  name &&
  fact(
    'name',
    [...name.toLowerCase()].map(letterName).join(', '),
    [...name.toUpperCase()].map((letter) => ENGLISH_SIGNS[letter] ?? letter).join(', '),
  );

/** 1985. március 15-én, 1985 márciusában, 1985-ben */
export const on = (date) =>
  date &&
  fact('number', dateInDigits(date, 'when'), `${date.day ? 'on' : 'in'} ${dateInEnglish(date)}`);

export const digits = (number) => Number.isInteger(number) && fact('number', String(number));

export const since = (date) => t`${digits(date?.year)} óta | since ${digits(date?.year)}`;

/** két, három: a small number before what it counts. */
export const count = (number) => number > 0 && fact('number', counting(number), String(number));

export const plural = (number, one, many = `${one}s`) => (number === 1 ? one : many);

/** 41 éves, 7 hónapos. Null where an incomplete date leaves the age open. */
export function age(born, today) {
  const [years, months] = [elapsed(born, today), elapsed(born, today, 1)];
  if (years !== 0) return t`${digits(years)} éves | ${digits(years)} ${plural(years, 'year')} old`;
  if (months === null) return t`még nincs egyéves | not yet a year old`;
  if (months === 0) return t`újszülött | a newborn`;
  return t`${digits(months)} hónapos | ${digits(months)} ${plural(months, 'month')} old`;
}

const anOrA = (en) => `${/^(?:[aeio]|u(?!ni)|HR)/i.test(en) ? 'an' : 'a'} ${en}`;

/** tanár, a teacher */
export const job = (option) => option && { hu: option.hu, en: anOrA(option.en) };

/** tanárként */
export const asJob = (option) =>
  option && { hu: inflected(option.hu, { case: 'formal' }), en: `as ${anOrA(option.en)}` };

/** angolul és németül */
export const inLanguages = (languages) =>
  listed(languages?.map(({ hu, en }) => ({ hu: inflected(hu, { case: 'essive' }), en })));

/** kanadai és brit állampolgár, Tonga állampolgára */
export function citizen(countries) {
  if (!countries) return null;
  const names = listed(countries.map(({ place }) => placeName(place)));
  const adjectives = countries.map((each) => NATIONALITIES.find((n) => n.value === each.value)?.hu);
  if (adjectives.includes(undefined)) return t`${names} állampolgára | a citizen of ${names}`;
  const all = listed([...new Set(adjectives)].map((adjective) => fact('choice', adjective)));
  return t`${all} állampolgár | a citizen of ${names}`;
}
