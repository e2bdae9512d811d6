import fc from 'fast-check';

import { misspelt } from '../../../test/spelling.js';
import { anyCell, anyInput, anyVerb } from '../../../test/verbs.js';
import * as PHRASE_WORDS from '../../content/verbs/phraseWords.js';
import { cellKey } from './cells.js';
import { formsOf, verbPhrases } from './index.js';

const tokensOf = (sentence) => sentence.toLowerCase().match(/[\p{L}-]+|[^\s\p{L}]/gu);

const joined = (sentence, options) =>
  verbPhrases(tokensOf(sentence), options)
    .map(({ readings: [{ text, verb, cell }] }) => `${text}: ${verb.id}, ${cellKey(cell)}`)
    .join('; ');

test.each([
  ['Töltse ki a nyomtatványt.', 'töltse ki: kitölt, imperative definite 3sg'],
  ['Kérem, írja alá!', 'írja alá: aláír, imperative definite 3sg'],
  ['Nem írja alá.', 'írja alá: aláír, present definite 3sg'],
  ['Nem adta még át.', 'adta át: átad, past definite 3sg'],
  ['Tüntesse fel a nevét.', 'tüntesse fel: feltüntet, imperative definite 3sg'],
  ['El sem hiszem.', 'el hiszem: elhisz, present definite 1sg'],
  ['Ki kell tölteni.', 'ki tölteni: kitölt, infinitive'],
  ['Az ajtó be van zárva.', 'be zárva: bezár, adverbialParticiple'],
  ['A nő be akar menni.', 'be menni: bemegy, infinitive'],
  ['Meg tudod-e csinálni?', 'meg csinálni: megcsinál, infinitive'],
  ['El kell kezdeni tanulni.', 'el kezdeni: elkezd, infinitive'],
  ['El kell, hogy menjek.', 'el menjek: elmegy, imperative indefinite 1sg'],
  ['Meg is próbálta olvasni.', 'meg próbálta: megpróbál, past definite 3sg'],
  ['Az iratok nem vehetők át.', 'vehetők át: átvesz, possible'],
  ['A ki nem töltött rész.', 'ki töltött: kitölt, pastParticiple'],
  ['Meg fogom írni.', 'meg fogom írni: megír, future definite 1sg'],
  ['Nem fogom megírni.', 'fogom megírni: megír, future definite 1sg'],
  ['Nem írtam volna meg.', 'írtam volna meg: megír, pastConditional indefinite 1sg'],
  ['Ott fogok lakni.', 'fogok lakni: lakik, future indefinite 1sg'],
  [
    'Meg fogom tudni csinálni.',
    'fogom tudni: tud, future definite 1sg; meg csinálni: megcsinál, infinitive',
  ],
  [
    'El fogok menni, és meg is veszem.',
    'el fogok menni: elmegy, future indefinite 1sg; meg veszem: megvesz, present definite 1sg',
  ],
])('%s holds %s', (sentence, phrases) => {
  expect(joined(sentence)).toBe(phrases);
});

test.each([
  'Az asztal alá tette.',
  'Tette az asztal alá.',
  'Megy a hídon át.',
  'Vettem kenyeret meg tejet.',
  'Eszik meg iszik.',
  'Én meg nem tudom.',
  'Ki mondta?',
  'Tudom ki jön.',
  'Írtam neki.',
  'Eszik túl sokat.',
  'Szeretem a haza földjét.',
  'Megyek abba a házba.',
  'Fáj a fog.',
  'Jó volna.',
])('nothing is joined in %s', (sentence) => {
  expect(joined(sentence)).toBe('');
});

test('a ki that may ask who is doubtful', () => {
  const sentences = ['Ki akar jönni?', 'Tudom, ki fog jönni.', 'Ki akar jönni.', 'Ki kell menni?'];
  const doubts = sentences.map((sentence) => verbPhrases(tokensOf(sentence))[0].isDoubtful);
  expect(doubts).toEqual([true, true, false, false]);
});

test('accents are optional only on request', () => {
  expect(joined('mutatott ra')).toBe('');
  expect(joined('mutatott ra', { blind: true })).toMatch(/^mutatott rá: rámutat/);
});

test('every form of several words is joined again, with all its words and its cell', () => {
  fc.assert(
    fc.property(anyVerb(), anyCell(), (verb, cell) => {
      for (const form of formsOf(verb, cell).filter((each) => each.includes(' '))) {
        if (verb.id === 'szabad') continue;
        const readings = verbPhrases(form.split(' ')).flatMap((phrase) => phrase.readings);
        const own = readings.filter((each) => each.verb.id === verb.id && each.cell === cell);
        expect(own.map(({ text }) => text)).toContain(form);
      }
    }),
    { numRuns: 1000 },
  );
});

test('no words throw, and none is in two phrases', () => {
  const word = fc.constantFrom(...'meg ki el fogom volna írni írtam kell nem is , a'.split(' '));
  fc.assert(
    fc.property(fc.array(fc.oneof(word, word, anyInput())), fc.boolean(), (tokens, blind) => {
      const places = verbPhrases(tokens, { blind }).flatMap((phrase) => phrase.places);
      expect(places).toEqual([...new Set(places)]);
    }),
    { numRuns: 500 },
  );
});

test('the small words are spelt rightly', async () => {
  const words = Object.values(PHRASE_WORDS).flatMap((list) =>
    list instanceof Set ? [...list] : Object.keys(list),
  );
  expect(await misspelt(words)).toEqual([]);
});
