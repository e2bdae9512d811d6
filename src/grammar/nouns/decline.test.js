import fc from 'fast-check';

import { misspelt } from '../../../test/spelling.js';
import { keyNouns } from '../../../test/nouns.js';
import {
  allNounCells,
  knownNoun,
  listedNominals,
  nominalFrom,
  nounCell,
  nounForms,
  OWNERS,
} from './index.js';

const forms = (lemma, part) => nounForms(knownNoun(lemma), nounCell(part));
const form = (lemma, part) => forms(lemma, part)[0];
const inCases = (lemma, cases) => cases.split(' ').map((id) => form(lemma, { case: id }));
const possessed = (lemma, number) =>
  OWNERS.map((owner) => form(lemma, { number, owner })).join(' ');

test('ház has 18 cases in the singular and the plural', () => {
  const column = (number) =>
    allNounCells()
      .filter((cell) => cell.number === number && !cell.owner)
      .map((cell) => form('ház', cell))
      .join(' ');
  expect(column('sg')).toBe(
    'ház házat háznak házzal házért házzá házig házként házul házban házba házból házon házra házról háznál házhoz háztól',
  );
  expect(column('pl')).toBe(
    'házak házakat házaknak házakkal házakért házakká házakig házakként házakul házakban házakba házakból házakon házakra házakról házaknál házakhoz házaktól',
  );
});

test.each([
  ['kert', 'kerthez'],
  ['gyümölcs', 'gyümölcshöz'],
  ['papír', 'papírhoz'],
  ['kávé', 'kávéhoz'],
  ['sofőr', 'sofőrhöz'],
  ['híd', 'hídhoz'],
  ['cél', 'célhoz'],
  ['derék', 'derékhoz'],
  ['férfi', 'férfihoz'],
  ['lakcím', 'lakcímhez'],
  ['számítógép', 'számítógéphez'],
])('harmony gives %s → %s', (lemma, allative) => {
  expect(form(lemma, { case: 'allative' })).toBe(allative);
});

test('rounding is lost after an unrounded ending', () => {
  expect(form('könyv', { case: 'allative', number: 'pl' })).toBe('könyvekhez');
  expect(form('gyümölcs', { case: 'allative', number: 'pl' })).toBe('gyümölcsökhöz');
  expect(form('hűtő', { case: 'superessive', number: 'pl', owner: '1sg' })).toBe('hűtőimen');
});

test('a vacillating noun has both harmonies, the usual one first', () => {
  expect(forms('fotel', { case: 'inessive' })).toEqual(['fotelben', 'fotelban']);
  expect(forms('fotel', { case: 'inessive', number: 'pl' })).toEqual(['fotelekben', 'fotelokban']);
});

test('a final a or e lengthens, except before -ként', () => {
  expect(inCases('alma', 'accusative terminative formal')).toEqual(['almát', 'almáig', 'almaként']);
  expect(form('ház', { case: 'accusative', owner: '3sg' })).toBe('házát');
  expect(form('ház', { case: 'formal', owner: '3sg' })).toBe('házaként');
});

test.each([
  ['kéz', 'kézzel'],
  ['kulcs', 'kulccsal'],
  ['lány', 'lánnyal'],
  ['busz', 'busszal'],
  ['ágy', 'ággyal'],
  ['toll', 'tollal'],
  ['meggy', 'meggyel'],
  ['autó', 'autóval'],
])('the v of -val copies a consonant, never three times: %s → %s', (lemma, instrumental) => {
  expect(form(lemma, { case: 'instrumental' })).toBe(instrumental);
});

test('no ending makes a triple letter', () => {
  expect(inCases('orr', 'sublative delative')).toEqual(['orra', 'orról']);
  expect(form('felnőtt', { case: 'ablative' })).toBe('felnőttől');
});

test('plurals and possessed forms lower in the accusative', () => {
  expect(form('asztal', { case: 'accusative' })).toBe('asztalt');
  expect(form('asztal', { case: 'accusative', number: 'pl' })).toBe('asztalokat');
  expect(form('gyümölcs', { case: 'accusative', owner: '1sg' })).toBe('gyümölcsömet');
});

