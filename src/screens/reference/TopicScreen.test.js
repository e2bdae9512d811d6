import { screen } from '@testing-library/react-native';
import { openApp, press, see } from '../../../test/app.js';
import { device } from '../../../test/device.js';

test('a case page has its table, spoken examples and the usual mistake', async () => {
  await openApp();
  await press(/^Cases/);
  await press(/^Instrumental/);
  expect(screen.getByRole('heading', { name: 'Instrumental' })).toBeOnTheScreen();
  expect(screen.getByText('buszokkal')).toHaveProp('accessibilityLanguage', 'hu-HU');
  expect(screen.getByText('vonatval')).toHaveStyle({ textDecorationLine: 'line-through' });
  await press('Audio: Találkozom Annával.');
  expect(device.spoken).toMatchObject([{ text: 'Találkozom Annával.' }]);
});

test('Drill this sets up the drill on the page’s topic', async () => {
  await openApp();
  await press(/^Verbs/);
  await press(/^Sibilant verbs/);
  await press('Drill this');
  expect(screen.getByRole('button', { name: /Change topic/ })).toHaveTextContent(/Sibilant verbs/);
});

test('a page that has a drill by ear leads to that too', async () => {
  await openApp();
  await press(/^Numbers and time/);
  await press(/^The clock/);
  await press('Drill this by ear');
  expect(screen.getByRole('button', { name: /Change topic/ })).toHaveTextContent(/Times by ear/);
});

test('without a Hungarian voice, a page says so and its speakers are disabled', async () => {
  device.voices = [{ identifier: 'english-voice', language: 'en-GB' }];
  await openApp();
  await press(/^Sounds and harmony/);
  await press(/^Vowel harmony/);
  await see('Hungarian voice not installed');
  expect(screen.getByRole('button', { name: 'Audio: A házban vagyok.' })).toBeDisabled();
});
