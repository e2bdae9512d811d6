// The endings that touch the stem, and so vary from word to word. Every cell is built on these.
// Each is written as its stem and its ending: ~ is the dictionary form (! if it must not
// lengthen), = the bound stem, and any other stem is spelt out before a +. A sign in front gives one of LABELS: "=e|?~je", "ap+ja".

import { formFrom, TOLERATED } from '../form.js';
import { endsInVowel, harmonise, harmonyOf } from '../sounds.js';
import { fromEach } from './endings.js';
import { fullStemOf, harmoniesOf, lowersAsNoun } from './nominal.js';
import { harmonyAfter } from './stems.js';

const LABELS = { '?': TOLERATED, '*': 'as a noun' };

const LINK = ['o', 'e', 'ö'];
const LOW_LINK = ['a', 'e'];

// asztalt, lányt, pénzt, but kulcsot, kalapot
const TAKES_BARE_T = /(?:[lnr]|[aáeéiíoóöőuúüű](?:j|ly|ny|ss?z?|zs|z)|n[sz])$/;
// After hissing and soft sounds, and after the endings that make nouns: háza, ágya, jósága, élete.
const TAKES_NO_J = /(?:[cszjyhvm]|s[áé]g|..[ae]t|ék|e[lrnk])$/;
const LACKING = /t[ae]?l[ae]n$/;

const linkOf = ({ lowering }, harmony) => harmonise(lowering ? LOW_LINK : LINK, harmony);

const lowLink = (harmony) => harmonise(LOW_LINK, harmony);

/** A consonant ending with the link that the word needs before it: -k, -ok, -ak. */
export function linked(nominal, harmony, ending) {
  if (nominal.stem) return `=${linkOf(nominal, harmony)}${ending}`;
  return endsInVowel(nominal.sound) ? `~${ending}` : `~${linkOf(nominal, harmony)}${ending}`;
}

const hasPlainVowelEnd = ({ sound, stem }) => !stem && endsInVowel(sound);

const isAdjective = ({ partOfSpeech }) => partOfSpeech === 'adjective';

/** An adjective used as a noun may link as nouns do, and the other way round: pirosak, pirosok. */
const eitherLink = (nominal, harmony, ending) =>
  `${linked(nominal, harmony, ending)}|?${linked({ ...nominal, lowering: !nominal.lowering }, harmony, ending)}`;

const RULES = {
  plural(nominal, harmony) {
    if (!hasPlainVowelEnd(nominal)) {
      if (!isAdjective(nominal) || nominal.stem) return linked(nominal, harmony, 'k');
      const either = eitherLink(nominal, harmony, 'k');
      return nominal.lowering && !lowersAsNoun(nominal) ? either.replace('?', '*') : either;
    }
    // Adjectives link even after a vowel: régiek. One in -ó may: olcsók, olcsóak.
    if (nominal.lowering) {
      const isNounToo = nominal.source === 'listed' && !nominal.sound.endsWith('i');
      return `~${lowLink(harmony)}k|${isNounToo ? '*' : '?'}~k`;
    }
    return isAdjective(nominal) && /[óő]$/.test(nominal.sound) ? `~k|~${lowLink(harmony)}k` : '~k';
  },
  accusative(nominal, harmony) {
    const isLax = isAdjective(nominal) && !nominal.stem;
    if (hasPlainVowelEnd(nominal))
      return isLax && nominal.lowering ? `~t|?~${lowLink(harmony)}t` : '~t';
    if (nominal.stem || !TAKES_BARE_T.test(nominal.sound)) {
      return (isLax ? eitherLink : linked)(nominal, harmony, 't');
    }
    const lowered = `~${lowLink(harmony)}t`;
    if (!isLax) return nominal.lowering ? lowered : '~t';
    return nominal.lowering
      ? `${lowered}|${nominal.sound.endsWith('s') ? '*' : '?'}~t`
      : `~t|?${lowered}`;
  },
  superessive({ sound, stem, stemClass }, harmony) {
    const ending = `${harmonise(LINK, harmony)}n`;
    if (endsInVowel(sound)) return stemClass === 'v-stem' ? `=${ending}` : '~n';
    return stem && stemClass === 'dropping' ? `=${ending}|?~${ending}` : `~${ending}`;
  },
  // What is owned is a noun, so an adjective does not lower here: pirosom.
  my(nominal, harmony) {
    const stopsLowering = isAdjective(nominal) && !nominal.stem && !lowersAsNoun(nominal);
    return linked(stopsLowering ? { ...nominal, lowering: false } : nominal, harmony, 'm');
  },
  his(nominal, harmony) {
    const { sound, stem } = nominal;
    const vowel = lowLink(harmony);
    if (stem) return `=${vowel}`;
    if (endsInVowel(sound)) return `~j${vowel}`;
    if (TAKES_NO_J.test(sound)) return `~${vowel}`;
    // A participle that has become a noun often has no j: küldöttei.
    return isAdjective(nominal) ? `~j${vowel}|?~${vowel}` : `~j${vowel}`;
  },
  // -i follows a final vowel other than i (almái, ajtói), or else "his" (házai, kocsijai).
  hisMany(nominal, harmony) {
    if (hasPlainVowelEnd(nominal) && !/[ií]$/.test(nominal.sound)) return '~i';
    const afterHis = writtenPart(nominal, 'his', harmony).replace(/\||$/g, 'i$&');
    return hasPlainVowelEnd(nominal) ? `${afterHis}|?~i` : afterHis;
  },
  myMany: (nominal, harmony) => writtenPart(nominal, 'hisMany', harmony),
  distributive: (nominal, harmony) => linked(nominal, harmony, 'nként'),
  sociative(nominal, harmony) {
    const [usual, spoken] = harmony === 'back' ? ['stul', 'stól'] : ['stül', 'stől'];
    return `${linked(nominal, harmony, usual)}|${linked(nominal, harmony, spoken)}`;
  },
  // Only a few words have it: naponta.
  recurring: () => '',
  comparative(nominal, harmony) {
    // korábbi has its -bb already.
    if (nominal.sound.endsWith('bbi')) return '';
    return hasPlainVowelEnd(nominal) ? '~bb' : `${nominal.stem ? '=' : '~'}${lowLink(harmony)}bb`;
  },
  adverb({ sound, stem }, harmony) {
    const usual = `${stem ? '=' : '~'}${lowLink(harmony)}n`;
    if (LACKING.test(sound)) return `~${harmonise(['ul', 'ül'], harmony)}|?${usual}`;
    // Few adjectives in -i have an adverb in use, and the corrections name those: jogilag.
    if (sound.endsWith('i')) return `?~l${lowLink(harmony)}g|?${usual}`;
    if (/[óőúű]$/.test(sound)) return `${usual}|?~n|?~l${lowLink(harmony)}g`;
    return endsInVowel(sound) ? '~n' : usual;
  },
};

