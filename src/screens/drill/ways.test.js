import { fireEvent, screen } from '@testing-library/react-native';
import { button, openApp, openTab, press, see, type } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { answer, answerAll, layTiles, shownQuestion, typeAnswer } from '../../../test/drilling.js';
import owlLines from '../../content/owlLines.json' with { type: 'json' };

const storedKinds = () => device.db.sqlite.prepare('SELECT kind FROM mistakes').pluck().all();

async function start(topicId, way, settings = {}) {
  await openApp({ settings, drillSetup: { topicId, way } });
  await press('Quick drill');
  await screen.findByRole('progressbar', { name: 'Questions answered' });
}

async function openSetup() {
  await openApp();
  await openTab('Practice');
  await press(/^Drill setup/);
}

test('a typed answer is checked, diagnosed, marked by the Owl and stored with its kind', async () => {
  await start('verbs-past', 'type', { owl: true });
  expect(screen.getByLabelText('Your answer')).toHaveProp('autoCorrect', false);
  expect(button('Check')).toBeDisabled();
  await type('Your answer', `${shownQuestion().answer}x`);
  await press('ű');
  fireEvent(screen.getByLabelText('Your answer'), 'submitEditing');
  expect(await screen.findByTestId('mistake-note')).toHaveTextContent('There is an extra “xű”.');
  expect(screen.getByTestId('differs')).toHaveTextContent('xű');
  expect(owlLines.spelling.some((line) => device.announced.at(-1).endsWith(line))).toBe(true);

  await press('Next');
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  await press('I don’t know');
  await press('Next');
  await typeAnswer(shownQuestion().answer.toUpperCase());
  expect(screen.getByTestId('verdict')).toHaveTextContent(/^Right/);
  expect(storedKinds().sort()).toEqual(['blank', 'spelling']);
});

test('what is heard plays at once, again and slower, and is not on the page until answered', async () => {
  await start('hear-times', 'choose');
  const { heard } = shownQuestion();
  await press('Replay');
  await press('Slower');
  expect(device.spoken.map(({ text, rate }) => [text, rate])).toEqual([
    [heard, 1],
    [heard, 1],
    [heard, 0.6],
  ]);
  const anywhere = { includeHiddenElements: true, exact: false };
  expect([screen.queryByText(heard, anywhere), screen.queryByLabelText(heard, anywhere)]).toEqual([
    null,
    null,
  ]);
  await answer(false);
  expect(screen.getByTestId('prompt')).toHaveTextContent(heard);
  expect(storedKinds()).toEqual(['hearing']);
});

test('a learner who cannot listen is asked the rest by eye', async () => {
  await start('verbs-past', 'listen');
  await answerAll({ right: 1 });
  await press('I can’t listen now');
  const rest = await answerAll({ right: 9 });
  expect(rest.map(({ kind }) => kind)).toEqual(Array(9).fill('choose'));
  expect(screen.getByText('10 of 10 right')).toBeOnTheScreen();
});

test('with no voice a heard topic cannot start, and the screen says why', async () => {
  device.voices = [];
  await openApp({ drillSetup: { topicId: 'hear-sounds' } });
  await press('Quick drill');
  await see('Nothing to ask without a voice');
  await press('Close');
  await openTab('Practice');
  await press(/^Drill setup/);
  expect(button('Start drill')).toBeDisabled();
  expect(screen.getByText(/needs a Hungarian voice/)).toBeOnTheScreen();
});

test('a tile can be taken back, and another order is only “not the order we expected”', async () => {
  await start('word-order', 'choose');
  const { tiles, ruleNote } = shownQuestion();
  fireEvent.press(screen.getAllByTestId('tile')[1]);
  expect(button('Check')).toBeDisabled();
  fireEvent.press(screen.getByTestId('laid-tile'));
  await layTiles(tiles);
  expect(screen.getByTestId('verdict')).toHaveTextContent(/^Not the order we expected. Ours: /);
  expect(screen.getByTestId('rule-note')).toHaveTextContent(ruleNote.replaceAll('*', ''));
  await press('Next');
  await answer(true);
  expect(screen.getByTestId('verdict')).toHaveTextContent(/^Right. Answer: /);
});

test('changing topic keeps the level and the way of answering', async () => {
  await openSetup();
  await press('3', 'radio');
  await press('Type', 'radio');
  await press(/Change topic/);
  await press('Past', 'radio');
  await press('Start drill');
  expect(shownQuestion()).toMatchObject({ topicId: 'verbs-past', level: 3, kind: 'type' });
});

test('a topic that cannot be typed does not offer Type', async () => {
  await openApp({ drillSetup: { topicId: 'aspect', way: 'type' } });
  await openTab('Practice');
  await press(/^Drill setup/);
  expect(await screen.findByRole('radio', { name: 'Choose' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Type' })).toBeNull();
});

test('a typed vocabulary drill always asks for the Hungarian', async () => {
  await openApp();
  await openTab('Practice');
  await press(/^Vocabulary drill/);
  await press('Type', 'radio');
  await press(/^Interview questions/);
  const questions = await answerAll({ right: 10 });
  expect(questions.filter(({ id, kind }) => kind !== 'type' || !id.endsWith(':en-hu'))).toEqual([]);
  expect(screen.getByText('Drill passed!')).toBeOnTheScreen();
});

test('“To revisit” keeps the English', async () => {
  await start('case-inessive', 'choose');
  const questions = await answerAll({ wrong: 10 });
  screen.getAllByTestId('mistake').forEach((row, at) => {
    expect(row).toHaveTextContent(questions[at].gloss, { exact: false });
  });
});
