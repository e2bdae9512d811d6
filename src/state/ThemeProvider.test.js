import { screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { Appearance, useColorScheme } from 'react-native';
import { openApp, openTab, press, restartApp } from '../../test/app.js';
import { PALETTES } from '../palettes.js';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const isIn = (scheme) =>
  expect(screen.getByText('Practice')).toHaveStyle({ color: PALETTES[scheme].idle });

test('the theme is the system’s until Settings overrides it, and the choice is kept', async () => {
  const tellSystem = jest.spyOn(Appearance, 'setColorScheme');
  useColorScheme.mockReturnValue('dark');
  await openApp();
  isIn('dark');
  expect(hide).toHaveBeenCalled();

  await openTab('Settings');
  await press('Light', 'radio');
  isIn('light');
  expect(tellSystem).toHaveBeenLastCalledWith('light');
  await restartApp();
  isIn('light');

  await openTab('Settings');
  await press('System', 'radio');
  isIn('dark');
  expect(tellSystem).toHaveBeenLastCalledWith('unspecified');
});
