// What every word's tables have in common, verbs' too.
//
// A paradigm is { formsIn, describe, explain, isByRule, isOwnText }, each function taking a cell:
//   formsIn   [{ text, label, parts, spoken? }], the form to learn first
//   describe  the cell's name
//   explain   { form, caption, notes, pageId }, the notes in marked text
// A table is { title?, headings?, rows: [{ subject, cells }], hasPronouns? }.

export const isSameCell = (a, b) =>
  Boolean(b) && Object.keys({ ...a, ...b }).every((key) => (a[key] || null) === (b[key] || null));

/** The table without the rows and columns that have no form. */
export function withoutGaps(table, { formsIn }) {
  const isFilled = (cell) => formsIn(cell).length > 0;
  const rows = table.rows.filter(({ cells }) => cells.some(isFilled));
  const isUsed = (_, column) => rows.some(({ cells }) => isFilled(cells[column]));
  const headings = table.headings?.filter(isUsed);
  return {
    ...table,
    headings: headings?.length > 1 ? headings : undefined,
    rows: rows.map((row) => ({ ...row, cells: row.cells.filter(isUsed) })),
  };
}
