// Which verbs might a word be a form of? A regular change of stem touches only its last two letters
// (érez → érz, ugr → ugor, választ → válassz), so verbs are filed under the letters before those.

import { withoutAccents } from '../text.js';
import { allEntries } from './entries.js';

const CHANGING_LETTERS = 2;

let index;

/** The stems that a verb's facts spell out, where no rule reaches: vagy-, gyer-, kétl-. */
function listedStems({ stem, secondStem, irregularStems, potentialStems, forms }) {
  return [
    stem,
    secondStem,
    ...(potentialStems ?? []),
    ...Object.values(irregularStems ?? {}),
    ...Object.values(forms ?? {}).flat(),
  ]
    .filter((written) => written && !written.startsWith('…'))
    .map((written) => withoutAccents(written.split(/[- ]/)[0]));
}

function buildIndex() {
  const entries = allEntries();
  const roots = new Map();
  const file = (root, id) => {
    const filed = roots.get(root);
    if (!filed) roots.set(root, [id]);
    else if (filed[filed.length - 1] !== id) filed.push(id);
  };
  entries.forEach((facts, id) => {
    const base = facts.prefix ? id.slice(facts.prefix.length) : id;
    // A prefixed verb is reached through its base, unless that never stands alone: eltökél.
    if (facts.prefix && entries.has(base)) return;
    const stemLength = base.endsWith('ik') ? base.length - 2 : base.length;
    file(withoutAccents(base.slice(0, Math.max(stemLength - CHANGING_LETTERS, 1))), id);
    if (facts.forms || facts.secondStem || facts.stem) {
      for (const stem of listedStems(facts)) file(stem, id);
    }
  });
  return roots;
}

/** The ids of the verbs whose root begins this word, which has neither prefix nor accents. */
export function idsByRoot(word) {
  index ??= buildIndex();
  const ids = new Set();
  for (let length = word.length; length > 0; length -= 1) {
    index.get(word.slice(0, length))?.forEach((id) => ids.add(id));
  }
  return [...ids];
}
