import { TODAY } from '../../../test/stories.js';
import { checkStory } from './check.js';
import { storyFrom } from './paths.js';

const check = (values) => checkStory(storyFrom(values), TODAY);
const BORN = { 'me.born': '1985-03-15' };
const GRANDFATHER = { 'ancestor.line': "father's father" };

test.each([
  [{ 'me.born': '1985-02-29' }, 'February 1985 has 28 days.'],
  [{ 'me.born': { year: '1985', month: '13' } }, 'There is no month 13.'],
  [{ 'me.born': { year: '1985', day: '3' } }, 'A day needs its month.'],
  [{ 'me.born': { year: '85' } }, 'Give the year, in four digits.'],
  [{ 'me.born': '03/04/1985' }, 'Write the date with its year first, as 1985-03-15 or 1985.'],
  [{ 'me.born': '2027-01-07' }, 'That is in the future.'],
  [{ 'me.born': 1885 }, 'Nobody living was born in 1885.'],
  [{ ...BORN, 'mother.born': 1990 }, 'That is after you were born.'],
  [{ ...BORN, 'mother.life': 'dead', 'mother.died': 1984 }, 'That is before you were born.'],
  [{ ...BORN, 'mother.born': 1984 }, 'That is too soon before you were born.'],
  [
    { ...BORN, 'father.life': 'dead', 'father.died': 1983 },
    'That is over a year before you were born.',
  ],
  [
    {
      ...GRANDFATHER,
      'ancestor.born': 1950,
      'ancestor.birthplace': 'Subotica',
      'ancestor.wasInHungary': true,
    },
    'Hungary has had its present borders since 1947.',
  ],
  [{ ...BORN, 'children.list.1.born': 1980 }, 'That is before you were born.'],
  [
    { ...GRANDFATHER, 'father.born': 1950, 'ancestor.born': 1960 },
    'That is after your father was born.',
  ],
  [
    {
      'ancestor.line': 'mother',
      'mother.born': 1950,
      'ancestor.emigrated': true,
      'ancestor.left': 1921,
    },
    'That is before they were born.',
  ],
  [
    { 'partner.status': 'single', 'ancestor.basis': 'spouse' },
    'The step about your spouse does not say married.',
  ],
  [{ 'me.familyName': 'Иванов' }, 'Use Latin letters, as your passport does.'],
  [{ 'me.birthplace': 'Paris, Texas' }, 'Give the name of one place, with no digits or commas.'],
  [{ 'home.rooms': '2.5' }, 'Give a whole number from 1 to 20.'],
  [{ 'freeTime.pets': ['none', 'a dog'] }, '"none" goes with nothing else.'],
])('%j is refused', (values, message) => {
  expect(check(values).problems).toEqual({ [Object.keys(values).at(-1)]: message });
});

test('a year is read as the form stores it', () => {
  expect(check({ 'home.since': { year: '2004' } }).facts.home.since).toEqual({ year: 2004 });
});

test('a father may have died before the learner was born', () => {
  expect(check({ ...BORN, 'father.life': 'dead', 'father.died': 1984 }).problems).toEqual({});
});

test('case, spaces and decomposed accents do not count', () => {
  const { me, work } = check({
    'me.familyName': '  SZU\u030bCS-NAGY ',
    'me.born': ' 1985. március 15. ',
    'me.citizenships': 'usa',
    'work.job': ' Software  Developer',
  }).facts;
  expect(me).toMatchObject({ familyName: 'Szűcs-Nagy', born: { year: 1985, month: 3, day: 15 } });
  expect([me.citizenships[0].value, work.job.hu]).toEqual(['United States', 'szoftverfejlesztő']);
});

test.each([
  ['MCDONALD', 'McDonald'],
  ['de la CRUZ', 'de la Cruz'],
  ['Smith III', 'Smith III'],
  ['van der Berg', 'van der Berg'],
  ['o’brien', 'O’Brien'],
  ['LI', 'Li'],
])('the name %s is written %s', (typed, name) => {
  expect(check({ 'me.familyName': typed }).facts.me.familyName).toBe(name);
});

test('what an earlier answer rules out is no fact', () => {
  const { facts, idle } = check({ 'partner.status': 'single', 'partner.givenNames': 'Anna' });
  expect(Object.keys(facts.partner)).toEqual(['status']);
  expect(idle).toContain('partner.givenNames');
});

test('a child keeps their key when an elder one is removed', () => {
  const { list } = check({ 'children.list.3.name': 'Ida', 'children.list.1.name': undefined }).facts
    .children;
  expect(list).toEqual([{ key: 3, name: 'Ida' }]);
});
