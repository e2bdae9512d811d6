// What a form has in place of its stem's end, learnt by conjugating model verbs: szere·ssen has
// the tail "ssen" where the stem had "t". So no ending or sound rule is written a second time.

import { coreOf } from '../form.js';
import { filedUnder, newNode } from '../letterTree.js';
import { HARMONIES } from '../sounds.js';
import { ALL_CELLS, cellKey, ONE_WORD_CELLS, PARTICIPLES, WORD_CELLS } from './cells.js';
import { allEntries } from './entries.js';
import { entryVerb } from './lexicon.js';
import { classOf } from './shape.js';
import { inflect } from './tenses.js';

const EVERY_CELL = [...ONE_WORD_CELLS, ...WORD_CELLS];
const CELL_ORDER = new Map([...ALL_CELLS, ...WORD_CELLS].map((cell, at) => [cell, at]));

const within = (tenses) => EVERY_CELL.filter(({ tense }) => tenses.test(tense));

/** [lemmas, facts, the cells in which they differ from those above], each tried in every harmony. */
const models = () => [
  ['zengik', { linking: 'either', past: 'longOrShort', mayLoseIk: true }, EVERY_CELL],
  ['lő', {}, within(/^past|^imperative/)],
  ['mosik mászik nézik edzik izzik', {}, within(/^present$|^imperative/)],
  ['lát futik festik osztik fedd', {}, within(/^imperative/)],
  ['hall', {}, ONE_WORD_CELLS.filter(({ object }) => object === 'you')],
  ['törekszik', {}, WORD_CELLS],
];

/** [stem, form, cell] for the models, and for whatever is irregular in the lexicon. */
function eachExample(visit) {
  const visitCells = (inflection, cells) => {
    // A model's second stem is in the index of stems, as every verb's is.
    const stems = [inflection.secondStem, inflection.stem];
    for (const cell of cells) {
      for (const form of inflect(inflection, cell)) {
        visit(stems[form.stem === stems[0] ? 0 : 1], coreOf(form), cell);
      }
    }
  };
  for (const [lemmas, facts, cells] of models()) {
    for (const lemma of lemmas.split(' ')) {
      for (const harmony of HARMONIES) visitCells(classOf(lemma, { ...facts, harmony }), cells);
    }
  }
  // Leszek is a future of one word.
  const listable = [...EVERY_CELL, ...ALL_CELLS.filter(({ tense }) => tense === 'future')];
  const keys = listable.map(cellKey);
  allEntries().forEach(({ forms, irregularStems }, id) => {
    if (!forms) return;
    const isOwn = (_, at) => keys[at] in forms || (irregularStems && at < EVERY_CELL.length);
    visitCells(entryVerb(id).inflection, listable.filter(isOwn));
  });
}

/** Files a tail under its letters, the last one first. */
function file(root, text, lost, cell) {
  const tails = filedUnder(root, text, -1);
  let tail = tails.find((each) => each.text === text && each.lost === lost);
  if (!tail) tails.push((tail = { text, lost, cells: [] }));
  if (!tail.cells.includes(cell)) tail.cells.push(cell);
}

function buildTrees() {
  const trees = { forms: newNode(), words: newNode() };
  eachExample((stem, form, cell) => {
    let shared = form.startsWith(stem) ? stem.length : 0;
    while (shared < stem.length && stem[shared] === form[shared]) shared += 1;
    const text = form.slice(shared);
    const lost = stem.slice(shared);
    const isWord = WORD_CELLS.includes(cell);
    if (!isWord || PARTICIPLES.includes(cell)) file(trees.forms, text, lost, cell);
    if (isWord && cell.tense !== 'adverbialParticiple') file(trees.words, text, lost, cell);
  });
  return trees;
}

let trees;

/** Trees of { text, lost, cells }: for a verb's own `forms`, and for its `words` that decline. */
export const tailTrees = () => (trees ??= buildTrees());

export const inTableOrder = (a, b) => CELL_ORDER.get(a.cell) - CELL_ORDER.get(b.cell);
