import isEqual from 'fast-deep-equal';

/**
 * A slow query that several screens ask, which gives its last result again until a row changes.
 * It must not read the clock, and its result is shared, so no caller may change it.
 */
export const remembered =
  (query) =>
  async (tx, ...values) => {
    const last = tx.memory.get(query);
    if (last && isEqual(last.values, values)) return last.result;
    const result = await query(tx, ...values);
    tx.memory.set(query, { values, result });
    return result;
  };
