// Writes the web build, by default to dist/web, with a service worker that keeps it for offline use.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { runExpo } from './expo.js';

const [folder = 'dist/web'] = process.argv.slice(2);

// After the first screen, so that filling the cache does not slow the start.
const REGISTER = `<script>addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/sw.js'), 1000))</script>`;

runExpo('export', '--platform', 'web', '--output-dir', folder);

const page = join(folder, 'index.html');
await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${REGISTER}</body>`));

await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*'],
  // Expo keeps the assets of libraries under assets/node_modules, which Workbox skips by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  swDest: join(folder, 'sw.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
});
