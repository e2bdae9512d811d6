import { saveRecords } from './records.js';

/** The progress of each question that has been marked, by its key. */
export async function readMarks(tx) {
  const rows = await tx.all('SELECT id, mark, markedOn, intervalDays, basis FROM interviewMarks');
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

export const saveMarks = (tx, answers) =>
  saveRecords(
    tx,
    'interviewMark',
    answers.map(({ progress }) => progress),
  );
