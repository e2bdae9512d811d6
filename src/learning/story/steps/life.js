import { SEXES } from '../../../content/story/family.js';
import { DWELLINGS, HOME_LIKES, HOUSEHOLD, SETTINGS } from '../../../content/story/home.js';
import { JOBS } from '../../../content/story/jobs.js';
import * as languages from '../../../content/story/languages.js';
import * as leisure from '../../../content/story/leisure.js';
import * as working from '../../../content/story/work.js';
import { hungarianPlaceOptions } from '../places.js';
import * as ask from './fields.js';

const { all, FRAMES, IN_MY_LIFE, only, unless, unlessNo } = ask;

export const NOT_WORKING = [
  'retired',
  'looking for work',
  'homemaker',
  'parental leave',
  'not working',
];

export const me = {
  familyName: ask.name('Family name'),
  givenNames: ask.name('Given names'),
  birthName: ask.name('Family name at birth, even if the same'),
  sex: ask.one('You are a', SEXES, FRAMES),
  born: ask.date('Born on', { conflict: ask.tooOld }),
  birthplace: ask.place('Born in'),
  citizenships: ask.citizenships(),
  language: ask.one('Mother tongue', languages.LANGUAGES),
};

export const home = {
  place: ask.place('You live in'),
  address: ask.text('Address, as you would say it'),
  since: ask.year('There since', IN_MY_LIFE),
  before: ask.place('Before that'),
  setting: ask.one('It is a', SETTINGS),
  likes: ask.several('What you like about it', HOME_LIKES, { most: 3 }),
  dwelling: ask.one('Your home', DWELLINGS),
  ...all(unless('dwelling', 'student hall'), {
    rooms: ask.number('Number of rooms', 1, 20),
    garden: ask.yesNo('A garden?'),
  }),
  household: ask.several('Who lives with you', HOUSEHOLD),
};

export const school = {
  level: ask.one('Highest school finished', working.LEVELS),
  subject: ask.one('What you studied', working.SUBJECTS, unless('level', 'primary school')),
  place: ask.place('Studied in'),
  finished: ask.year('Year you finished', IN_MY_LIFE),
};

export const work = {
  status: ask.one('You are', working.WORK_STATUSES, FRAMES),
  ...all(unless('status', 'student'), {
    job: ask.one('Your job, or your last one', JOBS),
    workplace: ask.one('Workplace', working.WORKPLACES),
  }),
  ...all(unless('status', 'student', ...NOT_WORKING), {
    employer: ask.text('Name of the workplace'),
    since: ask.year('There since', IN_MY_LIFE),
    likes: ask.several('What you like about it', working.WORK_LIKES, { most: 3 }),
    transport: ask.one('You get there', working.TRANSPORT),
    minutes: ask.number('Minutes on the way', 1, 240),
  }),
  ...all(only('status', 'student'), {
    subject: ask.one('What you study', working.SUBJECTS),
    place: ask.place('Studying in'),
  }),
  retired: ask.year('Year you retired', { ...only('status', 'retired'), ...IN_MY_LIFE }),
};

export const hungarian = {
  since: ask.year('Learning since', IN_MY_LIFE),
  ways: ask.several('How you learn', languages.WAYS_TO_LEARN, { most: 3 }),
  often: ask.one('How often', languages.HOW_OFTEN),
  with: ask.several('Who you speak it with', languages.SPEAKS_WITH, { most: 3 }),
  hardest: ask.one('The hardest part', languages.HARD_THINGS),
  languages: ask.several('Other languages that you speak', languages.OTHER_LANGUAGES),
};

export const freeTime = {
  hobbies: ask.several('Hobbies', leisure.HOBBIES),
  weekend: ask.several('At weekends', leisure.WEEKENDS, { most: 3 }),
  sports: ask.several('Sport', leisure.SPORTS, { most: 3 }),
  pets: ask.several('Pets', leisure.PETS, { most: 3 }),
  petName: ask.name('The name of one', { when: ['pets', (pets) => pets && !pets[0].isSole] }),
  dish: ask.one('Favourite Hungarian dish', leisure.DISHES),
  cooksIt: ask.yesNo('Do you make it yourself?', { when: ['dish', Boolean] }),
  getsUp: ask.number('Hour you get up, 1 to 12', 1, 12),
  goesToBed: ask.number('Hour you go to bed, 1 to 12', 1, 12),
};

export const visits = {
  times: ask.number('Number of visits to Hungary', 0, 100),
  first: ask.year('Year of the first', { when: ['times', (times) => times > 1], ...IN_MY_LIFE }),
  ...all(unlessNo('times'), {
    last: ask.date('The latest', { notBefore: ['me.born', 'first'] }),
    places: ask.several('Places you have seen', hungarianPlaceOptions, { most: 5 }),
    favourite: ask.one('The one you liked best', hungarianPlaceOptions),
  }),
  relatives: ask.yesNo('Relatives in Hungary?'),
  relativesHome: ask.one('They live in', hungarianPlaceOptions, unlessNo('relatives')),
  next: ask.one('Your next visit', leisure.NEXT_VISITS),
};

export const motives = {
  reasons: ask.several('Why you apply, the main reason first', leisure.MOTIVES, { most: 3 }),
  plans: ask.several('Your plans', leisure.PLANS, { most: 3 }),
  moving: ask.one('Will you move to Hungary?', leisure.MOVING),
};
