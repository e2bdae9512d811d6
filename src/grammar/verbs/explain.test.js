import fc from 'fast-check';

import { hungarianIn, misspelt } from '../../../test/spelling.js';
import { anyCell, anyVerb, cellNamed } from '../../../test/verbs.js';
import {
  ALL_CELLS,
  commonVerbs,
  describeCell,
  explain,
  formsOf,
  verbFor,
  whyEmpty,
} from './index.js';

const explained = (id, name) => explain(verbFor(id), cellNamed(name))[0];

test.each([
  ['tanít', 'past indefinite 1sg', 'stem:tanít link:o tense:tt ending:am'],
  ['olvas', 'present definite 3sg', 'stem:olvas ending:sa'],
  ['kér', 'conditional indefinite 1pl', 'stem:kér tense:né ending:nk'],
  ['megeszik', 'past indefinite 3sg', 'prefix:meg stem:ev link:e tense:tt'],
  ['megír', 'imperative definite 2sg', 'stem:ír ending:d space:  prefix:meg'],
  [
    'megír',
    'future definite 1sg',
    'prefix:meg space:  auxiliary:fog ending:om space:  stem:ír ending:ni',
  ],
])('%s in the %s has the parts %s', (id, name, parts) => {
  expect(
    explained(id, name)
      .parts.map(({ role, text }) => `${role}:${text}`)
      .join(' '),
  ).toBe(parts);
});

test.each([
  [
    'olvas',
    'present indefinite 2sg',
    'verbs-sibilant',
    'After **s**, the ending for *te* is *-ol*, not *-sz*: *olvasol*.',
  ],
  [
    'mászik',
    'present definite 3sg',
    'verbs-sibilant',
    'After **sz**, the **j** turns into another **sz**, and the two are written **ssz**: *mássza*.',
  ],
  [
    'szeret',
    'imperative definite 2sg',
    'verbs-imperative',
    'In this command, the **t** of **szeret** becomes **s**: *szeresd*.',
  ],
  [
    'választ',
    'imperative indefinite 2sg',
    'verbs-imperative',
    'In this command, the **szt** of **választ** becomes **ssz**: *válassz*.',
  ],
  [
    'érez',
    'present indefinite 1sg',
    'verbs-stems',
    'Before a vowel, **érez** shortens to **érz-**: *érzek*.',
  ],
  ['véd', 'infinitive', 'verbs-linking', '**véd** takes a linking **e** here: *védeni*.'],
  [
    'ír',
    'present indefinite 1sg',
    'harmony',
    '**ír** has no back vowel but counts as back, so the form has **ok**, not **ek** or **ök**.',
  ],
  [
    'kér',
    'present definite 3sg',
    'verbs-definite',
    'For *ő*, with a definite object, the ending is *-i*: *kéri*.',
  ],
])('the first rule of %s in the %s is its most particular', (id, name, pageId, note) => {
  expect(explained(id, name).rules[0]).toMatchObject({ pageId, note });
});

test('a cell is described in words', () => {
  const names = ['past definite 3sg', 'present you 1sg', 'personalInfinitive 2pl', 'infinitive'];
  expect(names.map(cellNamed).map(describeCell)).toEqual([
    'past, definite, ő',
    'present, én → téged',
    'personal infinitive, ti',
    'infinitive',
  ]);
});

test('every form has parts that join up to it and a rule; every empty cell has a reason', () => {
  fc.assert(
    fc.property(anyVerb(), anyCell(), (verb, cell) => {
      const forms = explain(verb, cell);
      const texts = forms.map(({ parts }) => parts.map((part) => part.text).join(''));
      expect(texts).toEqual(formsOf(verb, cell));
      expect(forms.map((form) => form.text)).toEqual([...new Set(texts)]);
      const notes =
        forms.length > 0 ? forms.map(({ rules }) => rules[0].note) : [whyEmpty(verb, cell)];
      for (const note of notes) expect(note).not.toMatch(/undefined|\bnull(?!\p{L})|\*-\*|\*{4}/u);
    }),
    { numRuns: 3000 },
  );
});

test('the forms to learn, and the notes, of the commonest verbs are spelt rightly', async () => {
  const verbs = commonVerbs().slice(0, 300);
  const notes = commonVerbs().flatMap((verb) => hungarianIn(verb.note ?? ''));
  // The spelling dictionary lacks many definite forms of the verbs that rarely have them.
  const forms = verbs.flatMap((verb) =>
    ALL_CELLS.filter(
      ({ object }) => verb.transitivity === 'normal' || object === 'indefinite',
    ).flatMap((cell) => formsOf(verb, cell).slice(0, 1)),
  );
  const regularButUnlisted = ['hallj', 'kellj', 'látssz', 'tetssz'];
  expect((await misspelt([...forms, ...notes])).sort()).toEqual(regularButUnlisted);
});