test.each([
  ['ház', 'házam házad háza házunk házatok házuk'],
  ['kalap', 'kalapom kalapod kalapja kalapunk kalapotok kalapjuk'],
  ['alma', 'almám almád almája almánk almátok almájuk'],
  ['kéz', 'kezem kezed keze kezünk kezetek kezük'],
  ['tükör', 'tükröm tükröd tükre tükrünk tükrötök tükrük'],
  ['ló', 'lovam lovad lova lovunk lovatok lovuk'],
  ['út', 'utam utad útja utunk utatok útjuk'],
  ['cél', 'célom célod célja célunk célotok céljuk'],
  ['idő', 'időm időd ideje időnk időtök idejük'],
  ['apa', 'apám apád apja apánk apátok apjuk'],
  ['fiú', 'fiam fiad fia fiunk fiatok fiuk'],
  ['öcs', 'öcsém öcséd öccse öcsénk öcsétek öccsük'],
  ['báty', 'bátyám bátyád bátyja bátyánk bátyátok bátyjuk'],
  ['falu', 'falum falud faluja falunk falutok falujuk'],
])('one %s is owned as %s', (lemma, expected) => {
  expect(possessed(lemma, 'sg')).toBe(expected);
});

test.each([
  ['ház', 'házaim házaid házai házaink házaitok házaik'],
  ['kert', 'kertjeim kertjeid kertjei kertjeink kertjeitek kertjeik'],
  ['barát', 'barátaim barátaid barátai barátaink barátaitok barátaik'],
  ['ajtó', 'ajtóim ajtóid ajtói ajtóink ajtóitok ajtóik'],
  ['kocsi', 'kocsijaim kocsijaid kocsijai kocsijaink kocsijaitok kocsijaik'],
  ['mű', 'műveim műveid művei műveink műveitek műveik'],
  ['szülő', 'szüleim szüleid szülei szüleink szüleitek szüleik'],
  ['öcs', 'öcséim öcséid öccsei öcséink öcséitek öccseik'],
])('several of %s are owned as %s', (lemma, expected) => {
  expect(possessed(lemma, 'pl')).toBe(expected);
});

test('a case goes on top of the owner', () => {
  expect(form('ház', { case: 'inessive', number: 'pl', owner: '1sg' })).toBe('házaimban');
});

test('a place name keeps its capital, and has no plural and no owner', () => {
  expect(forms('Pécs', { case: 'superessive' })).toEqual(['Pécsen', 'Pécsett']);
  expect(form('Pécs', { case: 'instrumental' })).toBe('Péccsel');
  expect(forms('Pécs', { number: 'pl' })).toEqual([]);
  expect(forms('Pécs', { number: 'pl', owner: '1sg' })).toEqual([]);
});

test('every cell of a common noun is filled, with no form twice', () => {
  const common = keyNouns().filter((noun) => noun.partOfSpeech === 'noun');
  fc.assert(
    fc.property(fc.constantFrom(...common), fc.constantFrom(...allNounCells()), (noun, cell) => {
      const found = nounForms(noun, cell);
      expect(found.length).toBeGreaterThan(0);
      expect(new Set(found).size).toBe(found.length);
    }),
  );
});

test('Hunspell accepts the form to learn in every plain and possessed cell', async () => {
  // Hunspell knows báty only with an owner, and gives öcs no rounded allative.
  const checked = keyNouns().filter(({ lemma }) => lemma !== 'báty' && lemma !== 'öcs');
  const cells = allNounCells().filter((cell) => !cell.owner || cell.case === 'nominative');
  const all = checked.flatMap((noun) => cells.flatMap((cell) => nounForms(noun, cell).slice(0, 1)));
  // These are regular, but Hunspell bars them: they look like misbuilt forms of other words.
  expect(await misspelt(all)).toEqual(['férfiaik', 'hátért', 'görögünk']);
});

