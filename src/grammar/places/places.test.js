import { readFileSync } from 'node:fs';
import { misspelt } from '../../../test/spelling.js';
import {
  allPlaces,
  findPlaces,
  isCertain,
  knownPlace,
  placeAdjective,
  placeChoices,
  placeForms,
  placeNamed,
  placePhrase,
  placeReadings,
} from './index.js';
import { placeByRule } from './unlisted.js';

const usualForms = (place) => Object.values(placeForms(place)).map(([form]) => form);
const choicesFor = (name, options) =>
  placeChoices(placeNamed(name, options)).map((place) => placePhrase(place, 'where'));

test.each([
  'Magyarország Magyarországon Magyarországra Magyarországról magyarországi',
  'Írország Írországban Írországba Írországból írországi',
  'Ciprus Cipruson Ciprusra Ciprusról ciprusi',
  'Kassa Kassán Kassára Kassáról kassai',
  'Szatmárnémeti Szatmárnémetiben Szatmárnémetibe Szatmárnémetiből szatmárnémeti',
  'Eger Egerben Egerbe Egerből egri',
  'Nyíregyháza Nyíregyházán Nyíregyházára Nyíregyházáról nyíregyházi',
  'Szigethalom Szigethalmon Szigethalomra Szigethalomról szigethalmi',
  'Újvidék Újvidéken Újvidékre Újvidékről újvidéki',
  'Bátaszék Bátaszéken Bátaszékre Bátaszékről bátaszéki',
  'Zsámbék Zsámbékon Zsámbékra Zsámbékról zsámbéki',
  'Székelyhíd Székelyhídon Székelyhídra Székelyhídról székelyhídi',
  'Sydney Sydney-ben Sydney-be Sydney-ből sydney-i',
  'Seattle Seattle-ben Seattle-be Seattle-ből seattle-i',
  'Chicago Chicagóban Chicagóba Chicagóból chicagói',
  'Cleveland Clevelandben Clevelandbe Clevelandből clevelandi',
])('where, to and from come as a set: %s', (row) => {
  const [name, ...forms] = row.split(' ');
  const place = knownPlace(name);
  expect([...usualForms(place), placeAdjective(place)]).toEqual(forms);
});

test.each([
  ['USA', 'az Egyesült Államokban', 'egyesült államokbeli'],
  ['new york', 'New Yorkban', 'New York-i'],
  ['San Francisco', 'San Franciscóban', 'San Franciscó-i'],
  ['Philippines', 'a Fülöp-szigeteken', 'Fülöp-szigeteki'],
  ['New Zealand', 'Új-Zélandon', 'új-zélandi'],
  ['Pest megye', 'Pest megyében', 'Pest megyei'],
  ['V. kerület', 'az V. kerületben', 'V. kerületi'],
])('a name of several words inflects its last, and keeps its article: %s', (name, ...forms) => {
  const place = placeNamed(name);
  expect([placePhrase(place, 'where'), placeAdjective(place)]).toEqual(forms);
});

test('a final o lengthens, but not a double one', () => {
  const places = ['Oslo', 'Waterloo'].map(placeNamed);
  expect(places.map((place) => placePhrase(place, 'where'))).toEqual(['Oslóban', 'Waterlooban']);
  expect(places.map(placeAdjective)).toEqual(['oslói', 'waterlooi']);
});

test('a few towns keep an old "where" beside the usual one', () => {
  expect(placeForms(knownPlace('Pécs')).where).toEqual(['Pécsen', 'Pécsett']);
});

test.each([
  ['Košice', 'Kassa'],
  ['kosice', 'Kassa'],
  ['Satu Mare', 'Szatmárnémeti'],
  ['Targu-Mures', 'Marosvásárhely'],
  ['Dakovo', 'Diakovár'],
  ['the Netherlands', 'Hollandia'],
  ['Gyor', 'Győr'],
])('a place is found by any of its names: %s', (typed, name) => {
  expect(findPlaces(typed)[0].name).toBe(name);
});

test('the country tells namesakes apart', () => {
  expect(choicesFor('Velence')).toEqual(['Velencén']);
  expect(choicesFor('Velence', { country: 'Italy' })).toEqual(['Velencében']);
  expect(placeNamed('Lebanon', { country: 'USA' }).isListed).toBe(false);
  expect(choicesFor('Kassa', { country: 'Hungary' })).toEqual(['Kassán']);
  expect(placeNamed('London', { country: 'England' }).isListed).toBe(true);
  expect(placeNamed('Vienna', { country: 'USA' })).toMatchObject({
    name: 'Vienna',
    isListed: false,
  });
});

