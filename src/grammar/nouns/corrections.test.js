import { misspelt } from '../../../test/spelling.js';
import { wordsIn } from '../../content/nouns/words.js';
import { correctedWords } from './corrections.js';
import { knownNoun, listedNominals, nominalFrom, nounCell, nounForms } from './index.js';

const COMMON = [{}, { number: 'pl' }, { case: 'accusative' }, { case: 'instrumental' }];
const FURTHER = {
  noun: [{ owner: '1sg' }, { owner: '3sg' }, { owner: '3sg', number: 'pl' }, { case: 'recurring' }],
  adjective: [{ degree: 'comparative' }, { case: 'adverb' }],
};

// Here we hold Hunspell to be wrong, or it lacks the word.
const AGAINST_HUNSPELL = wordsIn(`aggabb amelyikek amolyat bazik bazit bazival bébiszittere
  bébiszitterei bennszülöttem bernáthegyiek betyára betyárai bognára bognárai bátyot báttyal bunkóbb
  cowboyja cowboyjai égiteste égitestei egyéne egyénei egymagával egynéhányat egynéhánnyal emilyet
  éppilyet éppolyat fagyik fagyim fegyőre fegyőrei hajótöröttem hátulom híját hívvel idevalósiak
  jazzek jazzem
  jómaga jómagát jómagával jópofább kalmára kalmárai kasznára kasznárai kolesza koleszai
  koraszülöttem közele különcöt másmilyet menyet modemje modemjei molnára molnárai nagyfia nagyfiai
  nagyfiam nemtörődömöt nyárja nyárjai obszcénet örököt rusnyább semmilyet sherryje sherryjei
  sherryk sherrym sherryt sherryvel sugárfertőzöttem szamarabb újfundlandiak újszülöttem úriembere
  úriemberei vakabb valamilyet`);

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
  expect(new Set(await misspelt(forms))).toEqual(new Set(AGAINST_HUNSPELL));
});

const firstForms = (lemmas, part) =>
  lemmas
    .split(' ')
    .map((lemma) => nounForms(knownNoun(lemma), nounCell(part))[0])
    .join(' ');

const HIS = { owner: '3sg' };

