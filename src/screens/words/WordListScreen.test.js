import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  deviceStore,
  openApp,
  openTab,
  press,
  restartApp,
  settle,
  type,
} from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { keepWords } from '../../../test/words.js';
import sections from '../../content/sections.json' with { type: 'json' };

const animals = sections.find(({ id }) => id === 'animals');

async function openList(name = /^My words/) {
  await openTab('Words');
  await press(name);
}

async function startWith(rows, name) {
  await keepWords(deviceStore(), rows);
  await openApp();
  await openList(name);
}

async function addWord(hu, en) {
  await press('Add a word');
  await type('Hungarian', hu);
  await type('English', en);
  await press('Save');
}

const listed = () => screen.UNSAFE_getByType(FlatList).props.data.map(({ hu }) => hu);

// A list renders its later rows on a timer, which would otherwise fire between the steps of a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

test('check 1: on a fresh install My words shows the empty prompt and a count of 0', async () => {
  await openApp();
  await openList();
  expect(screen.getByText('Add your first word')).toBeOnTheScreen();
  expect(screen.getByText('0 words')).toBeOnTheScreen();
});

test('a new word is listed at once, trimmed, with a card, and outlives a restart', async () => {
  await startWith([]);
  await addWord('  körte ', ' pear');
  expect(screen.getByText('1 word')).toBeOnTheScreen();
  await restartApp();
  await openTab('Words');
  expect(screen.getByLabelText('Due today: 1')).toBeOnTheScreen();
  await press(/^My words/);
  await press('Audio: körte');
  expect(device.spoken).toMatchObject([{ text: 'körte' }]);
});

test('each fault is shown beside its field, and goes when the field is changed', async () => {
  await startWith([]);
  await press('Add a word');
  await type('English', 'x'.repeat(81));
  await type('Notes', 'x'.repeat(501));
  await press('Save');
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter the Hungarian',
    'English can have at most 80 characters',
    'Notes can have at most 500 characters',
  ]);
  await press('ő');
  expect(screen.getByLabelText('Hungarian')).toHaveDisplayValue('ő');
  expect(screen.queryByText('Enter the Hungarian')).toBeNull();
});

test('a duplicate is refused in its section, and accepted in another', async () => {
  await startWith([['alma', 'apple']]);
  await addWord('Alma', 'APPLE');
  expect(screen.getByText('Already in this section')).toBeOnTheScreen();
  await press('Section: No section');
  await press('Animals', 'radio');
  await press('Save');
  expect(screen.getByText('2 words')).toBeOnTheScreen();
});

test('a double tap on Save adds one word', async () => {
  await startWith([]);
  await press('Add a word');
  await type('Hungarian', 'alma');
  await type('English', 'apple');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(screen.getByText('1 word')).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  await startWith([]);
  await press('Add a word');
  await type('Notes', 'half a thought');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('half a thought');
  await press('Back');
  await press('Discard');
  expect(screen.getByText('Add your first word')).toBeOnTheScreen();
});

test('a failed save says so and keeps what was typed', async () => {
  await startWith([]);
  setDiskFull(true);
  await addWord('alma', 'apple');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  setDiskFull(false);
  await press('Save');
  expect(listed()).toEqual(['alma']);
});

test('an edit shows in the list', async () => {
  await startWith([['alma', 'apple']]);
  await press('Edit alma');
  expect(screen.getByRole('button', { name: 'Propose to section' })).toBeOnTheScreen();
  await type('Notes', 'almát, almák');
  await press('Save');
  expect(screen.getByText('almát, almák')).toBeOnTheScreen();
  expect(screen.getByText('1 word')).toBeOnTheScreen();
});

test('Undo brings back a deleted word and its card', async () => {
  await startWith([['alma', 'apple']]);
  await press('Edit alma');
  await press('Delete');
  expect(screen.getByText('Add your first word')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByLabelText('Due today: 0')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByLabelText('Own words: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Due today: 1')).toBeOnTheScreen();
});

test('quotes, %, markup and emoji are stored, searched and shown as text', async () => {
  const odd = `"100%" <b>*it's*</b> 🌶️`;
  await startWith([['alma', 'apple']]);
  await addWord(odd, 'odd');
  await type('Search this list', '%');
  expect(listed()).toEqual([odd]);
  expect(screen.getByText(odd)).toBeOnTheScreen();
  await type('Search this list', 'körte');
  expect(screen.getByText('No word matches')).toBeOnTheScreen();
});

test('a long list is read a page at a time', async () => {
  await startWith(Array.from({ length: 60 }, (_, index) => [`szó ${100 + index}`, 'word']));
  expect(listed()).toHaveLength(50);
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await settle();
  expect(listed()).toHaveLength(60);
});

test('a section lists its read-only words with those filed there privately', async () => {
  await startWith([['aranyhal', 'goldfish', { sectionId: 'animals' }]], /^Animals/);
  expect(screen.getByText(`${animals.words.length + 1} words`)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Edit/ })).toHaveLength(1);
  await addWord(animals.words[0].hu, animals.words[0].en);
  expect(screen.getByText('Already in this section')).toBeOnTheScreen();
});

test('without a Hungarian voice the list says so, and its speakers are disabled', async () => {
  device.voices = [];
  await startWith([['alma', 'apple']]);
  expect(screen.getByText('Hungarian voice not installed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Audio: alma' })).toBeDisabled();
});
