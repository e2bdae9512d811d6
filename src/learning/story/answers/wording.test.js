import { TODAY, writtenStory } from '../../../../test/stories.js';
import { spellOut } from '../../../grammar/numbers/index.js';
import { storyCv } from '../cv.js';
import { storyAnswers } from './index.js';

const said = (story, key) => storyAnswers(story, TODAY).find((each) => each.key === key).full.hu;

const written = (story) =>
  storyCv(story, TODAY)
    .paragraphs.map(({ hu }) => hu)
    .join(' ');

test('an ancestor who cannot be alive is spoken of in the past', () => {
  const named = (line, born) =>
    said({ ancestor: { line, born, givenNames: 'Pál' } }, 'ancestorName');
  expect(named("father's father", 1880)).toBe('A nagyapám neve Pál volt.');
  expect(named("father's father's father's father")).toBe('Az ükapám neve Pál volt.');
  expect(named("father's father", 1945)).toBe('A nagyapám neve Pál.');
});

test('the expelled did not emigrate', () => {
  expect(said(writtenStory('20'), 'ancestorLeft')).toBe(
    'Az édesanyám 1946-ban kényszerült áttelepülni Németországba. A kitelepítés miatt hagyta el a szülőföldjét.',
  );
  expect(written(writtenStory('20'))).not.toContain('vándorolt');
});

test('a student has finished one stage, and not their studies', () => {
  expect(said(writtenStory('02'), 'education')).toBe(
    'Középiskolát végeztem. 2024-ben fejeztem be a középiskolai tanulmányaimat.',
  );
});

test('studies are not called finished without a level or a year', () => {
  const story = { school: { subject: 'art', place: 'Paris' } };
  expect(written(story)).toBe('Képzőművészetet tanultam Párizsban.');
  expect(said(story, 'schoolSubject')).toBe('Képzőművészetet tanultam Párizsban.');
});

test('an entrepreneur says so once', () => {
  const story = { work: { status: 'self-employed', job: 'entrepreneur', since: 2020 } };
  expect(said(story, 'job')).toBe('Vállalkozó vagyok.');
  expect(said(story, 'workSince')).toBe('2020 óta vagyok vállalkozó.');
  expect(written(story)).toBe('Jelenleg vállalkozóként dolgozom.');
});

test('what the job is like comes before the clauses with other subjects', () => {
  expect(said({ work: { likes: ['helping', 'interesting', 'varied'] } }, 'workLikes')).toBe(
    'Szeretem a munkámat, mert érdekes és változatos, és segíthetek az embereknek.',
  );
});

test('a marriage in its first year is counted in months', () => {
  const partner = { status: 'married', wedding: '2026-11-01' };
  expect(said({ partner }, 'marriedSince')).toBe('2 hónapja vagyunk házasok.');
});

test('siblings in one town share a sentence', () => {
  const list = ['older brother', 'twin'].map((kind) => ({ kind, home: 'Haifa' }));
  expect(said({ siblings: { list } }, 'siblingsHome')).toBe('A testvéreim Haifában élnek.');
});

test('siblings with no names are counted by town', () => {
  const list = ['Cork', 'Dublin', 'Cork'].map((home) => ({ kind: 'younger sister', home }));
  expect(said({ siblings: { list } }, 'siblingsHome')).toBe(
    'Két húgom Corkban él, az egyik húgom Dublinban él.',
  );
});

test('an only child is named once', () => {
  const story = { children: { list: [{ kind: 'son', name: 'Avi', born: 2015, died: 2020 }] } };
  expect(said(story, 'children')).toBe(
    'Egy fiam született. A fiam neve Avi volt. 2020-ban halt meg.',
  );
  expect(written(story)).toBe(
    'Egy fiam született. Fiam, Avi, 2015-ben született, 2020-ban hunyt el.',
  );
});

test("the English of the children's ages has its verb", () => {
  const list = [
    ['Ann', 2020],
    ['Ben', 2023],
    ['Sam', 2023],
  ].map(([name, year]) => ({ name, born: `${year}-05-01` }));
  const { full } = storyAnswers({ children: { list } }, TODAY).find(
    ({ id }) => id === 'childNames',
  );
  expect(full.sentences[1].en).toBe('Ann is 6 years old, Ben and Sam are 3 years old.');
});

test('no two children of an example share a name', () => {
  expect(said(writtenStory('16'), 'childNames')).toMatch(/^A gyerekeim neve Emma, Lili és Nóra\./);
});

test.each([
  ['Galway', 'Galway-ben'],
  ['Louisville', 'Louisville-ben'],
  ['Novosibirsk', 'Novoszibirszkben'],
  ['Marosvécs', 'Marosvécsen'],
  ['Kál', 'Kálban'],
  ['Gilău', 'Gyaluban'],
  ['Vráble', 'Verebélyen'],
])('one born in %s says %s', (birthplace, where) => {
  expect(said({ me: { birthplace } }, 'birthPlace').split(' ')[0]).toBe(where);
});

test('parents in two towns of one name do not live together', () => {
  const livingIn = (country) => ({ life: 'alive', home: { name: 'Victoria', country } });
  const parents = (other) => ({ mother: livingIn('Canada'), father: livingIn(other) });
  expect(said(parents('Canada'), 'parentsAlive')).toContain('Mindketten');
  expect(said(parents('Australia'), 'parentsAlive')).not.toContain('Mindketten');
});

test('a name typed in two cases has not changed', () => {
  const story = { me: { familyName: 'DE LA CRUZ', birthName: 'de la Cruz' } };
  expect(said(story, 'birthName')).toContain('Nem változott a nevem.');
  expect(written(story)).not.toContain('Születési');
});

test('a family name alone is called one', () => {
  expect(said({ father: { familyName: 'Li' } }, 'fatherName')).toBe('Az édesapám vezetékneve Li.');
});

test('the slash of an address makes no fraction', () => {
  expect(spellOut(said({ home: { address: 'Váci utca 5/B, 2/3' } }, 'address'))).toBe(
    'A lakcímem Váci utca öt per B, kettő per három.',
  );
});
