import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell has no windows of its own to draw, which halves the cost of a new profile.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? onPath.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.');
  return path;
}

export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
