// Stories for tests: the written ones in stories/, and random ones.
import { readdirSync, readFileSync } from 'node:fs';
import { allPlaces } from '../src/grammar/places/index.js';
import { pick, sample } from '../src/learning/random.js';
import { countryOptions } from '../src/learning/story/places.js';
import { SECTIONS } from '../src/learning/story/steps/index.js';

export const TODAY = '2027-01-06';

/** A written story, by the start of its file's name. */
export function writtenStory(start) {
  const name = readdirSync('test/stories').find((file) => file.startsWith(start));
  return JSON.parse(readFileSync(`test/stories/${name}`, 'utf8'));
}

export const writtenStories = () =>
  readdirSync('test/stories').map((name) => [name, writtenStory(name)]);

const NAMES = [
  "O'Neil",
  'Szűcs',
  'van der Berg',
  'Đorđević',
  'ANNA MÁRIA',
  'Éva',
  'Lee Jr.',
  'Åsa',
];
const UNLISTED = ['Kisbodzás', 'Obermühle', 'Felsőgörbény', 'Moose Creek', 'Pusztafalva', 'Loué'];
// The years in which the dates of a section mostly make sense.
const YEARS = {
  'me.born': [1935, 2006],
  'mother.born': [1905, 1970],
  'father.born': [1905, 1970],
  'ancestor.born': [1830, 1925],
  'ancestor.left': [1890, 1970],
  'grandparent.born': [1890, 1940],
  'greatGrandparent.born': [1870, 1910],
  'greatGreatGrandparent.born': [1850, 1890],
};

/** Any part of it may be missing, ruled out or impossible, as in a form that is being filled in. */
export function randomStory(random) {
  const between = (least, most) => least + Math.floor(random() * (most - least + 1));
  const fullness = pick([0.2, 0.6, 0.9, 1], random);
  const year = (path) => between(...(YEARS[path] ?? [1975, 2027]));
  const makers = {
    name: () => pick(NAMES, random),
    text: () => pick(['Fő utca 12.', 'Acme & Co', '<b>*x*</b> | y'], random),
    yesNo: () => random() < 0.7,
    number: ({ least, most }) => between(least, random() < 0.5 ? least + 2 : most),
    year: (_, path) => ({ year: String(year(path)) }),
    date: (_, path) =>
      [year(path), between(1, 12), between(1, 31)].slice(0, between(1, 4)).join('-'),
    one: ({ options }) => pick(options(), random).value,
    several: ({ options, most }) => sample(options(), between(1, most), random).map((o) => o.value),
    place: () => ({
      name: random() < 0.7 ? pick(allPlaces(), random).english : pick(UNLISTED, random),
      country: random() < 0.3 ? pick(countryOptions(), random).value : undefined,
    }),
    list: ({ fields }, path) => Array.from({ length: between(0, 5) }, () => fill(fields, path)),
  };
  const fill = (fields, base) =>
    Object.fromEntries(
      Object.entries(fields)
        .filter(() => random() < fullness)
        .map(([name, field]) => [name, makers[field.type](field, `${base}.${name}`)]),
    );
  return Object.fromEntries(SECTIONS.map(({ id, fields }) => [id, fill(fields, id)]));
}
