import { misspelt } from '../../../test/spelling.js';
import { correctedWords } from './corrections.js';
import { nominalFrom, nounCell, nounForms } from './index.js';

const COMMON = [{}, { number: 'pl' }, { case: 'accusative' }, { case: 'instrumental' }];
const FURTHER = {
  noun: [{ owner: '1sg' }, { owner: '3sg' }, { owner: '3sg', number: 'pl' }, { case: 'recurring' }],
  adjective: [{ degree: 'comparative' }, { case: 'adverb' }],
};

// Here we hold Hunspell to be wrong, or it lacks the word.
const AGAINST_HUNSPELL = `bátyot báttyal újszülöttem koraszülöttem bennszülöttem nyárja nyárjai hívvel
  közele hátulom vakabb aggabb aggan egynéhányak egynéhányat egynéhánnyal jómaga jómagát jómagával
  egymagával amelyikek bármelyikek akármelyikek némelyikek semelyikek valamelyikek`;

test('Hunspell accepts the forms to learn of each corrected word, but for those listed', async () => {
  const forms = correctedWords()
    .filter(([, { partOfSpeech, table }]) => !table && partOfSpeech !== 'particle')
    .flatMap(([id, facts]) =>
      [...COMMON, ...(FURTHER[facts.partOfSpeech] ?? [])].flatMap(
        (part) => nounForms(nominalFrom(id, facts), nounCell(part))[0] ?? [],
      ),
    );
  expect((await misspelt(forms)).join(' ')).toBe(AGAINST_HUNSPELL.split(/\s+/).join(' '));
});
