const SEARCHED_LETTERS = 3;
const SHELF_LETTERS = 4;

/**
 * Finds lines by what they contain, and gives their places in order. `text` has a line feed before
 * each line and after the last: an interpreter searches one string far faster than it loops over many.
 */
export function createLineIndex(text) {
  const starts = [];
  for (let at = 0; at >= 0; at = text.indexOf('\n', at + 1)) starts.push(at);

  function lineAt(offset) {
    let low = 0;
    let high = starts.length - 1;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (starts[middle] <= offset) low = middle;
      else high = middle;
    }
    return low;
  }

  // The text is searched once for each way that a needle begins, and after that only those places.
  const shelves = new Map();

  function findOffsets(start) {
    if (start.length > SEARCHED_LETTERS) {
      return offsetsOf(start.slice(0, SEARCHED_LETTERS)).filter((at) => text.startsWith(start, at));
    }
    const offsets = [];
    for (let at = text.indexOf(start); at >= 0; at = text.indexOf(start, at + 1)) offsets.push(at);
    return offsets;
  }

  function offsetsOf(start) {
    if (!shelves.has(start)) shelves.set(start, findOffsets(start));
    return shelves.get(start);
  }

  /** At most `limit` lines with the needle, and if `before` is given, one of its characters next. */
  return function linesWith(needle, { limit = Infinity, before } = {}) {
    const found = [];
    const offsets = offsetsOf(needle.slice(0, SHELF_LETTERS));
    for (let each = 0; each < offsets.length && found.length < limit; each += 1) {
      const at = offsets[each];
      if (!text.startsWith(needle, at) || (before && !before.includes(text[at + needle.length])))
        continue;
      const line = lineAt(at);
      if (line !== found[found.length - 1]) found.push(line);
    }
    return found;
  };
}
