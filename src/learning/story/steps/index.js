// The one description of a story. The form, the checks and the story file all follow it.

import { ancestor, between } from './ancestor.js';
import { children, parent, partner, siblings } from './family.js';
import { freeTime, home, hungarian, me, motives, school, visits, work } from './life.js';

const section = (id, fields, title) => ({ id, fields, title });
const step = (id, title, ...sections) => ({ id, title, sections });

export const STEPS = [
  step('you', 'You', section('me', me)),
  step('home', 'Your home', section('home', home)),
  step('partner', 'Your spouse or partner', section('partner', partner)),
  step('children', 'Your children', section('children', children)),
  step(
    'parents',
    'Your parents and siblings',
    section('mother', parent('Family name at birth', ['born', 'me.born']), 'Your mother'),
    section('father', parent('Family name', ['born']), 'Your father'),
    section('siblings', siblings, 'Brothers and sisters'),
  ),
  step('ancestor', 'Your Hungarian roots', section('ancestor', ancestor), ...between),
  step(
    'work',
    'School and work',
    section('school', school, 'School'),
    section('work', work, 'Work'),
  ),
  step('hungarian', 'Learning Hungarian', section('hungarian', hungarian)),
  step('free-time', 'Free time', section('freeTime', freeTime)),
  step(
    'motives',
    'Visits and motives',
    section('visits', visits, 'Visits'),
    section('motives', motives, 'Motives'),
  ),
];

export const SECTIONS = STEPS.flatMap(({ sections }) => sections);
