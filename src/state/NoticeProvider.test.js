import { act, renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import NoticeProvider, { useNotify } from './NoticeProvider.js';

test('an error puts away the keyboard that would hide it, and good news does not', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const { result } = renderHook(useNotify, { wrapper: NoticeProvider });
  act(() => result.current({ message: 'Added' }));
  expect(dismiss).not.toHaveBeenCalled();
  act(() => result.current({ message: 'Could not save', isError: true }));
  expect(dismiss).toHaveBeenCalledTimes(1);
});
