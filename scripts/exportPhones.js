// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from './expo.js';

// The Hermes compiler ships for x64 Linux only.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

runExpo('export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phones', ...flags);
