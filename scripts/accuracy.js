// Scores the engine and the search against an answer key; accuracy/key.js gives its format.
import { isHeldBack, readKey } from './accuracy/key.js';
import { describeNounMiss, scoreNouns, scoreWords } from './accuracy/nouns.js';
import { describeVerbMiss, scoreVerbs } from './accuracy/verbs.js';
import { InputError } from './commands/InputError.js';

const USAGE = 'Usage: npm run accuracy -- FILE [--misses] [--held-back | --tuning]';
const FLAGS = ['--misses', '--held-back', '--tuning'];

const lemmasIn = (rows) => new Set(rows.map((row) => row.lemma)).size;

// Each kind of key → { heading, measures: [{ name, misses, rows }], describe }.
const SCORERS = {
  verbs(key) {
    const { cells, apart, measures } = scoreVerbs(key);
    const heading = [
      `${cells.length} cells of ${lemmasIn(cells)} verbs`,
      `Counted apart: ${apart.length} definite cells of ${lemmasIn(apart)} verbs that take no object`,
    ].join('\n');
    return { heading, measures, describe: describeVerbMiss };
  },
  nouns: (key) => ({
    heading: `${key.length} cells of ${lemmasIn(key)} words`,
    measures: scoreNouns(key),
    describe: describeNounMiss,
  }),
  words: (key) => ({
    heading: `${key.length} distinct words`,
    measures: scoreWords(key),
    describe: ({ form }) => form,
  }),
};

const weightOf = (rows) => rows.reduce((sum, { count = 1 }) => sum + count, 0);

function report(path, flags) {
  const { kind, rows: all } = readKey(path);
  const isWanted = (row) => !flags.includes(isHeldBack(row) ? '--tuning' : '--held-back');
  const { heading, measures, describe } = SCORERS[kind](all.filter(isWanted));
  console.log(heading);
  for (const { name, misses, rows } of measures.filter((each) => each.rows.length > 0)) {
    const percent = (100 * (1 - weightOf(misses) / weightOf(rows))).toFixed(2);
    console.log(`${name.padEnd(40)}${percent.padStart(7)}%  ${misses.length} missed`);
    if (flags.includes('--misses')) misses.forEach((miss) => console.log(`  ${describe(miss)}`));
  }
}

process.removeAllListeners('warning');

const words = process.argv.slice(2);
const paths = words.filter((word) => !FLAGS.includes(word));
try {
  if (paths.length !== 1 || paths[0].startsWith('-')) throw new InputError(USAGE);
  report(paths[0], words);
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(`accuracy: ${error.message}`);
  process.exitCode = 2;
}
