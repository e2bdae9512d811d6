// Writes the web build, by default to dist/web.
import { runExpo } from './expo.js';
import { makeUrlsRelative } from './relativeUrls.js';
import { addServiceWorker } from './serviceWorker.js';

const [folder = 'dist/web'] = process.argv.slice(2);

runExpo('export', '--platform', 'web', '--output-dir', folder);
await makeUrlsRelative(folder);
await addServiceWorker(folder);
