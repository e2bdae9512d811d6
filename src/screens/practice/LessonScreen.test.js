import { fireEvent, screen, within } from '@testing-library/react-native';
import { openApp, openTab, press, restartApp, settle } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { playSession } from '../../../test/history.js';
import { lessonById, lessonQuestions, lessonsWithStatus } from '../../learning/lessons.js';

const button = (name) => screen.queryByRole('button', { name });

async function openLessons() {
  await openTab('Practice');
  await press(/^Lessons/);
}

/** Reads the first lesson, which is open, and answers it, with this many answers right. */
async function takeFirstLesson(rightAnswers) {
  for (let card = 1; card < lessonById('vowels').cards.length; card++) await press('Next');
  await press('Questions');
  for (const [index, { choices, correctIndex }] of lessonQuestions('vowels').entries()) {
    const choice = choices[index < rightAnswers ? correctIndex : correctIndex + 1];
    const tiles = await screen.findAllByTestId('choice');
    fireEvent.press(tiles.find((tile) => within(tile).queryByText(choice)));
    await settle();
    await press('Next');
  }
}

test('check 8: with mini games off, passing a lesson offers no game', async () => {
  await openApp({ settings: { miniGames: false } });
  await press('Continue lesson');
  await takeFirstLesson(10);
  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.getByText('Lesson passed!')).toBeOnTheScreen();
  expect(button('Play a mini game')).toBeNull();
  expect(button('Skip')).toBeNull();
});

test('with mini games on, the same pass offers one', async () => {
  await openApp({ settings: { miniGames: true } });
  await press('Continue lesson');
  await takeFirstLesson(10);
  expect(await screen.findByRole('button', { name: 'Play a mini game' })).toBeOnTheScreen();
});

test('60% leaves the next lesson locked', async () => {
  await openApp();
  await press('Continue lesson');
  await takeFirstLesson(6);
  await press('Done');
  await openLessons();
  expect(button(/^1\. Vowels.*available, Best 60%/)).toBeEnabled();
  expect(button(/^2\. Consonants.*locked/)).toBeDisabled();
});

test('70% unlocks the next lesson, and a failed retake takes nothing away', async () => {
  await openApp({ settings: { miniGames: false } });
  await press('Continue lesson');
  await takeFirstLesson(7);
  await press('Done');
  await openLessons();
  await press(/^1\. Vowels/);
  await takeFirstLesson(3);

  await restartApp();
  await openLessons();
  expect(button(/^1\. Vowels.*completed, Best 70% · 2 runs · mean 50%/)).toBeEnabled();
  expect(button(/^2\. Consonants.*available/)).toBeEnabled();
  expect(button(/^3\. .*locked/)).toBeDisabled();
});

test('Continue lesson opens the first lesson not completed', async () => {
  await playSession(device.db, { kind: 'lesson', topicId: 'vowels' });
  await openApp();
  await press('Continue lesson');
  expect(screen.getByText('Lesson 2 · card 1 of 4')).toBeOnTheScreen();
});

test('Continue lesson opens the list once every lesson is completed', async () => {
  const lessons = lessonsWithStatus({});
  for (const { id } of lessons) await playSession(device.db, { kind: 'lesson', topicId: id });
  await openApp();
  await press('Continue lesson');
  expect(screen.getByLabelText(`Completed: ${lessons.length}/${lessons.length}`)).toBeOnTheScreen();
});

test('cards turn both ways, are announced, and speak their examples', async () => {
  await openApp();
  await press('Continue lesson');
  expect(button('Previous')).toBeDisabled();
  await press('Next');
  expect(device.announced).toContain('A and e');
  await press('Previous');
  await press('Audio: banán');
  expect(device.spoken).toMatchObject([{ text: 'banán' }]);
});
