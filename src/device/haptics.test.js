import * as Haptics from 'expo-haptics';
import { vibrate } from './haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('a fanfare is two thumps and a success', async () => {
  await vibrate('fanfare');
  expect(Haptics.impactAsync.mock.calls).toEqual([['heavy'], ['heavy']]);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('a device that cannot vibrate is no error', async () => {
  Haptics.impactAsync.mockRejectedValueOnce(new Error('No motor'));
  await expect(vibrate('tap')).resolves.toBeUndefined();
});
