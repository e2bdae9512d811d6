/**
 * Runs `work` whole or not at all. On a full disk SQLite rolls back by itself, and expo-sqlite's
 * own wrapper would then report "cannot rollback" in place of the cause.
 */
export async function inTransaction(db, work) {
  await db.execAsync('BEGIN');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
