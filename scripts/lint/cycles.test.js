import { readdirSync, readFileSync } from 'node:fs';
import { importCycle } from './cycles.js';

test('a ring is found through folders, re-exports and a platform’s twin', () => {
  const sources = new Map([
    ['start.js', "import './a/one.js';"],
    ['a/one.js', "import {\n  two,\n} from '../two';"],
    ['two.web.js', "export { one } from './a/one.js';"],
  ]);
  expect(importCycle(sources)).toEqual(['a/one.js', 'two.web.js', 'a/one.js']);
});

test('no modules of the project import each other in a ring', () => {
  const paths = ['src', 'server', 'scripts', 'test', 'e2e']
    .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => `${root}/${name}`))
    .filter((path) => path.endsWith('.js'));
  const sources = new Map(['App.js', ...paths].map((path) => [path, readFileSync(path, 'utf8')]));
  expect(sources.size).toBeGreaterThan(500);
  expect(importCycle(sources)).toBeNull();
});
