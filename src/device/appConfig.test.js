import app from '../../app.json' with { type: 'json' };

test('Android backs up the database, which the secure store’s own backup rules leave out', () => {
  const [, options] = app.expo.plugins.find(([name]) => name === 'expo-secure-store');
  expect(options.configureAndroidBackup).toBe(false);
});

test('iOS backs up the settings, which AsyncStorage leaves out by default', () => {
  expect(app.expo.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});
