// Text as it comes from a PDF, an e-mail or an old file, made into what its writer meant.

import { analyse } from '../../grammar/analyser/index.js';
import { normalise, tidy, withoutAccents } from '../../grammar/text.js';
import { sentencesOf } from './layout.js';

const MAX_TEXT_LENGTH = 50000;
const TOO_LONG = 'That is more than 50,000 characters. Paste it a part at a time.';
// Loose accents and line ends make a text longer than it reads.
const MOST_SHRINKING = 2;
const NARROWEST_PAGE = 40;
const WIDEST_PAGE = 130;
const FULL_LINE = 0.75;

// TeX sets an accent before its letter, as a character of its own.
const LOOSE_ACCENTS = { '´': '\u0301', '¨': '\u0308', '˝': '\u030b' };
const DOUBLED = /(cs|dz|gy|ly|ny|sz|ty|zs)-\1/;
const LIST_ITEM = /^(?:[•*–—-]|[a-z\d]\)|\d{1,2}\. \p{Lu})/u;

const isSmall = (text) => /^\p{Ll}/u.test(text);
const isKnown = (word) => analyse(word).length > 0;

function withOurLetters(text) {
  const composed = text
    .replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(
      /([´¨˝])([aeiıou])/gi,
      (_, mark, letter) => letter.replace('ı', 'i') + LOOSE_ACCENTS[mark],
    )
    .replace(/[‐‑]/g, '-')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\u00ad *\n/g, '-\n')
    .replace(/(?![\n\t\u00ad\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu, '');
  const lines = composed
    .split('\n')
    .map((line) => tidy(line.split(' ').map(withoutSoftHyphens).join(' ')));
  // A text that has ő or ű of its own means its õ: Camões.
  if (lines.some((line) => /[őű]/i.test(line))) return lines;
  const modern = (old) => (isSmall(old) ? normalise(old) : normalise(old).toUpperCase());
  return lines.map((line) => line.replace(/[õôûũ]/gi, modern));
}

/** A double letter is written out twice where it is divided: asz-szony, but kulcs-csomó. */
function undivided(word) {
  const contracted = word.replace(DOUBLED, (_, letter) => letter[0] + letter);
  const forms = [contracted, word].map((form) => form.replaceAll('-', ''));
  return forms[0] === forms[1] || isKnown(forms[0].replace(/\P{L}/gu, '')) ? forms[0] : forms[1];
}

const withoutSoftHyphens = (word) =>
  word.includes('\u00ad') && !word.includes('-') ? undivided(word.replaceAll('\u00ad', '-')) : word;

/** The hyphen at a line's end goes, unless it is the word's own: 1921-ben, e-mail, tudja-e, ki- és. */
function acrossHyphen(line, next) {
  const [head] = line.slice(-40, -1).match(/\p{L}*$/u);
  const [tail] = next.match(/^\p{L}*/u);
  if (/^(?:és|vagy|illetve)$/.test(tail)) return [line, ' ', next];
  const endsSmall = isSmall(head.slice(-1));
  const isShouted = !endsSmall && head.length > 1 && /^\p{Lu}{2}/u.test(tail);
  const whole = undivided(`${head}-${tail}`);
  const isOwn =
    !isShouted &&
    (!endsSmall ||
      !isSmall(tail) ||
      head === 'e' ||
      tail === 'e' ||
      (!isKnown(whole) && isKnown(`${head}-${tail}`)));
  return isOwn ? [line, next] : [line.slice(0, -head.length - 1), whole + next.slice(tail.length)];
}

/** A line that the page's edge ended, where its writer did not. */
function runsOn(line, next, width) {
  if (LIST_ITEM.test(next)) return false;
  if (isSmall(next))
    return !/^[^ ]*(?: [^ ]+){0,2}:/.test(next) || line.length >= width * FULL_LINE;
  const isFull =
    width >= NARROWEST_PAGE && line.length >= width * FULL_LINE && line.length <= width;
  return (
    / az?$/.test(line) || (isFull && (!/[.!?:”]$/.test(line) || /\b(?:dr|\d+)\.$/i.test(line)))
  );
}

function unwrapped(lines) {
  const width = lines.reduce(
    (widest, { length }) => (length > WIDEST_PAGE ? widest : Math.max(widest, length)),
    0,
  );
  const paragraphs = [];
  lines.forEach((line, at) => {
    const before = lines[at - 1];
    if (line === '') return;
    const pieces = paragraphs.at(-1);
    if (before && /[\p{L}\d]-$/u.test(before.slice(-2)))
      pieces.push(...acrossHyphen(pieces.pop(), line));
    else if (before && runsOn(before, line, width)) pieces.push(' ', line);
    else paragraphs.push([line]);
  });
  return paragraphs.map((pieces) => pieces.join(''));
}

export const isFarTooLong = (input) => input.length > MAX_TEXT_LENGTH * MOST_SHRINKING;

/** `{ text }` with a paragraph to a line, or `{ problem }`. */
export function readPasted(input) {
  if (isFarTooLong(input)) return { problem: TOO_LONG };
  const text = unwrapped(withOurLetters(input)).join('\n');
  if (text.length > MAX_TEXT_LENGTH) return { problem: TOO_LONG };
  return /[\p{L}\d]/u.test(text) ? { text } : { problem: 'Paste or type some Hungarian first.' };
}

/** A stored text's paragraphs of sentences. One with no accent at all may be missing them. */
export function paragraphsOf(text) {
  const mayLackAccents = text === withoutAccents(text);
  return text
    .split('\n')
    .map((line) => sentencesOf(line).map((hu) => ({ hu, isOwn: true, mayLackAccents })));
}
