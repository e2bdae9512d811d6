// The suffixes that make new words of nouns and adjectives. Each says, in the notation of
// principalParts.js, how it joins a word. `begins` has the ways in which its text starts.

import { endsInVowel, harmonise } from '../sounds.js';
import { fromEach } from './endings.js';
import { harmoniesOf } from './nominal.js';
import { formOfVariant, linked, variantsIn, writtenPart } from './principalParts.js';

const NOUNS = ['noun', 'name', 'abbreviation'];
const NOMINALS = [...NOUNS, 'adjective'];
const QUANTITIES = ['numeral', 'pronoun'];

/** The word as it is, with no final vowel lengthened: iskolai, hibamentes. */
const plainly = (ending) => (nominal) =>
  /[ae]$/.test(nominal.lemma) && !nominal.hyphen ? `!${ending}` : `~${ending}`;

const choosing = (variants) => (nominal, harmony) => plainly(harmonise(variants, harmony))(nominal);

function belonging(nominal) {
  // A name in -i needs no second one, and társadalom gives társadalmi.
  if (nominal.lemma.endsWith('i')) return '';
  return nominal.stemClass === 'dropping' ? '=i|~i' : plainly('i')(nominal);
}

/** It takes the stem of "his", mostly without its j: erejű, formájú, alakú. */
function withQuality(nominal, harmony) {
  const ending = harmonise(['ú', 'ű'], harmony);
  const likeHis = writtenPart(nominal, 'his', harmony).replace(/\?|[ae](?=\||$)/g, (sign) =>
    sign === '?' ? '' : ending,
  );
  return endsInVowel(nominal.sound) ? likeHis : `${nominal.stem ? '=' : '~'}${ending}|${likeHis}`;
}

function lacking(nominal, harmony) {
  const short = harmonise(['tlan', 'tlen'], harmony);
  if (endsInVowel(nominal.sound)) return `~${short}`;
  return `~${harmonise(['talan', 'telen'], harmony)}`;
}

const having = (nominal, harmony) => linked(nominal, harmony, 's');
const little = (nominal, harmony) => linked(nominal, harmony, harmonise(['cska', 'cske'], harmony));

// [begins, the words that take it, what it makes, how it joins, meaning]
const TABLE = [
  ['i', [...NOUNS, 'adverb', 'postposition'], 'adjective', belonging, 'of, from, to do with'],
  ['s as es os ös', NOMINALS, 'adjective', having, 'with, having'],
  ['ú ű jú jű', NOUNS, 'adjective', withQuality, 'with such a'],
  ['tlan tlen talan telen', ['noun'], 'adjective', lacking, 'without, -less'],
  ['ság ség', NOMINALS, 'noun', choosing(['ság', 'ség']), 'the state of, -ness, -hood'],
  ['beli', NOMINALS, 'adjective', plainly('beli'), 'in, from'],
  ['nyi', ['noun'], 'adjective', () => '~nyi', 'as much as a, -ful'],
  ['né', ['noun', 'name'], 'noun', () => '~né', 'wife of, Mrs'],
  ['csk acsk ecsk ocsk öcsk', ['noun', 'adjective'], 'noun', little, 'little'],
  ['szerű', NOMINALS, 'adjective', plainly('szerű'), '-like'],
  ['féle félé', [...NOMINALS, ...QUANTITIES], 'adjective', plainly('féle'), 'kind of'],
  ['mentes', NOUNS, 'adjective', plainly('mentes'), 'free of'],
  [
    'nkénti ankénti enkénti onkénti önkénti',
    ['noun'],
    'adjective',
    (nominal, harmony) => linked(nominal, harmony, 'nkénti'),
    'per',
  ],
  ['kénti', NOMINALS, 'adjective', plainly('kénti'), 'as, in the role of'],
  ['kori', ['noun'], 'adjective', plainly('kori'), 'of the time of'],
  ['szerte', NOUNS, 'adverb', plainly('szerte'), 'all over'],
  ['szor szer ször', QUANTITIES, 'adverb', choosing(['szor', 'szer', 'ször']), 'times'],
];

export const DERIVATIONS = TABLE.map(([begins, takers, partOfSpeech, join, meaning]) => ({
  begins: begins.split(' '),
  takers,
  partOfSpeech,
  join,
  meaning,
}));

/** The forms of the new word that a suffix makes of a nominal. */
export const derivedForms = (nominal, { join, meaning }) =>
  fromEach(harmoniesOf(nominal), (harmony) =>
    variantsIn(join(nominal, harmony)).map((variant) =>
      formOfVariant(nominal, harmony, variant, 'derivation', meaning),
    ),
  );
