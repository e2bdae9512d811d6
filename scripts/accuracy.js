// Scores the engine and the search against an answer key; accuracy/key.js gives its format.
import { readKey } from './accuracy/key.js';
import { describeMiss, score } from './accuracy/score.js';
import { InputError } from './commands/InputError.js';

const USAGE = 'Usage: npm run accuracy -- FILE [--misses]';

function report(path, listsMisses) {
  const { cells, apart, measures } = score(readKey(path));
  const verbsIn = (rows) => new Set(rows.map((row) => row.lemma)).size;
  console.log(`${cells.length} cells of ${verbsIn(cells)} verbs`);
  console.log(
    `Counted apart: ${apart.length} definite cells of ${verbsIn(apart)} verbs that take no object`,
  );
  if (cells.length === 0) return;
  for (const { name, misses } of measures) {
    const percent = (100 * (1 - misses.length / cells.length)).toFixed(2);
    console.log(`${name.padEnd(40)}${percent.padStart(7)}%  ${misses.length} missed`);
    if (listsMisses) misses.forEach((miss) => console.log(`  ${describeMiss(miss)}`));
  }
}

process.removeAllListeners('warning');

const words = process.argv.slice(2);
const paths = words.filter((word) => word !== '--misses');
try {
  if (paths.length !== 1 || paths[0].startsWith('-')) throw new InputError(USAGE);
  report(paths[0], words.includes('--misses'));
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(`accuracy: ${error.message}`);
  process.exitCode = 2;
}
