import { tokensOf } from './query.js';
import { readSentence } from './sentences.js';

function firstReading(sentence, word) {
  const { units } = readSentence(tokensOf(sentence));
  const [{ lemma, partOfSpeech, cell, entry }] = units.find(({ typed }) => typed === word).readings;
  return { lemma, partOfSpeech, tag: entry?.tag, ...cell };
}

test.each([
  ['Szép a vár.', 'vár', { partOfSpeech: 'noun' }],
  ['A régi vár falai állnak.', 'vár', { partOfSpeech: 'noun' }],
  ['Anna vár rám.', 'vár', { partOfSpeech: 'verb' }],
  ['Kék az ég.', 'ég', { partOfSpeech: 'noun' }],
  ['Nem ég a lámpa.', 'ég', { partOfSpeech: 'verb' }],
  ['Péter nem ért magyarul.', 'ért', { lemma: 'ért', tense: 'present' }],
  ['Az 1895 előtti iratok.', 'Az', { partOfSpeech: 'article' }],
  ['Az ott a házunk, az meg a kert.', 'az', { partOfSpeech: 'pronoun' }],
  ['Hét órakor kelek.', 'Hét', { partOfSpeech: 'numeral' }],
  ['A hét végén jövök.', 'hét', { partOfSpeech: 'noun' }],
  ['A fiam hét éves.', 'hét', { partOfSpeech: 'numeral' }],
  ['Fél év múlva jövök.', 'Fél', { partOfSpeech: 'numeral' }],
  ['Nem fél a kutyától.', 'fél', { partOfSpeech: 'verb' }],
  ['Ma otthon maradok.', 'otthon', { partOfSpeech: 'adverb' }],
  ['Szép az otthon.', 'otthon', { partOfSpeech: 'noun' }],
  ['Ez a mi házunk.', 'mi', { tag: 'we' }],
  ['Ma mi főzünk.', 'mi', { tag: 'we' }],
  ['Közben esett.', 'Közben', { partOfSpeech: 'adverb' }],
  ['A fiam is szerepelt.', 'szerepelt', { lemma: 'szerepel', tense: 'past' }],
  ['Kérjük, hozza magával.', 'hozza', { tense: 'imperative' }],
  ['Kérjük, várjon!', 'Kérjük', { tense: 'present' }],
  ['Te vagy a legjobb.', 'vagy', { lemma: 'van' }],
  ['Hol vagy most?', 'vagy', { lemma: 'van' }],
  ['Te vagy Péter jön?', 'vagy', { partOfSpeech: 'conjunction' }],
  ['Bár fáradt volt, dolgozott.', 'Bár', { partOfSpeech: 'conjunction' }],
  ['Van itt egy bár.', 'bár', { partOfSpeech: 'noun' }],
  ['Egyre többen jönnek.', 'Egyre', { partOfSpeech: 'adverb' }],
  ['Hogy tetszik a lakás?', 'Hogy', { partOfSpeech: 'adverb' }],
  ['Tudja, hogy hol van?', 'hogy', { partOfSpeech: 'conjunction' }],
  ['Mivel utazott?', 'Mivel', { lemma: 'mi' }],
  ['Nem tudom, mire gondolsz.', 'mire', { lemma: 'mi' }],
  ['Késő volt, mire hazaért.', 'mire', { partOfSpeech: 'conjunction' }],
  ['Asztalt kérek négy főre.', 'főre', { partOfSpeech: 'noun' }],
  ['A létszám húsz fő.', 'fő', { partOfSpeech: 'noun' }],
  ['A beteg ma jobban van.', 'beteg', { partOfSpeech: 'noun' }],
  ['A beteg gyerek alszik.', 'beteg', { partOfSpeech: 'adjective' }],
  ['Enni szeretnék.', 'szeretnék', { person: '1sg' }],
])('its clause puts a word’s right reading first: %s', (sentence, word, expected) => {
  expect(firstReading(sentence, word)).toMatchObject(expected);
});

test('an unlikely reading makes no set phrase', () => {
  expect(readSentence(tokensOf('Személyesen vagy postai úton küldje.')).phrases).toEqual([]);
});
