import cheers from '../content/cheers.json' with { type: 'json' };
import owlLines from '../content/owlLines.json' with { type: 'json' };
import { pick } from './random.js';

const VOICES = {
  owl: { pools: () => owlLines, line: (text, run) => ({ text: text.replace('{run}', run) }) },
  cheer: { pools: () => cheers, line: ([text, meaning]) => ({ text, meaning }) },
};

/**
 * A line for each of a session's presentations: the Owl's marked `{ text }`, or a Hungarian
 * `{ text, meaning }`. Each comes from the most particular moment that has a line not yet said.
 * When all are spent, it is the one said longest ago. With no voice it is null.
 */
export function chooseLines(presentations, random) {
  const said = new Set();
  return presentations.map(({ voice, moments, run }) => {
    if (!voice) return null;
    const pools = moments.map((moment) => VOICES[voice].pools()[moment] ?? []);
    const fresh = pools
      .map((pool) => pool.filter((entry) => !said.has(entry)))
      .find((pool) => pool.length > 0);
    const entry = fresh ? pick(fresh, random) : [...said].find((old) => pools.flat().includes(old));
    said.delete(entry);
    said.add(entry);
    return VOICES[voice].line(entry, run);
  });
}
