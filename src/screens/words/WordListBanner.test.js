import { screen } from '@testing-library/react-native';
import { deviceStore, openApp, openTab, press, type } from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { answerAll } from '../../../test/drilling.js';
import { playSession } from '../../../test/history.js';
import { keepWords } from '../../../test/words.js';
import sections from '../../content/sections.json' with { type: 'json' };

const { words } = sections.find(({ id }) => id === 'animals');
const [first] = words;

async function openAnimals() {
  await openApp();
  await openTab('Words');
  await press('Animals');
}

test('Study this section shows that section’s cards, and not others that are due', async () => {
  await keepWords(
    deviceStore(() => Date.UTC(2020, 0)),
    [['híd', 'bridge']],
  );
  await openAnimals();
  await press('Study this section');
  expect(await screen.findByText('20 left · 0 rated')).toBeOnTheScreen();
  expect(screen.getByText(first.hu)).toBeOnTheScreen();
});

test('a section that could not be started says so, and is left open', async () => {
  await openAnimals();
  setDiskFull(true);
  await press('Study this section');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Study this section' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Animals' })).toBeOnTheScreen();
});

describe('an own word that has become a curated one too', () => {
  const keepTwin = (sectionId) => keepWords(deviceStore(), [[first.hu, first.en, { sectionId }]]);

  test('is counted once and listed once, as the learner’s own', async () => {
    await keepTwin('animals');
    await openAnimals();
    expect(await screen.findByText(`${words.length} words`)).toBeOnTheScreen();
    await type('Search this list', first.hu);
    expect(screen.getAllByText(first.hu)).toHaveLength(1);
    expect(screen.getByRole('button', { name: `Edit ${first.hu}` })).toBeOnTheScreen();
  });

  test.each(['animals', null])('keeps its one card when filed under %s', async (sectionId) => {
    await keepTwin(sectionId);
    await openAnimals();
    await press('Study this section');
    expect(await screen.findByText('21 left · 0 rated')).toBeOnTheScreen();
  });

  test('is asked once in a drill, even when both were missed before', async () => {
    const [own] = await keepTwin('animals');
    const misses = [own, own, first, first].map(({ id }) => [`vocab:${id}:hu-en`, false]);
    await playSession(device.db, { kind: 'vocab', answers: misses });
    await openAnimals();
    await press('Drill');
    const asked = (await answerAll({ right: 10 })).map(({ id }) => id.split(':')[1]);
    expect(asked).toContain(own.id);
    expect(asked).not.toContain(first.id);
  });
});
