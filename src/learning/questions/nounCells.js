// Which forms each drill asks for at each level: only those that make sense for the noun.
import { nounCell, nounForms, OWNERS } from '../../grammar/nouns/index.js';
import { harmonyOf, vowelsOf } from '../../grammar/sounds.js';
import { drillNouns, isCountable } from './drillNouns.js';

// Above level 1 there are fewer bare forms, so that they do not crowd out the sentences.
const FORMS_AT_LEVEL = { 1: 60, 2: 24, 3: 24 };

const PEOPLE_AND_PLACES = ['person', 'place'];

// The tags of the nouns that a case suits. The nominative and accusative suit any noun.
const SUITS = {
  dative: ['person', 'animal'],
  instrumental: ['person', 'animal', 'thing'],
  causal: ['person', 'thing'],
  translative: ['role'],
  terminative: ['place', 'time'],
  formal: ['role'],
  essive: ['language'],
  inessive: ['in'],
  illative: ['in'],
  elative: ['in'],
  superessive: ['on'],
  sublative: ['on'],
  delative: ['on', 'person'],
  adessive: PEOPLE_AND_PLACES,
  allative: PEOPLE_AND_PLACES,
  ablative: PEOPLE_AND_PLACES,
};

const has = (noun, tag) => noun.tags.includes(tag);

const suits = (noun, caseId) => SUITS[caseId]?.some((tag) => has(noun, tag)) ?? true;

// These mostly come bare: nobody says könyvelőjükké or asztalokig.
const BARE_CASES = ['translative', 'terminative', 'formal', 'essive'];

// They say "at home" and "homewards" by themselves, so they take a case of place only with an owner.
const PLACE_ADVERBS = ['otthon', 'haza'];

/** Whether people say this form of the noun. */
export function isSayable(noun, { case: caseId, number, owner }) {
  if (BARE_CASES.includes(caseId)) return !owner && number === 'sg';
  return Boolean(owner) || !PLACE_ADVERBS.includes(noun.lemma) || !SUITS[caseId]?.includes('in');
}

const isIrregular = ({ stemClass }) => stemClass !== 'regular' && stemClass !== 'lengthening';

/** Nouns are stored by theme, so an even spread draws on every theme. */
function spread(level, test) {
  // A vacillating noun has no wrong harmony to offer.
  const nouns = drillNouns().filter((noun) => !noun.vacillates && test(noun));
  const size = Math.min(FORMS_AT_LEVEL[level], nouns.length);
  const placeOf = (at) => (Math.floor((at * nouns.length) / size) + level - 1) % nouns.length;
  return Array.from({ length: size }, (_, at) => nouns[placeOf(at)]);
}

/** Nouns that pass the test, each in the cell that `partFor(noun)` describes. */
const unowned = (level, test, partFor) =>
  spread(level, (noun) => !has(noun, 'kin') && test(noun))
    .map((noun) => ({ noun, cell: nounCell(partFor(noun)) }))
    .filter(({ noun, cell }) => isSayable(noun, cell));

/** The same, with the six owners in turn. */
const owned = (level, test, partFor) =>
  spread(level, test).map((noun, index) => ({
    noun,
    cell: nounCell({ ...partFor(noun), owner: OWNERS[index % OWNERS.length] }),
  }));

const isOwned = (noun) => has(noun, 'owned');
const isOwnedInNumbers = (noun) => has(noun, 'several');
const singular = () => ({ number: 'sg' });
const plural = () => ({ number: 'pl' });

function pluralCells(level) {
  if (level === 3) return owned(level, isOwnedInNumbers, plural);
  return unowned(level, (noun) => isCountable(noun) && isIrregular(noun) === (level === 2), plural);
}

/** The singular, then the plural, then a possessed form. */
export function caseCells(caseId, level) {
  if (caseId === 'nominative') return pluralCells(level);
  if (BARE_CASES.includes(caseId)) {
    return unowned(
      level,
      (noun) => suits(noun, caseId),
      () => ({ case: caseId }),
    );
  }
  const partFor = () => ({ case: caseId, number: level === 2 ? 'pl' : 'sg' });
  if (level === 3) return owned(level, (noun) => suits(noun, caseId) && isOwned(noun), partFor);
  return unowned(
    level,
    (noun) => suits(noun, caseId) && (level === 1 || isCountable(noun)),
    partFor,
  );
}

/** A case that suits the noun, with three variants where possible. Anything can be talked about. */
const naturalCase = (noun) => ({
  case: ['allative', 'superessive', 'inessive'].find((id) => suits(noun, id)) ?? 'delative',
});

/** One thing owned, then several, then one with a case on top. */
export function possessiveCells(level) {
  if (level === 2) return owned(level, isOwnedInNumbers, plural);
  return owned(level, isOwned, level === 1 ? singular : naturalCase);
}

/** Several things owned: by one person, then by any, then with a case on top. */
export function severalOwnedCells(level) {
  const partFor = (noun) => ({ ...plural(), ...(level === 3 && naturalCase(noun)) });
  const cells = owned(level, isOwnedInNumbers, partFor);
  if (level > 1) return cells;
  return cells.map(({ noun, cell }, at) => ({ noun, cell: { ...cell, owner: OWNERS[at % 3] } }));
}

// The other classes change the stem, though not in every cell: szavak, but szót.
const KEEP_THEIR_STEM = ['regular', 'lowering'];

/** The forms in which one class of stem shows: plurals and accusatives, and then owners too. */
export function stemClassCells(stemClass, level) {
  const isOfClass = (noun) => noun.stemClass === stemClass;
  const ownedOfClass = spread(level, (noun) => isOfClass(noun) && isOwned(noun));
  const owners = { 1: [], 2: ['1sg', '3sg'], 3: OWNERS }[level];
  return [
    ...unowned(level, (noun) => isOfClass(noun) && isCountable(noun), plural),
    ...unowned(level, isOfClass, () => ({ case: 'accusative' })),
    ...ownedOfClass.flatMap((noun) => owners.map((owner) => ({ noun, cell: nounCell({ owner }) }))),
  ].filter(
    ({ noun, cell }) =>
      KEEP_THEIR_STEM.includes(stemClass) || !nounForms(noun, cell)[0].startsWith(noun.lemma),
  );
}

/** The plural, then the accusative, then a possessed form. */
export function declensionCells(level) {
  if (level === 3) return owned(level, (noun) => isOwned(noun) && isIrregular(noun), singular);
  if (level === 2) return unowned(level, isIrregular, () => ({ case: 'accusative' }));
  // The animals bring in regular and lengthening stems for contrast.
  const test = (noun) => isCountable(noun) && (isIrregular(noun) || has(noun, 'animal'));
  return unowned(level, test, plural);
}

const isException = (noun) => noun.harmony !== harmonyOf(noun.lemma.toLowerCase());

const hasMixedVowels = (noun) =>
  new Set(vowelsOf(noun.lemma.toLowerCase()).map((vowel) => harmonyOf(vowel) === 'back')).size > 1;

const mayLoseRounding = (noun) =>
  noun.harmony === 'rounded' && isCountable(noun) && suits(noun, 'allative');

/** Vowels of one kind, then mixed vowels, then exceptions and plurals such as hölgyekhez. */
export function harmonyCells(level) {
  if (level < 3) {
    const test = (noun) => !isException(noun) && hasMixedVowels(noun) === (level === 2);
    return unowned(level, test, naturalCase);
  }
  return [
    ...unowned(level, isException, naturalCase),
    ...unowned(level, mayLoseRounding, () => ({ case: 'allative', number: 'pl' })),
  ];
}