export const isPrincipalPart = (name) => name in RULES;

const parsed = new Map();

/** "=e|?ap+ja" as [{ stem, ending, label }]. Words share these, so each is read once. */
export function variantsIn(written) {
  let variants = parsed.get(written);
  if (!variants) {
    variants = (written === '' ? [] : written.split('|')).map((variant) => {
      const [, mark, shared, own, ending] = /^([?*]?)(?:([~=!])|(.*)\+)(.*)$/.exec(variant);
      return { stem: shared ?? own, ending, label: LABELS[mark] ?? null };
    });
    parsed.set(written, variants);
  }
  return variants;
}

function stemForm(nominal, harmony, stem, ending) {
  if (stem === '!') return formFrom(nominal.lemma, harmony, null);
  if (stem === '~' || nominal.hyphen) {
    const isLowered = nominal.stemClass === 'lowering' && /^[ae][kmt]/.test(ending);
    const rule = isLowered || nominal.stemClass === 'lengthening' ? nominal.stemClass : null;
    return formFrom(fullStemOf(nominal), harmony, rule);
  }
  if (stem === '=') return formFrom(nominal.stem, harmony, nominal.stemClass);
  // The stem's own last vowel may end the rounding or bring it: öcsémhez, többhöz.
  const own = harmony === 'rounded' || harmonyOf(stem) === 'rounded' ? harmonyOf(stem) : harmony;
  return formFrom(nominal.lead + stem, own, 'irregular');
}

/** The form of one written variant, its ending given this role and meaning. */
export function formOfVariant(nominal, harmony, { stem, ending, label }, role, meaning) {
  const form = stemForm(nominal, harmony, stem, ending);
  if (ending !== '') form.after = [{ text: ending, role, meaning }];
  form.harmony = harmonyAfter(form.harmony, ending);
  form.label = label;
  return form;
}

export const writtenPart = (nominal, name, harmony) =>
  nominal.facts[name] ?? RULES[name](nominal, harmony);

/** The forms of a principal part, or of any case that the word's facts spell out. */
export function principalPart(nominal, name, role, meaning) {
  const isStored = nominal.facts[name] !== undefined;
  return fromEach(isStored ? [nominal.harmony] : harmoniesOf(nominal), (harmony) =>
    variantsIn(writtenPart(nominal, name, harmony)).map((variant) =>
      formOfVariant(nominal, harmony, variant, role, meaning),
    ),
  );
}
