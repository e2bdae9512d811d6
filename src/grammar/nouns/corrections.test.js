import { misspelt } from '../../../test/spelling.js';
import { correctedWords } from './corrections.js';
import { knownNoun, nominalFrom, nounCell, nounForms } from './index.js';

const COMMON = [{}, { number: 'pl' }, { case: 'accusative' }, { case: 'instrumental' }];
const FURTHER = {
  noun: [{ owner: '1sg' }, { owner: '3sg' }, { owner: '3sg', number: 'pl' }, { case: 'recurring' }],
  adjective: [{ degree: 'comparative' }, { case: 'adverb' }],
};

// Here we hold Hunspell to be wrong, or it lacks the word.
const AGAINST_HUNSPELL = `bátyot báttyal újszülöttem koraszülöttem bennszülöttem nyárja nyárjai
  égiteste égitestei egyéne egyénei fegyőre fegyőrei úriembere úriemberei zöldövezete zöldövezetei
  betyára betyárai bognára bognárai kalmára kalmárai kasznára kasznárai molnára molnárai
  hosszúnadrágja hosszúnadrágjai hívvel közele hátulom vakabb aggabb egynéhányat egynéhánnyal jómaga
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

test.each(['molnár molnára', 'üzletember üzletembere', 'égitest égiteste', 'futamidő futamideje'])(
  '"his" is as speakers have it, where Hunspell has only the j: %s',
  (pair) => {
    const [lemma, his] = pair.split(' ');
    expect(nounForms(knownNoun(lemma), nounCell({ owner: '3sg' }))[0]).toBe(his);
  },
);

test('a manner is told with -ul by the adjectives that take it', () => {
  const adverb = (lemma) => nounForms(knownNoun(lemma), nounCell({ case: 'adverb' }))[0];
  expect(['pimasz', 'álnok'].map(adverb)).toEqual(['pimaszul', 'álnokul']);
});
