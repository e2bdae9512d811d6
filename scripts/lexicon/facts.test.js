import { deriveFacts } from './facts.js';

const entry = (word, flags, ...tags) => ({ word, flags, tags: ['po:vrb', ...tags] });

test('only what the shape of a verb does not predict is stored', () => {
  const facts = deriveFacts([
    entry('kér', 'Ee'),
    entry('nyit', 'Oo'),
    entry('mozog', 'Od'),
    entry('énekel', 'Eed'),
    entry('siklik', 'O'),
    entry('romlik', 'O'),
    entry('romol', 'O', 'st:romlik'),
    entry('haragudik', 'O'),
    entry('haragszik', '', 'st:haragudik'),
    entry('kérés', 'E', 'st:kér', 'ds:Ás_PROCESS/RESULT_noun'),
  ]);
  expect(Object.fromEntries(facts)).toEqual({
    kér: {},
    nyit: { harmony: 'back' },
    mozog: { transitivity: 'none' },
    énekel: { dropping: 'sometimes' },
    siklik: { harmony: 'back', cluster: 'unsettled' },
    romlik: {},
    haragudik: {},
    haragszik: { secondStem: 'haragud' },
  });
});
