const CANADA = 'Canada';
const TORONTO = { name: 'Toronto', country: CANADA };

/** The given names that suit each sex. */
export const EXAMPLE_NAMES = { woman: 'Anna', man: 'Péter' };

/** A name for each place in the longest list of children, so that no two share one. */
export const EXAMPLE_CHILD_NAMES = {
  daughter: 'Emma Lili Nóra Zsófia Kata Eszter Júlia Réka Dóra Sára Klára Vera'.split(' '),
  son: 'Ádám Dániel Márk Bence Gábor Máté Dávid Balázs Zoltán Imre Gergely Áron'.split(' '),
};

const parent = { birthplace: TORONTO, life: 'alive', died: '2019', retired: true, home: TORONTO };

/** Where model answers come from. It fills the fields of every kind of life, so some are idle. */
export const EXAMPLE_STORY = {
  me: {
    familyName: 'Minta',
    birthName: 'Minta',
    sex: 'woman',
    born: '1985-03-15',
    birthplace: TORONTO,
    citizenships: [CANADA],
    language: 'English',
  },
  home: {
    place: { name: 'Ottawa', country: CANADA },
    address: 'Ottawa, Main Street 12',
    since: 2012,
    before: TORONTO,
    setting: 'big city',
    likes: ['parks', 'people'],
    dwelling: 'house',
    rooms: 4,
    garden: true,
    household: ['alone'],
  },
  partner: {
    status: 'married',
    sex: 'man',
    familyName: 'Szabó',
    born: '1984-07-02',
    birthplace: TORONTO,
    citizenships: [CANADA],
    job: 'engineer',
    metHow: 'at university',
    met: 2006,
    wedding: '2010-06-05',
    weddingPlace: TORONTO,
    died: '2021',
    hungarian: 'a little',
    languages: ['English'],
  },
  children: {
    list: [{ kind: 'daughter' }, { kind: 'son' }],
    hungarian: 'learning',
    grandchildren: 2,
  },
  mother: { ...parent, familyName: 'Kiss', givenNames: 'Éva', born: '1958-05-20', job: 'nurse' },
  father: { ...parent, familyName: 'Minta', givenNames: 'Pál', born: '1955-11-08', job: 'joiner' },
  siblings: { list: [{ kind: 'older brother', name: 'Tamás', home: TORONTO }] },
  ancestor: {
    basis: 'ancestor',
    line: "father's father's mother",
    familyName: 'Nagy',
    born: '1898-04-12',
    birthplace: 'Kassa',
    wasInHungary: true,
    job: 'tailor',
    emigrated: true,
    left: 1921,
    leftFor: CANADA,
    why: 'better life',
    life: 'dead',
    died: '1975-11-03',
    spokeHungarian: true,
    known: false,
    documents: ['birth certificate', 'marriage certificate'],
    spouseCitizen: 'birth',
    spouseFamily: 'Szeged',
    traditions: ['cooking', 'Christmas'],
  },
  school: { level: 'university', subject: 'history', place: TORONTO, finished: 2008 },
  work: {
    status: 'employed',
    job: 'teacher',
    workplace: 'school',
    employer: 'Park School',
    since: 2012,
    likes: ['varied', 'colleagues'],
    transport: 'by bus',
    minutes: 20,
    subject: 'law',
    place: TORONTO,
    retired: 2024,
  },
  hungarian: {
    since: 2024,
    ways: ['tutor', 'books'],
    often: 'every day',
    with: ['teacher'],
    hardest: 'word order',
    languages: ['French'],
  },
  freeTime: {
    hobbies: ['reading', 'hiking'],
    weekend: ['resting', 'friends'],
    sports: ['swimming'],
    pets: ['a dog'],
    petName: 'Bodri',
    dish: 'goulash',
    cooksIt: true,
    getsUp: 7,
    goesToBed: 11,
  },
  visits: {
    times: 3,
    first: 2005,
    last: '2025-07',
    places: ['Budapest', 'Eger'],
    favourite: 'Budapest',
    relatives: true,
    relativesHome: 'Szeged',
    next: 'in summer',
  },
  motives: { reasons: ['culture', 'home'], plans: ['language', 'visits'], moving: 'perhaps' },
};

export const EXAMPLE_CHILD = { born: '2014-09-01', birthplace: TORONTO, stage: 'primary school' };

/** An ancestor who is a parent, or is living, was born later. */
export const EXAMPLE_ELDER = { born: '1940-04-12', birthplace: 'Kassa', left: 1957 };
