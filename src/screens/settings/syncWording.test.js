import { TIER_NAMES } from '../../sync/summary.js';
import { describeSync } from './syncWording.js';

const whileWaiting = (missing) => describeSync({ status: 'on', isWaiting: true, missing });

test('with only old answers to come, it says that the rest is here', () => {
  const { title, notes } = whileWaiting(['history']);
  expect(title).toBe('Sync on');
  expect(notes).toContainEqual(
    expect.stringMatching(/^Some older history .* mistakes are here\.$/),
  );
});

test.each([
  [['mistakes', 'history'], 'mistakes to review'],
  [TIER_NAMES.slice(3), 'streak, tokens, other saved work and mistakes to review'],
  [
    TIER_NAMES,
    'words, cards, lesson results, streak, tokens, other saved work and mistakes to review',
  ],
])('with %j missing, it names them and the way round', (missing, names) => {
  const { title, notes } = whileWaiting(missing);
  expect(title).toBe('Sync incomplete');
  expect(notes[0]).toContain(`part of your ${names}.`);
  expect(notes[1]).toMatch(/backup/);
});
