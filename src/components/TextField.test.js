import { render, screen } from '@testing-library/react-native';
import TextField from './TextField.js';

const bareText = ({ type, children }) =>
  type === 'Text'
    ? []
    : (children ?? []).flatMap((child) => (typeof child === 'string' ? child : bareText(child)));

test('a field has no text outside a Text, which a phone refuses', () => {
  render(<TextField label="Hungarian" value="" error="Enter it" onChangeText={() => {}} />);
  expect(screen.getByText('Enter it')).toBeOnTheScreen();
  expect(bareText(screen.toJSON())).toEqual([]);
});
