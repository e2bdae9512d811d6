import { misspelt } from '../../../test/spelling.js';
import { isShown, textOf } from '../form.js';
import { CASES, knownNoun, nounCell, nounForms } from '../nouns/index.js';
import { postpositionSet, tabledWords } from './tables.js';

const inEachCase = (id) =>
  CASES.flatMap((each) => nounForms(knownNoun(id), nounCell({ case: each.id }))[0] ?? []).join(' ');

const tableOf = (word) =>
  tabledWords()
    .find(([id]) => id === word)[1]
    .table.map(({ form }) => textOf(form))
    .join(' ');

test.each([
  ['én', 'én engem nekem velem értem bennem belém belőlem rajtam rám rólam nálam hozzám tőlem'],
  [
    'mi#we',
    'mi minket nekünk velünk értünk bennünk belénk belőlünk rajtunk ránk rólunk nálunk hozzánk tőlünk',
  ],
  [
    'az',
    'az azt annak azzal azért azzá addig akként abban abba abból azon arra arról annál ahhoz attól',
  ],
])('%s has its cases', (id, expected) => {
  expect(inEachCase(id)).toBe(expected);
});

test.each([
  ['mögött', 'mögött mögöttem mögötted mögötte mögöttünk mögöttetek mögöttük'],
  ['alá', 'alá alám alád alája alánk alátok alájuk'],
  ['számára', 'számára számomra számodra számára számunkra számotokra számukra'],
])('%s takes each person', (word, expected) => {
  expect(tableOf(word)).toBe(expected);
});

test('postpositions of place come in threes', () => {
  expect(postpositionSet('alatt')).toEqual(['alá', 'alatt', 'alól']);
  expect(postpositionSet('után')).toBeUndefined();
});

test('Hunspell accepts every form that is shown', async () => {
  const forms = tabledWords().flatMap(([, { table }]) => table.map(({ form }) => form));
  const rejected = await misspelt(forms.filter(isShown).map(textOf));
  // It lacks the persons of fölül, which are as those of alól, and npm's copy garbles által.
  expect(rejected.filter((form) => !/^(?:fölül|által)/.test(form))).toEqual([]);
});
