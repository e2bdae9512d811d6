import { act, screen } from '@testing-library/react-native';
import { press, settle } from '../../test/app.js';
import { RECORDINGS } from '../../test/audio.js';
import { device, setAppState } from '../../test/device.js';
import { askedQuestion, markEach, openInterview } from '../../test/rehearsing.js';

const isAnyRecording = () => device.audio.recorders.some(({ isRecording }) => isRecording);

function expectNothingKept() {
  expect([isAnyRecording(), device.files.size, device.audio.mode.allowsRecording]).toEqual([
    false,
    0,
    false,
  ]);
}

beforeEach(async () => {
  await openInterview();
  device.files.set(`${RECORDINGS}/recording-crashed.m4a`, Buffer.from('sound'));
  await press('Mock interview');
  await askedQuestion();
});

test('a take that a crash left behind is deleted when a rehearsal opens', () => {
  expect([...device.files.keys()]).toEqual([]);
});

test('the microphone is asked for only on Record, and a take is played and then deleted', async () => {
  expect(device.audio.timesAsked).toBe(0);
  await press('Record');
  expect(isAnyRecording()).toBe(true);
  await press('Stop');
  await press('Record');
  await press('Show my answer');
  await press('Play mine');
  expect(device.audio.played).toEqual([...device.files.keys()]);
  expect(device.files.size).toBe(1);
  await press('Understood and said it');
  expectNothingKept();
});

test('refusing the microphone costs nothing else', async () => {
  device.audio.answer = false;
  await press('Record');
  expect(screen.getByText(/The microphone is not allowed/)).toBeOnTheScreen();
  await markEach(['done']);
  expect(screen.getByText('2 of 20')).toBeOnTheScreen();
});

test('a microphone that is busy is reported, and leaving the app ends a recording', async () => {
  device.audio.isBusy = true;
  await press('Record');
  expect(screen.getByText(/The recording did not work/)).toBeOnTheScreen();
  expectNothingKept();
  device.audio.isBusy = false;
  await press('Record');
  await setAppState('background');
  await settle();
  expectNothingKept();
});

test('permission given after the question has gone leaves nothing recording', async () => {
  let allow;
  device.audio.answer = new Promise((resolve) => (allow = resolve));
  await press('Record');
  await markEach(['done']);
  await act(async () => allow(true));
  await settle();
  expectNothingKept();
});
