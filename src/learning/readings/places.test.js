import { rankedReadings } from './index.js';

test.each([
  ['Szatmárnémetiből', { lemma: 'Szatmárnémeti', partOfSpeech: 'name' }],
  ['kassai', { lemma: 'kassai', meaning: 'of or from Košice' }],
  ['Egyesült Államokban', { lemma: 'Egyesült Államok' }],
  ['baja', { lemma: 'baj' }],
  ['században', { lemma: 'század', partOfSpeech: 'noun' }],
  ['tizennegyedikén', { meaning: '14th', cell: { case: 'superessive' } }],
])('a place or a number leads only where it is likeliest: %s', (word, first) => {
  expect(rankedReadings(word)[0]).toMatchObject(first);
});
