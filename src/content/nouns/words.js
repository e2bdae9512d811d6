/** The words of a list that is written as running text. */
export const wordsIn = (text) => text.split(/\s+/);

/** The same facts for each of these words, or those that a function gives each. */
export const each = (text, facts) =>
  Object.fromEntries(
    wordsIn(text).map((word) => [word, typeof facts === 'function' ? facts(word) : facts]),
  );
