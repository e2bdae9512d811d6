// The forms that a half-typed word begins: alud… is on its way to aludtam.

import { textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { verbsByStem } from '../verbs/byStem.js';
import { ONE_WORD_CELLS } from '../verbs/cells.js';
import { shownForms } from '../verbs/conjugate.js';
import { prefixesStarting } from '../verbs/prefixSpellings.js';
import { recentCache } from '../verbs/recentCache.js';

const LONGEST_ENDING = 'ottatok'.length;

// One keystroke mostly asks about the same verbs as the last.
const tables = recentCache(64);

function conjugateInFull(verb) {
  const rows = ONE_WORD_CELLS.flatMap((cell) =>
    shownForms(verb, cell).map((form) => ({ verb, cell, form })),
  );
  const texts = withoutAccents(rows.map(({ form }) => textOf(form)).join('\n')).split('\n');
  return { rows, texts };
}

/** [{ verb, cell, form }], accents aside, for the verbs whose whole stem has been typed. */
export function formsBegunBy(word) {
  const plain = withoutAccents(word);
  const verbs = new Set();
  for (const prefix of prefixesStarting(plain)) {
    const shortest = Math.max(plain.length - LONGEST_ENDING, prefix.length + 2);
    for (let end = plain.length; end >= shortest; end -= 1) {
      for (const verb of verbsByStem(prefix, plain, prefix.length, end)) verbs.add(verb);
    }
  }
  return [...verbs].flatMap((verb) => {
    const { rows, texts } = tables(verb.key, () => conjugateInFull(verb));
    return rows.filter((_, at) => texts[at] !== plain && texts[at].startsWith(plain));
  });
}
