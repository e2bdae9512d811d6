import { hasPair } from './languages.js';

// Word's bullets are letters of a symbol font, which Unicode keeps for private use.
const BULLET = '[•◦▪●○■□☐☑✓✔➢➤►\\p{Co}]';
const SURE_MARK = new RegExp(`^(\\d{1,5}\\)\\s*(?=\\D)|[a-z]\\)\\s+|${BULLET}\\s*)`, 'u');
const LIST_MARK = /^(\d{1,5}\.\s*(?=\D)|[-–*·]\s+)/;
const BARE_NUMBER = /^\d{1,5} +/;
const TABBED_MARK = new RegExp(`^(\\d{1,5}[.)]?|[a-z][.)]|[-–*·o]|${BULLET})\\t`, 'u');
// "[12/03/2026, 18:04] Eszter: " or "12/03/2026, 18:04 - Eszter: "
const CHAT_STAMP =
  /^\u200e?\[?(?=[^\]\n]{0,20}\d:\d\d)\d[\d/.,: \u202fAPM]{10,28}(\]| -) [^:\n]{1,40}: /gm;

const SAMPLE_ROWS = 30;

/** A text less the time and sender that a chat puts before each copied message. */
export const withoutChatStamps = (text) => text.replace(CHAT_STAMP, '');

/** A line less the number or bullet that a word processor puts before a tab. */
export const withoutTabbedMark = (line) => line.replace(TABBED_MARK, '');

const without = (mark, rows) =>
  rows.map(({ place, cells: [first, ...others] }) => ({
    place,
    cells: [first.replace(mark, ''), ...others],
  }));

/**
 * "1) alma" always loses its mark, and "1. alma" where most rows have one: "3. emelet" is a floor.
 * "1 alma – apple" loses it where the dictionary then agrees: "2 óra – two hours" does not.
 */
export function withoutListMarks(rows) {
  const marked = rows.filter(({ cells }) => LIST_MARK.test(cells[0]) || SURE_MARK.test(cells[0]));
  const isMarked = marked.length > rows.length / 2 && !/^\d{4}/.test(marked[0].cells[0]);
  const sample = rows.slice(0, SAMPLE_ROWS);
  const numbered = sample.filter(({ cells }) => BARE_NUMBER.test(cells[0]));
  const isNumbered = without(BARE_NUMBER, numbered).filter(hasPair).length > sample.length / 2;
  const unmarked = without(SURE_MARK, rows);
  if (isMarked) return without(LIST_MARK, unmarked);
  return isNumbered ? without(BARE_NUMBER, unmarked) : unmarked;
}
