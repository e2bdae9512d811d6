import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join, relative, sep } from 'node:path';

const FROM_ROOT = /"\/(?=_expo\/static\/|assets\/|favicon\.ico)/g;

/** Expo writes URLs from the site's root. Made relative, one build runs from any folder. */
export async function makeUrlsRelative(folder) {
  const names = await readdir(folder, { recursive: true });
  for (const name of names.filter((each) => /\.(html|js)$/.test(each))) {
    const file = join(folder, name);
    // A worker resolves a URL against its own file, and every other script against the page.
    const isWorker = basename(name).startsWith('worker-');
    const root = isWorker ? relative(dirname(file), folder).replaceAll(sep, '/') : '.';
    await writeFile(file, (await readFile(file, 'utf8')).replace(FROM_ROOT, `"${root}/`));
  }
}
