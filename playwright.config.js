import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/chromium.js';

const port = process.env.WEB_PORT ?? '8173';
// WEB_DIR names a build that is already made.
const folder = process.env.WEB_DIR ?? 'dist/test';
const build = process.env.WEB_DIR ? '' : `node scripts/buildWeb.js ${folder} && `;

// A test's page is closed before optimising its code has paid off.
const SHORT_LIVED = '--js-flags=--max-opt=1 --liftoff-only --single-threaded-gc';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: '100%',
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    launchOptions: { ...launchOptions, args: [...launchOptions.args, SHORT_LIVED] },
    webBuild: folder,
  },
  webServer: {
    command: `${build}node e2e/serve.js ${folder} ${port}`,
    env: { EXPO_PUBLIC_API_URL: '/api' },
    url: `http://127.0.0.1:${port}`,
    timeout: 600_000,
  },
});
