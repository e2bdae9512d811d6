import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App.js';
import { device } from './device.js';
import { storeOn } from './sqlite.js';

/** Lets the reads and writes that are under way finish. */
export const settle = () => act(() => new Promise((resolve) => setImmediate(resolve)));

/** Renders the whole app, on top of these preferences if any: `{ settings: { owl: true } }`. */
export async function openApp(preferences = {}) {
  for (const [name, value] of Object.entries(preferences)) {
    await AsyncStorage.setItem(`ragozo.${name}`, JSON.stringify(value));
  }
  render(<App />);
  await settle();
}

export async function restartApp() {
  screen.unmount();
  await openApp();
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export const openTab = (name) => press(name, 'tab');

/** The button with this name, or null. */
export const button = (name) => screen.queryByRole('button', { name });

export const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** The texts that the voice has been given, in order. */
export const spoken = () => device.spoken.map(({ text }) => text);

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** The device's database behind the app's back: to fill it beforehand, or to look inside. */
export const deviceStore = (now) => storeOn(device.db, now);

/** Sets the date that the app sees. Time goes on from there. */
export const setClock = (isoTime) =>
  jest.useFakeTimers({
    now: new Date(isoTime),
    advanceTimers: true,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
