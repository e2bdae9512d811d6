import { endsInVowel, harmonyOf } from '../sounds.js';
import { isSpeltOut, soundOf } from './spoken.js';
import { BOUND_STEMS, classOfStem, lengthen } from './stems.js';

// jutalom, védelem
const DROPS_AND_LOWERS = /..(?:alom|elem)$/;
// Adjectives link with a or e, except those in -tlan and those in a vowel other than i, ú and ű.
const ADJECTIVE_THAT_DOES_NOT_LOWER = /(?:t[ae]?l[ae]n|[aáeéíoóöőuü])$/;
// Participles, comparatives and those in -i, -ú or -ű: vádlottak, sérültek, jobbak, helyiek.
const LOWERS_AS_NOUN = /(?:[dlnrt]t|bb|[iúű])$/;

function boundStemOf(lemma, { stem, stemClass }, partOfSpeech) {
  if (stem) return stem;
  if (stemClass) return BOUND_STEMS[stemClass]?.(lemma) ?? null;
  return partOfSpeech === 'noun' && DROPS_AND_LOWERS.test(lemma)
    ? BOUND_STEMS.dropping(lemma)
    : null;
}

function lowersByRule(sound, partOfSpeech, change) {
  if (change && change !== 'dropping') return true;
  if (partOfSpeech === 'adjective') return !ADJECTIVE_THAT_DOES_NOT_LOWER.test(sound);
  return change !== null && DROPS_AND_LOWERS.test(sound);
}

function plainClass(lemma, sound, lowering) {
  if (!endsInVowel(sound)) return lowering ? 'lowering' : 'regular';
  return lengthen(lemma) === lemma ? 'regular' : 'lengthening';
}

/** szél of szél#edge: the tag tells homonyms apart. */
export const withoutTag = (id) => (id.includes('#') ? id.slice(0, id.indexOf('#')) : id);

/**
 * A nominal is any word that takes cases. Its facts are what the rules cannot predict, and
 * docs/nouns.md lists them. `source` is 'listed', 'derived', 'compound' or 'rule'. `members` are
 * the parts of a derived word or compound, and `lead` is what stands before a compound's last word.
 */
export function nominalFrom(id, facts = {}, source = 'listed', members = null) {
  const lemma = withoutTag(id);
  const partOfSpeech = facts.partOfSpeech ?? 'noun';
  const sound = facts.sound ?? soundOf(lemma);
  const hyphen = facts.hyphen ?? isSpeltOut(lemma);
  const stem = boundStemOf(lemma, facts, partOfSpeech);
  const change = stem && classOfStem(hyphen ? sound : lemma, stem);
  const lowering = facts.lowering ?? lowersByRule(sound, partOfSpeech, change);
  return {
    id,
    lemma,
    partOfSpeech,
    source,
    members,
    lead: '',
    // A word made from a dated form of a verb has that form's label.
    label: null,
    facts,
    sound,
    hyphen,
    harmony: facts.harmony ?? harmonyOf(sound),
    vacillates: facts.vacillates ?? false,
    lowering,
    stem,
    stemClass: change ?? plainClass(hyphen ? sound : lemma, sound, lowering),
  };
}

/** A nominal with something in front. It inflects as it did alone: szabad + idő, szabadideje. */
export const withLead = (lead, head, source, members) => ({
  ...head,
  id: lead + head.lemma,
  lemma: lead + head.lemma,
  source,
  members,
  lead: lead + head.lead,
  stem: head.stem && lead + head.stem,
});

/** Whether an adjective that links with a or e still does when it is used as a noun. */
export const lowersAsNoun = ({ lemma }) => LOWERS_AS_NOUN.test(lemma);

/** A word used in another class. An adjective that becomes a noun links as nouns do. */
export function asPartOfSpeech(nominal, partOfSpeech) {
  const facts = { ...nominal.facts, partOfSpeech, comparative: '', adverb: '' };
  if (partOfSpeech !== 'noun' || !nominal.lowering || lowersAsNoun(nominal)) {
    return { ...nominal, partOfSpeech, facts };
  }
  const stemClass = nominal.stem ? nominal.stemClass : 'regular';
  return { ...nominal, partOfSpeech, facts, lowering: nominal.stem !== null, stemClass };
}

/** A vacillating word takes either set of endings, the usual one first: fotelben, fotelban. */
export function harmoniesOf({ harmony, vacillates }) {
  if (!vacillates) return [harmony];
  return [harmony, harmony === 'back' ? 'front' : 'back'];
}

/** The dictionary form as it is written before an ending: almá-, EU-. */
export const fullStemOf = ({ lemma, hyphen }) => (hyphen ? `${lemma}-` : lengthen(lemma));
