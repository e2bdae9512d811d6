// The irregular verbs. `irregularStems` replace the regular ones, tense by tense (beforeN serves the
// conditional and the infinitives, beforeVowel the participles),
// and `forms` override single cells. A form is written in its
// parts: stem-ending, stem-mark-ending or stem-link-mark-ending. "…" keeps the regular forms.

/** "a, b | c" for two persons → { 'tense object 1sg': ['a', 'b'], 'tense object 2sg': ['c'] } */
function column(name, forms) {
  const persons = ['1sg', '2sg', '3sg', '1pl', '2pl', '3pl'];
  const cells = forms.split(' | ').map((cell, at) => [`${name} ${persons[at]}`, cell.split(', ')]);
  return Object.fromEntries(cells);
}

const WILL_BE = column(
  'future indefinite',
  'lesz-ek | lesz-el | lesz | lesz-ünk | lesz-tek | lesz-nek',
);
const BE = {
  'imperative indefinite 2sg': ['le-gy-él', 'lé-gy-'],
  presentParticiple: ['lév-ő', '…'],
  futureParticiple: ['le-endő'],
  adverbialParticiple: ['lé-vén', 'lé-ve (tolerated)'],
};

/** tesz, vesz, visz and lesz: te-tt, ten-ni, te-gy-en, te-het, tev-ő. */
const szVerb = (root, forms, transitivity = 'normal') => ({
  irregularStems: {
    past: `${root}-tt`,
    beforeN: `${root}n`,
    imperative: `${root}-gy`,
    beforeVowel: `${root}v`,
  },
  potentialStems: [root],
  forms,
  transitivity,
});

export default {
  van: {
    irregularStems: { past: 'vol-t', beforeN: 'len', imperative: 'le-gy', beforeVowel: 'lev' },
    potentialStems: ['le'],
    transitivity: 'none',
    note: '*van* and *vannak* are left out before a noun or an adjective: *Péter tanár*. Their negatives are *nincs* and *nincsenek*.',
    forms: {
      ...column('present indefinite', 'vagy-ok | vagy | van | vagy-unk | vagy-tok | van-nak'),
      ...column(
        'conditional indefinite',
        '…, vol-né-k | …, vol-ná-l | …, vol-na- | …, vol-ná-nk | …, vol-ná-tok | …, vol-ná-nak',
      ),
      ...column(
        'pastConditional indefinite',
        'le-tt-em | le-tt-él | le-tt- | le-tt-ünk | le-tt-etek | le-tt-ek',
      ),
      ...WILL_BE,
      ...BE,
      presentParticiple: [...BE.presentParticiple, 'val-ó (tolerated)'],
    },
  },
  lesz: szVerb('le', { ...WILL_BE, ...BE }, 'none'),
  megy: {
    irregularStems: { past: 'men-t', beforeN: 'men', imperative: 'men-j', beforeVowel: 'men' },
    potentialStems: ['me'],
    transitivity: 'none',
    forms: {
      'present indefinite 2sg': ['mé-sz', 'mégy (literary)'],
      'present indefinite 2pl': ['men-tek'],
      'present indefinite 3pl': ['men-nek'],
    },
  },
  jön: {
    irregularStems: { past: 'jö-tt', beforeN: 'jön', imperative: 'jöj-j', beforeVowel: 'jöv' },
    potentialStems: ['jö'],
    transitivity: 'none',
    forms: {
      ...column('present indefinite', 'jöv-ök | jö-ssz | … | jöv-ünk | jöt-tök | …'),
      'imperative indefinite 2sg': ['gyere', '…'],
      'imperative indefinite 1pl': ['…', 'gyer-ünk (tolerated)'],
      'imperative indefinite 2pl': ['gyer-tek', '…'],
      adverbialParticiple: ['jő-ve', 'jö-vén (tolerated)'],
    },
  },
  eszik: szVerb('e', {
    'past indefinite 3sg': ['ev-e-tt-'],
    'imperative indefinite 2sg': ['e-gy-él'],
    'imperative definite 2sg': ['e-dd', 'e-gy-ed (long)'],
    pastParticiple: ['ev-e-tt-'],
    adverbialParticiple: ['é-ve', 'ev-ve (tolerated)', 'e-vén (tolerated)'],
  }),
  iszik: {
    ...szVerb('i', {
      'past indefinite 3sg': ['iv-o-tt-'],
      'imperative indefinite 2sg': ['i-gy-ál'],
      'imperative definite 2sg': ['i-dd', 'i-gy-ad (long)'],
      pastParticiple: ['iv-o-tt-'],
      adverbialParticiple: ['í-va', 'iv-va (tolerated)', 'i-ván (tolerated)'],
    }),
    harmony: 'back',
  },
  tesz: szVerb('te', {
    'imperative indefinite 2sg': ['te-gy-él', 'té-gy- (literary)'],
    'imperative definite 2sg': ['te-dd', 'te-gy-ed (long)'],
    futureParticiple: ['te-endő'],
    adverbialParticiple: ['té-ve', 'té-vén (tolerated)'],
  }),
  vesz: szVerb('ve', {
    'imperative indefinite 2sg': ['ve-gy-él', 'vé-gy- (literary)'],
    'imperative definite 2sg': ['ve-dd', 've-gy-ed (long)'],
    futureParticiple: ['ve-endő'],
    adverbialParticiple: ['vé-ve', 'vé-vén (tolerated)'],
  }),
  visz: szVerb('vi', {
    'imperative indefinite 2sg': ['vi-gy-él'],
    'imperative definite 2sg': ['vi-dd', 'vi-gy-ed (long)'],
    futureParticiple: ['vi-endő'],
    adverbialParticiple: ['ví-ve', 'vi-ve (tolerated)', 'vi-vén (tolerated)'],
  }),
  hisz: {
    ...szVerb('hi', {
      'imperative definite 2sg': ['hi-dd', 'hi-ggy-ed (long)'],
      presentParticiple: ['hív-ő', '… (tolerated)'],
      futureParticiple: ['hi-endő'],
      adverbialParticiple: ['hí-ve', 'hi-ve (tolerated)', 'hi-vén (tolerated)'],
    }),
    irregularStems: { past: 'hi-tt', beforeN: 'hin', imperative: 'hi-ggy', beforeVowel: 'hiv' },
  },
};
