import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  deviceStore,
  openTab,
  press,
  restartApp,
  setClock,
  spoken,
  type,
} from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { answerAll } from '../../../test/drilling.js';
import { askedQuestion, markEach, openInterview } from '../../../test/rehearsing.js';
import owlLines from '../../content/owlLines.json' with { type: 'json' };
import { readMarks } from '../../storage/interviewMarks.js';
import { SYNCING_TYPES, RECORD_TYPES } from '../../storage/recordTypes.js';
import { eraseStory, saveFacts } from '../../storage/story.js';

const WIDOW = {
  'me.familyName': 'Quillfeather',
  'me.givenNames': 'Ida',
  'partner.status': 'widowed',
  'partner.sex': 'man',
  'partner.died': '2019',
  'children.any': false,
  'children.grandchildren': '0',
};

const times = (count, mark) => Array(count).fill(mark);
const said = () => device.spoken.at(-1);

async function openTopic(title, action, preferences) {
  await openInterview(preferences);
  await press(new RegExp(`^${title}`));
  await press(action);
}

test('a question is heard with its text hidden, then slower, in other words, or written', async () => {
  await openTopic('Geography', 'Rehearse');
  const { wordings, en, answer } = await askedQuestion();
  expect(spoken()).toEqual([wordings[0]]);
  expect(screen.queryByTestId('asked')).toBeNull();
  await press('Slower');
  expect(said().rate).toBeLessThan(device.spoken[0].rate);
  await press('Other words');
  expect(said().text).toBe(wordings[1]);
  await press('Show text');
  expect(screen.getByTestId('asked')).toHaveTextContent(wordings[1]);
  expect(screen.queryByTestId('own-answer')).toBeNull();
  await press('Show my answer');
  expect(screen.getByTestId('asked')).toHaveTextContent(en, { exact: false });
  expect(screen.getByTestId('own-answer')).toHaveTextContent(answer.short.en, { exact: false });
});

test('a rehearsal earns the day, ends with what to work on, and its marks bring questions back', async () => {
  setClock('2027-01-06T12:00Z');
  await openTopic('Today’s date', 'Rehearse', { aim: { interviewDate: '2027-02-16' } });
  const [missed, stuck] = await markEach(['notUnderstood', 'couldNotSay', ...times(6, 'done')]);
  await screen.findByText('1-day streak');
  expect([missed, stuck].map(({ en }) => screen.getAllByText(en, { exact: false }).length)).toEqual(
    [1, 1],
  );
  expect(screen.queryByTestId('owl-line')).toBeNull();

  setClock('2027-01-07T12:00Z');
  await restartApp();
  await openTab('Practice');
  await press(/^Interview/);
  await screen.findByText('6 of 8 ready · 2 due');
  expect(screen.getByLabelText('Days to go: 40')).toBeOnTheScreen();
  await press(/^Due again/);
  const back = await markEach(times(2, 'done'));
  expect(back.map(({ key }) => key).sort()).toEqual([missed.key, stuck.key].sort());
});

test('nothing that syncs tells of the story, and erasing it erases its marks', async () => {
  await deviceStore().write(saveFacts, WIDOW);
  await openTopic('Spouse and children', 'Rehearse');
  await askedQuestion();
  const count = Number(
    screen
      .getByText(/^1 of \d+$/)
      .props.children.split(' ')
      .at(-1),
  );
  const asked = await markEach(times(count, 'couldNotSay'));
  expect(asked.map(({ id }) => id)).toContain('latePartner');
  await press('Done');
  await press('Understanding');
  await answerAll({ wrong: count });
  await screen.findByText('Not passed yet');

  const tables = ['outbox', ...SYNCING_TYPES.map((type) => RECORD_TYPES[type].table)];
  const rows = tables.flatMap((table) => device.db.sqlite.prepare(`SELECT * FROM ${table}`).all());
  expect(rows.filter(({ questionKey }) => questionKey === 'interview')).toHaveLength(2 * count);
  expect(JSON.stringify(rows)).not.toMatch(/partner|child|family|Quill|interviewMark/i);
  await deviceStore().write(eraseStory);
  expect(await deviceStore().read(readMarks)).toEqual({});
});

test('a question that tells of the story waits for leave to use an online voice', async () => {
  device.voices = [{ identifier: 'hu-hu-x-kfl-network', language: 'hu-HU' }];
  await deviceStore().write(saveFacts, WIDOW);
  await openTopic('Spouse and children', 'Rehearse');
  while ((await askedQuestion()).id !== 'latePartner') await markEach(['done']);
  expect(device.spoken.filter(({ text }) => text.includes('férj'))).toEqual([]);
  await press('Allow');
  expect(said().text).toContain('férj');
});

test('an answer can be rewritten during a rehearsal, and its words can be tapped', async () => {
  await openInterview();
  await press('Mock interview');
  await press('Show my answer');
  await press('Edit: Your answer');
  await type('Your answer, in Hungarian', 'Kezét csókolom!');
  await press('Save');
  fireEvent.press(await screen.findByText('csókolom'));
  expect(await screen.findAllByText('csókol')).not.toEqual([]);
});

test('a phone call has no text, and says the answer', async () => {
  await openInterview();
  await press('Phone call');
  const { answer } = await askedQuestion();
  expect(button('Show text')).toBeNull();
  await press('Hear my answer');
  expect(said().text).toBe(answer.short.hu);
  expect([screen.queryByTestId('asked'), screen.queryByTestId('own-answer')]).toEqual([null, null]);
});

test('with no voice even a phone call shows its text, and says why', async () => {
  device.voices = [];
  await openInterview();
  await press('Phone call');
  const { wordings } = await askedQuestion();
  expect(await screen.findByTestId('asked')).toHaveTextContent(wordings[0]);
  expect(screen.getByText(/no Hungarian voice, so the questions are written/)).toBeOnTheScreen();
});

test('the Owl examines with lines of his own', async () => {
  await openInterview({ settings: { owl: true } });
  await press('Mock interview');
  for (const [mark, pool] of [
    [null, 'interviewStart'],
    ['notUnderstood', 'notUnderstood'],
    ['couldNotSay', 'couldNotSay'],
    ['done', 'interviewRight'],
  ]) {
    await (mark ? markEach([mark]) : askedQuestion());
    const { children } = screen.UNSAFE_getByProps({ testID: 'owl-line' }).props;
    expect(owlLines[pool]).toContain(children.slice(1, -1));
  }
});

test('marks that could not be saved are saved with the next', async () => {
  await openTopic('Instructions', 'Rehearse');
  await askedQuestion();
  setDiskFull(true);
  await markEach(['done']);
  setDiskFull(false);
  await markEach(['done']);
  expect(Object.keys(await deviceStore().read(readMarks))).toHaveLength(2);
});
