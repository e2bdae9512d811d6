// Verbs that lack some tenses or persons, or need a word on their use: [facts, lemmas].
// A note is marked text.

const THIRD = ['3sg', '3pl'];

const OF_EVENTS = {
  persons: THIRD,
  note: 'Its subject is an event or a thing, so this verb is used in the third person alone.',
};

const absent = (lemma, note) => [
  {
    tenses: ['present'],
    persons: THIRD,
    transitivity: 'none',
    forms: {
      'present indefinite 3sg': [lemma, `${lemma}-en`],
      'present indefinite 3pl': [`${lemma}-enek`],
    },
    note,
  },
  lemma,
];

const variantOf = (lemma, usual) => [
  { note: `The usual dictionary form is *${usual}*, whose present tense is the one to learn.` },
  lemma,
];

export default [
  variantOf('esküdik', 'esküszik'),
  variantOf('haragudik', 'haragszik'),
  variantOf('nyugodik', 'nyugszik'),
  absent(
    'nincs',
    '*nincs* stands for *nem* + *van*, in the third person of the present only. Elsewhere use *nem* with a form of *van*: *nem vagyok*, *nem volt*.',
  ),
  absent(
    'sincs',
    '*sincs* stands for *sem* + *van*, in the third person of the present only. Elsewhere use *sem* with a form of *van*: *én sem vagyok*, *sem volt*.',
  ),
  [
    {
      tenses: ['present', 'past', 'conditional', 'pastConditional', 'future', 'imperative'],
      persons: ['3sg'],
      transitivity: 'none',
      past: 'mixed',
      forms: {
        'past indefinite 3sg': ['szabad-o-tt-'],
        'future indefinite 3sg': ['szabad lesz'],
      },
      note: '*szabad* ("it is allowed") has only a third person singular. The person goes on the infinitive: *szabad bemennem*.',
    },
    'szabad',
  ],
  [
    {
      forms: { 'conditional indefinite 3sg': ['…', 'ké-ne- (informal)'] },
      linking: 'always',
      transitivity: 'none',
      note: 'As "must", *kell* stays in the third person singular and the person goes on the infinitive: *mennem kell*. The other persons mean "to be needed".',
    },
    'kell',
  ],
  [
    {
      stem: 'szok',
      tenses: ['past'],
      transitivity: 'normal',
      note: '*szokott* ("usually does") is past in form but present in meaning, and has no other tense: *korán szoktam kelni*, "I usually get up early".',
    },
    'szokott',
  ],
  [
    {
      note: 'Before an infinitive, the past forms of *szokik* mean "usually", in the present: *korán szoktam kelni*. The other tenses mostly take a prefix: *megszokik*, *hozzászokik*.',
    },
    'szokik',
  ],
  [
    {
      note: 'As the auxiliary of the future, *fog* is used in the present only. The other tenses belong to *fog* "to hold, to catch".',
    },
    'fog',
  ],
  [
    {
      note: 'What hurts is the subject, so *fáj* is nearly always in the third person: *fáj a fejem*, "my head hurts".',
    },
    'fáj',
  ],
  [{ note: 'In the past, *ragadt* means "stuck" and *ragadott* means "seized".' }, 'ragad'],
  [
    { note: 'In the past, *megragadott* means "grabbed" and *megragadt* means "got stuck".' },
    'megragad',
  ],
  [
    { note: 'In the past, *támadt* means "arose" or "attacked", and *támadott* only "attacked".' },
    'támad',
  ],
  [{ note: 'In the past, *tévedett* means "was wrong" and *tévedt* means "strayed".' }, 'téved'],
  [{ ...OF_EVENTS, prefix: 'be' }, 'bekövetkezik'],
  [{ ...OF_EVENTS, prefix: 'el' }, 'elkövetkezik'],
  [
    OF_EVENTS,
    `történik adatik bebizonyosodik beletelik dívik dukál elhangzik
    foglaltatik hírlik játszódik jólesik kitudódik letelik lezajlik megadatik rosszulesik`,
  ],
  [
    {
      persons: THIRD,
      note: 'Its subject is a sound, so this verb is used in the third person alone. The usual word is *hallatszik*.',
    },
    'hallik',
  ],
  [
    {
      note: 'Only the third person is in use, and the usual form is *telik*: *nem telik rá*, "there is no money for it".',
    },
    'tellik',
  ],
  [
    {
      persons: ['3sg'],
      transitivity: 'none',
      note: 'A verb of weather or daylight has no subject, so it is used in the third person singular alone.',
    },
    'alkonyodik alkonyul esteledik hajnallik hajnalodik havazik nappallik pirkad pitymallik',
  ],
  [
    {
      persons: THIRD,
      transitivity: 'none',
      note: 'This verb describes the weather, so it is used in the third person alone.',
    },
    'villámlik esőzik felhősödik',
  ],
];
