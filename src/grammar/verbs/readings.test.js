import fc from 'fast-check';

import { anyInput, anyVerb } from '../../../test/verbs.js';
import PREFIX_MEANINGS from '../../content/verbs/prefixMeanings.js';
import { textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { ONE_WORD_CELLS, PARTICIPLES, WORD_CELLS } from './cells.js';
import { allForms } from './conjugate.js';
import { allPrefixes } from './entries.js';
import { verbReadings, wordsFromVerbs } from './readings.js';

const spelt = ({ parts }) => parts.map(({ text }) => text).join('+');
const read = (word, options) =>
  verbReadings(word, options).map((reading) => `${reading.lemma}: ${spelt(reading)}`);

test.each([
  ['tanítottam', 'tanít: tanít+ott+am'],
  ['válasszon', 'választ: vála+ssz+on'],
  ['mennem', 'megy: men+n+em'],
  ['elétette', 'elétesz: elé+te+tt+e'],
  ['meg-megállt', 'meg-megáll: meg-meg+áll+t'],
  ['újrabekapcsolta', 'újrabekapcsol: újrabe+kapcsol+t+a'],
  ['körbeírtam', 'körbeír: körbe+ír+t+am'],
  ['e-mailezem', 'e-mailezik: e-mailez+em'],
  ['megihatnánk', 'megiszik: meg+i+hat+ná+nk'],
  ['megcsináltathatja', 'megcsinál: meg+csinál+tat+hat+ja'],
  ['lövögetek', 'lő: löv+öget+ek'],
  ['vivődött', 'visz: viv+őd+ött'],
])('%s is read as %s', (word, reading) => {
  expect(read(word)).toContain(reading);
});

test.each(['házban', 'olvasek', 'begyere', 'megérkezheti', 'megérkezhetlek', 'el-'.repeat(26)])(
  '%s is no verb form',
  (word) => {
    expect(read(word)).toEqual([]);
  },
);

test('accents count unless the reading is blind, which gives the right spelling', () => {
  expect(read('fozom')).toEqual([]);
  expect(read('fozom', { blind: true })).toContain('főz: főz+öm');
});

test('each part says what it means, and the stem which verb it is', () => {
  expect(verbReadings('megírhatnád')[0].parts).toEqual([
    { text: 'meg', role: 'prefix', meaning: 'completes the action' },
    { text: 'ír', role: 'stem', lemma: 'ír' },
    { text: 'hat', role: 'suffix', meaning: 'can, may' },
    { text: 'ná', role: 'tense', meaning: 'would' },
    { text: 'd', role: 'ending', meaning: 'you (te), with a definite object' },
  ]);
  expect(Object.keys(PREFIX_MEANINGS).sort()).toEqual([...allPrefixes()].sort());
});

test.each([
  ['írásaiban', 'írás', { partOfSpeech: 'noun', harmony: 'back', lowering: false }],
  ['megírtakat', 'megírt', { partOfSpeech: 'adjective', harmony: 'back', lowering: true }],
  ['nézőkhöz', 'néző', { harmony: 'rounded' }],
  ['ütéshez', 'ütés', { harmony: 'front' }],
  ['ihatatlanul', 'ihatatlan', { harmony: 'back' }],
])('%s begins with %s, which comes with the facts to decline it by', (word, lemma, facts) => {
  expect(wordsFromVerbs(word).find((each) => each.lemma === lemma).facts).toMatchObject(facts);
});

test('every form, tolerated ones too, is read back to its verb and cell, in parts that join up', () => {
  const cells = fc.constantFrom(...ONE_WORD_CELLS, ...WORD_CELLS);
  fc.assert(
    fc.property(anyVerb(), cells, (verb, cell) => {
      const declines = WORD_CELLS.includes(cell) && !PARTICIPLES.includes(cell);
      const readingsOf = declines ? wordsFromVerbs : verbReadings;
      const isOwn = (each) => each.verb.id === verb.id && each.cell === cell;
      for (const text of allForms(verb, cell).map(textOf)) {
        if (text.includes(' ')) continue;
        const exact = readingsOf(text).filter(isOwn);
        expect(exact.map((each) => spelt(each).replaceAll('+', ''))).toContain(text);
        expect(exact[0].parts.filter(({ lemma, meaning }) => !lemma && !meaning)).toEqual([]);
        expect(readingsOf(withoutAccents(text), { blind: true }).some(isOwn)).toBe(true);
      }
    }),
    { numRuns: 3000 },
  );
});

test('no input throws, and an exact reading spells its word', () => {
  fc.assert(
    fc.property(anyInput(), (word) => {
      for (const { text } of verbReadings(word)) expect(text).toBe(word);
      for (const { lemma } of wordsFromVerbs(word)) expect(word.startsWith(lemma)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
