import { act, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { openApp, press, see, settle } from '../../../test/app.js';
import { answerAll } from '../../../test/drilling.js';
import app from '../../../app.json' with { type: 'json' };
import { ROUTES } from '../routes.js';

const linkTo = (path) => `${app.expo.scheme}://${path}`;
const isHome = () => screen.findByRole('button', { name: 'Quick drill' });

const listeners = new Set();
Linking.addEventListener = (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

async function follow(path) {
  await act(async () => [...listeners].forEach((listener) => listener({ url: linkTo(path) })));
  await settle();
}

test('the link that starts the app opens with Home beneath it, and can be shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  Linking.getInitialURL.mockResolvedValueOnce(linkTo('rule/harmony'));
  await openApp();
  await press('Share link');
  expect(share).toHaveBeenCalledWith({ message: 'ragozo://rule/harmony' });
  await press('Back');
  expect(await isHome()).toBeOnTheScreen();
});

test('a link with an id that names nothing leads home', async () => {
  const paths = Object.values(ROUTES).map(({ path }) => path);
  await openApp();
  for (const path of ['no/such/page', ...paths.filter((each) => each.includes(':'))]) {
    await follow(path.replace(/:\w+\??/g, '__proto__'));
    expect([path, screen.queryAllByText('Nothing is at this address').length]).toEqual([path, 1]);
    await press('Go home');
  }
  expect(await isHome()).toBeOnTheScreen();
});

test('every address with no id opens its screen', async () => {
  await openApp();
  for (const { path } of Object.values(ROUTES)) {
    await follow(path.replace(/\/:.*/, ''));
    expect([path, screen.queryByText('This screen ran into a problem')]).toEqual([path, null]);
    await follow('');
  }
});

test('a link unlocks neither a lesson nor Moderation', async () => {
  await openApp();
  await follow('lesson/plurals');
  expect(screen.getByText('This lesson is still locked')).toBeOnTheScreen();
  await follow('moderation');
  expect(screen.getByText('Moderation is for curators')).toBeOnTheScreen();
});

test('a link to a game spends no token', async () => {
  await openApp();
  await press('Quick drill');
  await answerAll({ right: 10 });
  await follow('game/pairs');
  expect(screen.getByRole('button', { name: 'Play · 1 token' })).toBeEnabled();
});

test('a link to a tab asks before it ends a drill', async () => {
  await openApp();
  await press('Quick drill');
  await answerAll({ right: 1 });
  await follow('settings');
  await press('Leave');
  await see('Speech rate');
});
