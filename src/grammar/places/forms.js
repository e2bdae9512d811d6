import {
  ADJECTIVES_BY_END,
  FRONT_MEMBER,
  LOCATIVES,
  STEMS_BY_END,
} from '../../content/places/endings.js';
import { PLACE_GRID } from '../nouns/cases.js';
import { nounCell } from '../nouns/cells.js';
import { nounForms } from '../nouns/decline.js';
import { nominalFrom } from '../nouns/nominal.js';
import { soundOf } from '../nouns/spoken.js';
import { lengthen } from '../nouns/stems.js';
import { harmonyOf } from '../sounds.js';

/** The three questions that a place answers, in the order of the cases in PLACE_GRID. */
export const DIRECTIONS = ['where', 'to', 'from'];

const rowFor = (table, name) => table.find(([end]) => name.endsWith(end));

const withEnd = (name, end, other) => name.slice(0, -end.length) + other;

/** The stem that the last member has before a vowel, if it has one of its own: Szigethalm-. */
export function boundStemOf(name) {
  const [end, { stem } = {}] = rowFor(STEMS_BY_END, name) ?? [];
  return stem && withEnd(name, end, stem);
}

function factsOf({ name, sound, hyphen, harmony, vacillates }) {
  // Only the last word is heard by the endings: Új-Zélandon, Salt Lake Cityben.
  const heard = sound ?? soundOf(name.split(/[ –-]/).pop());
  return {
    partOfSpeech: 'name',
    sound: heard,
    hyphen,
    vacillates,
    harmony: harmony ?? (FRONT_MEMBER.test(heard) ? 'front' : harmonyOf(heard)),
    superessive: LOCATIVES[name],
    ...rowFor(STEMS_BY_END, name)?.[1],
    stem: boundStemOf(name),
  };
}

/** The place as a word that the generator declines. */
export const placeNominal = (place) =>
  nominalFrom(place.name, factsOf(place), place.isListed ? 'listed' : 'rule');

/** { where, to, from }, each a list with the usual form first. The article is left to the caller. */
export function placeForms(place) {
  const nominal = placeNominal(place);
  const forms = (caseId) => nounForms(nominal, nounCell({ case: caseId }));
  const [where, to, from] = DIRECTIONS.map((_, at) =>
    place.sets.flatMap((set) => forms(PLACE_GRID[set][at])),
  );
  const old = place.name in LOCATIVES ? forms('superessive').slice(1) : [];
  return { where: [...new Set([...where, ...old])], to, from };
}

/** The usual form with its article, for a sentence: az Egyesült Államokban, Kassáról. */
export const placePhrase = (place, direction) =>
  `${place.article} ${direction ? placeForms(place)[direction][0] : place.name}`.trim();

/** Whether a sentence may use the place's endings without asking. */
export const isCertain = (place) => place.isSetKnown && place.isSoundKnown;

/**
 * What an uncertain place may be, likeliest first, for a screen to offer. Each has a different
 * "where", and a certain place gives only itself. A choice is plain data and can be stored.
 */
export function placeChoices(place) {
  if (isCertain(place)) return [place];
  const usual = placeNominal(place).harmony;
  const harmonies = place.isSoundKnown ? [usual] : [usual, usual === 'back' ? 'front' : 'back'];
  // A last letter that may be silent: Lille-ben, but Tamperében.
  const hyphens =
    !place.isSoundKnown && /[ehstwxy]$/.test(place.name)
      ? [place.hyphen, !place.hyphen]
      : [place.hyphen];
  const settled = { ...place, isSetKnown: true, isSoundKnown: true };
  return place.sets.flatMap((set) =>
    (set === 'on' ? [false] : hyphens).flatMap((hyphen) =>
      (set === 'on' ? [usual] : harmonies).map((harmony) => ({
        ...settled,
        sets: [set],
        hyphen,
        harmony,
      })),
    ),
  );
}

// A Hungarian phrase loses its capitals in the adjective, but a name inside one keeps them.
const HUNGARIAN_PHRASE = /(?:Államok|Emírségek|Királyság|Köztársaság|Unió|Monarchia)$/;

/** The adjective: kassai, nyíregyházi, New York-i, Pest megyei. */
export function placeAdjective({ name, hyphen }) {
  const [end, own] = rowFor(ADJECTIVES_BY_END, name) ?? [];
  const isPhrase = HUNGARIAN_PHRASE.test(name);
  const endsInCommonNoun = /[ -]\p{Ll}+$/u.test(name);
  const isForeignPhrase = name.includes(' ') && !isPhrase && !endsInCommonNoun;
  const stem = /[oö]$/.test(name) ? lengthen(name) : name;
  if (isForeignPhrase) return name.endsWith('i') ? name : `${stem}-i`;
  const byRule = name.endsWith('i') ? name : stem + (hyphen ? '-i' : 'i');
  const adjective = own ? withEnd(name, end, own) : byRule;
  return endsInCommonNoun ? adjective : adjective.toLowerCase();
}
