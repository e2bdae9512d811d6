/** Marked text without its marks. */
export const unmarked = (text) => text?.replaceAll('*', '');

/** A table's rows as lines, with its columns `gap` spaces apart. */
export function aligned(table, gap) {
  const widths = table[0].map((_, column) =>
    Math.max(...table.map((row) => row[column]?.length ?? 0)),
  );
  return table.map((row) =>
    row
      .map((text, column) => text.padEnd(widths[column] + gap))
      .join('')
      .trimEnd(),
  );
}
