export async function readMeta(tx, name) {
  const row = await tx.first('SELECT value FROM meta WHERE name = ?', name);
  return row ? JSON.parse(row.value) : undefined;
}

export const writeMeta = (tx, name, value) =>
  tx.run('INSERT OR REPLACE INTO meta (name, value) VALUES (?, ?)', name, JSON.stringify(value));
