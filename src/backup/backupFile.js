import CRC32 from 'crc-32';
import { inBatches } from '../sync/batches.js';
import { decode, isNewer } from '../sync/format.js';
import { createTally } from './contents.js';

// Lines of JSON: a heading, the preferences, a line for each record, and a checksum of them all.
const FORMAT = 1;
const HEADING_START = '{"ragozoBackup":';
const ENDING = /^\{"checksum":.*\}/;

// About a million answers, and within the longest string that Hermes can hold.
const MOST_MEGABYTES = 200;
const LINES_BETWEEN_PAUSES = 10_000;

const REFUSALS = {
  empty: 'This file is empty.',
  foreign: 'This is not a Ragozó backup. Look for a file whose name starts with “ragozo-backup”.',
  tooLarge: `This file is over ${MOST_MEGABYTES} MB, which is more than a backup can be.`,
  unreadable: 'This file could not be read as text. Choose the backup as it was saved.',
  newer: 'This backup was made by a newer version of Ragozó. Update the app first.',
  cut: 'This backup is cut short, perhaps by an unfinished download. Try another copy.',
  damaged: 'This backup is damaged, or was changed after it was made. Try another copy.',
};

function refuse(reason) {
  throw new Error(REFUSALS[reason]);
}

const ending = (checksum) => JSON.stringify({ checksum });

/** Calls `work(batch, text)` on the lines a batch at a time, and gives their checksum. */
async function checksumOf(lines, work) {
  let checksum = 0;
  for (const batch of inBatches(lines, LINES_BETWEEN_PAUSES)) {
    const text = `${batch.join('\n')}\n`;
    checksum = CRC32.str(text, checksum);
    work(batch, text);
    // Lets the screen draw and answer a tap.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return checksum;
}

/** The text of a backup, in pieces. */
export async function writeBackupFile({ madeAt, preferences, lines }) {
  const top = [{ ragozoBackup: FORMAT, madeAt }, preferences].map((one) => JSON.stringify(one));
  const pieces = [];
  const checksum = await checksumOf(top.concat(lines), (_, text) => pieces.push(text));
  return [...pieces, `${ending(checksum)}\n`];
}

/** Mail and editors may change line ends, or add empty lines and a byte order mark. */
async function linesIn(file) {
  if (file.size > MOST_MEGABYTES * 1e6) refuse('tooLarge');
  const text = await file.text().catch(() => refuse('unreadable'));
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

function checkOutline(lines) {
  if (lines.length === 0) refuse('empty');
  const hasEnding = lines.some((line) => ENDING.test(line));
  if (!lines[0].startsWith(HEADING_START)) refuse(hasEnding ? 'damaged' : 'foreign');
  if (parseInt(lines[0].slice(HEADING_START.length), 10) > FORMAT) refuse('newer');
  if (!hasEnding) refuse('cut');
}

/**
 * `{ madeAt, preferences, lines, contents }` from a whole, undamaged backup. Any other file gives an
 * error that names the cause. `onProgress` is told the share checked.
 */
export async function readBackupFile(file, onProgress = () => {}) {
  const lines = await linesIn(file);
  checkOutline(lines);
  const last = lines.pop();

  const tally = createTally();
  let checked = 0;
  let hasNewer = false;
  const checksum = await checksumOf(lines, (batch) => {
    for (const line of batch) {
      const change = decode(line);
      if (change) tally.add(change);
      else hasNewer ||= isNewer(line);
    }
    onProgress((checked += batch.length) / lines.length);
  });
  if (last !== ending(checksum)) refuse('damaged');
  if (hasNewer) refuse('newer');
  return {
    madeAt: JSON.parse(lines[0]).madeAt,
    preferences: JSON.parse(lines[1]),
    lines: lines.slice(2),
    contents: tally.totals(),
  };
}
