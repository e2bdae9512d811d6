import { readFileSync } from 'node:fs';

import { normalise } from '../../src/grammar/text.js';
import { ALL_CELLS, cellKey } from '../../src/grammar/verbs/cells.js';
import { InputError } from '../commands/InputError.js';

const COLUMNS = ['lemma', 'tense', 'object', 'person', 'accepted'];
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

const fieldsOf = (line) =>
  line.split('\t').map((field) => normalise(field).replace(/^"(.*)"$/, '$1'));

const formsIn = (field = '') =>
  field
    .split('|')
    .map(normalise)
    .filter((form) => form && form !== '-');

/**
 * An answer key as [{ lemma, cell, accepted, tolerated }]. It is tab-separated, with a header that
 * names COLUMNS in any order; `accepted` and the optional `tolerated` list forms with | between them.
 */
export function readKey(path) {
  const lines = readText(path)
    .split(/\r\n|\r|\n/)
    .map(fieldsOf);
  const headerAt = lines.findIndex((fields) => COLUMNS.every((name) => fields.includes(name)));
  if (headerAt === -1) {
    throw new InputError(`${path} needs a tab-separated header with ${COLUMNS.join(', ')}`);
  }
  const header = lines[headerAt];
  const rows = lines.flatMap((fields, at) => {
    const isHeader = fields.join() === header.join();
    if (at < headerAt || isHeader || !fields.some(Boolean) || fields[0].startsWith('#')) return [];
    const row = Object.fromEntries(header.map((name, column) => [name, fields[column]]));
    const name = [row.tense, row.object, row.person]
      .filter((part) => part && part !== '-')
      .join(' ');
    const [lemma, cell, accepted] = [row.lemma, CELLS.get(name), formsIn(row.accepted)];
    if (!lemma || accepted.length === 0) {
      throw new InputError(`${path}, line ${at + 1}: a row needs a lemma and an accepted form`);
    }
    if (!cell) throw new InputError(`${path}, line ${at + 1}: there is no cell "${name}"`);
    return [{ lemma, cell, accepted, tolerated: formsIn(row.tolerated) }];
  });
  if (rows.length === 0) throw new InputError(`${path} has no rows below its header`);
  return rows;
}
