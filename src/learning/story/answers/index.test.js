import { TODAY, writtenStory } from '../../../../test/stories.js';
import { storyAnswers } from './index.js';

const answersOf = (story, today = TODAY) =>
  Object.fromEntries(storyAnswers(story, today).map((answer) => [answer.key, answer]));

test.each([
  ['01', 'name', 'A nevem Miller Sarah Jane. A vezetéknevem Miller, a keresztnevem Sarah Jane.'],
  ['01', 'partnerBorn', 'A férjem 1977. november 1-jén született Seattle-ben.'],
  ['01', 'children', 'Két gyerekem van: egy lány és egy fiú. A gyerekeim neve Emily és Noah.'],
  ['01', 'parentDied:father', 'Az édesapám 2015. október 9-én halt meg. 66 éves volt.'],
  ['01', 'parentJob:mother', 'Az édesanyám nyugdíjas. Korábban könyvtáros volt.'],
  [
    '01',
    'ancestorTownNow',
    'Kassa akkor Magyarországhoz tartozott, ma Szlovákiában van. A mai hivatalos neve Košice.',
  ],
  ['01', 'placesSeen', 'Jártam már Budapesten, Egerben és a Balatonon. Eger tetszett a legjobban.'],
  ['02', 'maritalStatus', 'Egyedülálló vagyok. A családi állapotom nőtlen.'],
  ['02', 'job', 'Jelenleg tanulok. Informatikát tanulok Újvidéken.'],
  ['03', 'maritalStatus', 'Özvegy vagyok. A férjem 2019 februárjában halt meg.'],
  [
    '03',
    'parentsAlive',
    'A szüleim már nem élnek. Az édesanyám 2003-ban, az édesapám 1944-ben halt meg.',
  ],
  ['04', 'childAge:1', 'A lányom 7 hónapos. 2026. június 2-án született.'],
  ['04', 'partnerCitizenship', 'A feleségem magyar és brit állampolgár. Debrecenben született.'],
  ['05', 'childAge:2', 'A második fiam 30 éves. 1996. május 5-én született.'],
  ['05', 'siblingNames', 'A nővéreim neve Maria és Rita, az öcséim neve José és Luís.'],
  [
    '05',
    'ancestorLine',
    'Az ükanyám fia a dédapám, Kovács István, aki 1886-ban született. A dédapám fia a nagyapám, Kovács Antônio, aki 1915-ben született. A nagyapám fia az édesapám. Én az ő fia vagyok.',
  ],
  ['08', 'childNames', 'A gyerekeim neve Ben és Sam. Ben és Sam újszülött.'],
  ['11', 'fatherName', 'Az édesapámat nem ismerem.'],
  ['14', 'citizenship', 'A Fülöp-szigetek és Málta állampolgára vagyok. Manilában születtem.'],
  [
    '20',
    'spellName',
    'Betűzöm a vezetéknevemet: gé, er, o, német esz. A keresztnevemet így írják: há, a, en, es, kötőjel, jé, ü, er, gé, e, en.',
  ],
])('story %s answers %s', (name, key, sentences) => {
  expect(answersOf(writtenStory(name))[key]).toMatchObject({
    isExample: false,
    full: { hu: sentences },
  });
});

test('twins take the ending of testvér', () => {
  const list = ['Ada', 'Ida'].map((name) => ({ kind: 'twin', name }));
  expect(answersOf({ siblings: { list } }).siblingNames.short.hu).toBe(
    'Az ikertestvéreim neve Ada és Ida.',
  );
});

test('age follows the calendar, and is not guessed from a year', () => {
  const ageOn = (born, today) => answersOf({ me: { born } }, today).age.short.hu;
  expect(ageOn('1985-03-15', '2027-03-14')).toBe('41 éves vagyok.');
  expect(ageOn('1985-03-15', '2027-03-15')).toBe('42 éves vagyok.');
  expect(ageOn('1992-02-29', '2027-03-01')).toBe('35 éves vagyok.');
  expect(ageOn('1985-03', '2027-03-10')).toBe('1985 márciusában születtem.');
  expect(ageOn(1985, '2027-06-01')).toBe('1985-ben születtem.');
});

test('a village whose endings are not known takes none until the learner has chosen', () => {
  const bornIn = (where) =>
    answersOf({ me: { birthplace: { name: 'Kisbodzás', where } } }).birthPlace.short.hu;
  expect(bornIn()).toBe('Egy Kisbodzás nevű településen születtem.');
  expect(bornIn('Kisbodzásban')).toBe('Kisbodzásban születtem.');
  expect(bornIn('Másfalun')).toBe('Egy Kisbodzás nevű településen születtem.');
});

test('a town is said to have been in Hungary only if the learner says so', () => {
  const ancestor = { line: "mother's father", born: 1898, birthplace: 'Kassa' };
  expect(answersOf({ ancestor }).ancestorTownNow.short.hu).toBe('Kassa ma Szlovákiában van.');
});

test('an empty story gives only examples, and asks about no spouse or child', () => {
  const answers = storyAnswers({}, TODAY);
  expect(answers.filter(({ isExample }) => !isExample)).toEqual([]);
  expect(answers.filter(({ id }) => /^(?:partner|child[A-Z]|spouse|wedding)/.test(id))).toEqual([]);
});

test('an example is about the relative that the learner has', () => {
  const answers = answersOf({
    partner: { status: 'engaged', sex: 'woman' },
    father: { life: 'dead' },
    ancestor: { line: 'mother' },
  });
  expect(answers.partnerJob).toMatchObject({
    isExample: true,
    subject: { hu: 'a menyasszonya', instrumental: 'a menyasszonyával', en: 'your fiancée' },
    short: { hu: 'A menyasszonyom mérnök.' },
  });
  expect(answers['parentPastJob:father'].short.hu).toBe('Az édesapám asztalos volt.');
  expect(answers.ancestorBirthplace.short.hu).toBe('Az édesanyám Kassán született.');
  expect(Object.keys(answers)).not.toContain('parentAge:father');
});

test('follow-ups leave out what the story rules out', () => {
  const idsOf = (name) => Object.keys(answersOf(writtenStory(name))).join(' ');
  expect(idsOf('02')).not.toMatch(/partner|child[A-Z]|siblingNames|ancestorLeft|workplace/);
  expect(idsOf('03')).not.toMatch(/childAge:2|partnerJob|commute/);
  expect(idsOf('04')).not.toMatch(/ancestor|commute/);
  expect(idsOf('09')).not.toMatch(/moving|nextVisit|wedding/);
});

test('a clock that is decades behind still gives every example', () => {
  expect(answersOf({}, '1970-01-01').birthDate.short.hu).toBe('1985. március 15-én születtem.');
});
