import { spawnSync } from 'node:child_process';

/** Runs Expo's command line without its network calls, and stops the script if it fails. */
export function runExpo(...args) {
  const { status } = spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}
