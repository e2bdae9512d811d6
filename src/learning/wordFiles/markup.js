import { Parser } from 'htmlparser2';

const BLOCKS = ['br', 'div', 'p', 'li', 'hr'];
const UNSHOWN = ['style', 'script', 'head'];
const TAGS = [...BLOCKS, ...UNSHOWN, 'a|b|i|u|em|strong|span|font|img|ul|ol|sub|sup|small|table'];
// Only what is surely markup: "a < b" and "<verb>" are text.
const MARKUP = new RegExp(
  `</?(${TAGS.join('|')})(\\s[^<>]*)?/?>|&(#\\d+|#x[\\da-f]+|[a-z]+);`,
  'i',
);

/** Calls `onText` with what a browser would show, and `onClose` at the end of each element. */
function walk(html, onText, onClose = () => {}) {
  let hidden = 0;
  const meet = (name, step) => {
    if (UNSHOWN.includes(name)) hidden += step;
    if (BLOCKS.includes(name)) onText('\n');
    if (step < 0) onClose(name);
  };
  new Parser({
    onopentagname: (name) => meet(name, 1),
    onclosetag: (name) => meet(name, -1),
    ontext: (text) => hidden === 0 && onText(text.replace(/\s+/g, ' ')),
  }).end(html);
}

const tidyLines = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');

const EMPHASIS = /(?<![\p{L}\d*])(\*{1,3})([^\s*][^*\n]*)(?<! )\1(?![\p{L}\d*])/gu;

/** A cell without its HTML or a chat's **emphasis**, and without Anki's marks for a sound or a gap. */
export function plainText(cell) {
  const unmarked = cell
    .replace(EMPHASIS, '$2')
    .replace(/\[sound:[^[\]]*\]|\{\{c\d+::([^{}:]*)(?:::[^{}]*)?\}\}/g, '$1');
  if (!MARKUP.test(unmarked)) return unmarked;
  let text = '';
  walk(unmarked, (part) => (text += part));
  return tidyLines(text);
}

export const isHtmlTable = (text) => /^\s*</.test(text) && /<tr[\s>]/i.test(text);

/** The cells of a web page's tables, row by row. */
export function htmlTableRows(html) {
  const rows = [[]];
  let text = '';
  walk(
    html,
    (part) => (text += part),
    (name) => {
      if (name === 'tr') rows.push([]);
      if (name === 'td' || name === 'th') rows.at(-1).push(tidyLines(text));
      if (/^(t[dhr]|caption|h\d)$/.test(name)) text = '';
    },
  );
  return rows;
}
