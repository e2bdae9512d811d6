import { fireEvent, screen } from '@testing-library/react-native';
import { button, openApp, press, settle } from '../../../test/app.js';
import { topicPage } from '../../learning/topicPages.js';
import { piecesOf } from '../../learning/reader/layout.js';

test('a word of an example opens in a sheet with its sentence’s English, and leads to its page', async () => {
  const [hu, en] = topicPage('harmony').examples[0];
  await openApp();
  await press(/^Sounds and harmony/);
  await press(/^Vowel harmony/);
  fireEvent.press(screen.getAllByText(piecesOf(hu).at(-2).word).at(-1));
  await settle();
  expect(screen.getByText(`“${en}”`)).toBeOnTheScreen();
  await press('Open word');
  expect(screen.queryByText(`“${en}”`)).toBeNull();
  expect(button('Drill this')).toBeNull();
});
