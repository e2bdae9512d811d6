import { sensesText } from './dictionary/glosses.js';
import { sensesOf, shareMeaning, withoutClosingMarks } from './meanings.js';
import { pick, seededRandom } from './random.js';
import { entryOfWord, wordFromEntry } from './wordLists.js';

/** What a card shows first: hu, en or ear. With no voice nothing is asked by ear. */
export function frontOf(setting, { wordId, updatedAt }, canHear) {
  if (setting !== 'mixed') return setting === 'ear' && !canHear ? 'hu' : setting;
  // The same for one showing of a card, however often it is drawn.
  const seed = [...wordId].reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) | 0,
    updatedAt,
  );
  return pick(canHear ? ['hu', 'en', 'ear'] : ['hu', 'en'], seededRandom(seed));
}

/** The entry for a word in this meaning: vár "castle" must not get the verb's example. */
function entryOf({ hu, en }) {
  const entry = entryOfWord({ hu, en }) ?? entryOfWord({ hu: withoutClosingMarks(hu), en });
  return entry && shareMeaning(sensesText(entry), en) ? entry : undefined;
}

/** One card from the words that share it, with the `example` and the `page` that its back offers. */
export function faceOf(words) {
  const [word] = words;
  const meanings = words.reduce((all, { en }) => {
    const known = all.flatMap(sensesOf);
    if (sensesOf(en).every((sense) => known.includes(sense)) && all.length > 0) return all;
    return [...all, ...en.split('; ').filter((part) => !shareMeaning(part, all.join(';')))];
  }, []);
  const entry = entryOf(word);
  // A word from the dictionary keeps its example as notes, where no screen reader knows its language.
  const copied = entry && wordFromEntry(entry).notes;
  const own = words.map((each) => each.notes).filter((each) => each && each !== copied);
  const notes = [...new Set(own)].join('\n');
  const text = entry?.lemma ?? withoutClosingMarks(word.hu);
  return {
    ...word,
    en: meanings.join('; '),
    notes,
    example: entry?.example && !notes.includes(entry.example.hu) ? entry.example : null,
    page: entry || /^[\p{L}-]+$/u.test(text) ? { text, wordId: entry?.id } : null,
  };
}
