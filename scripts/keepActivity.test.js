import { execFileSync } from 'node:child_process';

test('the Android activity outlives a change of text size or language', () => {
  const config = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { manifest } = JSON.parse(config)._internal.modResults.android.manifest;
  expect(manifest.application[0].activity[0].$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'uiMode', 'fontScale', 'density', 'locale']),
  );
});
