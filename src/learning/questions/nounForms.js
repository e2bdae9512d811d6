import {
  caseNamed,
  nounForms,
  nounMistakes,
  nounNote,
  OWNER_WORDS,
  OWNERS,
  PLACE_GRID,
} from '../../grammar/nouns/index.js';
import { allNounForms } from '../../grammar/nouns/decline.js';
import { textOf } from '../../grammar/form.js';
import { PRONOUNS } from '../../grammar/verbs/index.js';
import { nounPageId } from '../topicPages.js';
import { crossedChoices } from './crossing.js';
import { isCountable, nounGloss } from './drillNouns.js';
import { makeQuestion } from './question.js';

// Cases outside the place grid that sound alike or share an English preposition.
const CONFUSED_CASES = {
  nominative: ['accusative', 'dative'],
  accusative: ['dative', 'ablative', 'superessive'],
  dative: ['adessive', 'allative', 'causal'],
  instrumental: ['translative', 'adessive', 'ablative'],
  causal: ['dative', 'formal', 'terminative', 'ablative', 'delative'],
  translative: ['instrumental', 'illative', 'dative'],
  terminative: ['causal', 'allative', 'ablative', 'superessive', 'sublative', 'accusative'],
  formal: ['causal', 'translative', 'terminative', 'dative', 'adessive', 'sociative'],
  essive: ['inessive', 'elative', 'instrumental', 'superessive', 'accusative'],
};

function confusedCases(caseId) {
  const rows = Object.values(PLACE_GRID);
  const row = rows.find((cases) => cases.includes(caseId));
  if (!row) return CONFUSED_CASES[caseId];
  const column = rows.map((cases) => cases[row.indexOf(caseId)]);
  return [...row, ...column].filter((id) => id !== caseId);
}

/** The changes to a cell that give its near neighbours, such as { case: 'illative' }. */
function neighboursOf(noun, cell) {
  const cases = confusedCases(cell.case).map((id) => ({ case: id }));
  const numbers = isCountable(noun) ? [{ number: cell.number === 'pl' ? 'sg' : 'pl' }] : [];
  if (cell.owner) {
    const owners = OWNERS.filter((owner) => owner !== cell.owner).map((owner) => ({ owner }));
    return [...owners, ...numbers, ...(cell.case === 'nominative' ? [] : cases.slice(0, 3))];
  }
  // These endings are short, and so need rivals that are no longer.
  const short = {
    nominative: [
      { number: 'sg', case: 'accusative' },
      { owner: '1sg', number: 'sg' },
    ],
    accusative: [{ case: 'nominative' }, { case: 'nominative', number: 'pl' }],
    superessive: [{ case: 'accusative' }],
  };
  return [...cases, ...numbers, ...(short[cell.case] ?? [])];
}

const isTolerated = (noun, text) => noun.tolerated.some((form) => text.startsWith(form));

/** Three wrong choices for the `answer` to a `prompt`, from the cells that `changes` lead to. */
export function wrongNounForms({ noun, cell, ...options }, random) {
  const mistakesAfter = (change) =>
    nounMistakes(noun, { ...cell, ...change }).filter(({ text }) => !isTolerated(noun, text));
  const formAfter = (change) => nounForms(noun, { ...cell, ...change })[0];
  const rights = allNounForms(noun, cell).map(textOf);
  return crossedChoices({ ...options, rights, formAfter, mistakesAfter }, random);
}

export const nounFormKey = (noun, cell) =>
  `decl:${noun.lemma}:${cell.case}:${cell.number}${cell.owner ? `:${cell.owner}` : ''}`;

function detailOf({ case: caseId, number, owner }) {
  const parts = [
    owner && `“${OWNER_WORDS[owner]}” (*${PRONOUNS[owner]}*)`,
    number === 'pl' ? 'plural' : owner && 'singular',
    caseId !== 'nominative' && `“${caseNamed(caseId).meaning}” · ${caseId}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Asks for one cell of a noun. `fields` holds topicId and level, and may hold focus and pageId. */
export function nounFormQuestion(noun, cell, { focus, ...fields }, random) {
  const shown = { prompt: noun.lemma, answer: nounForms(noun, cell)[0] };
  const changes = neighboursOf(noun, cell);
  return makeQuestion({
    id: nounFormKey(noun, cell),
    instruction: 'Choose the right form',
    ...shown,
    gloss: nounGloss(noun),
    detail: detailOf(cell),
    asks: { noun, cell },
    wrong: wrongNounForms({ noun, cell, ...shown, changes, focus }, random),
    ruleNote: nounNote(noun, cell),
    pageId: nounPageId(cell),
    ...fields,
  });
}
