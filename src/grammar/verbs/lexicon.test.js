import { misspelt } from '../../../test/spelling.js';
import { cellNamed } from '../../../test/verbs.js';
import PREFIXED from '../../content/verbs/prefixed.json' with { type: 'json' };
import { harmonyOf } from '../sounds.js';
import { allPrefixes, commonIds } from './entries.js';
import { commonVerbs, formsOf, guessVerb, knownVerb, verbFor, verbIds } from './index.js';
import { splitsOf } from './prefix.js';

const first = (verb, name) => formsOf(verb, cellNamed(name))[0];

test('every common verb has a known class; add any that fails here to corrections.js', () => {
  expect(commonIds().filter((id) => !knownVerb(id))).toEqual([]);
  expect(commonVerbs().length).toBeGreaterThanOrEqual(1500);
});

test('each of more than 9,000 entries loads as itself, and none is marked as by rule', () => {
  const isSound = (id) => knownVerb(id).id === id && !knownVerb(id).byRule;
  expect(verbIds().length).toBeGreaterThan(9000);
  expect(verbIds().filter((id) => !isSound(id))).toEqual([]);
});

test('each prefixed entry is listed once and spelt rightly', async () => {
  const ids = PREFIXED.flatMap(([prefix, , bases]) =>
    bases.split(' ').map((base) => prefix + base),
  );
  expect(new Set(ids).size).toBe(ids.length);
  expect(await misspelt(ids)).toEqual([]);
});

test('a verb has its class and its infinitive', () => {
  expect(knownVerb('dolgozik')).toMatchObject({
    id: 'dolgozik',
    infinitive: 'dolgozni',
    stem: 'dolgoz',
    harmony: 'back',
    isIk: true,
    isSibilant: true,
    irregularForms: null,
  });
});

test('a base that needs a prefix is no verb by itself', () => {
  expect(knownVerb('dolgoz')).toBeUndefined();
  expect(first(knownVerb('kidolgoz'), 'present indefinite 1sg')).toBe('kidolgozok');
});

test.each([
  ['körbeír', 'past definite 1sg', 'körbeírtam'],
  ['szétvisz', 'imperative definite 2sg', 'vidd szét'],
  ['végigszórakozik', 'past definite 3sg', 'végigszórakozta'],
  ['újrabekapcsol', 'imperative definite 2sg', 'újrabekapcsold'],
  ['meg-megáll', 'past indefinite 3sg', 'meg-megállt'],
  ['beszélgettet', 'imperative indefinite 2sg', 'beszélgettess'],
  ['megcsináltat', 'imperative definite 2sg', 'csináltasd meg'],
])('the unlisted %s follows its base, and is marked as by rule', (id, name, form) => {
  expect(verbFor(id).byRule).toBe(true);
  expect(first(verbFor(id), name)).toBe(form);
});

test.each([
  ['kinyilatkoztat', 'nyilatkoztasd ki'],
  ['lelomboz', 'lombozd le'],
  ['megúsz', 'úszd meg'],
  ['jóllakat', 'lakasd jól'],
  ['tönkrezúz', 'zúzd tönkre'],
  ['előlegez', 'előlegezd'],
  ['ellensúlyoz', 'ellensúlyozd'],
])('%s splits only if its first part is a prefix: %s', (id, form) => {
  expect(first(knownVerb(id), 'imperative definite 2sg')).toBe(form);
});

test('a verb that reads as a long prefix and a known verb has that prefix, but for these six', () => {
  const looksPrefixed = (id) =>
    splitsOf(id, allPrefixes()).some(([prefix, rest]) => prefix.length > 3 && knownVerb(rest));
  const unsplit = verbIds().filter((id) => !knownVerb(id).prefix && looksPrefixed(id));
  expect(unsplit.sort().join(' ')).toBe(
    'ellensúlyoz ellenőriz különül mellékel szembesül észrevételez',
  );
});

test.each(['végigmegy', 'átgyógyul', 'körbezáródik', 'hazakocog', 'gyarapul'])(
  '%s has no definite forms',
  (id) => {
    expect(first(verbFor(id), 'past definite 3sg')).toBeUndefined();
  },
);

test('a -hat verb is as well known as its plain verb', () => {
  expect(verbFor('megihat')).toMatchObject({ potentialOf: 'megiszik', byRule: false });
  expect(verbFor('körbeírhat')).toMatchObject({ potentialOf: 'körbeír', byRule: true });
  expect(verbFor('meghat')).toMatchObject({ prefix: 'meg', potentialOf: null });
});

test.each([
  ['blorgít', 'past indefinite 1sg', 'blorgítottam'],
  ['csetelődik', 'present indefinite 1sg', 'csetelődöm'],
  ['kiposztol', 'imperative definite 2sg', 'posztold ki'],
  ['gyorsír', 'present indefinite 1sg', 'gyorsírok'],
  ['véghezvisz', 'imperative definite 2sg', 'vidd véghez'],
  ['zümörög', 'present indefinite 1sg', 'zümörgök'],
  ['vénekszik', 'infinitive', 'vénekedni'],
])('the shape of %s is enough for its %s', (lemma, name, form) => {
  expect(first(guessVerb(lemma), name)).toBe(form);
});

test('no verb has front endings against a deciding back vowel', () => {
  const against = verbIds()
    .map(knownVerb)
    .filter(
      ({ harmony, inflection }) => harmony !== 'back' && harmonyOf(inflection.stem) === 'back',
    );
  expect(against.map((verb) => verb.id)).toEqual([]);
  expect(first(knownVerb('guglizik'), 'present indefinite 1sg')).toBe('guglizom');
});

test.each(['bimbódzik', 'rajzik', 'hal', 'fogy'])(
  '%s takes no object, so it has no -lak form',
  (id) => {
    expect(formsOf(knownVerb(id), cellNamed('present you 1sg'))).toEqual([]);
  },
);
