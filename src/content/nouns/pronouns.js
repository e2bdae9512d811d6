// Pronouns and postpositions. In the tables a hyphen comes before the person's ending, a | parts
// variants and a ? marks a tolerated one.

import { each } from './words.js';

export const PERSONAL_PRONOUNS = ['én', 'te', 'ő', 'mi#we', 'ti', 'ők'];

export const PERSONAL_OBJECTS = [
  'engem|?engem-et',
  'téged|?téged-et',
  'ő-t',
  'mink-et|bennünk-et',
  'titek-et|bennetek-et',
  'ők-et',
];

// The case is the stem here, and the person is the ending.
export const PERSONAL_CASES = {
  dative:
    'nek-em|?nék-em nek-ed|?nék-ed nek-i|?nék-i nek-ünk|?nék-ünk nek-tek|?nék-tek nek-ik|?nék-ik',
  instrumental: 'vel-em|?vél-em vel-ed|?vél-ed vel-e|?vél-e vel-ünk vel-etek vel-ük',
  causal: 'ért-em|?érett-em ért-ed|?érett-ed ért-e|?érett-e ért-ünk ért-etek ért-ük',
  inessive: 'benn-em benn-ed benn-e benn-ünk benn-etek benn-ük',
  illative: 'belé-m|?bele-m belé-d|?bele-d bele|belé|belé-je belé-nk belé-tek belé-jük',
  elative: 'belől-em belől-ed belől-e belől-ünk belől-etek belől-ük',
  superessive: 'rajt-am rajt-ad rajt-a rajt-unk rajt-atok rajt-uk',
  sublative: 'rá-m|?reá-m rá-d|?reá-d rá|?rá-ja|?reá rá-nk|?reá-nk rá-tok|?reá-tok rá-juk|?reá-juk',
  delative: 'ról-am ról-ad ról-a ról-unk ról-atok ról-uk',
  adessive: 'nál-am nál-ad nál-a nál-unk nál-atok nál-uk',
  allative: 'hozzá-m hozzá-d hozzá|?hozzá-ja hozzá-nk hozzá-tok hozzá-juk',
  ablative: 'től-em től-ed től-e től-ünk től-etek től-ük',
};

/** Postpositions of place come in threes: where to, where, and where from. */
export const POSTPOSITION_SETS = [
  ['alá', 'alatt', 'alól'],
  ['elé', 'előtt', 'elől'],
  ['fölé', 'fölött', 'fölül'],
  ['közé', 'között', 'közül'],
  ['mellé', 'mellett', 'mellől'],
  ['mögé', 'mögött', 'mögül'],
  ['köré', 'körül', null],
  ['felé', null, 'felől'],
];

/** The others that take a person by rule: utánam, szerinted. */
export const OTHER_POSTPOSITIONS =
  'által ellen felett helyett iránt kívül közt körött miatt nélkül szerint után'.split(' ');

/** az and ez lose their z before a consonant and join the postposition: amögött, efölé. */
export const POINTING_ADVERBS = each(
  [...POSTPOSITION_SETS.flat(), 'felett', 'közt']
    .filter((word) => /^[fkm]/.test(word ?? ''))
    .flatMap((word) => [`a${word}`, `e${word}`])
    .join(' '),
  {},
);

/** These take the person on another stem, or inside them. */
export const IRREGULAR_POSTPOSITIONS = {
  körül:
    'körülött-em|?körül-em körülött-ed|?körül-ed körülött-e körülött-ünk körülött-etek körülött-ük',
  számára: 'szám-omra szám-odra szám-ára szám-unkra szám-otokra szám-ukra',
  részére: 'rész-emre rész-edre rész-ére rész-ünkre rész-etekre rész-ükre',
};

const thisOrThat = (start, vowel) => ({
  harmony: vowel === 'a' ? 'back' : 'front',
  demonstrative: true,
  unowned: true,
  instrumental: `~z${vowel}l|${start}${vowel}v+v${vowel}l`,
  terminative: `${start}${vowel}dd+ig`,
});

