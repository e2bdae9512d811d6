// Items by the keys of their texts. Those of one initial are indexed when a word first begins so,
// which spares the first word nearly all of the work.

import { codeAt, KEY_BASE } from './keys.js';

/** `keysOf(item)` gives the keys under which an item is found. */
export function createKeyIndex(keysOf) {
  const waiting = Array(KEY_BASE).fill(null);
  const opened = Array(KEY_BASE).fill(null);

  /** Files an item among the texts that begin as this one does. All are added before any is sought. */
  const add = (text, item) => (waiting[codeAt(text, 0)] ??= []).push(item);

  function open(initial) {
    const byKey = new Map();
    waiting[initial]?.forEach((item) =>
      keysOf(item).forEach((key) => {
        const items = byKey.get(key);
        if (!items) byKey.set(key, [item]);
        else if (!items.includes(item)) items.push(item);
      }),
    );
    waiting[initial] = null;
    return (opened[initial] = byKey);
  }

  /** For a letter's code, a Map from a key to its items, in the order of adding. */
  const withInitial = (initial) => opened[initial] ?? open(initial);

  return { add, withInitial };
}
