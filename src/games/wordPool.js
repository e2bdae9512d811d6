import sections from '../content/sections.json' with { type: 'json' };
import { commonVerbs } from '../grammar/verbs/index.js';
import { entriesSpelt } from '../learning/dictionary/entries.js';
import { isVulgar, verbGloss } from '../learning/dictionary/glosses.js';
import { drillNouns } from '../learning/questions/drillNouns.js';
import { clueTo, shareMeaning } from '../learning/meanings.js';

// Further down the list, verbs are too rare to be recalled from their meaning.
const VERB_COUNT = 600;
const SINGLE_WORD = /^[a-záéíóöőúüű]+$/;

/** One entry per spelling, so that vár is both "to wait" and "castle". */
export function mergeHomographs(words) {
  const bySpelling = new Map();
  for (const word of words) {
    const [hu, en] = [word.hu, clueTo(word)];
    const known = bySpelling.get(hu);
    if (!known) bySpelling.set(hu, { hu, en });
    else if (!shareMeaning(known.en, en)) known.en += `; ${en}`;
  }
  return [...bySpelling.values()];
}

let pool;

function bundledPool() {
  if (!pool) {
    const verbs = commonVerbs(VERB_COUNT);
    const words = [
      ...verbs.map((verb) => ({ hu: verb.id, en: verbGloss(verb) })),
      ...sections.flatMap((section) => section.words),
    ];
    pool = {
      words: mergeHomographs(words.filter((word) => SINGLE_WORD.test(word.hu))),
      verbs,
      nouns: drillNouns(),
    };
  }
  return pool;
}

// A learner's meaning is shown inside marked text, and their word is played only if it is a real one.
const playable = (words) =>
  words
    .map(({ hu, en }) => ({ hu: hu.toLowerCase(), en: en.replace(/[*~]/g, '') }))
    .filter(({ hu }) => {
      const entries = entriesSpelt(hu);
      const isListed = entries.some((entry) => entry.lemma === hu) && !entries.some(isVulgar);
      return SINGLE_WORD.test(hu) && isListed;
    });

/**
 * What the games play with: `words` ({ hu, en }), `verbs` and `nouns` for the engines, and the
 * spellings that are `due` for this learner's revision, whose words join the rest.
 */
export function wordPool({ words = [], lemmas = [] } = {}) {
  const bundled = bundledPool();
  return {
    ...bundled,
    words: mergeHomographs([...playable(words), ...bundled.words]),
    due: new Set([...words.map(({ hu }) => hu.toLowerCase()), ...lemmas]),
  };
}