test('"his" is as speakers have it, whichever Hunspell puts first', () => {
  expect(firstForms('molnár égitest utód tiszt krém mustár meleg liter', HIS)).toBe(
    'molnára égiteste utódja tisztje krémje mustárja melege literje',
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

test('a compound is known by a long last member or a changed stem, whatever comes first', () => {
  expect(firstForms('óvóhely menhely ábécéskönyv kötőszó', { case: 'accusative' })).toBe(
    'óvóhelyet menhelyet ábécéskönyvet kötőszót',
  );
  expect(firstForms('altér kisdolog', { case: 'superessive' })).toBe('altéren kisdolgon');
  expect(firstForms('arkangyal kisfiú erdőszél', HIS)).toBe('arkangyala kisfia erdőszéle');
});

test.each([
  ['távcső', { case: 'accusative' }, 'távcsövet'],
  ['víziló', { case: 'superessive' }, 'vízilovon'],
  ['fax', { case: 'accusative' }, 'faxot'],
  ['életrajz', { case: 'accusative' }, 'életrajzot'],
  ['öregember', HIS, 'öregembere'],
  ['műanyag', HIS, 'műanyaga'],
  ['szoftver', { number: 'pl' }, 'szoftverek'],
])('a variant that is not standard is not shown: %s %j is only %s', (lemma, part, only) => {
  expect(nounForms(knownNoun(lemma), nounCell(part))).toEqual([only]);
});

test('a plural is as speakers have it', () => {
  expect(firstForms('szegfű tetű fagyi náci indiai fater klarinét tyúkól', { number: 'pl' })).toBe(
    'szegfűk tetvek fagyik nácik indiaiak faterok klarinétok tyúkólak',
  );
});

test('a loan with a back vowel before its i is back, and a recent one in -er is front', () => {
  expect(firstForms('ellipszoid klorózis ovis', { case: 'inessive' })).toBe(
    'ellipszoidban klorózisban ovisban',
  );
  expect(nounForms(knownNoun('sajtburger'), nounCell({ number: 'pl' }))).toEqual(['sajtburgerek']);
});

test('after a hyphen, the object has a link only if the sound needs one', () => {
  expect(firstForms('NASA GPS dr. croissant NAV PDF', { case: 'accusative' })).toBe(
    'NASA-t GPS-t dr.-t croissant-t NAV-ot PDF-et',
  );
});

test('a word that is plural or owned already takes no second ending', () => {
  expect(firstForms('javak mindenszentek eleje őfelsége', { number: 'pl' }).trim()).toBe('');
  expect(firstForms('javak léptek eleje', { case: 'accusative' })).toBe('javakat lépteket elejét');
});

const adjectiveForms = (lemmas, part) =>
  lemmas.split(' ').flatMap((lemma) => {
    const adjective = listedNominals(lemma).find((word) => word.partOfSpeech === 'adjective');
    return nounForms(adjective, nounCell(part))[0] ?? [];
  });

test('a manner is told with the ending that the adjective takes', () => {
  expect(
    adjectiveForms('pimasz vad remek héber száraz előző mohó belső', { case: 'adverb' }).join(' '),
  ).toBe('pimaszul vadul remekül héberül szárazon előzőleg mohón belsőleg');
});

test('a compound adjective declines as its last member does', () => {
  expect(adjectiveForms('ősmagyar dúsgazdag', { number: 'pl' })).toEqual([
    'ősmagyarok',
    'dúsgazdagok',
  ]);
  expect(adjectiveForms('csontszáraz fejlett', { case: 'adverb' })).toEqual([
    'csontszárazon',
    'fejletten',
  ]);
});

test.each([
  [
    'names people',
    'katolikus református tálib baskír',
    'katolikusok reformátusok tálibok baskírok',
  ],
  ['is a pet form', 'pici cuki szexi', 'picik cukik szexik'],
  ['tells where', 'kinti legközelebbi', 'kintiek legközelebbiek'],
  ['has two stems', 'derék bátor', 'derekak bátrak'],
])('an adjective that %s has its own plural', (_, lemmas, expected) => {
  expect(adjectiveForms(lemmas, { number: 'pl' }).join(' ')).toBe(expected);
});

test('a participle links with a or e even as a noun', () => {
  const tired = listedNominals('fáradt').find((word) => word.partOfSpeech === 'adjective');
  expect(nounForms(tired, nounCell({ number: 'pl' }))).toEqual(['fáradtak']);
  expect(adjectiveForms('sérült zárt', { owner: '1sg' })).toEqual(['sérültem', 'zártam']);
  expect(firstForms('sebesült hajótörött', { case: 'accusative' })).toBe('sebesültet hajótöröttet');
});

test.each([
  ['olyan ilyen milyen', 'olyat ilyet milyet'],
  ['amely mely bármely', 'amelyet melyet bármelyet'],
  ['hány néhány összes másfél', 'hányat néhányat összeset másfelet'],
  ['hányadik', 'hányadikat'],
])('%s are objects as %s', (lemmas, expected) => {
  expect(firstForms(lemmas, { case: 'accusative' })).toBe(expected);
});

test('an adjective that names a person is an object as nouns are', () => {
  const objects = (lemma) => nounForms(knownNoun(lemma), nounCell({ case: 'accusative' }));
  expect(['civil', 'szegény'].map(objects)).toEqual([
    ['civilt', 'civilet'],
    ['szegényet', 'szegényt'],
  ]);
});

test('"as far as what" has a stem of its own', () => {
  const what = listedNominals('mi').find(
    ({ id, partOfSpeech }) => id === 'mi' && partOfSpeech === 'pronoun',
  );
  expect(nounForms(what, nounCell({ case: 'terminative' }))).toEqual(['meddig']);
});

test('the plural of a comparative has one form', () => {
  const cell = nounCell({ degree: 'comparative', number: 'pl' });
  const big = listedNominals('nagy').find((word) => word.partOfSpeech === 'adjective');
  expect(nounForms(big, cell)).toEqual(['nagyobbak']);
});
