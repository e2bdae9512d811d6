import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

// Lines are cut at their commas and stored by column, where like values compress better. The first
// row says how many cells each line has.

/** Any lines as compressed text, in Base64. */
export function pack(lines) {
  const rows = lines.map((line) => line.split(','));
  const columns = [];
  rows.forEach((cells) => cells.forEach((cell, index) => (columns[index] ??= []).push(cell)));
  const text = [rows.map((cells) => cells.length), ...columns].join('\n');
  return btoa(strFromU8(deflateSync(strToU8(text)), true));
}

/** The lines of `pack`. Damaged text counts as one line, so that it is kept aside. */
export function unpack(packed) {
  try {
    const text = strFromU8(inflateSync(strToU8(atob(packed), true)));
    const [lengths, ...columns] = text.split('\n').map((row) => row.split(',').reverse());
    const lineOf = (length) =>
      columns
        .slice(0, Number(length))
        .map((cells) => cells.pop())
        .join(',');
    return lengths.reverse().map(lineOf);
  } catch {
    return [packed];
  }
}