test.each([
  ['Apátfalva', ['Apátfalván']],
  ['Hidasnémeti', ['Hidasnémetiben']],
  ['Ásotthalom', ['Ásotthalmon']],
  ['Wakefield', ['Wakefieldben']],
  ['Knoxville', ['Knoxville-ben']],
  ['Nagykovácsi', ['Nagykovácsiban', 'Nagykovácsin']],
  ['Tiszabő', ['Tiszabőn', 'Tiszabőben']],
])('an unlisted place offers both sets unless its end settles them: %s', (name, forms) => {
  expect(choicesFor(name)).toEqual(forms);
});

test('a foreign name whose sound is unknown says so', () => {
  const place = placeNamed('Spokane', { country: 'USA' });
  expect(place).toMatchObject({ isSetKnown: true, isSoundKnown: false });
  expect(choicesFor('Spokane', { country: 'USA' })).toContain('Spokane-ben');
  expect(placeChoices(place).every(isCertain)).toBe(true);
});

test.each(['', '12', '?!', 'a'.repeat(81)])('%j is no place', (text) => {
  expect(placeNamed(text)).toBeNull();
});

/** The share of unlisted places whose first "where" is right, and the same for the certain ones. */
function unlistedScores(countryOf) {
  const rows = readFileSync('src/grammar/places/unlisted.tsv', 'utf8').trim().split('\n').slice(1);
  const results = rows.flatMap((row) => {
    const [lies, ending, names] = row.split('\t');
    return names.split(', ').map((name) => {
      const place = placeByRule(name, countryOf[lies]);
      const [actual] = /b[ae]n$|[oeö]?n$/.exec(placePhrase(place, 'where'));
      return { isRight: actual === ending, isSure: isCertain(place) };
    });
  });
  const share = (list) => list.filter(({ isRight }) => isRight).length / list.length;
  return { all: share(results), certain: share(results.filter(({ isSure }) => isSure)) };
}

test.each([
  ['its name alone', {}, 0.96],
  ['its name and country', { kingdom: 'Magyarország', abroad: 'Kanada' }, 0.99],
])('an unlisted place has the right "where" first from %s', (_, countryOf, least) => {
  const { all, certain } = unlistedScores(countryOf);
  expect(all).toBeGreaterThanOrEqual(least);
  expect(certain).toBe(1);
});

test('the list has every country, Hungary’s towns and 400 places of the old Kingdom', () => {
  const count = (test) => allPlaces().filter(test).length;
  expect(count(({ kind }) => kind === 'country')).toBeGreaterThanOrEqual(195);
  expect(count(({ kind, country }) => kind === 'town' && country === 'Magyarország')).toBe(348);
  expect(
    count(({ kingdom, country }) => kingdom && country && country !== 'Magyarország'),
  ).toBeGreaterThanOrEqual(400);
});

test('each place is listed once, in a listed country', () => {
  const keys = allPlaces().map(({ name, country, kind }) => `${name} ${country} ${kind}`);
  expect(keys.filter((key, at) => keys.indexOf(key) !== at)).toEqual([]);
  const odd = allPlaces().filter(
    ({ name, country }) =>
      /[=/()]/.test(name) || (country && knownPlace(country)?.kind !== 'country'),
  );
  expect(odd).toEqual([]);
});

test('the speller accepts the forms of every Hungarian town that it knows', async () => {
  const towns = allPlaces().filter(
    ({ kind, country }) => kind === 'town' && country === 'Magyarország',
  );
  expect(await misspelt(towns.flatMap((town) => [town.name, ...usualForms(town)]))).toEqual([]);
});

test('every form of every place is read back to it, and its parts join up', () => {
  const unread = allPlaces().flatMap((place) =>
    [...Object.values(placeForms(place)).flat(), placeAdjective(place)].filter(
      (form) =>
        !placeReadings(form).some(
          (reading) =>
            reading.place === place && reading.parts.map(({ text }) => text).join('') === form,
        ),
    ),
  );
  expect(unread).toEqual([]);
});

test('a reading says "in" for either set, and a wrong harmony has none', () => {
  expect(placeReadings('szegeden')[0].parts.map(({ meaning }) => meaning)).toEqual([
    'Szeged',
    'in',
  ]);
  expect(placeReadings('kassaiaknak')[0]).toMatchObject({
    lemma: 'kassai',
    meaning: 'of or from Košice',
  });
  expect(
    ['Szegedon', 'Seattleben', 'Chicagoban', 'házban'].flatMap((word) => placeReadings(word)),
  ).toEqual([]);
});
