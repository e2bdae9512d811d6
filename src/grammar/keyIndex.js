// Every beginning of every word is looked up, and most are in no list. Typed arrays say so from far
// less memory than a Map, and are several times quicker to fill.

const SLOTS = 2 ** 16;

/** For a list of whole-number keys: `first(key)` is its first place or -1, and `all(key)` each. */
export function createKeyIndex(keys) {
  // The places whose keys end alike form a chain, in order.
  const starts = new Int32Array(SLOTS).fill(-1);
  const nexts = new Int32Array(keys.length);
  for (let at = keys.length - 1; at >= 0; at -= 1) {
    const slot = keys[at] & (SLOTS - 1);
    nexts[at] = starts[slot];
    starts[slot] = at;
  }

  function first(key) {
    let at = starts[key & (SLOTS - 1)];
    while (at >= 0 && keys[at] !== key) at = nexts[at];
    return at;
  }

  function all(key) {
    const places = [];
    for (let at = first(key); at >= 0; at = nexts[at]) if (keys[at] === key) places.push(at);
    return places;
  }

  return { first, all };
}
