import isEqual from 'fast-deep-equal';

/**
 * A slow query that several screens ask, which gives its results again until a row changes.
 * It must not read the clock, and a result is shared, so no caller may change it.
 */
export const remembered =
  (query) =>
  async (tx, ...values) => {
    const earlier = tx.memory.find((each) => each.query === query && isEqual(each.values, values));
    if (earlier) return earlier.result;
    const result = await query(tx, ...values);
    tx.memory.push({ query, values, result });
    return result;
  };
