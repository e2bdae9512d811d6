/**
 * Finds lines by what they contain, and gives their places in order. `text` has a line feed before
 * each line and after the last: an interpreter searches one string far faster than it loops over many.
 */
export function createLineIndex(text) {
  const starts = [];
  for (let at = 0; at >= 0; at = text.indexOf('\n', at + 1)) starts.push(at);

  function lineAt(offset) {
    let [low, high] = [0, starts.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (starts[middle] <= offset) low = middle;
      else high = middle;
    }
    return low;
  }

  /** At most `limit` lines with the needle, and if `before` is given, one of its characters next. */
  return function linesWith(needle, { limit = Infinity, before } = {}) {
    const found = [];
    let at = text.indexOf(needle);
    while (at >= 0 && found.length < limit) {
      const fits = !before || before.includes(text[at + needle.length]);
      if (fits) found.push(lineAt(at));
      at = text.indexOf(needle, fits ? starts[found[found.length - 1] + 1] : at + 1);
    }
    return found;
  };
}
