import { screen } from '@testing-library/react-native';
import { button, deviceStore, openApp, openTab, press, see } from '../../../test/app.js';
import { device, stallDisk } from '../../../test/device.js';
import { answer, answerAll, shownQuestion } from '../../../test/drilling.js';
import { playSession } from '../../../test/history.js';
import { allUnits, lessonById } from '../../learning/lessons.js';

const startOf = (number) => lessonById(allUnits()[number - 1].lessonIds[0]);
const lineOf = ({ order }, status) => button(new RegExp(`^${order}\\. .*${status}`));
const rowsIn = (table) => deviceStore().read((tx) => tx.all(`SELECT * FROM ${table}`));

async function openLessons(preferences) {
  await openApp(preferences);
  await openTab('Practice');
  await press(/^Lessons/);
}

/** Answers as someone who knows this many units, and admits to the rest. */
async function takePlacement(known) {
  await press('Start');
  while (button('I don’t know')) {
    await (shownQuestion().unitAt < known ? answer(true) : press('I don’t know'));
    await press('Next');
  }
}

test('every unit says what it is for, and only the current one lists its lessons', async () => {
  await openLessons();
  for (const { goal } of allUnits()) expect(screen.getByText(goal)).toBeOnTheScreen();
  expect(lineOf(startOf(2), 'locked')).toBeNull();
  await press(/^Unit 2:/);
  expect(lineOf(startOf(2), 'locked')).toBeDisabled();
});

test('passing a unit’s test earns the day and skips the unit, but completes no lesson', async () => {
  await openLessons();
  await press(/^Unit 1 test/);
  await answerAll({ right: 14, wrong: 6 });
  await see('Test passed!');
  expect(screen.getByText('+1 game token')).toBeOnTheScreen();
  expect(button(`Next: ${startOf(2).title}`)).toBeOnTheScreen();
  await press('Skip');
  await press(/^Lessons/);
  expect(screen.getByLabelText(/^Completed: 0\//)).toBeOnTheScreen();
  expect(lineOf(startOf(2), 'available')).toBeEnabled();
});

test('a failed test leads back to the lessons, and opens none', async () => {
  await openLessons();
  await press(/^Unit 1 test/);
  await answerAll({ right: 13, wrong: 7 });
  await press('See the lessons');
  expect(screen.getByText(/^Best 65%/)).toBeOnTheScreen();
  expect(button(/^2\. .*locked/)).toBeDisabled();
});

test('placement opens the course up to the learner’s level, and earns and keeps nothing else', async () => {
  await openLessons();
  await press('Find my level');
  await takePlacement(4);
  expect(screen.getByText(/^Start at unit 5/)).toBeOnTheScreen();
  expect(screen.queryByTestId(/owl-line|cheer/)).toBeNull();
  await press('Done');
  expect(lineOf(startOf(5), 'available')).toBeEnabled();
  expect(await rowsIn('sessions')).toMatchObject([{ passed: 0, activeDate: null }]);
  expect(await rowsIn('attempts')).toEqual([]);
  await press(`Start lesson ${startOf(5).order}`);
  expect(screen.getByText(/card 1 of/)).toBeOnTheScreen();
});

test('a placement below the lessons passed does not send the learner back to them', async () => {
  await playSession(device.db, { kind: 'lesson', topicId: 'harmony' });
  await openLessons();
  await press('Find my level');
  await takePlacement(0);
  expect(button(`Start lesson ${lessonById('harmony').order + 1}`)).toBeOnTheScreen();
});

test.each([
  [{ owl: true }, 'owl-line'],
  [{ enthusiastic: true }, 'cheer'],
])('the switches reach placement: %j', async (settings, testID) => {
  await openLessons({ settings });
  await press('Find my level');
  expect(screen.getByTestId(testID)).toBeOnTheScreen();
  await takePlacement(0);
  expect(screen.getByText(/^Start at unit 1/)).toBeOnTheScreen();
  expect(screen.getByTestId(testID)).toBeOnTheScreen();
});

test('leaving a placement midway asks, and stores nothing', async () => {
  await openLessons();
  await press('Find my level');
  await press('Start');
  await answer(true);
  await press('Close');
  await press('Leave');
  expect(button('Find my level')).toBeOnTheScreen();
  expect(await rowsIn('sessions')).toEqual([]);
});

test('the last Next of a placement counts, though the place is still being saved', async () => {
  await openLessons();
  await press(/Find my level/);
  const resume = stallDisk();
  await takePlacement(0);
  resume();
  await see(/^Start at unit 1/);
});
