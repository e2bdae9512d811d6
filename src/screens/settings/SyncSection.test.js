import { screen } from '@testing-library/react-native';
import { openApp, openTab } from '../../../test/app.js';

test('without iCloud in the build or on the phone, Settings shows "Sync off"', async () => {
  await openApp();
  await openTab('Settings');
  expect(screen.getByText('Sync off')).toBeVisible();
  expect(screen.getByText(/Sync needs iCloud/)).toBeVisible();
});
