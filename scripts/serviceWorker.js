import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Runs in the page. A new release takes over only at a start, never under an open drill. */
async function register() {
  const workers = navigator.serviceWorker;
  const { waiting } = (await workers.getRegistration()) ?? {};
  if (waiting) {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  // After the first screen, so that filling the cache does not slow the start.
  setTimeout(() => workers.register('/sw.js').catch(console.warn), 1000);
}

const SCRIPT = `<script>if (navigator.serviceWorker) (${register})()</script>`;

/** Makes the web build in this folder start with no network, once it has been loaded. */
export async function addServiceWorker(folder) {
  const page = join(folder, 'index.html');
  const html = (await readFile(page, 'utf8')).replace(SCRIPT, '');
  await writeFile(page, html.replace('</body>', `${SCRIPT}</body>`));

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
  });
}
