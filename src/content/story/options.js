const ROW_HEAD = /^(!?)(.+?)(?: \((.+)\))?$/;

function optionFrom(row, columns) {
  const [head, ...cells] = row.split('|').map((cell) => cell.trim());
  const [, sole, value, label = value[0].toUpperCase() + value.slice(1)] = ROW_HEAD.exec(head);
  const named = Object.fromEntries(cells.map((cell, at) => [columns[at], cell]));
  return { value, label, isSole: sole !== '', en: value, ...named };
}

/**
 * What a learner picks from. Rows are parted by lines or semicolons:  value (Label) | hu | en
 * The value is stored, so it never changes. It stands in for a label or English that is left out.
 * A ! marks an option that rules out the others, and whose words are a whole sentence.
 */
export const options = (rows, columns = ['hu', 'en']) =>
  rows.match(/[^;\s][^;\n]*/g).map((row) => optionFrom(row, columns));
