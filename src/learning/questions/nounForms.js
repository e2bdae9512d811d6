import {
  caseNamed,
  nounForms,
  nounMistakes,
  nounNote,
  OWNER_WORDS,
  OWNERS,
  PLACE_GRID,
} from '../../grammar/nouns/index.js';
import { nounGloss } from './drillNouns.js';
import { PRONOUNS } from '../../grammar/verbs/index.js';
import { nounPageId } from '../topicPages.js';
import { makeQuestion } from './question.js';

// Cases outside the place grid that sound alike or share an English preposition.
const CONFUSED_CASES = {
  nominative: ['accusative', 'dative'],
  accusative: ['dative', 'ablative', 'superessive'],
  dative: ['adessive', 'allative', 'causal'],
  instrumental: ['translative', 'adessive', 'ablative'],
  causal: ['dative', 'formal', 'terminative'],
  translative: ['instrumental', 'illative', 'dative'],
  terminative: ['causal', 'allative', 'ablative'],
  formal: ['causal', 'translative', 'terminative'],
  essive: ['inessive', 'elative', 'instrumental'],
};

function confusedCases(caseId) {
  const rows = Object.values(PLACE_GRID);
  const row = rows.find((cases) => cases.includes(caseId));
  if (!row) return CONFUSED_CASES[caseId];
  const column = rows.map((cases) => cases[row.indexOf(caseId)]);
  return [...row, ...column].filter((id) => id !== caseId);
}

/** The changes to a cell that give its near neighbours, such as { case: 'illative' }. */
function neighboursOf(cell) {
  const cases = confusedCases(cell.case).map((id) => ({ case: id }));
  const singular = cell.number === 'pl' ? [{ number: 'sg' }] : [];
  if (!cell.owner) return [...cases.slice(0, 1), ...singular, ...cases.slice(1)];
  const after = OWNERS.indexOf(cell.owner);
  const owners = [3, 1, 2].map((step) => ({ owner: OWNERS[(after + step) % OWNERS.length] }));
  if (cell.case === 'nominative') return [...singular, ...owners];
  return [cases[0], ...singular, ...owners];
}

const sureMistakes = (noun, cell) =>
  nounMistakes(noun, cell).filter(
    ({ text }) => !noun.tolerated.some((form) => text.startsWith(form)),
  );

/**
 * Wrong choices: misbuilt forms, and sound forms of the cells that `rivals` change this one into.
 * The kinds of mistake that a topic is about (`focus`) come first, then `leading` rivals.
 */
export function wrongNounForms(noun, cell, rivals, { focus = [], leading = 1 }) {
  const misbuilt = sureMistakes(noun, cell);
  const isHarmony = ({ kind }) => kind === 'harmony';
  const rivalCells = rivals.map((change) => ({ ...cell, ...change }));
  const otherCells = rivalCells.map((rival, index) => ({
    text: nounForms(noun, rival)[0],
    kind: Object.keys(rivals[index])[0],
  }));
  const right = nounForms(noun, cell);
  return [
    ...misbuilt.filter(({ kind }) => focus.includes(kind)),
    ...otherCells.slice(0, leading),
    ...misbuilt.filter((mistake) => !isHarmony(mistake)).slice(0, 1),
    ...misbuilt.filter(isHarmony).slice(0, 1),
    ...otherCells,
    ...misbuilt,
    ...rivalCells.flatMap((rival) => sureMistakes(noun, rival)),
  ].filter(({ text }) => text && !right.includes(text));
}

export const nounFormKey = (noun, cell) =>
  `decl:${noun.lemma}:${cell.case}:${cell.number}${cell.owner ? `:${cell.owner}` : ''}`;

function detailOf({ case: caseId, number, owner }) {
  const parts = [
    owner && `“${OWNER_WORDS[owner]}” (*${PRONOUNS[owner]}*)`,
    number === 'pl' ? 'plural' : owner && 'singular',
    caseId !== 'nominative' && `${caseId}: ${caseNamed(caseId).meaning}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Asks for one cell of a noun. `fields` holds topicId and level, and may hold focus and pageId. */
export function nounFormQuestion(noun, cell, { focus, ...fields }) {
  return makeQuestion({
    id: nounFormKey(noun, cell),
    instruction: 'Choose the right form',
    prompt: noun.lemma,
    gloss: nounGloss(noun),
    detail: detailOf(cell),
    asks: { noun, cell },
    answer: nounForms(noun, cell)[0],
    wrong: wrongNounForms(noun, cell, neighboursOf(cell), { focus }),
    ruleNote: nounNote(noun, cell),
    pageId: nounPageId(cell),
    ...fields,
  });
}
