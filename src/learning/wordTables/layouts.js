// The tables of nouns, adjectives, pronouns, postpositions and places, headed in a learner's English.

import { caseNamed, nounCell, OWNERS, PLACE_GRID } from '../../grammar/nouns/index.js';
import { POLITE_PRONOUNS } from '../../grammar/verbs/cells.js';

const CORE = { nominative: 'subject', accusative: 'object' };
const GROUPS = [
  { dative: 'to, for', instrumental: 'with, by', causal: 'for, because of' },
  { inessive: 'in', illative: 'into', elative: 'out of' },
  { superessive: 'on', sublative: 'onto', delative: 'off, about' },
  { adessive: 'at, by', allative: 'towards', ablative: 'from' },
  {
    terminative: 'until, as far as',
    formal: 'as',
    translative: 'turning into',
    essive: 'in (a language), as',
  },
];
const NUMBER_HEADINGS = ['one', 'several'];
const STACKED = { selective: '-ik', family: '-ék', possessee: '-é' };

export const OWNER_LABELS = {
  '1sg': 'my',
  '2sg': 'your (te)',
  '3sg': 'his, her, your (Ön)',
  '1pl': 'our',
  '2pl': 'your (ti)',
  '3pl': 'their, your (Önök)',
};

export const DEGREE_LABELS = { comparative: 'more', superlative: 'the most' };

const inBothNumbers = (cell) => ['sg', 'pl'].map((number) => nounCell({ ...cell, number }));

/** The `first` case's group follows the subject and the object, so that it shows without scrolling. */
function caseLabels(first, last) {
  const meanings = (ids) => Object.fromEntries(ids.map((id) => [id, caseNamed(id).meaning]));
  const own = GROUPS.find((group) => first in group);
  const further = !first || own || first in CORE ? {} : meanings([first]);
  return Object.entries(Object.assign({ ...CORE, ...own, ...further }, ...GROUPS, meanings(last)));
}

/** Every case of `base`, a cell's owner, degree and the like, and then any `further` cases. */
export function caseTable(base, first, further = []) {
  const stacked = Object.keys(STACKED).filter((feature) => base[feature]);
  return {
    title:
      stacked.length > 0 ? `With ${stacked.map((each) => STACKED[each]).join(' and ')}` : undefined,
    headings: NUMBER_HEADINGS,
    rows: caseLabels(first, further).map(([id, subject]) => ({
      subject,
      cells: inBothNumbers({ ...base, case: id }),
    })),
  };
}

export const inSingular = ({ title, rows }) => ({
  title,
  rows: rows.map((row) => ({ ...row, cells: row.cells.slice(0, 1) })),
});

export const ownerTable = () => ({
  headings: NUMBER_HEADINGS,
  rows: OWNERS.map((owner) => ({ subject: OWNER_LABELS[owner], cells: inBothNumbers({ owner }) })),
});

export const degreeTable = () => ({
  headings: ['what it is like', 'how it is done'],
  rows: [[undefined, 'plain'], ...Object.entries(DEGREE_LABELS)].map(([degree, subject]) => ({
    subject,
    cells: ['nominative', 'adverb'].map((id) => nounCell({ case: id, degree })),
  })),
});

/** `words` are one postposition, or [where to, where, where from] with null for one that is lacking. */
export function postpositionTable(words, own) {
  const columns = words.flatMap((word, at) =>
    word ? [{ word, heading: ['where to', 'where', 'from'][at] }] : [],
  );
  const row = (subject, person) => ({
    subject,
    cells: columns.map(({ word }) => ({ person, variant: word === own ? undefined : word })),
  });
  return {
    hasPronouns: true,
    headings: columns.map(({ heading }) => heading),
    rows: [row('…'), ...OWNERS.map((person) => row(POLITE_PRONOUNS[person], person))],
  };
}

/** A column for each of a place's `sets`. */
export const directionTable = (sets, variant, title) => ({
  title,
  headings: sets.map((_, at) => (at === 0 ? 'usual' : 'also')),
  rows: ['where: in', 'where to', 'where from'].map((subject, at) => ({
    subject,
    cells: sets.map((set) => nounCell({ case: PLACE_GRID[set][at], variant })),
  })),
});

/** A place's cases but those of where, to and from, of which it takes only its own set. */
export function otherPlaceCases(base, first) {
  const directions = [...PLACE_GRID.in, ...PLACE_GRID.on];
  const { rows } = inSingular(caseTable(base, first));
  return {
    title: 'Other endings',
    rows: rows.filter(({ cells: [cell] }) => !directions.includes(cell.case)),
  };
}

const NUMERAL_LABELS = {
  cardinal: 'how many',
  ordinal: '-th',
  day: 'day of the month',
  label: 'number …',
  group: 'so many people',
  times: 'times',
  fraction: 'one part in',
};

export const NUMERAL_KINDS = Object.keys(NUMERAL_LABELS);

export const numeralTable = (kinds) => ({
  rows: kinds.map((variant) => ({
    subject: NUMERAL_LABELS[variant],
    cells: [nounCell({ variant })],
  })),
});
