import fc from 'fast-check';

import { anyCell, anyInput, anyVerb } from '../../../test/verbs.js';
import { withoutAccents } from '../text.js';
import { cellKey } from '../verbs/cells.js';
import { ALL_CELLS, explain, formsOf, verbFor } from '../verbs/index.js';
import { findVerbs } from './index.js';

const whole = (query) => findVerbs(query).matches.filter((match) => !match.isPartial);
const ids = (query) => whole(query).map((match) => match.verb.id);

function best(query) {
  const [{ verb, cells }] = findVerbs(query).matches;
  return [verb.id, ...cells.map(cellKey)].join(', ');
}

test.each([
  ['olvas', 'olvas, present indefinite 3sg'],
  ['dolgoz', 'dolgozik'],
  ['aludni', 'alszik, infinitive'],
  ['ettem', 'eszik, past indefinite 1sg, past definite 1sg'],
  ['kértek', 'kér, present indefinite 2pl, past indefinite 3pl'],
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
  expect(whole('varnak')[0]).toMatchObject({
    form: 'várnak',
    cells: [{ tense: 'present' }],
    otherForms: [{ form: 'várnák', cells: [{ tense: 'conditional' }] }],
  });
});

test('case, spaces, decomposed accents and the old õ and û do not matter', () => {
  const queries = [' OLVAS ', 'főz'.normalize('NFD'), 'fõz', 'gyûjt'];
  expect(queries.map((query) => ids(query)[0])).toEqual(['olvas', 'főz', 'főz', 'gyűjt']);
});

test('the beginning of a word lists common verbs first, and only so many', () => {
  expect(findVerbs('olv').matches[0]).toMatchObject({ verb: { id: 'olvas' }, isPartial: true });
  expect(findVerbs('aludt').matches[0].verb.id).toBe('alszik');
  expect(findVerbs('m').matches).toHaveLength(30);
  expect(findVerbs('m').matches[0].verb.id).toBe('megy');
});

test('a dated form finds its verb, and the usual form is shown in its place', () => {
  expect(whole('állani')[0]).toMatchObject({ verb: { id: 'áll' }, form: 'állni' });
});

test('an unlisted verb comes by rule: from a known verb if it can, or else from its shape', () => {
  expect(whole('körbeírtam')[0]).toMatchObject({
    verb: { id: 'körbeír', byRule: true },
    via: 'prefix',
  });
  expect(ids('megcsináltatta')).toEqual(['megcsináltat', 'megcsinál']);
  expect(whole('blorgít')).toMatchObject([{ verb: { id: 'blorgít', byRule: true }, via: 'guess' }]);
  expect(ids('blorgani')).toEqual(['blorg', 'blorgik']);
  expect(best('csillámporoztál')).toBe('csillámporoz, past indefinite 2sg');
  expect(whole('olvasol').map((match) => match.via)).not.toContain('guess');
});

test.each([
  ['   ', /Type a verb/],
  ['a'.repeat(81), /at most 80/],
  ['olvas2', /letters only/],
  ['?!', /letters only/],
  ['😀', /letters only/],
])('%j gets a plain message', (query, message) => {
  expect(findVerbs(query)).toEqual({ problem: expect.stringMatching(message), matches: [] });
});

test('every form finds its verb and its cell again, with or without accents', () => {
  fc.assert(
    fc.property(anyVerb(), anyCell(), (verb, cell) => {
      for (const form of formsOf(verb, cell)) {
        const matchFor = (query) => whole(query).find((match) => match.verb.id === verb.id);
        expect(matchFor(form)?.cells).toContainEqual(cell);
        expect(matchFor(withoutAccents(form))).toBeDefined();
      }
    }),
    { numRuns: 1000 },
  );
});

test('no input throws, and whatever it finds can be opened by its id', () => {
  fc.assert(
    fc.property(anyInput(), (query) => {
      for (const { verb } of findVerbs(query).matches.slice(0, 3)) {
        const opened = verbFor(verb.id);
        expect(ALL_CELLS.map((cell) => explain(opened, cell).map((form) => form.text))).toEqual(
          ALL_CELLS.map((cell) => formsOf(verb, cell)),
        );
      }
    }),
    { numRuns: 500 },
  );
});
