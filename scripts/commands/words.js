import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { fileTables } from '../../src/learning/wordFiles/fileTables.js';
import { checkFileSize, ImportRefusal } from '../../src/learning/wordFiles/limits.js';
import { readRows, sortRows } from '../../src/learning/wordFiles/rows.js';

export async function queryDatabase(bytes, sql) {
  const { default: Database } = await import('better-sqlite3');
  const db = new Database(Buffer.from(bytes));
  try {
    return db.prepare(sql).all();
  } finally {
    db.close();
  }
}

async function bytesOf(path) {
  if (path === '-') return buffer(process.stdin);
  checkFileSize((await stat(path)).size);
  return readFile(path);
}

const oneLine = (text) => text.replace(/\s*[\t\n]\s*/g, ' / ');

function lineFor({ hu, en, notes }, tsv) {
  if (tsv) return `${hu}\t${en}\t${oneLine(notes)}\n`;
  return `${hu} – ${en}${notes && `  (${oneLine(notes)})`}\n`;
}

function complaintAbout(row, fix) {
  const { place, hu, en, problem } = row;
  const advice = fix ? ` Did you mean “${[fix.hu, fix.en].filter(Boolean).join(' – ')}”?` : '';
  const outcome = problem.isBlocking ? 'Left out' : 'Kept';
  return `${place} ${problem.reason}${advice} ${outcome}: ${JSON.stringify((hu || en).slice(0, 80))}`;
}

// Looking for what a misspelt word meant loads the search and takes a while, so few rows get it.
const MOST_SUGGESTIONS = 20;

async function complaintsAbout(rows) {
  if (rows.length === 0) return [];
  const { fixFor } = await import('../../src/learning/wordFiles/remedies.js');
  return rows.map((row, at) =>
    complaintAbout(row, at < MOST_SUGGESTIONS ? fixFor(row) : row.problem.fix),
  );
}

async function printFile(path, tsv) {
  const { rows, remarks } = await readRows(await fileTables(await bytesOf(path), queryDatabase));
  const { words, toLookAt, known } = sortRows(rows, new Set());
  process.stdout.write(words.map((word) => lineFor(word, tsv)).join(''));
  const lines = [
    ...remarks,
    ...(await complaintsAbout(toLookAt)),
    ...known.map(({ place, remark }) => `${place} ${remark}`),
  ];
  process.stderr.write(lines.map((line) => `ragozo: ${path}: ${line}\n`).join(''));
  if (toLookAt.some(({ problem }) => problem.isBlocking)) process.exitCode = 1;
}

/** Prints what importing each file would add: Hungarian, English, notes. */
export async function readFiles(paths, { tsv }) {
  for (const path of paths.length > 0 ? paths : ['-']) {
    try {
      await printFile(path, tsv);
    } catch (error) {
      if (!(error instanceof ImportRefusal || error.syscall)) throw error;
      console.error(`ragozo: ${path}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}
