// A text as blocks of sentences, and a sentence as the pieces that are drawn.

import { isWord, tokensOf } from '../search/query.js';

// Text with no punctuation is cut up too, so that nothing reads or draws much at a time.
const LONGEST_SENTENCE = 500;
const LONGEST_BLOCK = 700;

const STOP = /[.!?…][”"»)]* (?=[–—-] \p{Lu}|[„"«»(]?[\p{Lu}\d])/gu;
const SHORTENED =
  /^(?:dr|id|ifj|özv|prof|st|szt|mr|mrs|pl|ill|kb|ún|vö|ld|u|krt|ker|em|fszt|hrsz|sz|szül|sk|tel|tv|korm|kr|max|min|jan|febr|márc|ápr|jún|júl|aug|szept|okt|nov|dec)$/i;
const ORDINAL = /\d$|^[IVXLC]+$/;
const INITIAL = /^(?:\p{Lu}|Cs|Gy|Sz|Zs)$/u;

/** The full stop of dr., of an initial or of 2027. ends no sentence, unless an article follows a number. */
function endsSentence(before, mark, after) {
  if (mark !== '. ') return true;
  const word = before.slice(-12).match(/[\p{L}\d-]*$/u)[0];
  if (ORDINAL.test(word)) return word !== before && /^Az? /.test(after);
  return !SHORTENED.test(word) && !INITIAL.test(word);
}

function cutShort(sentence) {
  const cuts = [];
  let rest = sentence;
  while (rest.length > LONGEST_SENTENCE) {
    const start = rest.slice(0, LONGEST_SENTENCE);
    const gap = [', ', ' '].map((mark) => start.lastIndexOf(mark)).find((at) => at > 0);
    const end = gap ? gap + 1 : LONGEST_SENTENCE;
    cuts.push(rest.slice(0, end).trim());
    rest = rest.slice(end).trim();
  }
  return [...cuts, rest].filter(Boolean);
}

export function sentencesOf(paragraph) {
  const sentences = [];
  let start = 0;
  for (const { 0: mark, index } of paragraph.matchAll(STOP)) {
    const end = index + mark.length;
    if (!endsSentence(paragraph.slice(start, index), mark, paragraph.slice(end, end + 3))) continue;
    sentences.push(paragraph.slice(start, end - 1));
    start = end;
  }
  return [...sentences, paragraph.slice(start)].flatMap(cutShort);
}

/** Paragraphs of sentences as the rows of a list. A long paragraph is several. */
export function blocksOf(paragraphs) {
  const blocks = [];
  for (const sentences of paragraphs) {
    let length = Infinity;
    for (const sentence of sentences) {
      if (length + sentence.hu.length > LONGEST_BLOCK) {
        blocks.push([]);
        length = 0;
      }
      blocks.at(-1).push(sentence);
      length += sentence.hu.length;
    }
  }
  return blocks;
}

/**
 * [{ gap, word, place }], which join up to the text. `gap` is what stands before the word, and
 * `place` counts marks too, as a sentence's units do. The last piece is a gap alone.
 */
export function piecesOf(text) {
  const pieces = [];
  let end = 0;
  tokensOf(text).forEach((word, place) => {
    if (!isWord(word)) return;
    const start = text.indexOf(word, end);
    pieces.push({ gap: text.slice(end, start), word, place });
    end = start + word.length;
  });
  return [...pieces, { gap: text.slice(end) }];
}

export const placesOf = (text) => piecesOf(text).flatMap(({ place }) => place ?? []);

/** The word after (1) or before (-1) a spot, `{ sentence, place }`, among sentences; null at their end. */
export function spotBeside(sentences, { sentence, place }, step) {
  for (let at = sentences.indexOf(sentence); sentences[at]; at += step) {
    const places = placesOf(sentences[at].hu).filter(
      (other) => sentences[at] !== sentence || (other - place) * step > 0,
    );
    if (places.length > 0) return { sentence: sentences[at], place: places.at(step > 0 ? 0 : -1) };
  }
  return null;
}
