import { resetDevice, setAppState } from '../../test/device.js';
import { createAccount } from '../../test/iCloud.js';
import { addWord, createPhone, wordsOf } from '../../test/syncing.js';
import { finishSession, saveAnswers } from '../storage/sessions.js';
import { keepInSync } from './schedule.js';

const SESSION = { id: 'session', kind: 'drill', topicId: 'harmony', startedAt: 1 };
const ANSWERS = Array.from({ length: 20 }, (_, n) => ({
  id: `a${n}`,
  questionKey: `q${n}`,
  correct: true,
}));

let account, phone, calls, stop;

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const countOf = (call) => calls.filter((name) => name === call).length;

async function otherPhone() {
  phone.iCloud.upload();
  const other = createPhone(account);
  await other.sync();
  return other;
}

const answersSent = async () => (await otherPhone()).rows('SELECT id FROM attempts').length;

async function giveAnswers() {
  for (const answer of ANSWERS) {
    await phone.write(saveAnswers, SESSION, [answer]);
    await wait(8);
  }
}

beforeEach(async () => {
  await resetDevice();
  jest.useFakeTimers();
  account = createAccount();
  phone = createPhone(account);
  phone.iCloud.transfer();
  stop = keepInSync(phone.store, phone.syncStore, phone.syncer);
  await wait(1);
  calls = [];
  phone.iCloud.beforeCall = (name) => void calls.push(name);
});

afterEach(() => stop());

test('twenty answers are one write and one synchronize(), when the session ends', async () => {
  await giveAnswers();
  expect([countOf('kvSetItem'), countOf('kvSync')]).toEqual([0, 0]);
  await phone.write(finishSession, SESSION, ANSWERS);
  await wait(600);
  expect([countOf('kvSetItem'), countOf('kvSync')]).toEqual([1, 1]);
  expect(await answersSent()).toBe(20);
});

test.each([
  ['the app leaves the foreground', () => setAppState('background')],
  ['two minutes pass with no more', () => wait(120)],
])('answers are pushed when %s', async (_, event) => {
  await giveAnswers();
  await event();
  await wait(0);
  expect(await answersSent()).toBe(20);
});

test('a word is pushed at once, also in the middle of a session', async () => {
  await giveAnswers();
  await addWord(phone, 'alma');
  await wait(1);
  expect(wordsOf(await otherPhone())).toEqual(['alma']);
});
