// A cell is one place in a verb's tables: { tense, object, person }.

export const PERSONS = ['1sg', '2sg', '3sg', '1pl', '2pl', '3pl'];

export const PRONOUNS = {
  '1sg': 'én',
  '2sg': 'te',
  '3sg': 'ő',
  '1pl': 'mi',
  '2pl': 'ti',
  '3pl': 'ők',
};

// The polite "you" takes the third person.
export const POLITE_PRONOUNS = { ...PRONOUNS, '3sg': 'ő, Ön', '3pl': 'ők, Önök' };

export const TENSE_NAMES = {
  present: 'present',
  past: 'past',
  conditional: 'conditional',
  pastConditional: 'past conditional',
  future: 'future',
  imperative: 'imperative',
  infinitive: 'infinitive',
  personalInfinitive: 'personal infinitive',
};

export const TENSES = Object.keys(TENSE_NAMES);

/** The words that any verb makes. Each is a cell of its own, outside the tables. */
const WORD_NAMES = {
  presentParticiple: 'present participle',
  pastParticiple: 'past participle',
  futureParticiple: 'future participle',
  adverbialParticiple: 'participle in -va/-ve',
  possible: 'adjective in -ható/-hető',
  impossible: 'adjective in -hatatlan/-hetetlen',
  undone: 'adjective in -atlan/-etlen',
  verbalNoun: 'noun in -ás/-és',
};

const alone = (tense) => ({ tense, object: null, person: null });

export const INFINITIVE = alone('infinitive');

export const WORD_CELLS = Object.keys(WORD_NAMES).map(alone);

export const PARTICIPLES = WORD_CELLS.filter(({ tense }) => tense.endsWith('Participle'));

const column = (tense, object) => PERSONS.map((person) => ({ tense, object, person }));

export function cellsOf(tense) {
  if (tense === 'infinitive') return [INFINITIVE];
  if (tense === 'personalInfinitive') return column(tense, null);
  return [
    ...column(tense, 'indefinite'),
    ...column(tense, 'definite'),
    { tense, object: 'you', person: '1sg' },
  ];
}

export const ALL_CELLS = TENSES.flatMap(cellsOf);

/** Those that need neither fog nor volna. */
export const ONE_WORD_CELLS = ALL_CELLS.filter(
  ({ tense }) => tense !== 'future' && tense !== 'pastConditional',
);

/** "past definite 3sg": how the content files name a cell. */
export const cellKey = ({ tense, object, person }) =>
  `${tense}${object ? ` ${object}` : ''}${person ? ` ${person}` : ''}`;

/** "past, definite, ő" */
export function describeCell({ tense, object, person }) {
  const who = object === 'you' ? ['én → téged'] : [object, PRONOUNS[person]];
  return [TENSE_NAMES[tense] ?? WORD_NAMES[tense], ...who].filter(Boolean).join(', ');
}
