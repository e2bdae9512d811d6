/** (key, make) → the value made for that key, of which only the latest `limit` are kept. */
export function recentCache(limit) {
  // Two generations, because a Map is slow to give up its oldest key one at a time.
  let newer = new Map();
  let older = new Map();
  return (key, make) => {
    const latest = newer.get(key);
    if (latest !== undefined) return latest;
    const value = older.get(key) ?? make(key);
    if (newer.size >= limit / 2) [older, newer] = [newer, new Map()];
    newer.set(key, value);
    return value;
  };
}
