import { screen } from '@testing-library/react-native';
import { deviceStore, openApp, openTab, press } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { answer, answerAll, shownQuestion } from '../../../test/drilling.js';
import { playSession } from '../../../test/history.js';
import { FIVE_WORDS, keepWords } from '../../../test/words.js';
import sections from '../../content/sections.json' with { type: 'json' };

async function chooseWords() {
  await openApp();
  await openTab('Words');
  await press('Vocabulary drill');
}

async function drill(title) {
  await chooseWords();
  await press(title);
  await screen.findAllByTestId('choice');
}

const wordIdOf = (question) => question.id.split(':')[1];

test('check 10: under an English prompt each choice has a speaker that says it in Hungarian', async () => {
  device.screenReader = true;
  await drill('Animals');
  while (shownQuestion().promptLanguage !== 'en') await answerAll({ right: 1 });
  const { choices } = shownQuestion();
  for (const choice of choices) {
    expect(screen.getByRole('button', { name: choice })).toHaveProp(
      'accessibilityLanguage',
      'hu-HU',
    );
    await press(`Audio: ${choice}`);
  }
  expect(device.spoken).toMatchObject(
    choices.map((text) => ({
      text,
      voice: 'hungarian-voice',
      language: expect.stringMatching(/^hu/),
    })),
  );
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('My words cannot be drilled with fewer than five', async () => {
  await keepWords(deviceStore(), FIVE_WORDS.slice(1));
  await chooseWords();
  expect(screen.getByRole('button', { name: 'Needs at least 5 words' })).toBeDisabled();
});

test('a drill on My words asks each once, and a pass earns a token', async () => {
  const words = await keepWords(deviceStore(), FIVE_WORDS);
  await openApp();
  await openTab('Words');
  await press('My words');
  await press('Drill');
  const questions = await answerAll({ right: 4, wrong: 1 });
  expect(questions.map(wordIdOf).sort()).toEqual(words.map(({ id }) => id).sort());
  expect(screen.getByText('80%')).toBeOnTheScreen();
  expect(screen.getByText('+1 game token')).toBeOnTheScreen();
});

test('a word missed twice is asked again, and its answer is stored under its key', async () => {
  const [{ id }] = sections.find(({ title }) => title === 'Numbers').words;
  const miss = [`vocab:${id}:en-hu`, false];
  await playSession(device.db, { kind: 'vocab', answers: [miss, miss] });
  await drill('Numbers');
  while (wordIdOf(shownQuestion()) !== id) await answerAll({ right: 1 });
  const question = await answer(false);
  const last = device.db.sqlite.prepare('SELECT * FROM attempts ORDER BY answeredAt DESC').get();
  expect(last).toMatchObject({ questionKey: question.id, correct: 0 });
});
