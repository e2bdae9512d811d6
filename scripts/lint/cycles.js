// Finds modules that import each other in a ring. ESLint's import/no-cycle takes minutes over it.
import { posix } from 'node:path';

const RELATIVE_IMPORT = /(?:\bfrom |^import |\bimport\()'(\.[^']*)'/gm;
// A path with no extension has a file for each platform.
const EXTENSIONS = ['', '.js', '.ios.js', '.android.js', '.web.js'];

/** The first ring among these sources, a Map by path, as the paths from one back to itself; or null. */
export function importCycle(sources) {
  const cleared = new Set();
  const importsOf = (path) =>
    [...sources.get(path).matchAll(RELATIVE_IMPORT)]
      .flatMap(([, to]) => EXTENSIONS.map((end) => posix.join(path, '..', to + end)))
      .filter((to) => sources.has(to));

  function search(paths, trail) {
    for (const path of paths) {
      if (trail.includes(path)) return [...trail.slice(trail.indexOf(path)), path];
      if (cleared.has(path)) continue;
      const ring = search(importsOf(path), [...trail, path]);
      if (ring) return ring;
      cleared.add(path);
    }
    return null;
  }
  return search(sources.keys(), []);
}
