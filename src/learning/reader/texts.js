// The bundled texts. Their format is in docs/reader.md.

import { TEXTS } from '../../content/texts/index.js';
import { piecesOf } from './layout.js';

const PIN = /\{(.+?)\}/g;

const withoutPins = (marked) => marked.replace(PIN, '');

/** A line is `Hungarian | English`, and vár{noun} pins the word before the brace. */
function sentenceFrom(line) {
  const [marked, en] = line.split(' | ');
  const pins = {};
  for (const { 1: tags, index } of marked.matchAll(PIN)) {
    pins[piecesOf(withoutPins(marked.slice(0, index))).at(-2).place] = tags.split(',');
  }
  return { hu: withoutPins(marked), en, pins };
}

function questionFrom(line) {
  const [prompt, answer, ...wrong] = line.split(' | ');
  return { prompt, answer, wrong };
}

export const isBundledText = (id) => TEXTS.some((text) => text.id === id);

/** `{ id, level, title, english, paragraphs, questions }`, where a paragraph is its sentences. */
export function bundledText(id) {
  const { body, questions, ...text } = TEXTS.find((each) => each.id === id);
  const paragraphs = body
    .trim()
    .split('\n\n')
    .map((paragraph) => paragraph.split('\n').map(sentenceFrom));
  return { ...text, paragraphs, questions: questions.trim().split('\n').map(questionFrom) };
}
