// Topics whose forms lie on a grid, such as a case by a person. The wrong choices are its neighbours.

import { recentCache } from '../../grammar/recentCache.js';
import { crossedChoices } from './crossing.js';
import { makeQuestion } from './question.js';
import { makeTopic } from './topic.js';

// A slip along any other side of a grid gives a form that means something else.
const KINDS = ['person', 'case', 'number', 'tense', 'stem'];

/** The words of a level and of those below it, from a line of words for each. */
export const upTo = (level, lines) => lines.slice(0, level).join(' ').split(' ');

/** Every cell of a grid, from the values along each side: { case: […], person: […] }. */
export const cellsOn = (sides) =>
  Object.entries(sides).reduce(
    (cells, [side, values]) => cells.flatMap((cell) => values.map((v) => ({ ...cell, [side]: v }))),
    [{}],
  );

/** The changes that move a cell along one of these sides. */
export const movesOn = (sides, cell) =>
  Object.entries(sides).flatMap(([side, values]) =>
    values.filter((value) => value !== cell[side]).map((value) => ({ [side]: value })),
  );

function gridQuestion(grid, cell, place, random) {
  const [answer, ...accepted] = grid.forms(cell);
  const shown = grid.shown?.(cell) ?? { prompt: grid.says(cell), promptLanguage: 'en' };
  const after = (change) => ({ ...cell, ...change });
  const noteOn = (each) =>
    `*${grid.forms(each)[0]}* is ${grid.names?.(each) ?? `“${grid.says(each)}”`}.`;
  const wrong = crossedChoices(
    {
      answer,
      prompt: shown.prompt,
      rights: accepted,
      focus: grid.focus,
      changes: grid.changes(cell),
      formAfter: (change) => grid.forms(after(change))[0],
      noteAfter: (change) => noteOn(after(change)),
      mistakesAfter: (change) => grid.mistakes?.(after(change)) ?? [],
    },
    random,
  );
  return makeQuestion({
    ...place,
    instruction: grid.shown ? 'Choose the right form' : 'Choose the Hungarian',
    detail: grid.detail?.(cell),
    ...shown,
    answer,
    accepted,
    wrong: wrong.map(({ text, kind, note }) => ({
      text,
      note,
      kind: KINDS.includes(kind) ? kind : 'meaning',
    })),
    ruleNote: `${grid.rule(cell)} ${noteOn(cell)}`,
  });
}

/** One question's rivals are the next one's too, so each cell's forms are made once. */
function remembering(grid) {
  const kept = recentCache(1000);
  return { ...grid, forms: (cell) => kept(JSON.stringify(cell), () => grid.forms(cell)) };
}

/**
 * A grid gives `cells(level)`, and for a cell its `forms`, what it `says` in English, its `rule` and
 * the `changes` that lead to its rivals. It is asked from the English, unless it says what is `shown` and
 * `names` the cell instead. It may add a `detail`, `mistakes`, and the kinds of them in `focus`.
 */
export const gridTopic = (fields, ...grids) =>
  makeTopic(fields, ({ topicId, level }) =>
    grids.map(remembering).flatMap((grid) =>
      grid.cells(level).map((cell) => {
        const key = `ask:${topicId}:${Object.values(cell).filter((value) => value !== undefined)}`;
        const place = { id: key, topicId, level, pageId: topicId };
        return { key, build: (random) => gridQuestion(grid, cell, place, random) };
      }),
    ),
  );
