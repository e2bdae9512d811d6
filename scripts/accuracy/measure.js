/** How many of a key's rows the engine gets right, as `{ name, rows, misses }`. */
export const measure = (name, rows, isRight) => ({
  name,
  rows,
  misses: rows.filter((row) => !isRight(row)),
});
