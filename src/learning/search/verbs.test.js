import fc from 'fast-check';

import { anyCell, anyInput, anyVerb } from '../../../test/verbs.js';
import { withoutAccents } from '../../grammar/text.js';
import { cellKey } from '../../grammar/verbs/cells.js';
import { formsOf, verbFor } from '../../grammar/verbs/index.js';
import { search } from './index.js';
import { isByRule, verbOf } from './matches.js';
import { formsIn } from './wording.js';

const found = (query) => search(query, { verbs: 'first' }).matches;
const verbs = (query) => search(query, { verbs: 'only', wholeOnly: true }).matches;
const ids = (query) => verbs(query).map(({ lemma }) => lemma);

function best(query) {
  const [{ lemma, readings }] = found(query);
  const cells = readings.filter(({ text }) => text === readings[0].text).map(({ cell }) => cell);
  return [lemma, ...cells.map(cellKey)].join(', ');
}

test.each([
  ['olvas', 'olvas, present indefinite 3sg'],
  ['dolgoz', 'dolgozik'],
  ['aludni', 'alszik, infinitive'],
  ['ettem', 'eszik, past indefinite 1sg, past definite 1sg'],
  ['kértek', 'kér, past indefinite 3pl, present indefinite 2pl'],
  ['olvassa', 'olvas, present definite 3sg, imperative definite 3sg'],
  ['gyere', 'jön, imperative indefinite 2sg'],
  ['volt', 'van, past indefinite 3sg, pastParticiple'],
  ['írva', 'ír, adverbialParticiple'],
  ['idd', 'iszik, imperative definite 2sg'],
  ['eszel', 'eszik, present indefinite 2sg'],
  ['lövök', 'lő, present indefinite 1sg'],
  ['fess', 'fest, imperative indefinite 2sg'],
  ['kéne', 'kell, conditional indefinite 3sg'],
  ['mennem', 'megy, personalInfinitive 1sg'],
  ['elétette', 'elétesz, past definite 3sg'],
  ['fölvettem', 'fölvesz, past indefinite 1sg, past definite 1sg'],
])('the word %s is %s', (query, reading) => {
  expect(best(query)).toBe(reading);
});

test.each([
  ['írd meg', 'megír, imperative definite 2sg'],
  ['ne írd meg', 'megír, imperative definite 2sg'],
  ['Kérem, írja alá!', 'aláír, imperative definite 3sg, present definite 3sg'],
  ['Az ajtó be van zárva', 'bezár, adverbialParticiple'],
  ['körbeírtátok volna', 'körbeír, pastConditional definite 2pl'],
  ['meg is írom', 'megír, present definite 1sg'],
  ['„Gyere be!”', 'bejön, imperative indefinite 2sg'],
  ['meg fogom írni', 'megír, future definite 1sg'],
  ['nem fogom megírni', 'megír, future definite 1sg'],
  ['fogok olvasni', 'olvas, future indefinite 1sg'],
  ['olvastál volna', 'olvas, pastConditional indefinite 2sg'],
  ['én nem tudom', 'tud, present definite 1sg'],
  ['el akarok menni', 'elmegy, infinitive'],
  ['hozza fel', 'felhoz, imperative definite 3sg, present definite 3sg'],
  ['el szerettem volna menni', 'elmegy, infinitive'],
  ['még olvasok', 'olvas, present indefinite 1sg'],
])('the phrase %s is %s', (query, reading) => {
  expect(best(query)).toBe(reading);
});

test('a form of several verbs gives them all, a dictionary form first', () => {
  expect(ids('mentem')).toEqual(['megy', 'ment']);
  expect(ids('vált').slice(0, 2)).toEqual(['vált', 'válik']);
  expect(ids('lenni')).toEqual(['van', 'lesz']);
  expect(ids('olvashatok')).toEqual(['olvashat', 'olvas']);
});

test.each([
  ['írtam neki', 'ír'],
  ['emlékszem rá', 'emlékszik'],
  ['Ki mondta?', 'mond'],
  ['együtt dolgozunk', 'dolgozik'],
  ['mondta ki', 'kimond'],
  ['ki kell tölteni', 'kitölt'],
  ['mutatott rá', 'rámutat'],
  ['fűzte hozzá', 'hozzáfűz'],
  ['meg nézem', 'megnéz'],
])('a word that can be a prefix is one only where that is likely: %s is %s', (query, id) => {
  expect(ids(query)[0]).toBe(id);
});

