import { act, fireEvent, screen } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { Platform } from 'react-native';
import { openApp, openTab, press, restartApp, setClock, settle } from '../../test/app.js';
import { device, setAppState } from '../../test/device.js';
import { answerAll } from '../../test/drilling.js';
import { passOnDaysAgo } from '../../test/history.js';
import { remindersInNext } from '../../test/notifications.js';

async function turn(isOn) {
  await openTab('Settings');
  await act(async () => fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', isOn));
  await settle();
}

async function comeBack() {
  await setAppState('background');
  await setAppState('active');
  await settle();
}

async function openWithReminder() {
  device.notifications.status = 'granted';
  await openApp({ reminder: { isOn: true, hour: 19 } });
}

beforeEach(() => setClock('2026-06-10T08:00:00Z'));
afterEach(() => (Settings.defaultZone = 'system'));

test('it is off at first, asks only when switched on, and comes daily at the chosen hour', async () => {
  await openApp();
  await openTab('Settings');
  expect(device.notifications).toMatchObject({ prompts: 0, pending: [] });

  await turn(true);
  expect(device.notifications.prompts).toBe(1);
  expect(remindersInNext(2)).toEqual(['2026-06-10 19:00', '2026-06-11 19:00']);
  await press('Time: 19:00');
  await press('7:00', 'radio');
  expect(remindersInNext(2)).toEqual(['2026-06-11 07:00', '2026-06-12 07:00']);
  expect(remindersInNext(400)).toHaveLength(400);

  await turn(false);
  expect(device.notifications.pending).toEqual([]);
});

test('a pass silences today, and every later day has one though the app stays closed', async () => {
  await openWithReminder();
  await press('Quick drill');
  await answerAll({ right: 10 });
  await settle();
  const times = remindersInNext(100);
  expect(times[0]).toBe('2026-06-11 19:00');
  expect(times).toHaveLength(99);
  expect(new Set(times).size).toBe(99);
});

test('the day after an active one has its reminder back', async () => {
  await passOnDaysAgo(device.db, [0]);
  await openWithReminder();
  jest.setSystemTime(new Date('2026-06-11T08:00:00Z'));
  await restartApp();
  expect(remindersInNext(2)).toEqual(['2026-06-11 19:00', '2026-06-12 19:00']);
});

test('it keeps to the local hour after a flight and through a change of the clocks', async () => {
  setClock('2026-10-20T08:00:00Z');
  await passOnDaysAgo(device.db, [0]);
  await openWithReminder();
  const hours = () => [...new Set(remindersInNext(30).map((time) => time.slice(-5)))];

  device.timeZone = 'America/New_York';
  // Android's alarms keep the old zone's hour until the app is opened.
  expect(hours()[0]).toBe(Platform.OS === 'ios' ? '19:00' : '15:00');
  await comeBack();
  expect(hours()).toEqual(['19:00']);
  expect(remindersInNext(2)).toEqual(['2026-10-21 19:00']);
});

test('a refusal is explained, and allowing it in the phone’s settings starts the reminders', async () => {
  device.notifications.reply = 'denied';
  await openApp();
  await turn(true);
  expect(screen.getByText(/until you allow notifications/)).toBeOnTheScreen();
  expect(device.notifications.pending).toEqual([]);

  device.notifications.status = 'granted';
  await comeBack();
  expect(screen.queryByText(/until you allow notifications/)).toBeNull();
  expect(remindersInNext(1)).toEqual(['2026-06-10 19:00']);
});
