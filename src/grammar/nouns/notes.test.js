import fc from 'fast-check';

import { keyNouns, listedLemmas } from '../../../test/nouns.js';
import { textOf } from '../form.js';
import { vowelsOf } from '../sounds.js';
import { FURTHER_CASES } from './cases.js';
import {
  allNounCells,
  decline,
  DEGREES,
  knownNoun,
  listedNominals,
  nounCell,
  nounForms,
  nounNote,
} from './index.js';

test.each([
  ['alma', { case: 'inessive' }, 'The final **a** of *alma* lengthens to **á**.'],
  ['alma', { case: 'formal' }, 'stays short'],
  ['ház', { number: 'pl' }, 'a lowering stem, which links with **a**'],
  ['kéz', { case: 'accusative' }, 'shortens its vowel: **kez-**'],
  ['kéz', { case: 'superessive' }, 'keeps its full stem'],
  ['bokor', { case: 'superessive' }, 'drops its last vowel: **bokr-**'],
  ['ló', { owner: '1sg' }, 'changes to a stem in **v**: **lov-**'],
  ['asztal', { case: 'accusative' }, 'needs no linking vowel'],
  ['busz', { case: 'instrumental' }, 'copies the final **sz**'],
  ['toll', { case: 'instrumental' }, 'lost after the long **ll**'],
  ['papír', { case: 'dative' }, 'the **í** is neutral and the back **a** decides'],
  ['híd', { case: 'dative' }, 'an exception that takes back endings'],
  ['lakcím', { case: 'dative' }, 'follows its last part, *cím*, which takes front endings'],
  ['nyugdíj', { case: 'dative' }, 'follows its last part, *díj*, which takes back endings'],
  ['erdő', { case: 'allative' }, 'the rounded **ő**'],
  ['apa', { owner: '3sg' }, 'an irregular stem here: **ap-**'],
])('the note on %s %j says: %s', (lemma, part, words) => {
  expect(nounNote(knownNoun(lemma), nounCell(part))).toContain(words);
});

test('every note ends on the very form that it explains', () => {
  const cases = ['nominative', 'accusative', 'superessive', 'instrumental'];
  const cells = allNounCells().filter((cell) => cases.includes(cell.case));
  const faulty = keyNouns().flatMap((noun) =>
    cells.flatMap((cell) => {
      const [form] = nounForms(noun, cell);
      const note = form && nounNote(noun, cell);
      return form && (!note.endsWith(`*${form}*.`) || note.includes('undefined')) ? [note] : [];
    }),
  );
  expect(faulty).toEqual([]);
});

const withoutPrefix = (form) => textOf({ ...form, before: [] });

// Each claim that a note can make, with what must then be so.
const CLAIMS = [
  [
    /The last vowel of \*(.+?)\* is the [a-z, ]+ \*\*(.)\*\*/g,
    (_, word, vowel) => vowelsOf(word.toLowerCase()).pop() === vowel,
  ],
  [/\*([^*]+)\* has only front vowels/g, (_, word) => !/[aáoóuú]/i.test(word)],
  [/is the back \*\*(.)\*\*/g, (_, vowel) => /[aáoóuú]/.test(vowel)],
  [/: \*\*(.+?)-\*\*/g, (form, stem) => form.stem === stem],
  [
    /of \*([^*]+).\* lengthens to \*\*(.)\*\*/g,
    (form, start, vowel) => withoutPrefix(form).startsWith(start + vowel),
  ],
  [
    /\*([^*]+)\* (?:stays short|keeps its full stem)/g,
    (form, word) => withoutPrefix(form).startsWith(word),
  ],
  [
    /links with \*\*(.)\*\*|linked by \*\*(.)\*\*/g,
    (form, low, any) => /[aeoö]/.test(low ?? any) && form.after[0].text.startsWith(low ?? any),
  ],
  [/(?:is|adds) \*-([^*]+)\*: \*([^*]+)\*/g, (_, ending, word) => word.endsWith(ending)],
  [
    /copies the final \*\*(.+?)\*\*/g,
    (form, sound) => new RegExp(`${sound}(?:[ae]l|[áé])$`).test(textOf(form)),
  ],
];

test('whatever a note claims is true of its form, for any listed word', () => {
  const lemmas = listedLemmas();
  const anyCell = fc.constantFrom(
    ...allNounCells().filter(({ owner }) => !owner || owner === '3sg' || owner === '1pl'),
    ...FURTHER_CASES.map(({ id }) => nounCell({ case: id })),
    ...DEGREES.map((degree) => nounCell({ degree })),
  );
  fc.assert(
    fc.property(fc.nat(lemmas.length - 1), anyCell, (at, cell) => {
      for (const nominal of listedNominals(lemmas[at])) {
        for (const form of decline(nominal, cell)) {
          const note = nounNote(nominal, cell, form);
          const isFalse = ([pattern, holds]) =>
            [...note.matchAll(pattern)].some(([, ...said]) => !holds(form, ...said));
          const isSound = note.endsWith(`*${textOf(form)}*.`) && !note.includes('undefined');
          expect(isSound && !CLAIMS.some(isFalse) ? '' : note).toBe('');
        }
      }
    }),
    { numRuns: 1500 },
  );
});

test('a hyphen that keeps a spelling whole makes no irregular stem', () => {
  const note = nounNote(knownNoun('jazz'), nounCell({ case: 'instrumental' }));
  expect(note).toMatch(/^A hyphen keeps the spelling of \*jazz\* whole\./);
});
