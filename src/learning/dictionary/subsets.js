// Parts of the dictionary, found without parsing the rest.

import { allLines, entryAt } from './entries.js';
import { isVulgar } from './glosses.js';

export const LEVELS = ['A1', 'A2', 'B1', 'B2'];

const entriesMarked = (mark) =>
  allLines().flatMap((line, rank) => (line.includes(mark) ? entryAt(rank) : []));

export const vulgarEntries = () => entriesMarked('|[vulgar]').filter(isVulgar);

/** The words to learn at a level, the commonest first. */
export const entriesAtLevel = (level) =>
  entriesMarked(`|${level}`).filter((entry) => entry.level === level && !isVulgar(entry));
