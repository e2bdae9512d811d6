import { endsInVowel, harmonise } from '../sounds.js';
import { harmonyOfWord, lengthen, withoutLink } from './stems.js';

const ONE_THING = {
  '1sg': ['m'],
  '2sg': ['d'],
  '1pl': ['nk'],
  '2pl': ['tok', 'tek', 'tök'],
};
const OUR_AFTER_CONSONANT = ['unk', 'ünk'];
const THEIR = ['uk', 'ük'];

// These follow the -i that marks several things: háza-i-m.
const MANY_THINGS = {
  '1sg': ['m'],
  '2sg': ['d'],
  '3sg': [''],
  '1pl': ['nk'],
  '2pl': ['tok', 'tek'],
  '3pl': ['k'],
};

const withoutLastLetter = (form) => form.slice(0, -1);

const isThirdPerson = (owner) => owner === '3sg' || owner === '3pl';

const add = (noun, stem, endings) => stem + harmonise(endings, harmonyOfWord(noun, stem));

/** "My" and "your" have the stem and the link of the plural: kezek, kezem, kezetek. */
const myStems = (noun) => (noun.my ?? noun.plural).map(withoutLastLetter);

/** -unk takes the place of a link: kezem but kezünk. */
function ours(noun, stem) {
  const bare = withoutLink(stem);
  const endings = bare === stem ? ONE_THING['1pl'] : OUR_AFTER_CONSONANT;
  return bare + harmonise(endings, harmonyOfWord(noun, stem));
}

/** "Their" keeps whatever "his" does: házuk, kalapjuk, ajtajuk. */
const theirs = (noun, his) => withoutLastLetter(his) + harmonise(THEIR, harmonyOfWord(noun, his));

function oneThing(noun, owner) {
  if (owner === '3sg') return noun.possessive;
  if (owner === '3pl') return noun.possessive.map((his) => theirs(noun, his));
  return myStems(noun).map((stem) =>
    owner === '1pl' ? ours(noun, stem) : add(noun, stem, ONE_THING[owner]),
  );
}

/** -i follows a final vowel other than i (almái, ajtói), or else "his" (házai, kocsijai). */
function hisMany(noun) {
  const { lemma, stemClass, possessive } = noun;
  if (noun.hisMany) return noun.hisMany;
  if (possessive.length === 0) return [];
  const followsVowel = endsInVowel(lemma) && !lemma.endsWith('i') && stemClass !== 'v-stem';
  return followsVowel ? [`${lengthen(lemma)}i`] : possessive.map((his) => `${his}i`);
}

function manyThings(noun, owner) {
  const stems =
    noun.myMany && !isThirdPerson(owner) ? noun.myMany.map(withoutLastLetter) : hisMany(noun);
  return stems.map((stem) => add(noun, stem, MANY_THINGS[owner]));
}

/** The possessed forms before any case ending, the one to learn first. */
export const possessedForms = (noun, number, owner) =>
  number === 'pl' ? manyThings(noun, owner) : oneThing(noun, owner);
