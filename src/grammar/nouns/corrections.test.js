import { misspelt } from '../../../test/spelling.js';
import { correctedWords } from './corrections.js';
import { knownNoun, listedNominals, nominalFrom, nounCell, nounForms } from './index.js';

const COMMON = [{}, { number: 'pl' }, { case: 'accusative' }, { case: 'instrumental' }];
const FURTHER = {
  noun: [{ owner: '1sg' }, { owner: '3sg' }, { owner: '3sg', number: 'pl' }, { case: 'recurring' }],
  adjective: [{ degree: 'comparative' }, { case: 'adverb' }],
};

// Here we hold Hunspell to be wrong, or it lacks the word.
const AGAINST_HUNSPELL = `bátyot báttyal újszülöttem koraszülöttem bennszülöttem nyárja nyárjai
  bébiszittere bébiszitterei
  égiteste égitestei egyéne egyénei fegyőre fegyőrei úriembere úriemberei
  betyára betyárai bognára bognárai kalmára kalmárai kasznára kasznárai molnára molnárai
  hívvel közele hátulom sherryk sherryt sherryvel sherrym sherryje sherryjei cowboyja cowboyjai
  híját vakabb aggabb egynéhányat egynéhánnyal jómaga
  jómagát jómagával egymagával amelyikek`;

test('Hunspell accepts the forms to learn of each corrected word, but for those listed', async () => {
  const forms = correctedWords()
    .filter(
      ([, { partOfSpeech, table }]) => !table && !['particle', 'adverb'].includes(partOfSpeech),
    )
    .flatMap(([id, facts]) =>
      [...COMMON, ...(FURTHER[facts.partOfSpeech] ?? [])].flatMap(
        (part) => nounForms(nominalFrom(id, facts), nounCell(part))[0] ?? [],
      ),
    );
  expect((await misspelt(forms)).join(' ')).toBe(AGAINST_HUNSPELL.split(/\s+/).join(' '));
});

const firstForms = (lemmas, part) =>
  lemmas
    .split(' ')
    .map((lemma) => nounForms(knownNoun(lemma), nounCell(part))[0])
    .join(' ');

const HIS = { owner: '3sg' };

test('"his" is as speakers have it, whichever Hunspell puts first', () => {
  expect(firstForms('molnár égitest utód tiszt krém mustár', HIS)).toBe(
    'molnára égiteste utódja tisztje krémje mustárja',
  );
});

test('a compound declines as its last member does', () => {
  expect(firstForms('üzletember dízelmotor gyaloghíd légierő futamidő szervrendszer', HIS)).toBe(
    'üzletembere dízelmotorja gyaloghídja légiereje futamideje szervrendszere',
  );
  expect(firstForms('szemhéj túloldal falinaptár vágyálom légijármű', { number: 'pl' })).toBe(
    'szemhéjak túloldalak falinaptárak vágyálmok légijárművek',
  );
  expect(firstForms('kérdőjel gáztűzhely aludttej', { case: 'accusative' })).toBe(
    'kérdőjelet gáztűzhelyet aludttejet',
  );
});

test('a compound may follow the rarer of two homonyms', () => {
  expect(firstForms('útszél tánckar passzátszél', HIS)).toBe('útszéle tánckara passzátszele');
});

test('a word that only looks like a compound keeps its own endings', () => {
  expect(firstForms('tolvaj sóhaj szarvas lépcső jobbágy kertész', { number: 'pl' })).toBe(
    'tolvajok sóhajok szarvasok lépcsők jobbágyok kertészek',
  );
  expect(firstForms('színpad csavaranya köptető', HIS)).toBe('színpada csavaranyája köptetője');
});

const adjectiveForms = (lemmas, part) =>
  lemmas.split(' ').flatMap((lemma) => {
    const adjective = listedNominals(lemma).find((word) => word.partOfSpeech === 'adjective');
    return nounForms(adjective, nounCell(part))[0] ?? [];
  });

test('a manner is told with the ending that the adjective takes', () => {
  expect(adjectiveForms('pimasz vad remek héber száraz előző', { case: 'adverb' }).join(' ')).toBe(
    'pimaszul vadul remekül héberül szárazon előzőleg',
  );
});

test('an adjective that tells when or where has no comparative', () => {
  expect(adjectiveForms('tegnapi közötti volt hétköznapi', { degree: 'comparative' })).toEqual([
    'hétköznapibb',
  ]);
});

test('an adjective in -i shows a comparative only if it tells what a thing is like', () => {
  expect(adjectiveForms('megyei orvosi gyakori kíváncsi', { degree: 'comparative' })).toEqual([
    'gyakoribb',
    'kíváncsibb',
  ]);
});

test('the plural of a comparative has one form', () => {
  const cell = nounCell({ degree: 'comparative', number: 'pl' });
  const big = listedNominals('nagy').find((word) => word.partOfSpeech === 'adjective');
  expect(nounForms(big, cell)).toEqual(['nagyobbak']);
});
