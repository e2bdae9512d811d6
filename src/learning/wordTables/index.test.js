import fc from 'fast-check';
import { allEntries } from '../dictionary/entries.js';
import { wordPage } from '../search/wordPage.js';
import { isSameCell } from './cells.js';
import { baseOf, tablesOf, viewWith } from './index.js';

/** The tables that open for a text, as rows of text with the matched cell in brackets. */
function opened(text, wordId) {
  const { match, cell: matched } = wordPage({ text, wordId });
  const { paradigm, views } = tablesOf(match);
  const view = viewWith(views, matched);
  const show = (cell) => {
    const form = paradigm.formsIn(cell)[0]?.text ?? '–';
    return isSameCell(cell, matched) ? `[${form}]` : form;
  };
  const tables = view.tables(baseOf(matched), matched?.case);
  const rows = tables.flatMap((table) =>
    table.rows.map(({ subject, cells }) => `${subject}: ${cells.map(show).join(' ')}`),
  );
  return { view: view.id, rows, paradigm, matched };
}

test.each([
  ['ház', 'cases', 'subject: ház házak'],
  ['időpontjáról', 'cases', 'off, about: [időpontjáról] időpontjairól'],
  ['házam', 'owners', 'my: [házam] házaim'],
  ['órakor', 'cases', 'at (a time): [órakor] órákkor'],
  ['szüleiméhez', 'cases', 'towards: szülőméhez [szüleiméhez]'],
  ['magasabb', 'degrees', 'more: [magasabb] magasabban'],
  ['jó', 'degrees', 'the most: legjobb legjobban'],
  ['szebbnek', 'cases', 'to, for: [szebbnek] szebbeknek'],
  ['attól', 'cases', 'from: [attól] azoktól'],
  ['mögöttem', 'persons', 'én: mögém [mögöttem] mögülem'],
  ['Kassán', 'place', 'where: in: [Kassán]'],
  ['Debrecen', 'place', 'where from: Debrecenből'],
  ['három', 'numerals', 'so many people: hárman'],
  ['1921', 'numerals', '-th: ezerkilencszázhuszonegyedik'],
  ['1921-ben', 'cases', 'in: [1921-ben]'],
  ['anyakönyvi kivonat', 'cases', 'object: anyakönyvi kivonatot anyakönyvi kivonatokat'],
])('%s opens on its %s, with %s among the first rows', (text, view, row) => {
  const page = opened(text);
  expect(page.view).toBe(view);
  expect(page.rows.slice(0, 5).join('\n')).toContain(row);
});

test('an adjective with no degrees offers none, and shows its adverb with its cases', () => {
  const { views } = tablesOf(wordPage({ text: 'megyei' }).match);
  expect(views.map(({ id, varies }) => [id, varies])).toEqual([['cases', undefined]]);
  expect(opened('ingyenes').rows).toContain('in that way, -ly: ingyenesen –');
});

test.each([
  ['megyeibb', 'subject: megyei megyeiek'],
  ['kétágyasabbat', 'object: kétágyasat kétágyasakat'],
])('%s is read but not in use, and so opens on the plain table', (text, row) => {
  expect(opened(text).rows).toContain(row);
});

test('a noun has owners and no degrees, unless it cannot be owned', () => {
  const varying = (text) =>
    tablesOf(wordPage({ text, wordId: `noun:${text}` }).match).views[0].varies;
  expect(['forma', 'javak'].map(varying)).toEqual(['owner', undefined]);
});

test('a phrase that is a name keeps its capitals, and has no plural', () => {
  expect(opened('Európai Unió').rows).toContain('object: Európai Uniót');
});

test('a personal pronoun has one column', () => {
  expect(opened('velem', 'pronoun:én').rows).toContain('with, by: [velem]');
});

test('a place shows only its own set of endings, and an unlisted one both, marked', () => {
  expect(opened('Budapest').rows.join()).not.toContain('Budapestben');
  const { rows, paradigm } = opened('Zubrogd');
  expect(rows).toEqual(expect.arrayContaining(['where: in: Zubrogdon', 'where: in: Zubrogdban']));
  expect(paradigm.isByRule).toBe(true);
});

test('a cell in digits is spoken, and explained, in words', () => {
  const { paradigm, matched } = opened('5-tel');
  expect(paradigm.formsIn(matched)[0].spoken).toBe('öttel');
  expect(paradigm.explain(matched).notes).toContain('It is said *öttel*.');
});

test('a word that never changes has no tables', () => {
  expect(tablesOf(wordPage({ text: 'és' }).match)).toBeNull();
});

test('every entry has its page, on which every cell explains itself', () => {
  fc.assert(
    fc.property(fc.constantFrom(...allEntries()), (entry) => {
      const { match } = wordPage({ text: entry.lemma, wordId: entry.id });
      expect(match.entry).toBe(entry);
      const { paradigm, views = [] } = (!match.readings[0]?.verb && tablesOf(match)) || {};
      const cells = views
        .flatMap((view) => view.tables({}))
        .flatMap(({ rows }) => rows.flatMap((row) => row.cells));
      expect(cells.flatMap((cell) => paradigm.explain(cell).notes).join()).not.toMatch(
        /undefined|null(?![aá])/,
      );
    }),
    { numRuns: 300 },
  );
});
