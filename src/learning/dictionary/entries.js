import EXAMPLES from '../../content/dictionary/verbExamples.json' with { type: 'json' };
import WORDS from '../../content/dictionary/words.js';
import GLOSSES from '../../content/verbs/glosses.json' with { type: 'json' };
import { normalise } from '../../grammar/text.js';

const entryOf = ([headword, partOfSpeech, gloss, example = '', translation = '']) => ({
  headword,
  partOfSpeech,
  gloss,
  example,
  translation,
});

function mergeEntries() {
  const examples = new Map(EXAMPLES.map(([lemma, ...example]) => [lemma, example]));
  const verbs = GLOSSES.map(([lemma, gloss]) => [
    lemma,
    'verb',
    gloss,
    ...(examples.get(lemma) ?? []),
  ]);
  const all = [...verbs, ...WORDS].map(entryOf);
  return [...all.filter(({ example }) => example), ...all.filter(({ example }) => !example)];
}

let entries;
let bySpelling;

/** The glossed verbs and all other words. The most useful, which have an example, come first. */
export const allEntries = () => (entries ??= mergeEntries());

/** The entries with this very headword, whatever its letter case: vár is a verb and a castle. */
export function entriesSpelt(text) {
  if (!bySpelling) {
    bySpelling = new Map();
    for (const entry of allEntries()) {
      const spelling = entry.headword.toLowerCase();
      bySpelling.set(spelling, [...(bySpelling.get(spelling) ?? []), entry]);
    }
  }
  return bySpelling.get(normalise(text)) ?? [];
}
