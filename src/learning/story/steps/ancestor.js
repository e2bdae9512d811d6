import {
  BASES,
  CITIZEN_BY,
  DOCUMENTS,
  LIVES,
  REASONS_TO_LEAVE,
  TRADITIONS,
} from '../../../content/story/family.js';
import { compareDates } from '../dates.js';
import { ancestorOf, BETWEEN, LINES } from '../kin.js';
import { is } from '../phrases.js';
import { isInHungary } from '../places.js';
import * as ask from './fields.js';

const { all, BEFORE_ME, FRAMES, only, unless } = ask;

const above = (generations) => ({
  when: ['ancestor.line', (picked) => picked?.line.length > generations],
});
const PICKED = above(0);

const BEFORE_MY_PARENT = {
  ...BEFORE_ME,
  conflict(born, facts) {
    const [role] = facts.ancestor.line.line;
    const isLater = facts[role].born && compareDates(born, facts[role].born) > 0;
    return isLater && `That is after your ${role} was born.`;
  },
};

function outsideTheirLife(date, facts) {
  const { born, died } = ancestorOf(facts);
  if (born && compareDates(date, born) < 0) return 'That is before they were born.';
  return died && compareDates(date, died) > 0 && 'That is after they died.';
}

const LAST_BORDER_CHANGE = 1947;

function bordersConflict(wasInHungary, facts) {
  const { born, birthplace } = ancestorOf(facts);
  const isAbroad = birthplace?.country && !isInHungary(birthplace);
  const isImpossible = wasInHungary && isAbroad && born?.year > LAST_BORDER_CHANGE;
  return isImpossible && `Hungary has had its present borders since ${LAST_BORDER_CHANGE}.`;
}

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
    born: ask.date('Born on', BEFORE_MY_PARENT),
    birthplace: ask.place('Born in'),
    job: ask.occupation('Job'),
    life: ask.one('Living?', LIVES, {
      ...FRAMES,
      conflict: (life, facts, { born }) => is(life, 'alive') && ask.tooOld(born, facts),
    }),
  }),
  ...all(only('life', 'dead'), {
    died: ask.date('Died on', { notBefore: ['born'] }),
    deathplace: ask.place('Died in'),
    known: ask.yesNo('Did you know them?'),
  }),
  ...all(PICKED, {
    wasInHungary: ask.yesNo('Was their birthplace in Hungary at the time?', {
      conflict: bordersConflict,
    }),
    spokeHungarian: ask.yesNo('Hungarian speaker?'),
    documents: ask.several('Their papers that you have', DOCUMENTS),
    emigrated: ask.yesNo('Did they emigrate?', FRAMES),
  }),
  ...all(
    { when: ['emigrated', (emigrated) => emigrated === true] },
    {
      left: ask.year('Year they left', { conflict: outsideTheirLife }),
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
    born: ask.year('Year of birth', {
      notBefore: ['ancestor', ...BETWEEN.slice(at + 1)].map((elder) => `${elder}.born`),
      ...BEFORE_MY_PARENT,
    }),
  }),
})).reverse();
