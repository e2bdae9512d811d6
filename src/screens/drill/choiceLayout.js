import { fittedFontSize } from '../../components/layout.js';
import { GAP, TARGET } from '../../theme.js';

export const TILE_PADDING = 6;
export const SPEAKER_ROOM = TARGET + TILE_PADDING;

const LARGEST = 19;
const LARGEST_IN_ROWS = 17;
const SMALLEST_IN_PAIRS = 14;
// Past this many letters for each point of a tile's width, a phrase would take four lines or more.
const LETTERS_PER_POINT = 0.2;

/** Two columns while every choice reads well in half the width, or else one; one size for all. */
export function choiceLayout(choices, { width, fontScale, hasSpeakers }) {
  const roomIn = (tileWidth) => tileWidth - 2 * TILE_PADDING - (hasSpeakers ? SPEAKER_ROOM : 0);
  const sizeIn = (room, largest) =>
    Math.min(...choices.map((text) => fittedFontSize(text, room, largest, fontScale)));

  const half = roomIn((width - GAP) / 2);
  const fitsInPairs =
    sizeIn(half, LARGEST) >= SMALLEST_IN_PAIRS &&
    choices.every((text) => text.length * fontScale <= half * LETTERS_PER_POINT);
  return fitsInPairs
    ? { columns: 2, fontSize: sizeIn(half, LARGEST) }
    : { columns: 1, fontSize: sizeIn(roomIn(width), LARGEST_IN_ROWS) };
}
