// [id, endings as [back, front, rounded], meaning]. An ending listed once never harmonises.
const TABLE = [
  ['nominative', [''], 'the subject'],
  ['accusative', ['t'], 'the direct object'],
  ['dative', ['nak', 'nek'], 'to, for'],
  ['instrumental', ['val', 'vel'], 'with, by'],
  ['causal', ['ért'], 'for, because of'],
  ['translative', ['vá', 'vé'], 'turning into'],
  ['terminative', ['ig'], 'until, as far as'],
  ['formal', ['ként'], 'as, in the role of'],
  ['essive', ['ul', 'ül'], 'in a language, by way of'],
  ['inessive', ['ban', 'ben'], 'in'],
  ['illative', ['ba', 'be'], 'into'],
  ['elative', ['ból', 'ből'], 'out of'],
  ['superessive', ['on', 'en', 'ön'], 'on'],
  ['sublative', ['ra', 're'], 'onto'],
  ['delative', ['ról', 'ről'], 'off, about'],
  ['adessive', ['nál', 'nél'], 'at, by'],
  ['allative', ['hoz', 'hez', 'höz'], 'to, towards'],
  ['ablative', ['tól', 'től'], 'from'],
];

// Endings that work like cases, but suit only some words and so stand outside the table.
const FURTHER = [
  ['temporal', ['kor'], 'at (a time)'],
  ['modal', ['képpen'], 'as, by way of'],
  ['distributive', ['nként'], 'per, one by one'],
  ['recurring', ['nta', 'nte'], 'every'],
  ['sociative', ['stul', 'stül'], 'together with'],
  ['adverb', ['an', 'en'], 'in that way, -ly'],
];

const caseFrom = ([id, endings, meaning]) => ({
  id,
  endings,
  suffixes: endings
    .filter(Boolean)
    .map((ending) => `-${ending}`)
    .join('/'),
  meaning,
});

export const CASES = TABLE.map(caseFrom);

export const FURTHER_CASES = FURTHER.map(caseFrom);

const BY_ID = new Map([...CASES, ...FURTHER_CASES].map((each) => [each.id, each]));

export const caseNamed = (id) => BY_ID.get(id);

/** Each row answers where, where to and where from. */
export const PLACE_GRID = {
  in: ['inessive', 'illative', 'elative'],
  on: ['superessive', 'sublative', 'delative'],
  at: ['adessive', 'allative', 'ablative'],
};
