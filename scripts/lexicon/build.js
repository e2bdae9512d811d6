// Derives the lexicon.json of src/content/verbs and of src/content/nouns from Hunspell's Hungarian
// dictionary (Debian: hunspell-hu).
// Usage: npm run lexicon [-- PATH], where PATH.dic and PATH.aff are the dictionary.
import { existsSync, writeFileSync } from 'node:fs';

import { sortKey } from '../../src/grammar/alphabet.js';
import { deriveFacts } from './facts.js';
import { readDictionary } from './hunspell.js';
import { readSuffixRules } from './nouns/affixes.js';
import { pack } from './nouns/pack.js';
import { deriveWords } from './nouns/words.js';

const outputFor = (folder) => new URL(`../../src/content/${folder}/lexicon.json`, import.meta.url);

const path = process.argv[2] ?? '/usr/share/hunspell/hu_HU';
if (!existsSync(`${path}.dic`)) {
  console.error(`No dictionary at ${path}.dic. Install hunspell-hu, or give its path.`);
  process.exit(2);
}

const dictionary = readDictionary(path);

const rows = [...deriveFacts(dictionary)]
  .map(([lemma, facts]) => ({ key: sortKey(lemma), lemma, facts }))
  .sort((a, b) => (a.key < b.key ? -1 : 1))
  .map(({ lemma, facts }) => JSON.stringify(Object.keys(facts).length ? [lemma, facts] : [lemma]));

writeFileSync(outputFor('verbs'), `[\n${rows.join(',\n')}\n]\n`);
console.log(`Wrote ${rows.length} verbs.`);

const words = deriveWords(dictionary, readSuffixRules(path));
writeFileSync(outputFor('nouns'), pack(words));
console.log(`Wrote ${words.length} other words.`);
