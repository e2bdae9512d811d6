import { render } from '@testing-library/react-native';
import Typing from './Typing.web.js';

beforeEach(() => {
  globalThis.document = new EventTarget();
});

afterAll(() => {
  delete globalThis.document;
});

/** The moves that Enter makes, and whether the browser may go on to press the focused button. */
function strikeEnter(focusedButton) {
  const moves = [];
  render(<Typing onMove={(move) => moves.push(move)} />);
  globalThis.document.closest = () => focusedButton;
  const stroke = Object.assign(new Event('keydown', { cancelable: true }), { key: 'Enter' });
  return { mayPress: globalThis.document.dispatchEvent(stroke), moves };
}

test('the Enter that sends the last guess cannot also press Finish, and skip the verdict', () => {
  expect(strikeEnter(null)).toEqual({ moves: [{ type: 'enter' }], mayPress: false });
});

test('Enter on a button presses it, and sends no guess', () => {
  expect(strikeEnter({})).toEqual({ moves: [], mayPress: true });
});
