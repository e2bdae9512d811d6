import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import Overlay from './Overlay.js';

const overlay = (name) => (
  <View>
    <Overlay key={name} label={name}>
      <Text>{name}</Text>
    </Overlay>
  </View>
);

test('an overlay shows at once, and one that takes its place only after it has gone', () => {
  jest.useFakeTimers();
  render(overlay('Menu'));
  expect(screen.getByText('Menu')).toBeOnTheScreen();
  screen.rerender(overlay('Rename'));
  expect(screen.queryByText(/Menu|Rename/)).toBeNull();
  act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('Rename')).toBeOnTheScreen();
});
