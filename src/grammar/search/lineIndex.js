/**
 * Finds lines by their words, and gives their places in order. All lines are joined into one string,
 * since an interpreter searches that natively, far faster than it can loop over them.
 * `searchable` turns the joined, lower-case text into words parted by single spaces.
 */
export function createLineIndex(lines, searchable = (text) => text) {
  const text = searchable(`\n ${lines.join(' \n ')} \n`.toLowerCase());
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

  function find(needle, limit = Infinity) {
    const found = [];
    let at = text.indexOf(needle);
    while (at >= 0 && found.length < limit) {
      const line = lineAt(at);
      found.push(line);
      at = text.indexOf(needle, starts[line + 1]);
    }
    return found;
  }

  return {
    equalTo: (words) => find(`\n ${words} \n`),
    beginningWith: (words, limit) => find(`\n ${words}`, limit),
    withWords: (words, limit) => find(` ${words} `, limit),
    withWordBeginning: (words, limit) => find(` ${words}`, limit),
  };
}
