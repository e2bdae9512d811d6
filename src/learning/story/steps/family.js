import {
  BASES,
  CHILD_KINDS,
  CHILD_STAGES,
  CITIZEN_BY,
  DOCUMENTS,
  LIVES,
  MEETINGS,
  PARENT_LIVES,
  REASONS_TO_LEAVE,
  SEXES,
  SIBLING_KINDS,
  STATUSES,
  TRADITIONS,
} from '../../../content/story/family.js';
import { JOBS } from '../../../content/story/jobs.js';
import { LANGUAGES, SPEAKING } from '../../../content/story/languages.js';
import { BETWEEN, LINES } from '../kin.js';
import { is } from '../phrases.js';
import * as ask from './fields.js';

const { all, FRAMES, IN_MY_LIFE, only, unless, unlessNo } = ask;

export const TOGETHER = ['partnered', 'engaged', 'married'];

const BEFORE_ME = { notAfter: ['me.born'] };
const AFTER_BOTH = { notBefore: ['me.born', 'born'] };

export const partner = {
  status: ask.one('You are', STATUSES, FRAMES),
  ...all(only('status', ...TOGETHER, 'widowed'), {
    sex: ask.one('They are a', SEXES, FRAMES),
    familyName: ask.name('Their family name'),
    givenNames: ask.name('Their given names'),
  }),
  ...all(only('status', ...TOGETHER), {
    born: ask.date('Born on'),
    birthplace: ask.place('Born in'),
    citizenships: ask.citizenships(),
    job: ask.occupation('Their job'),
    retired: ask.yesNo('Retired?'),
    hungarian: ask.one('Do they speak Hungarian?', SPEAKING),
    languages: ask.several('Together you speak', LANGUAGES, { most: 3 }),
    metHow: ask.one('How you met', MEETINGS),
    met: ask.year('Year you met', AFTER_BOTH),
  }),
  ...all(only('status', 'married', 'widowed'), {
    wedding: ask.date('Married on', { notBefore: ['me.born', 'born', 'met'] }),
    weddingPlace: ask.place('Married in'),
  }),
  died: ask.date('Died on', { ...only('status', 'widowed'), notBefore: ['me.born', 'wedding'] }),
  divorced: ask.year('Year of the divorce', { ...only('status', 'divorced'), ...IN_MY_LIFE }),
};

const child = {
  kind: ask.one('Son or daughter', CHILD_KINDS),
  name: ask.name('Given name'),
  born: ask.date('Born on', IN_MY_LIFE),
  birthplace: ask.place('Born in'),
  stage: ask.one('What they do', CHILD_STAGES),
  job: ask.one('Job', JOBS, only('stage', 'working')),
  died: ask.year('If they have died, the year', AFTER_BOTH),
};

export const children = {
  any: ask.yesNo('Do you have children?', FRAMES),
  ...all(unlessNo('any'), {
    list: ask.list('child', child, { note: 'Eldest first.' }),
    hungarian: ask.one('Do they speak Hungarian?', SPEAKING),
    grandchildren: ask.number('Number of grandchildren', 0, 60),
  }),
};

export const parent = (familyNameLabel, deathNotBefore) => ({
  life: ask.one('Living?', PARENT_LIVES, FRAMES),
  familyName: ask.name(familyNameLabel),
  givenNames: ask.name('Given names'),
  ...all(unless('life', 'unknown'), {
    born: ask.date('Born on', BEFORE_ME),
    birthplace: ask.place('Born in'),
  }),
  job: ask.occupation('Job', only('life', 'alive', 'dead')),
  retired: ask.yesNo('Retired?', only('life', 'alive')),
  home: ask.place('Lives in', only('life', 'alive')),
  died: ask.date('Died on', { ...only('life', 'dead'), notBefore: deathNotBefore }),
});

const sibling = {
  kind: ask.one('Who', SIBLING_KINDS),
  name: ask.name('Given name'),
  home: ask.place('Lives in'),
};

export const siblings = {
  any: ask.yesNo('Do you have living brothers or sisters?', FRAMES),
  list: ask.list('sibling', sibling, unlessNo('any')),
};

const above = (generations) => ({
  when: ['ancestor.line', (picked) => picked?.line.length > generations],
});
const PICKED = above(0);

function marriageConflict(basis, { partner: { status } }) {
  const isUnmarried = status && !is(status, 'married');
  return is(basis, 'spouse') && isUnmarried && 'The step about your spouse does not say married.';
}

export const ancestor = {
  basis: ask.one('You apply through', BASES, { ...FRAMES, conflict: marriageConflict }),
  line: ask.one('Who', LINES, { ...unless('basis', 'spouse'), ...FRAMES }),
  // A parent's own facts have been given already.
  ...all(above(1), {
    familyName: ask.name('Family name at birth'),
    givenNames: ask.name('Given names'),
    born: ask.date('Born on', BEFORE_ME),
    birthplace: ask.place('Born in'),
    job: ask.occupation('Job'),
    life: ask.one('Living?', LIVES, FRAMES),
  }),
  ...all(only('life', 'dead'), {
    died: ask.date('Died on', { notBefore: ['born'] }),
    deathplace: ask.place('Died in'),
    known: ask.yesNo('Did you know them?'),
  }),
  ...all(PICKED, {
    wasInHungary: ask.yesNo('Was their birthplace in Hungary at the time?'),
    spokeHungarian: ask.yesNo('Hungarian speaker?'),
    documents: ask.several('Their papers that you have', DOCUMENTS),
    emigrated: ask.yesNo('Did they emigrate?', FRAMES),
  }),
  ...all(
    { when: ['emigrated', (emigrated) => emigrated === true] },
    {
      left: ask.year('Year they left', { notBefore: ['born'], notAfter: ['died'] }),
      leftFor: ask.place('Left for'),
      why: ask.one('Why they left', REASONS_TO_LEAVE),
    },
  ),
  ...all(only('basis', 'spouse'), {
    spouseCitizen: ask.one('Your spouse is Hungarian by', CITIZEN_BY),
    spouseFamily: ask.place('Their family lives in'),
  }),
  traditions: ask.several('Hungarian traditions at home', TRADITIONS, { most: 3 }),
};

const BETWEEN_TITLES = ['grandparent', 'great-grandparent', 'great-great-grandparent'];

/** A section for each generation between the ancestor and the parents, from the top down. */
export const between = BETWEEN.map((id, at) => ({
  id,
  title: `Your ${BETWEEN_TITLES[at]} on that line`,
  fields: all(above(at + 2), {
    familyName: ask.name('Family name at birth'),
    givenNames: ask.name('Given names'),
    born: ask.year('Year of birth', { notBefore: ['ancestor.born'], ...BEFORE_ME }),
  }),
})).reverse();
