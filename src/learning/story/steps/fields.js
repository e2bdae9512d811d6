// A field is { type, label } and perhaps:
//   when       [path, test]: it is asked only if that earlier fact passes the test
//   notBefore, notAfter   paths of earlier dates that bound it
//   conflict   (value, facts, the section's facts) => why the value cannot be, or nothing
//   frames     model answers follow it, since it decides their words: a husband, a dead father
// A path with no dot names a fact of the same section or list item.

import { OCCUPATIONS } from '../../../content/story/jobs.js';
import { is } from '../phrases.js';
import { countryOptions } from '../places.js';

const field = (type) => (label, rest) => ({ type, label, ...rest });

export const name = field('name');
export const text = field('text');
export const date = field('date');
export const year = field('year');
export const place = field('place');
export const yesNo = field('yesNo');

export const number = (label, least, most, rest) =>
  field('number')(label, { least, most, ...rest });

const picking = (type) => (label, options, rest) =>
  field(type)(label, { options: typeof options === 'function' ? options : () => options, ...rest });

export const one = picking('one');
export const several = (label, options, rest) =>
  picking('several')(label, options, { most: 4, ...rest });

/** People of one sort. `item` is what one is called. */
export const list = (item, fields, rest) => ({ type: 'list', item, fields, most: 12, ...rest });

export const only = (path, ...values) => ({ when: [path, (fact) => is(fact, ...values)] });
export const unless = (path, ...values) => ({ when: [path, (fact) => !is(fact, ...values)] });
export const unlessNo = (path) => ({ when: [path, (fact) => fact !== false && fact !== 0] });

const LONGEST_LIFE = 120;

/** For the birth of someone who is living. */
export const tooOld = (born, { today }) =>
  today.year - born?.year > LONGEST_LIFE && `Nobody living was born in ${born.year}.`;

export const FRAMES = { frames: true };
export const BEFORE_ME = { notAfter: ['me.born'] };
export const IN_MY_LIFE = { notBefore: ['me.born'] };

/** The fields, each asked only on this condition unless it has one of its own. */
export const all = (condition, fields) =>
  Object.fromEntries(Object.entries(fields).map(([key, each]) => [key, { ...condition, ...each }]));

export const occupation = (label, rest) => one(label, OCCUPATIONS, rest);
export const citizenships = (rest) => several('Citizen of', countryOptions, { most: 3, ...rest });
