// Endings follow a word's sound. These rules give the sound of an end that is spelt otherwise.

// How each letter is named when an abbreviation is spelt out: the EU is é-ú, a DNS dé-en-es.
const LETTER_NAMES = Object.fromEntries(
  'A:á B:bé C:cé D:dé E:é F:ef G:gé H:há I:í J:jé K:ká L:el M:em N:en O:ó P:pé Q:kú R:er S:es T:té U:ú V:vé W:vé X:iksz Y:ipszilon Z:zé'
    .split(' ')
    .map((pair) => pair.split(':')),
);

// Old and foreign spellings: bórax, Tóth, Móricz, Babits, Kölcsey, Kiew.
const OLD_ENDS = { x: 'ksz', th: 't', cz: 'c', tz: 'c', ts: 'cs', y: 'i', w: 'v', sch: 's' };
const OLD_END = /(?:x|th|[ct]z|ts|w|sch)$|y$/;
const FOREIGN_END = /[^ -~áéíóöőúüű]$/;
const DIGRAPH_IN_Y = /[glnt]y$/;

/** Whether the word ends in a capital, and so is read out as letters. */
export const isSpeltOut = (word) => word[word.length - 1] !== word[word.length - 1].toLowerCase();

/** The word in lower case, its end spelt as it is said. */
export function soundOf(word) {
  const lowerCase = word.toLowerCase();
  if (lowerCase !== word && isSpeltOut(word)) {
    return LETTER_NAMES[word[word.length - 1]] ?? lowerCase.slice(-1);
  }
  if (FOREIGN_END.test(lowerCase))
    return lowerCase
      .normalize('NFD')
      .replace(/\p{M}$/u, '')
      .normalize('NFC');
  if (!OLD_END.test(lowerCase) || DIGRAPH_IN_Y.test(lowerCase)) return lowerCase;
  return lowerCase.replace(OLD_END, (end) => OLD_ENDS[end]);
}
