import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { openSqlite } from './sqlite.js';

/** The phone that screen tests run on. It is new for each test, and outlives a restart of the app. */
export const device = {};

const listeners = new Map();

function listen(event, listener) {
  listeners.set(listener, event);
  return { remove: () => listeners.delete(listener) };
}

const emit = (event, value) =>
  act(async () => {
    for (const [listener, name] of [...listeners]) if (name === event) listener(value);
  });

export async function resetDevice() {
  Object.assign(device, {
    db: openSqlite(),
    voices: [{ identifier: 'hungarian-voice', language: 'hu-HU' }],
    spoken: [],
    timeZone: 'UTC',
    announced: [],
    clipboard: '',
    printed: null,
    printError: null,
    isDiskFull: false,
    files: new Map(),
    audio: { answer: true, timesAsked: 0, mode: {}, recorders: [], played: [] },
    fileToPick: null,
    pickedUri: 'file:///picked',
    shared: [],
    shareTo: 'com.apple.DocumentManagerUICore.SaveToFiles',
    decimalSeparator: '.',
    secrets: new Map(),
    notifications: {
      status: 'undetermined',
      reply: 'granted',
      prompts: 0,
      channels: new Set(),
      pending: [],
    },
    reduceMotion: false,
    screenReader: false,
  });
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = listen;
  Object.assign(AccessibilityInfo, {
    addEventListener: listen,
    isReduceMotionEnabled: async () => device.reduceMotion,
    isScreenReaderEnabled: async () => device.screenReader,
    announceForAccessibilityWithOptions: (message) => device.announced.push(message),
  });
}

export const setReduceMotion = (isOn) => emit('reduceMotionChanged', (device.reduceMotion = isOn));
export const setScreenReader = (isOn) => emit('screenReaderChanged', (device.screenReader = isOn));
export const setAppState = (state) => emit('change', (AppState.currentState = state));

/** Makes every write to the database or to a file fail, or work again. */
export const setDiskFull = (isFull) =>
  device.db.sqlite.pragma(`query_only = ${(device.isDiskFull = isFull)}`);

/** Holds up every database write, until the function that it gives is called. */
export function stallDisk() {
  const { execAsync } = device.db;
  let resume;
  const stalled = new Promise((resolve) => (resume = resolve));
  device.db.execAsync = (sql) => stalled.then(() => execAsync(sql));
  return resume;
}
