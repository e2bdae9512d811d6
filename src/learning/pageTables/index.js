// Expands a line such as {{conjugate past indefinite: vár, kér}} into a Markdown table, so that
// pages and lessons show the engines' forms and never a typed copy.

import { NOUN_TABLES } from './nouns.js';
import { NUMBER_TABLES } from './numbers.js';
import { required } from './text.js';
import { VERB_TABLES } from './verbs.js';
import { WORD_TABLES } from './words.js';

const PLACEHOLDER = /^\{\{(.+): (.+)\}\}$/gm;

// Each takes the words before the colon and those after it, and gives rows of cells.
const TABLES = { ...VERB_TABLES, ...NOUN_TABLES, ...NUMBER_TABLES, ...WORD_TABLES };

function markdownTable([headings, ...rows]) {
  const rule = headings.map(() => '---');
  return [headings, rule, ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

export const expandTables = (markdown) =>
  markdown.replace(PLACEHOLDER, (_, request, words) => {
    const [name, ...options] = request.split(' ');
    return markdownTable(required(TABLES[name], `the layout ${name}`)(options, words.split(', ')));
  });
