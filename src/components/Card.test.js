import { render, screen } from '@testing-library/react-native';
import Card from './Card.js';

test('a card that a browser’s keyboard can reach is not one big control on a phone', () => {
  render(<Card testID="card" tabIndex={0} />);
  expect(screen.getByTestId('card').props.tabIndex).toBeUndefined();
});
