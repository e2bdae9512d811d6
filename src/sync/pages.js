import { arrayIn } from './format.js';

// A page is one value in iCloud's key-value store: a line that names sealed files, then records.

export const bytesIn = (text) => new TextEncoder().encode(text).length;

export const linesOf = (text) => text.split('\n').filter((line) => line !== '');

export const isId = (value) => typeof value === 'string' && /^[0-9a-f]{16}$/.test(value);

export const pageText = ({ files, lines }) => [JSON.stringify(files), ...lines].join('\n');

/** `{ files, lines }`. A damaged first line counts as a record, so that it is kept aside. */
export function parsePage(text) {
  const lines = linesOf(text);
  const files = arrayIn(lines[0]);
  return files?.every(isId) ? { files, lines: lines.slice(1) } : { files: [], lines };
}

/**
 * The lines to seal into a file, if the page is full, and the newest third of a page, which it
 * keeps, since a value reaches other devices sooner than a file.
 */
export function splitForSealing(lines, pageBytes) {
  if (bytesIn(lines.join('\n')) <= pageBytes) return { sealed: [], kept: lines };
  let start = lines.length;
  let bytes = 0;
  while ((bytes += bytesIn(lines[start - 1]) + 1) <= pageBytes / 3) start--;
  return { sealed: lines.slice(0, start), kept: lines.slice(start) };
}
