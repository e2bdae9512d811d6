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
 * Silence (null) is better than a repeat.
 */
export function chooseLines(presentations, random) {
  const said = new Set();
  return presentations.map(({ voice, moments, run }) => {
    for (const moment of moments) {
      const fresh = VOICES[voice].pools()[moment]?.filter((entry) => !said.has(entry));
      if (!fresh?.length) continue;
      const entry = pick(fresh, random);
      said.add(entry);
      return VOICES[voice].line(entry, run);
    }
    return null;
  });
}
