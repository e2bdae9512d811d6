import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { LOCK } from '../src/device/soleInstance.web.js';

/**
 * Runs in the page, before the app. A new release removes the old one's files, so it takes over only
 * while this script holds the lock that an open app would hold.
 */
function register(lock) {
  const workers = navigator.serviceWorker;
  if (workers.controller) workers.addEventListener('controllerchange', () => location.reload());
  navigator.locks.request(lock, async () => {
    const { waiting } = (await workers.getRegistration()) ?? {};
    if (!waiting) return;
    waiting.postMessage({ type: 'SKIP_WAITING' });
    // The reload comes first, unless the new worker fails to start.
    await new Promise((resolve) => setTimeout(resolve, 5000));
  });
  // After the first screen, so that filling the cache does not slow the start.
  setTimeout(() => workers.register('sw.js').catch(console.warn), 1000);
}

const SCRIPT = `<script>if (navigator.serviceWorker) (${register})('${LOCK}')</script>`;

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
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
  });
}
