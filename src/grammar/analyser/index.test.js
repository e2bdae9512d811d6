import fc from 'fast-check';

import { listedLemmas } from '../../../test/nouns.js';
import { textOf } from '../form.js';
import { keyOf } from '../keys.js';
import { allNounForms } from '../nouns/decline.js';
import { FURTHER_CASES } from '../nouns/cases.js';
import { allNounCells, describeNounCell, listedNominals, nounCell } from '../nouns/index.js';
import { withLead } from '../nouns/nominal.js';
import { fold } from '../text.js';
import { analyse } from './index.js';
import { analyseMisbuilt } from './intended.js';
import { readingsByRule } from './lemmas.js';

const summary = ({ lemma, parts }) => `${lemma} ${parts.map(({ text }) => text).join('+')}`;
const summaries = (word, options) => analyse(word, options).map(summary);

describe.each(
  Object.entries({
    'endings stack on any stem': [
      'ház ház+ai+m+ban',
      'szülő szül+ei+m+é+hez',
      'ló lov+at',
      'teher terh+ek',
      'busz bussz+al',
      'toll toll+al',
      'meggy meggy+el',
      'orr orr+a',
      'öcs öccs+e',
      'óra óra+kor',
      'anya anyá+m+ék+nál',
      'fej fej+enként',
      'család család+ostul',
      'hét het+ente',
    ],
    'endings follow the sound': [
      'EU EU-+ban',
      'DNS DNS-+sel',
      'Sydney Sydney-+ben',
      'Kiss Kiss-+sel',
      'fax fax+szal',
    ],
    'adjectives have degrees and adverbs': [
      'szép sze+bb',
      'kicsi leg+kis+ebb+nek',
      'nagy nagy+obb+ik+at',
      'jó legesleg+jo+bb+an',
      'gyors gyors+an',
      'jogi jogi+lag',
      'ismert ismert+ebb',
    ],
    'pronouns and postpositions are tables': [
      'én nek+em',
      'te te+ról+ad',
      'mi mink+et',
      'ez eb+ben',
      'az at+tól',
      'ugyanaz ugyanar+ra',
      'enyém enyé+im',
      'maga mag+am+at',
      'egymás egymás+sal',
      'mellett mellett+em',
      'alá alá+juk',
      'amögött amögött',
      'efölé efölé',
      'számára szám+unkra',
    ],
    'a derived word inflects as its new class': [
      'elolvasás elolvas+ás+á+val',
      'zsiráfos zsiráf+os+ak',
      'útlevéltelenség útlevél+telen+ség+et',
      'almácska almá+cská+t',
      'Petőfiné Petőfi+né+nek',
      'kanálnyi kanál+nyi',
    ],
    'a compound inflects as its last member': [
      'zsiráfkéz zsiráf+kez+et',
      'hitelfelvétel hitel+felvétel',
      'teveidő teve+idej+é+ben',
      'biofalu bio+falv+ak',
      'kétkerekes két+kerekes',
    ],
    'a hyphen may join words': [
      'EU-tagság EU+-+tagság+ot',
      'tud tud+ja+-e',
      'adó adó+-',
      'eszik-iszik ev+ett+-+iv+ott',
      '1998-99 1998+-+99-+ben',
    ],
  }),
)('%s', (_, rows) => {
  test.each(rows)('%s', (row) => {
    expect(summaries(row.split(' ')[1].replaceAll('+', ''))).toContain(row);
  });
});

test.each(
  'házben meglévőval kertok kertokban könyvot almaban buszval kézek EU-ben hídhez szépabb fogalmatek'.split(
    ' ',
  ),
)('the wrong form %s has no reading, not even as a compound', (word) => {
  expect(summaries(word)).toEqual([]);
});

test.each([
  ['házben', 'házban', 'harmony'],
  ['könyvot', 'könyvet', 'harmony'],
  ['buszval', 'busszal', 'assimilation'],
  ['házok', 'házak', 'linkingVowel'],
  ['almaban', 'almában', 'stem'],
  ['kézek', 'kezek', 'stem'],
])('the wrong form %s leads to %s, by a mistake of %s', (word, text, mistake) => {
  expect(analyseMisbuilt(word)).toContainEqual(expect.objectContaining({ text, mistake }));
});

test('an extra word is read in its other stem too', () => {
  const word = withLead('zsiráf', listedNominals('mű')[0], 'compound', null);
  const extraWords = () => (key) => (key === keyOf(word.lemma) ? [word] : null);
  expect(summaries('zsiráfművet', { extraWords })).toContain('zsiráfmű zsiráf+műv+et');
});

test('accents count unless the search is blind to them, and letter case never does', () => {
  expect(summaries('szuleim')).toEqual([]);
  expect(summaries('  SZULEIM ', { blind: true })).toContain('szülő szül+ei+m');
  expect(summaries('HÁZBAN'.normalize('NFD'))).toContain('ház ház+ban');
});

test('an unknown name is cut by rule only when asked, and marked so', () => {
  expect(analyse('Xhakával')).toEqual([]);
  expect(readingsByRule('Xhakával')[0]).toMatchObject({ lemma: 'Xhaka', source: 'rule' });
  expect(readingsByRule('Qwertye-ben').map(summary)).toContain('Qwertye Qwertye-+ben');
});

const anyCell = fc.oneof(
  fc.constantFrom(...allNounCells()),
  fc.constantFrom(...FURTHER_CASES.map(({ id }) => nounCell({ case: id }))),
  fc
    .tuple(
      fc.constantFrom(...allNounCells()),
      fc.constantFrom(
        { possessee: 'sg' },
        { possessee: 'pl' },
        { family: true },
        { degree: 'comparative' },
        { degree: 'superlative', selective: true },
      ),
    )
    .map(([cell, more]) => ({ ...cell, ...more })),
);

test('every form is read back to its lemma and cell, also without its accents', () => {
  const lemmas = listedLemmas();
  fc.assert(
    fc.property(fc.nat(lemmas.length - 1), anyCell, fc.boolean(), (at, cell, blind) => {
      for (const nominal of listedNominals(lemmas[at])) {
        for (const text of allNounForms(nominal, cell).map(textOf)) {
          const found = analyse(blind ? fold(text) : text, { blind })
            .filter((reading) => reading.text === text && reading.nominal?.id === nominal.id)
            .map((reading) => reading.cell && describeNounCell(reading.cell));
          expect([text, found]).toEqual([text, expect.arrayContaining([describeNounCell(cell)])]);
        }
      }
    }),
    { numRuns: 1500 },
  );
});

test('no text throws, and the parts of any reading join up to it, each with a meaning or a lemma', () => {
  const pieces =
    'ház kert leg el ír ás ó tt i s ság bb ban ek é ja at - 1 ő EU . kor eb ment vett-'.split(' ');
  const words = fc.array(fc.constantFrom(...pieces), { maxLength: 6 }).map((each) => each.join(''));
  fc.assert(
    fc.property(fc.oneof(words, fc.string({ unit: 'binary' })), fc.boolean(), (word, blind) => {
      const readings = [
        ...analyse(word, { blind }),
        ...analyseMisbuilt(word),
        ...readingsByRule(word),
      ];
      for (const { text, parts } of readings) {
        expect(parts.map((part) => part.text).join('')).toBe(text);
        expect(parts.filter((part) => !part.lemma && !part.meaning)).toEqual([]);
      }
    }),
    { numRuns: 1000 },
  );
});
