import { pick, shuffle } from '../../learning/random.js';
import { tilesOf } from '../letterTiles.js';

export const COLUMNS = 7;
export const ROWS = 6;

/** A cell is its number in reading order. */
const CELLS = Array.from({ length: COLUMNS * ROWS }, (_, cell) => cell);
export const rowOf = (cell) => Math.floor(cell / COLUMNS);
export const columnOf = (cell) => cell % COLUMNS;
export const describePlace = (cell) => `row ${rowOf(cell) + 1}, column ${columnOf(cell) + 1}`;

// Words run across, down or diagonally down, never backwards.
const DIRECTIONS = [
  { down: 0, across: 1 },
  { down: 1, across: 0 },
  { down: 1, across: 1 },
];

/** The cells from one to another, or none if they share no row, column or diagonal. */
export function lineBetween(from, to) {
  const down = rowOf(to) - rowOf(from);
  const across = columnOf(to) - columnOf(from);
  if (down !== 0 && across !== 0 && Math.abs(down) !== Math.abs(across)) return [];
  const step = Math.sign(down) * COLUMNS + Math.sign(across);
  const length = Math.max(Math.abs(down), Math.abs(across)) + 1;
  return Array.from({ length }, (_, index) => from + step * index);
}

const linesOf = (length, { down, across }) =>
  CELLS.filter(
    (cell) =>
      rowOf(cell) + down * (length - 1) < ROWS && columnOf(cell) + across * (length - 1) < COLUMNS,
  ).map((cell) => lineBetween(cell, cell + (down * COLUMNS + across) * (length - 1)));

export const spell = (letters, line) => line.map((cell) => letters[cell]).join('');

// Chance would sooner or later spell one of these.
const RUDE = /fasz|szar|pina|segg|geci|kurva|basz|buzi/;

const isPolite = (letters) =>
  CELLS.every((from) => CELLS.every((to) => !RUDE.test(spell(letters, lineBetween(from, to)))));

/** Hides the first `count` words that fit, and fills up with the letters of all the words. */
export function hideWords(words, count, random) {
  const letters = CELLS.map(() => null);
  const hidden = [];
  for (const word of words) {
    if (hidden.length === count) break;
    const tiles = tilesOf(word.hu);
    const fits = (line) =>
      line.every((cell, index) => !letters[cell] || letters[cell] === tiles[index]) &&
      line.filter((cell) => letters[cell]).length <= 1;
    const line = shuffle(DIRECTIONS, random)
      .flatMap((direction) => shuffle(linesOf(tiles.length, direction), random))
      .find(fits);
    if (!line) continue;
    line.forEach((cell, index) => (letters[cell] = tiles[index]));
    hidden.push({ word, line });
  }
  const spare = words.flatMap((word) => tilesOf(word.hu));
  const filled = letters.map((letter) => letter ?? pick(spare, random));
  return isPolite(filled)
    ? { letters: filled, hidden }
    : hideWords(shuffle(words, random), count, random);
}
