import { keyNouns } from '../../../test/nouns.js';
import { allNounCells, knownNoun, nounCell, nounForms, nounNote } from './index.js';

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
