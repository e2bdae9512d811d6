import app from '../../app.json' with { type: 'json' };

test('Android backs up the database, which the secure store’s own backup rules leave out', () => {
  const [, options] = app.expo.plugins.find(([name]) => name === 'expo-secure-store');
  expect(options.configureAndroidBackup).toBe(false);
});

test('iOS backs up the settings, which AsyncStorage leaves out by default', () => {
  expect(app.expo.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('the reminder brings neither platform’s right to push', () => {
  const names = app.expo.plugins.map((plugin) => [plugin].flat()[0]);
  expect(names.slice(0, names.indexOf('expo-notifications'))).toContain('./scripts/dropPush.cjs');
  expect(app.expo.android.blockedPermissions).toContain(
    'com.google.android.c2dm.permission.RECEIVE',
  );
});

test('the reminder does not bring the right to ask where the app was installed from', () => {
  expect(app.expo.android.blockedPermissions).toContain(
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  );
});

test('the reminder has an icon of its own, since Android draws only an icon’s outline', () => {
  const [, options] = app.expo.plugins.find(([name]) => name === 'expo-notifications');
  expect(options.icon).toBe('./assets/splash.png');
});

test('no sound goes on in the background, which expo-audio asks for by default', () => {
  const [, options] = app.expo.plugins.find(([name]) => name === 'expo-audio');
  expect(options.enableBackgroundPlayback).toBe(false);
  expect(options.enableBackgroundRecording).toBeFalsy();
});
