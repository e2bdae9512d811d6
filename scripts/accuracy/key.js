import { readFileSync } from 'node:fs';

import { caseNamed, nounCell, NUMBERS, OWNERS } from '../../src/grammar/nouns/index.js';
import { normalise, tidy } from '../../src/grammar/text.js';
import { ALL_CELLS, cellKey } from '../../src/grammar/verbs/cells.js';
import { InputError } from '../commands/InputError.js';

const CELLS = new Map(ALL_CELLS.map((cell) => [cellKey(cell).toLowerCase(), cell]));

function readText(path) {
  try {
    const bytes = readFileSync(path);
    // A spreadsheet's "Unicode text" is UTF-16, and says so in its first two bytes.
    const encoding = { fffe: 'utf-16le', feff: 'utf-16be' }[bytes.toString('hex', 0, 2)] ?? 'utf-8';
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    const reason = error instanceof TypeError ? 'it is not UTF-8 text' : error.message;
    throw new InputError(`cannot read ${path}: ${reason}`);
  }
}

const fieldsOf = (line) => line.split('\t').map((field) => tidy(field).replace(/^"(.*)"$/, '$1'));

const formsIn = (field = '') =>
  field
    .split('|')
    .map(normalise)
    .filter((form) => form && form !== '-');

const nameOf = (...fields) => normalise(fields.filter((field) => field && field !== '-').join(' '));

function cellRow(lemma, name, cell, { accepted, tolerated }) {
  if (!lemma || formsIn(accepted).length === 0) {
    throw new InputError('a row needs a lemma and an accepted form');
  }
  if (!cell) throw new InputError(`there is no cell "${name}"`);
  return { lemma, cell, accepted: formsIn(accepted), tolerated: formsIn(tolerated) };
}

function verbRow(row) {
  const name = nameOf(row.tense, row.object, row.person);
  return cellRow(normalise(row.lemma ?? ''), name, CELLS.get(name), row);
}

function nounRow(row) {
  const name = nameOf(row.case, row.number, row.owner);
  const [id, number, owner = null] = name.split(' ');
  const exists = caseNamed(id) && NUMBERS.includes(number) && (!owner || OWNERS.includes(owner));
  return cellRow(row.lemma, name, exists && nounCell({ case: id, number, owner }), row);
}

function wordRow({ form, count }) {
  if (!form || !(Number(count) > 0)) throw new InputError('a row needs a form and its count');
  return { form, count: Number(count) };
}

const KINDS = [
  { kind: 'verbs', columns: ['lemma', 'tense', 'object', 'person', 'accepted'], rowOf: verbRow },
  { kind: 'nouns', columns: ['lemma', 'case', 'number', 'owner', 'accepted'], rowOf: nounRow },
  { kind: 'words', columns: ['form', 'count'], rowOf: wordRow },
];

const kindOf = (fields) =>
  KINDS.find(({ columns }) => columns.every((name) => fields.map(normalise).includes(name)));

/**
 * An answer key as { kind, rows }. It is tab-separated, with a header that names the columns of one
 * of KINDS in any order; `accepted` and the optional `tolerated` list forms with | between them.
 */
export function readKey(path) {
  const lines = readText(path)
    .split(/\r\n|\r|\n/)
    .map(fieldsOf);
  const headerAt = lines.findIndex(kindOf);
  if (headerAt === -1) {
    const headers = KINDS.map(({ columns }) => columns.join(', ')).join('; or ');
    throw new InputError(`${path} needs a tab-separated header with ${headers}`);
  }
  const header = lines[headerAt].map(normalise);
  const { kind, rowOf } = kindOf(header);
  const rows = lines.flatMap((fields, at) => {
    const isHeader = normalise(fields.join()) === header.join();
    if (at < headerAt || isHeader || !fields.some(Boolean) || fields[0].startsWith('#')) return [];
    try {
      return [rowOf(Object.fromEntries(header.map((name, column) => [name, fields[column]])))];
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      throw new InputError(`${path}, line ${at + 1}: ${error.message}`);
    }
  });
  if (rows.length === 0) throw new InputError(`${path} has no rows below its header`);
  return { kind, rows };
}

/** A fixed third of the lemmas or words, which nobody looks at while correcting the engine. */
export const isHeldBack = ({ lemma, form }) =>
  [...(lemma ?? form)].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1_000_003, 7) %
    3 ===
  0;
