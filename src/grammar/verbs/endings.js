// Each ending is [back, front, rounded], [back, front], or one form for every harmony.

const I_YOU = { '1sg': ['lak', 'lek'] };

export const PRESENT = {
  indefinite: {
    '1sg': ['ok', 'ek', 'ök'],
    '2sg': ['sz'],
    '3sg': [''],
    '1pl': ['unk', 'ünk'],
    '2pl': ['tok', 'tek', 'tök'],
    '3pl': ['nak', 'nek'],
  },
  definite: {
    '1sg': ['om', 'em', 'öm'],
    '2sg': ['od', 'ed', 'öd'],
    '3sg': ['ja', 'i'],
    '1pl': ['juk', 'jük'],
    '2pl': ['játok', 'itek'],
    '3pl': ['ják', 'ik'],
  },
  you: I_YOU,
};

export const PRESENT_L = ['ol', 'el', 'öl'];
export const PRESENT_IK = { '1sg': ['om', 'em', 'öm'], '3sg': ['ik'] };

export const PAST = {
  indefinite: {
    '1sg': ['am', 'em'],
    '2sg': ['ál', 'él'],
    '3sg': [''],
    '1pl': ['unk', 'ünk'],
    '2pl': ['atok', 'etek'],
    '3pl': ['ak', 'ek'],
  },
  definite: {
    '1sg': ['am', 'em'],
    '2sg': ['ad', 'ed'],
    '3sg': ['a', 'e'],
    '1pl': ['uk', 'ük'],
    '2pl': ['átok', 'étek'],
    '3pl': ['ák', 'ék'],
  },
  you: { '1sg': ['alak', 'elek'] },
};

const NA = ['na', 'ne'];
const LONG_NA = ['ná', 'né'];
const NE = ['né'];

const marked = (mark, ending) => ({ mark, ending });

export const CONDITIONAL = {
  indefinite: {
    '1sg': marked(NE, ['k']),
    '2sg': marked(LONG_NA, ['l']),
    '3sg': marked(NA, ['']),
    '1pl': marked(LONG_NA, ['nk']),
    '2pl': marked(LONG_NA, ['tok', 'tek']),
    '3pl': marked(LONG_NA, ['nak', 'nek']),
  },
  definite: {
    '1sg': marked(LONG_NA, ['m']),
    '2sg': marked(LONG_NA, ['d']),
    '3sg': marked(LONG_NA, ['']),
    '1pl': marked(LONG_NA, ['nk']),
    '2pl': marked(LONG_NA, ['tok', 'tek']),
    '3pl': marked(LONG_NA, ['k']),
  },
  you: { '1sg': marked(LONG_NA, I_YOU['1sg']) },
};

export const CONDITIONAL_IK = { '1sg': marked(LONG_NA, ['m']), '3sg': marked(NE, ['k']) };
export const DATED_CONDITIONAL_1PL = marked(['nó', 'nő'], ['k']);

/** The second person singular here is the long form; the short one has no ending, or -d. */
export const IMPERATIVE = {
  indefinite: {
    '1sg': ['ak', 'ek'],
    '2sg': ['ál', 'él'],
    '3sg': ['on', 'en', 'ön'],
    '1pl': ['unk', 'ünk'],
    '2pl': ['atok', 'etek'],
    '3pl': ['anak', 'enek'],
  },
  definite: PAST.definite,
  you: PAST.you,
};

export const IMPERATIVE_IK = { '1sg': ['am', 'em'], '3sg': ['ék'] };

export const INFINITIVE_NI = ['ni'];

export const PERSONAL_INFINITIVE = {
  '1sg': ['om', 'em', 'öm'],
  '2sg': ['od', 'ed', 'öd'],
  '3sg': ['ia', 'ie'],
  '1pl': ['unk', 'ünk'],
  '2pl': ['otok', 'etek', 'ötök'],
  '3pl': ['iuk', 'iük'],
};

export const POTENTIAL = ['hat', 'het'];

export const WORD_ENDINGS = {
  presentParticiple: ['ó', 'ő'],
  futureParticiple: ['andó', 'endő'],
  adverbialParticiple: ['va', 've'],
  possible: ['ható', 'hető'],
  impossible: ['hatatlan', 'hetetlen'],
  undone: ['atlan', 'etlen'],
  verbalNoun: ['ás', 'és'],
};

export const DATED_ADVERBIAL = ['ván', 'vén'];

/** Linking vowels: mid before -tok and -tt, low before the other endings. */
export const MID_LINK = ['o', 'e', 'ö'];
export const LOW_LINK = ['a', 'e'];
