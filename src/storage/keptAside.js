// Pulled records that this release cannot read, exactly as they came.

export const keepAside = (tx, lines) =>
  tx.run(
    'INSERT OR IGNORE INTO keptAside (line) SELECT value FROM json_each(?)',
    JSON.stringify(lines),
  );

export const countKeptAside = async (tx) =>
  (await tx.first('SELECT count(*) AS count FROM keptAside')).count;

/** The next `limit` of them as `{ position, line }`. */
export const readKeptAside = (tx, afterPosition, limit) =>
  tx.all(
    'SELECT rowid AS position, line FROM keptAside WHERE rowid > ? ORDER BY rowid LIMIT ?',
    afterPosition,
    limit,
  );

export const releaseKeptAside = (tx, positions) =>
  tx.run(
    'DELETE FROM keptAside WHERE rowid IN (SELECT value FROM json_each(?))',
    JSON.stringify(positions),
  );
