const MB = 1024 * 1024;
const MAX_ROWS = 50_000;
// An Anki deck's sound and pictures count here, though they are never unpacked.
const MAX_FILE_MB = 200;
const MAX_UNPACKED_MB = 50;

/** Why a whole file cannot be imported, in words for the learner. */
export class ImportRefusal extends Error {}

function refuseIf(isOver, reason) {
  if (isOver) throw new ImportRefusal(`${reason} Split it, and import the parts one by one.`);
}

export const checkRowCount = (count) => refuseIf(count > MAX_ROWS, 'It has more than 50,000 rows.');

export const checkFileSize = (size) =>
  refuseIf(size > MAX_FILE_MB * MB, `The file is larger than ${MAX_FILE_MB} MB.`);

export const checkUnpackedSize = (size) =>
  refuseIf(size > MAX_UNPACKED_MB * MB, `It holds more than ${MAX_UNPACKED_MB} MB of text.`);
