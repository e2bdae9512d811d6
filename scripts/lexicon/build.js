// Derives src/content/verbs/lexicon.json from Hunspell's Hungarian dictionary (Debian: hunspell-hu).
// Usage: npm run lexicon [-- PATH], where PATH.dic and PATH.aff are the dictionary.
import { existsSync, writeFileSync } from 'node:fs';

import { sortKey } from '../../src/grammar/alphabet.js';
import { deriveFacts } from './facts.js';
import { readDictionary } from './hunspell.js';

const OUTPUT = new URL('../../src/content/verbs/lexicon.json', import.meta.url);

const path = process.argv[2] ?? '/usr/share/hunspell/hu_HU';
if (!existsSync(`${path}.dic`)) {
  console.error(`No dictionary at ${path}.dic. Install hunspell-hu, or give its path.`);
  process.exit(2);
}

const rows = [...deriveFacts(readDictionary(path))]
  .map(([lemma, facts]) => ({ key: sortKey(lemma), lemma, facts }))
  .sort((a, b) => (a.key < b.key ? -1 : 1))
  .map(({ lemma, facts }) => JSON.stringify(Object.keys(facts).length ? [lemma, facts] : [lemma]));

writeFileSync(OUTPUT, `[\n${rows.join(',\n')}\n]\n`);
console.log(`Wrote ${rows.length} verbs.`);
