import { Parser } from 'htmlparser2';
import { checkRowCount } from './limits.js';

const LAST_ROW = 2 ** 20;
const MOST_COLUMNS = 256;

/** Calls `open[name](attributes)` and `close[name](text)`, the text being the element's own. */
function readXml(xml, { open = {}, close = {} }) {
  let text = '';
  const call = (handlers, name, value) => {
    const local = name.slice(name.indexOf(':') + 1);
    if (Object.hasOwn(handlers, local)) handlers[local](value);
  };
  const handlers = {
    onopentag(name, attributes) {
      text = '';
      call(open, name, attributes);
    },
    ontext: (part) => (text += part),
    onclosetag: (name) => call(close, name, text),
  };
  new Parser(handlers, { xmlMode: true }).end(xml);
}

// Excel writes a carriage return as _x000D_.
const unescaped = (text) =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

function sharedStrings(xml) {
  const strings = [];
  readXml(xml, {
    open: { si: () => strings.push('') },
    close: { t: (text) => (strings[strings.length - 1] += unescaped(text)) },
  });
  return strings;
}

/** C7 is in column 2. */
const columnOf = (reference) =>
  [...reference.replace(/\d+/, '')].reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  ) - 1;

function sheetRows(xml, strings) {
  const rows = [];
  const VALUES = { s: (text) => strings[text] ?? '', b: (text) => String(text === '1') };
  let [row, column, filled] = [-1, -1, 0];
  let type;
  function add(text) {
    if (!rows[row]) checkRowCount(++filled);
    rows[row] ??= [];
    rows[row][column] = (rows[row][column] ?? '') + text;
  }
  readXml(xml, {
    open: {
      row: ({ r }) => ([row, column] = [Math.min(r > 0 ? r - 1 : row + 1, LAST_ROW), -1]),
      c: ({ r, t }) => ([column, type] = [Math.min(r ? columnOf(r) : column + 1, MOST_COLUMNS), t]),
    },
    close: {
      v: (text) => add(Object.hasOwn(VALUES, type) ? VALUES[type](text) : text),
      t: (text) => add(unescaped(text)),
    },
  });
  return rows;
}

export const isWorkbookPart = (name) =>
  /^xl\/(workbook|sharedStrings|_rels\/|worksheets\/[^/]+$)/.test(name);

/** A table for each sheet of an .xlsx file. `textOf(name)` gives one of its parts. */
export function workbookTables(textOf) {
  const strings = sharedStrings(textOf('xl/sharedStrings.xml'));
  const paths = new Map();
  readXml(textOf('xl/_rels/workbook.xml.rels'), {
    open: { Relationship: ({ Id, Target }) => paths.set(Id, Target.replace(/^(\/xl\/)?/, 'xl/')) },
  });
  const sheets = [];
  readXml(textOf('xl/workbook.xml'), { open: { sheet: (sheet) => sheets.push(sheet) } });
  return sheets.map((sheet) => ({
    name: sheet.name,
    rows: sheetRows(textOf(paths.get(sheet['r:id'])), strings),
  }));
}