test.each([
  ['egyház', { case: 'accusative' }, 'egyházat'],
  ['jelszó', { case: 'accusative' }, 'jelszót'],
  ['csomag', { number: 'pl' }, 'csomagok'],
  ['agrárforradalom', { number: 'pl' }, 'agrárforradalmak'],
  ['külországi', { case: 'dative' }, 'külországinak'],
  ['sok', { degree: 'comparative', case: 'allative' }, 'többhöz'],
  ['jutalom', { case: 'essive' }, 'jutalomul|jutalmul'],
  ['nagybácsi', { owner: '1sg' }, 'nagybátyám|nagybácsim'],
])('Hunspell is mended: %s %j is %s', (lemma, part, expected) => {
  expect(forms(lemma, part).join('|')).toBe(expected);
});

test.each([
  ['magas', { number: 'pl' }, 'magasak'],
  ['magas', { case: 'accusative' }, 'magasat'],
  ['nagy', { number: 'pl' }, 'nagyok'],
  ['gazdag', { number: 'pl' }, 'gazdagok'],
  ['régi', { number: 'pl' }, 'régiek'],
  ['hosszú', { number: 'pl' }, 'hosszúak'],
  ['hosszú', { degree: 'comparative' }, 'hosszabb'],
  ['nehéz', { degree: 'superlative', number: 'pl' }, 'legnehezebbek'],
  ['jó', { degree: 'comparative', case: 'inessive' }, 'jobban'],
  ['nagy', { degree: 'comparative', selective: true }, 'nagyobbik'],
  ['jó', { case: 'adverb' }, 'jól'],
  ['rossz', { case: 'adverb' }, 'rosszul'],
  ['váratlan', { case: 'adverb' }, 'váratlanul'],
  ['rossz', { degree: 'comparative', case: 'adverb' }, 'rosszabbul'],
  ['rossz', { degree: 'superlative', case: 'adverb' }, 'legrosszabbul'],
  ['kegyetlen', { degree: 'comparative', case: 'adverb' }, 'kegyetlenebbül'],
  ['jó', { degree: 'comparative', case: 'adverb' }, 'jobban'],
  ['jogi', { case: 'adverb' }, 'jogilag'],
  ['amerikai', { case: 'adverb' }, undefined],
  ['utolsó', { degree: 'comparative' }, undefined],
])('the adjective %s %j is %s', (lemma, part, expected) => {
  const adjective = listedNominals(lemma).find(({ partOfSpeech }) => partOfSpeech === 'adjective');
  expect(nounForms(adjective, nounCell(part))[0]).toBe(expected);
});

test.each([
  [
    'Seattle',
    { sound: 'sziatl', hyphen: true, harmony: 'front' },
    'Seattle-t Seattle-lel Seattle-ben',
  ],
  ['Anne', { sound: 'en', hyphen: true }, 'Anne-t Anne-nel Anne-ben'],
  ['Chicago', {}, 'Chicagót Chicagóval Chicagóban'],
  ['Balzac', { sound: 'balzak' }, 'Balzacot Balzackal Balzacban'],
  ['Tóth', {}, 'Tóthot Tóthtal Tóthban'],
  ['Mariann', {}, 'Mariannt Mariann-nal Mariannban'],
  ['OTP', {}, 'OTP-t OTP-vel OTP-ben'],
])('the endings of %s follow its sound', (lemma, facts, expected) => {
  const name = nominalFrom(lemma, { partOfSpeech: 'name', ...facts });
  const cases = ['accusative', 'instrumental', 'inessive'];
  expect(cases.map((id) => nounForms(name, nounCell({ case: id }))).join(' ')).toBe(expected);
});

test('of two accusatives, the usual one comes first', () => {
  expect(forms('éjfél', { case: 'accusative' })).toEqual(['éjfélt', 'éjfelet']);
  expect(forms('öröm', { case: 'accusative' })).toEqual(['örömet', 'örömöt']);
});
