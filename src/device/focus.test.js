import { AccessibilityInfo } from 'react-native';
import { startReadingAt } from './focus.js';

test('the screen reader is sent to a view only after the task that draws it', () => {
  jest.useFakeTimers();
  const send = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
  const view = {};
  startReadingAt(view);
  expect(send).not.toHaveBeenCalled();
  jest.runOnlyPendingTimers();
  expect(send.mock.calls).toEqual([[view, 'focus']]);
});
