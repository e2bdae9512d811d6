import {
  CHILD_KINDS,
  CHILD_STAGES,
  MEETINGS,
  PARENT_LIVES,
  SEXES,
  SIBLING_KINDS,
  STATUSES,
} from '../../../content/story/family.js';
import { JOBS } from '../../../content/story/jobs.js';
import { LANGUAGES, SPEAKING } from '../../../content/story/languages.js';
import { is } from '../phrases.js';
import * as ask from './fields.js';

const { all, BEFORE_ME, FRAMES, IN_MY_LIFE, only, unless, unlessNo } = ask;

export const TOGETHER = ['partnered', 'engaged', 'married'];

const AFTER_BOTH = { notBefore: ['me.born', 'born'] };

export const partner = {
  status: ask.one('You are', STATUSES, FRAMES),
  ...all(only('status', ...TOGETHER, 'widowed'), {
    sex: ask.one('They are a', SEXES, FRAMES),
    familyName: ask.name('Their family name'),
    givenNames: ask.name('Their given names'),
  }),
  ...all(only('status', ...TOGETHER), {
    born: ask.date('Born on', { conflict: ask.tooOld }),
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

const YOUNGEST_PARENT = 10;

const tooYoung = (born, { me }) =>
  me.born?.year - born.year < YOUNGEST_PARENT && 'That is too soon before you were born.';

const diedTooEarly = (died, { me }) =>
  me.born?.year - died.year > 1 && 'That is over a year before you were born.';

export const parent = (familyNameLabel, deathNotBefore) => ({
  life: ask.one('Living?', PARENT_LIVES, FRAMES),
  familyName: ask.name(familyNameLabel),
  givenNames: ask.name('Given names'),
  ...all(unless('life', 'unknown'), {
    born: ask.date('Born on', {
      ...BEFORE_ME,
      conflict: (born, facts, { life }) =>
        tooYoung(born, facts) || (is(life, 'alive') && ask.tooOld(born, facts)),
    }),
    birthplace: ask.place('Born in'),
  }),
  job: ask.occupation('Job', only('life', 'alive', 'dead')),
  retired: ask.yesNo('Retired?', only('life', 'alive')),
  home: ask.place('Lives in', only('life', 'alive')),
  died: ask.date('Died on', {
    ...only('life', 'dead'),
    notBefore: deathNotBefore,
    conflict: diedTooEarly,
  }),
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
