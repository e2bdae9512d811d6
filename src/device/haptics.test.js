import * as Haptics from 'expo-haptics';
import { vibrate } from './haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('a pulse that the device refuses is no error, and the rest of the pattern still plays', async () => {
  Haptics.impactAsync.mockRejectedValue(new Error('No motor'));
  await vibrate('fanfare');
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});
