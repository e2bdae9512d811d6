import fc from 'fast-check';
import { anyInput } from '../../../test/verbs.js';
import { topicPage } from '../topicPages.js';
import { didYouMean } from './didYouMean.js';
import { diagnoseForm } from './wrongForms.js';

test.each([
  ['könyvot', 'könyvet', 'linkingVowel', /lowering stem/],
  ['házben', 'házban', 'harmony', /back/],
  ['kertok', 'kertek', 'harmony', /-ek/],
  ['vonatval', 'vonattal', 'assimilation', /copies the final/],
  ['kézek', 'kezek', 'stem', /shortens/],
  ['bokorok', 'bokrok', 'stem', /drops/],
  ['tükörek', 'tükrök', 'stem', /drops/],
  ['tüköret', 'tükröt', 'stem', /drops/],
  ['irodalomot', 'irodalmat', 'stem', /drops/],
  ['toronyok', 'tornyok', 'stem', /drops/],
  ['levélek', 'levelek', 'stem', /shortens/],
  ['lóak', 'lovak', 'stem', /stem in \*\*v/],
  ['hóat', 'havat', 'stem', /stem in \*\*v/],
  ['sokabb', 'több', 'stem', /irregular/],
  ['szépebb', 'szebb', 'stem', /irregular/],
  ['legjóbb', 'legjobb', 'stem', /irregular/],
  ['magasobb', 'magasabb', 'ending', /abb/],
  ['barátomok', 'barátaim', 'ending', /several things/],
  ['azban', 'abban', 'stem', /copies/],
  ['énnek', 'nekem', 'stem', /me/],
  ['alszni', 'aludni', 'stem', /gives way/],
  ['lakikok', 'lakom', 'ik', /-ik/],
  ['1921-ban', '1921-ben', 'harmony', /sound of 1921/],
  ['olvassz', 'olvasol', 'sibilant', /After \*\*s\*\*/],
  ['tanítek', 'tanítok', 'harmony', /back/],
  ['megírek', 'megírok', 'harmony', /counts as back/],
  ['szeretj', 'szeress', 'assimilation', /becomes/],
  ['megyni', 'menni', 'stem', /irregular/],
  ['Budapestben', 'Budapesten', 'place', /Budapestre/],
  ['Debrecenen', 'Debrecenben', 'place', /Debrecenbe/],
  ['Sydneyben', 'Sydney-ben', 'place', /Sydney-be/],
])('%s is meant as %s, a mistake of %s', (wrong, text, kind, note) => {
  const [first] = diagnoseForm(wrong);
  expect(first).toMatchObject({ text, kind, note: expect.stringMatching(note) });
  expect(topicPage(first.pageId)).toBeDefined();
  expect(didYouMean(wrong)[0].text).toBe(text);
});

test.each([
  ['hazben', 'házban'],
  ['szemej', 'személy'],
  ['kösönöm', 'köszönöm'],
  ['álampolgárság', 'állampolgárság'],
  ['hollnap', 'holnap'],
  ['gyremek', 'gyermek'],
  ['ház-ban', 'házban'],
  ['busz-val', 'busszal'],
  ['recieve', 'receive'],
  ['A házben lakom.', 'A házban lakom.'],
  ['1990-ban születtem', '1990-ben születtem'],
  ['március 14-án', 'március 14-én'],
])('%s is corrected to %s', (typed, query) => {
  expect(didYouMean(typed)[0].query).toBe(query);
});

test.each([
  'ház',
  'hazban',
  'gyé',
  'e-mail',
  'jön-megy',
  'írek',
  'Pécsett',
  'Győrben',
  'apples',
  'I went home',
  'Satu Mare',
  'Az Egyesült Államokban élek.',
  'zubrikol',
  'román',
  'akkora',
  'irányú',
  'narancslét',
  'énnekem',
  'aranyérem',
])('%s is left alone', (typed) => expect(didYouMean(typed)).toEqual([]));

test('no input throws, and no correction is what was typed', () => {
  fc.assert(
    fc.property(anyInput(), (typed) =>
      didYouMean(typed).every(({ text, wrong }) => text !== wrong),
    ),
    { numRuns: 300 },
  );
});
