import { act, screen } from '@testing-library/react-native';
import {
  button,
  deviceStore,
  openApp,
  openTab,
  press,
  restartApp,
  spoken,
} from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { takeLesson } from '../../../test/drilling.js';
import { playSession } from '../../../test/history.js';
import { lessonById, lessonsWithStatus } from '../../learning/lessons.js';
import { wordsOfLesson } from '../../learning/lessonWords.js';

async function openLessons() {
  await openTab('Practice');
  await press(/^Lessons/);
}

async function turnTo(title) {
  while (!screen.queryByRole('heading', { name: title })) await press('Next');
}

async function openToBe() {
  await playSession(device.db, { kind: 'lesson', topicId: 'harmony' });
  await openApp();
  await press('Continue lesson');
}

test('check 8: with mini games off, passing a lesson offers no game', async () => {
  await openApp({ settings: { miniGames: false } });
  await press('Continue lesson');
  await takeLesson({ right: 10 });
  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.getByText('Lesson passed!')).toBeOnTheScreen();
  expect(button('Play a mini game')).toBeNull();
  expect(button('Skip')).toBeNull();
});

test('with mini games on, the same pass offers one, and the next lesson', async () => {
  await openApp({ settings: { miniGames: true } });
  await press('Continue lesson');
  await takeLesson({ right: 10 });
  expect(await screen.findByRole('button', { name: 'Play a mini game' })).toBeOnTheScreen();
  await press('Next: Consonants');
  expect(screen.getByText(/^Lesson 2 · card 1/)).toBeOnTheScreen();
});

test('60% offers the cards again, and unlocks nothing', async () => {
  await openApp();
  await press('Continue lesson');
  await takeLesson({ right: 6, wrong: 4 });
  expect(button(/^Next:/)).toBeNull();
  await press('Read the cards again');
  expect(screen.getByText(/^Lesson 1 · card 1/)).toBeOnTheScreen();
  await press('Back');
  await openLessons();
  expect(button(/^1\. Vowels.*available, Best 60%/)).toBeEnabled();
  expect(button(/^2\. Consonants.*locked/)).toBeDisabled();
});

test('70% unlocks the next lesson, and a failed retake takes nothing away', async () => {
  await openApp({ settings: { miniGames: false } });
  await press('Continue lesson');
  await takeLesson({ right: 7, wrong: 3 });
  await press('Done');
  await openLessons();
  await press(/^1\. Vowels/);
  await takeLesson({ right: 3, wrong: 7 });

  await restartApp();
  await openLessons();
  expect(button(/^1\. Vowels.*completed, Best 70% · 2 runs · average 50%/)).toBeEnabled();
  expect(button(/^2\. Consonants.*available/)).toBeEnabled();
  expect(button(/^3\. .*locked/)).toBeDisabled();
});

test('Continue lesson opens the list once every lesson is completed', async () => {
  const lessons = lessonsWithStatus({});
  for (const { id } of lessons) await playSession(device.db, { kind: 'lesson', topicId: id });
  await openApp();
  await press('Continue lesson');
  expect(screen.getByLabelText(`Completed: ${lessons.length}/${lessons.length}`)).toBeOnTheScreen();
});

test('cards turn both ways, are announced, and speak their examples', async () => {
  await openToBe();
  expect(button('Previous')).toBeDisabled();
  await press('Next');
  await press('Next');
  await press('Previous');
  expect(device.announced.at(-1)).toBe('To be');
  await press('Audio: Itt vagyunk.');
  expect(device.spoken).toMatchObject([{ text: 'Itt vagyunk.' }]);
});

test('a lesson’s words and phrases become flashcards, once', async () => {
  const words = wordsOfLesson(lessonById('to-be')).map(({ hu }) => hu);
  await openToBe();
  await turnTo('New words');
  await press(`Add ${words.length} flashcards`);
  expect(button('In your flashcards')).toBeDisabled();
  const stored = await deviceStore().read((tx) =>
    tx.all('SELECT hu FROM words JOIN flashcards ON wordId = id'),
  );
  expect(stored.map(({ hu }) => hu).sort()).toEqual(words.sort());
});

test('the dialogue is said by the line or whole, and stops when its card is left', async () => {
  const lines = lessonById('to-be').dialogue.lines.map(([, hungarian]) => hungarian);
  const finishLine = () => act(async () => device.spoken.at(-1).onDone());
  await openToBe();
  await turnTo('Dialogue');
  await press(`Audio: ${lines[3]}`);
  await press('Play it all');
  for (let left = lines.length; left > 0; left--) await finishLine();
  expect(spoken()).toEqual([lines[3], ...lines]);

  await press('Play it all');
  await press('Previous');
  await finishLine();
  expect(spoken().slice(lines.length + 1)).toEqual([lines[0]]);
});
