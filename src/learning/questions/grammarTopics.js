import { CASES } from '../../grammar/nouns/index.js';
import { capitalise } from '../../grammar/text.js';
import { caseCells, declensionCells, harmonyCells, possessiveCells } from './nounCells.js';
import { nounFormKey, nounFormQuestion } from './nounForms.js';
import { sentenceItems } from './nounSentences.js';
import { prefixItems } from './prefixQuestions.js';

/** The forms in `cells` and the sentences written for `source`. */
function nounItems(source, cells, fields, fieldsFor) {
  const complete = (noun) => ({ ...fields, ...fieldsFor?.(noun) });
  const forms = cells.map(({ noun, cell }) => ({
    key: nounFormKey(noun, cell),
    build: () => nounFormQuestion(noun, cell, complete(noun)),
  }));
  return [...forms, ...sentenceItems(source, fields.level, complete)];
}

const caseItems = (caseId, fields) =>
  nounItems(`case-${caseId}`, caseCells(caseId, fields.level), fields);

/** `itemsFor({ topicId, level })` runs once per level, on first use. */
function topic(id, group, title, pageId, itemsFor) {
  const pools = {};
  const pool = (level) => (pools[level] ??= itemsFor({ topicId: id, level }));
  return { id, group, title, pageId, pool };
}

function caseTopic({ id, suffixes }) {
  const name = capitalise(id);
  const title = suffixes ? `${name} (${suffixes})` : `${name} and plural`;
  return topic(`case-${id}`, 'Cases', title, `case-${id}`, (fields) => caseItems(id, fields));
}

const OTHER_GROUP = 'Endings and prefixes';

export const GRAMMAR_TOPICS = [
  topic('cases-all', 'Cases', 'All cases', 'cases-grid', (fields) =>
    CASES.flatMap(({ id }) => caseItems(id, fields)),
  ),
  ...CASES.map(caseTopic),
  topic('possessives', OTHER_GROUP, 'Possessives', 'possessives', (fields) =>
    nounItems('possessives', possessiveCells(fields.level), fields),
  ),
  topic('prefixes', OTHER_GROUP, 'Verbal prefixes', 'prefixes', prefixItems),
  topic('declensions', OTHER_GROUP, 'Declensions', 'declension-regular', (fields) =>
    nounItems('declensions', declensionCells(fields.level), fields, (noun) => ({
      focus: ['stem', 'linkingVowel'],
      pageId: `declension-${noun.stemClass}`,
    })),
  ),
  topic('harmony', OTHER_GROUP, 'Vowel harmony', 'harmony', (fields) =>
    nounItems('harmony', harmonyCells(fields.level), fields, () => ({
      focus: ['harmony'],
      pageId: 'harmony',
    })),
  ),
];
