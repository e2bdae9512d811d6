import { LESSONS } from '../content/lessons/index.js';
import { faceOf } from './cardFaces.js';
import { lessonById } from './lessons.js';
import { wordsOfLesson } from './lessonWords.js';

const taught = LESSONS.flatMap(({ id, senses = {} }) =>
  Object.entries(senses).map(([name, sense]) => [name, sense, id]),
);

test.each(taught)('%s is first “%s”, in the list and on the card', (name, sense, id) => {
  const lesson = lessonById(id);
  const word = wordsOfLesson(lesson)[lesson.words.indexOf(name)];
  expect([word, faceOf([word])].map(({ en }) => en.split('; ')[0])).toEqual([sense, sense]);
});

test('the other senses follow the one that is taught', () => {
  const words = LESSONS.flatMap(wordsOfLesson);
  expect(words.find(({ hu }) => hu === 'kár').en).toBe('pity; damage; loss');
});
