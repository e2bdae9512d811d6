import { faceOf, frontOf } from './cardFaces.js';

const cards = Array.from({ length: 60 }, (_, at) => ({ wordId: `word-${at}`, updatedAt: 0 }));
const frontsOf = (setting, canHear) =>
  [...new Set(cards.map((card) => frontOf(setting, card, canHear)))].sort();

test('mixed cards come in every way, and none by ear without a voice', () => {
  expect(frontsOf('mixed', true)).toEqual(['ear', 'en', 'hu']);
  expect(frontsOf('mixed', false)).toEqual(['en', 'hu']);
  expect(frontsOf('ear', false)).toEqual(['hu']);
});

test('a shared card has each meaning and note of its words once', () => {
  const words = [
    { hu: 'óra', en: 'hour', notes: 'órát' },
    { hu: 'óra', en: 'hour; clock' },
  ];
  expect(faceOf(words)).toMatchObject({ en: 'hour; clock', notes: 'órát' });
});

test('a card leads to the entry of its own meaning', () => {
  const pageOf = (hu, en) => faceOf([{ hu, en }]).page;
  expect(pageOf('vár', 'castle').wordId).toBe('noun:vár');
  expect(pageOf('Vár', 'to wait').wordId).toBe('verb:vár');
  expect(pageOf('A kutyám ugat.', 'My dog barks.')).toBeNull();
});

test('an example that the notes already have is not shown twice', () => {
  const { example } = faceOf([{ hu: 'vár', en: 'castle' }]);
  expect(faceOf([{ hu: 'vár', en: 'castle', notes: example.hu }]).example).toBeNull();
});

test('an example that came with the word is shown as one, and not as notes', () => {
  const { example } = faceOf([{ hu: 'vár', en: 'castle' }]);
  const notes = `${example.hu}\n${example.en}`;
  expect(faceOf([{ hu: 'vár', en: 'castle', notes }])).toMatchObject({ notes: '', example });
});
