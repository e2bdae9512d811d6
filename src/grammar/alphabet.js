import { normalise } from './text.js';

const ALPHABET =
  'a á b c cs d dz dzs e é f g gy h i í j k l ly m n ny o ó ö ő p q r s sz t ty u ú ü ű v w x y z zs'.split(
    ' ',
  );

// A long digraph doubles only its first character: ssz is sz + sz.
const LONG_DIGRAPH = /^(?:ddzs|ddz|ccs|ggy|lly|nny|ssz|tty|zzs)$/;
const LETTER = /ddzs|dzs|ddz|ccs|ggy|lly|nny|ssz|tty|zzs|cs|dz|gy|ly|ny|sz|ty|zs|[^]/gu;

/** The letters of a lower-case word, a digraph as one: asszony is a, sz, sz, o, ny. */
export const lettersOf = (word) =>
  (word.match(LETTER) ?? []).flatMap((letter) =>
    LONG_DIGRAPH.test(letter) ? [letter.slice(1), letter.slice(1)] : letter,
  );

const SHORT = { á: 'a', é: 'e', í: 'i', ó: 'o', ő: 'ö', ú: 'u', ű: 'ü' };
const FIRST_RANK = 'A'.charCodeAt(0);
const RANK = Object.fromEntries(
  ALPHABET.map((letter) => [
    letter,
    String.fromCharCode(FIRST_RANK + ALPHABET.indexOf(SHORT[letter] ?? letter)),
  ]),
);

// Digits sort before the alphabet and foreign letters after it; spaces and punctuation are skipped.
const rankOf = (letter) => RANK[letter] ?? (letter > '¿' || /\d/.test(letter) ? letter : '');

/** Keys compare in Hungarian dictionary order. Vowel length only breaks ties: kor, kór, kör. */
export function sortKey(text) {
  const word = normalise(text);
  return `${lettersOf(word).map(rankOf).join('')} ${word}`;
}