const self = (start) => ({
  harmony: 'back',
  plural: '',
  my: `${start}mag+am`,
  his: `${start}mag+a`,
  hisMany: '',
});

// Several things: enyéim.
const owning = (plural) => ({ harmony: 'front', unowned: true, plural });

const ONE_OF = {
  harmony: 'front',
  my: '~em|?~őm',
  his: '~e|?~ője',
  hisMany: '',
  '2pl': '~őtök|~etek',
  '3pl': '~ük|~őjük',
};

const HOW_MANY = { lowering: true, plural: '?~ak', accusative: '~at|?~t', adverb: '~an' };

export const DECLINED_PRONOUNS = {
  ...Object.fromEntries(
    ['', 'ugyan', 'mind'].flatMap((start) => [
      [`${start}ez`, thisOrThat(start, 'e')],
      [`${start}az`, thisOrThat(start, 'a')],
    ]),
  ),
  emez: thisOrThat('em', 'e'),
  amaz: thisOrThat('am', 'a'),
  ...Object.fromEntries(['', 'ön', 'jó', 'egy'].map((start) => [`${start}maga`, self(start)])),
  enyém: owning('enyé+im|~ek'),
  tied: owning('tie+id'),
  tiéd: owning('tié+id'),
  övé: owning('~i'),
  miénk: owning('mie+ink|mié+ink'),
  mienk: owning('mie+ink'),
  tiétek: owning('tie+itek|tié+itek'),
  tietek: owning('tie+itek'),
  övék: owning('övé+ik'),
  ...each('ki aki bármi semmi senki valaki valami', { harmony: 'front', his: '~je' }),
  mi: { his: '~je', terminative: 'medd+ig|?~ig' },
  // People say ameddig, which is a word of its own.
  ami: { harmony: 'front', his: '~je', terminative: '?~ig' },
  bárminemű: { lowering: true, plural: '~ek' },
  ...each(
    `ilyen milyen olyan akármilyen amilyen amolyan bármilyen emilyen éppilyen éppolyan másmilyen
    semmilyen ugyanilyen ugyanolyan valamilyen`,
    // olyat or olyant, olyanja
    (word) => {
      const [stem, vowel] = [word.slice(0, -2), word[word.length - 2]];
      return { accusative: `${stem}+${vowel}t|~t`, his: `~j${vowel}` };
    },
  ),
  ...each('mely amely akármely bármely némely valamely', { accusative: '~et|?~t' }),
  ...each('hány ahány akárhány mindahány sehány valahány', HOW_MANY),
  néhány: { ...HOW_MANY, '1pl': '~unk', '3pl': '~uk' },
  ...each('annyi ugyanannyi', { plural: '?~k', adverb: '~an' }),
  ...each('ennyi mennyi akármennyi amennyi bármennyi semennyi ugyanennyi valamennyi', {
    plural: '?~k',
    adverb: '~en',
  }),
  másik: { lowering: true, his: '~a|?~ja' },
  hányadik: { lowering: true },
  hányadika: { singularOnly: true },
  ön: { unowned: true },
  egymás: { singularOnly: true },
  más: { his: '~a' },
  minden: { his: '~e' },
  mindenki: { harmony: 'front', plural: '?~k' },
  ...each(
    `mind csupa eme ama ezen azon amin e oly ily éppoly egyazon ugyanezen ugyanazon megannyi
    mindkét némi nuku`,
    { onlyCases: ['nominative'] },
  ),
  ...each('melyik amelyik', ONE_OF),
  ...each('egyik mindegyik bármelyik akármelyik némelyik semelyik valamelyik', {
    ...ONE_OF,
    plural: '?~ek',
  }),
  ...each(
    `mindannyiunk mindannyiuk mindannyiótok mindnyájunk mindnyájuk mindnyájatok valamennyiünk
    valamennyiük`,
    { lowering: true, singularOnly: true },
  ),
};
