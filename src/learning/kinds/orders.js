// Word orders are written as patterns, since most of a Hungarian sentence may move:
//   [ma] nem megyek [a_boltba].   A part in [ ] stands anywhere before or after the fixed words,
//   nem iszom <soha> [kávét].     and one in < > anywhere after them.
//   tudom, hogy | [Anna] alszik.  Nothing moves past a comma or a |.

const permutations = (items) =>
  items.length <= 1
    ? [items]
    : items.flatMap((first, at) =>
        permutations(items.filter((_, other) => other !== at)).map((rest) => [first, ...rest]),
      );

const unmarked = (text) => text.replace(/[[\]<>]|\| /g, '');

function clauseOrders(clause) {
  const parts = clause.match(/\[.*?\]|<.*?>|\S+/g);
  const movable = parts.filter((part) => /^[[<]/.test(part));
  const fixed = parts.filter((part) => !movable.includes(part)).join(' ');
  return permutations([fixed, ...movable])
    .filter((order) => !order.slice(0, order.indexOf(fixed)).some((part) => part[0] === '<'))
    .map((order) => order.join(' '));
}

/** Every order that a pattern allows, the one in which it is written first. */
export function ordersOf(pattern) {
  const orders = pattern
    .split(/(, | \| |[.!?]$)/)
    .map((part, at) => (at % 2 === 0 && part ? clauseOrders(part) : [part]))
    .reduce((starts, parts) => starts.flatMap((start) => parts.map((part) => start + part)));
  return [...new Set([pattern, ...orders].map(unmarked))];
}
