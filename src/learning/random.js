/** A repeatable stand-in for Math.random (mulberry32). */
export function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export const pick = (list, random) => list[Math.floor(random() * list.length)];

/** Up to `count` different items, in random order. */
export function sample(list, count, random) {
  const items = [...list];
  const size = Math.min(count, items.length);
  for (let index = 0; index < size; index++) {
    const other = index + Math.floor(random() * (items.length - index));
    [items[index], items[other]] = [items[other], items[index]];
  }
  return items.slice(0, size);
}

export const shuffle = (list, random) => sample(list, list.length, random);