test('a hyphen may add the -e of a question, or join two verbs', () => {
  expect(best('Tudod-e?')).toBe('tud, present definite 2sg');
  expect(ids('jön-megy').sort()).toEqual(['jön', 'megy']);
  expect(ids('e-maileztem')[0]).toBe('e-mailezik');
});

test('a common verb’s form comes before a rare verb’s dictionary form', () => {
  expect(ids('kérd').slice(0, 2)).toEqual(['kér', 'kérd']);
  expect(ids('szokott')[0]).toBe('szokott');
});

test('accents are optional, and the exact spelling ranks first', () => {
  expect(ids('foz')[0]).toBe('főz');
  expect(ids('gyujt').slice(0, 2).sort()).toEqual(['gyújt', 'gyűjt']);
  expect(ids('mer').slice(0, 2)).toEqual(['mer', 'mér']);
  expect(ids('őrül').slice(0, 2)).toEqual(['őrül', 'örül']);
  expect(ids('beszel')[0]).toBe('beszél');
});

test('a form names only its own cells, and other spellings come apart', () => {
  expect(formsIn(found('varnak')[0])).toEqual([
    { text: 'várnak', description: 'present, indefinite, ők/Önök' },
    { text: 'várnák', description: 'conditional, definite, ők/Önök' },
  ]);
  expect(formsIn(found('várnak')[0])).toHaveLength(1);
});

test.each(['nő', 'ég', 'nyúl', 'terem', 'book', 'dobok'])('%s lists its verb first', (query) => {
  expect(found(query)[0].partOfSpeech).toBe('verb');
});

test('case, spaces, decomposed accents and the old õ and û do not matter', () => {
  const queries = [' OLVAS ', 'főz'.normalize('NFD'), 'fõz', 'gyûjt'];
  expect(queries.map((query) => ids(query)[0])).toEqual(['olvas', 'főz', 'főz', 'gyűjt']);
});

test('the beginning of a word lists common verbs first, and only so many', () => {
  expect(found('olv')[0]).toMatchObject({ lemma: 'olvas', via: 'partial' });
  expect(found('megsz').length).toBeLessThanOrEqual(25);
  expect(found('besz')[0].lemma).toBe('beszél');
});

test('a dated form finds its verb, and is called dated', () => {
  expect(formsIn(found('állani')[0])).toEqual([
    { text: 'állani', description: 'infinitive, dated or rare' },
  ]);
});

test('an unlisted verb comes by rule: from a known verb if it can, or else from its shape', () => {
  expect(found('körbeírtam')[0]).toMatchObject({ lemma: 'körbeír', via: 'form' });
  expect(isByRule(found('körbeírtam')[0])).toBe(true);
  expect(ids('megcsináltatta')).toEqual(['megcsináltat', 'megcsinál']);
  expect(found('blorgít')[0]).toMatchObject({ lemma: 'blorgít', via: 'guess' });
  expect(found('blorgani').slice(0, 2)).toMatchObject([{ lemma: 'blorg' }, { lemma: 'blorgik' }]);
  expect(best('csillámporoztál')).toBe('csillámporoz, past indefinite 2sg');
});

test.each(['házban', 'apples', 'olvasol'])(
  'a table for %s from its shape is at most a last resort',
  (query) => {
    const { matches, lastResorts } = search(query, { verbs: 'first' });
    expect(matches.map(({ via }) => via)).not.toContain('guess');
    expect(lastResorts.map(({ lemma }) => lemma)).toEqual(query === 'olvasol' ? [] : [query]);
  },
);

test('every form finds its verb and its cell again, with or without accents', () => {
  fc.assert(
    fc.property(anyVerb(), anyCell(), (verb, cell) => {
      for (const form of formsOf(verb, cell)) {
        const matchFor = (query) => verbs(query).find(({ lemma }) => lemma === verb.id);
        expect(matchFor(form)?.readings.map((reading) => reading.cell)).toContainEqual(cell);
        expect(matchFor(withoutAccents(form))).toBeDefined();
      }
    }),
    { numRuns: 1000 },
  );
});

test('no input throws, and whatever it finds can be opened by its id', () => {
  fc.assert(
    fc.property(anyInput(), (query) => {
      for (const match of found(query).filter(verbOf).slice(0, 3))
        expect(verbFor(verbOf(match).key).id).toBe(match.lemma);
    }),
    { numRuns: 500 },
  );
});
