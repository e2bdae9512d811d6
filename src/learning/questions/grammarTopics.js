import { WRITTEN_TOPICS } from '../../content/exercises/written/index.js';
import { CASES, PLACE_GRID, STEM_CLASSES } from '../../grammar/nouns/index.js';
import { capitalise } from '../../grammar/text.js';
import {
  caseCells,
  declensionCells,
  harmonyCells,
  possessiveCells,
  severalOwnedCells,
  stemClassCells,
} from './nounCells.js';
import { nounFormKey, nounFormQuestion } from './nounForms.js';
import { nounSentenceItems } from './nounSentences.js';
import { NUMBER_TOPICS } from './numberTopics.js';
import { prefixMeaningItems, prefixSplittingItems } from './prefixQuestions.js';
import { makeTopic, writtenTopic } from './topic.js';
import { VERB_WORD_TOPICS } from './verbWordTopics.js';
import { WORD_TOPICS } from './wordTopics.js';

const writtenFor =
  (source, { level }) =>
  (frame) =>
    frame.topic === source && frame.level === level;

/** The forms in `cells`, and the sentences in the frames that pass `hasFrame`. */
function nounItems(cells, hasFrame, fields, fieldsFor) {
  const complete = (noun) => ({ ...fields, ...fieldsFor?.(noun) });
  const forms = cells.map(({ noun, cell }) => ({
    key: nounFormKey(noun, cell),
    noun,
    build: (random) => nounFormQuestion(noun, cell, complete(noun), random),
  }));
  return [...forms, ...nounSentenceItems(hasFrame, complete)];
}

const caseItems = (caseId, fields) =>
  nounItems(caseCells(caseId, fields.level), writtenFor(`case-${caseId}`, fields), {
    ...fields,
    focus: [caseId === 'nominative' ? 'number' : 'case'],
  });

const casesTopic = (fields, caseIds) =>
  makeTopic({ group: 'Cases', ...fields }, (place) =>
    caseIds.flatMap((id) => caseItems(id, place)),
  );

// The title heads the drill, so it gives the meaning and not the ending.
function caseTopic({ id, meaning }) {
  const gist = id === 'nominative' ? 'and plural' : `(${meaning.split(',')[0]})`;
  return casesTopic({ id: `case-${id}`, title: `${capitalise(id)} ${gist}` }, [id]);
}

const onStem = (noun) => ({
  focus: ['stem', 'linkingVowel'],
  pageId: `declension-${noun.stemClass}`,
});

const stemClassTopic = (stemClass) =>
  makeTopic({ id: `declension-${stemClass}`, title: `Declensions: ${stemClass}` }, (fields) => {
    const hasFrame = ({ topic, level }) => topic === 'declensions' && level <= fields.level;
    return nounItems(stemClassCells(stemClass, fields.level), hasFrame, fields, onStem).filter(
      ({ noun }) => noun.stemClass === stemClass,
    );
  });

const endingsTopic = (id, title, itemsFor, fields) =>
  makeTopic({ id, title, group: 'Endings and prefixes', ...fields }, itemsFor);

export const GRAMMAR_TOPICS = [
  casesTopic(
    { id: 'cases-all', title: 'All cases', pageId: 'cases-grid' },
    CASES.map(({ id }) => id),
  ),
  casesTopic({ id: 'cases-grid', title: 'The place grid' }, Object.values(PLACE_GRID).flat()),
  ...CASES.map(caseTopic),
  endingsTopic('possessives', 'Possessives', (fields) =>
    nounItems(possessiveCells(fields.level), writtenFor('possessives', fields), {
      ...fields,
      focus: ['owner'],
    }),
  ),
  endingsTopic('possessives-plural', 'Several things owned', (fields) => {
    const hasFrame = ({ cell }) => /pl [123]/.test(cell) && fields.level > 1;
    const about = { ...fields, focus: ['number', 'owner'], pageId: 'possessives-plural' };
    return nounItems(severalOwnedCells(fields.level), hasFrame, about);
  }),
  endingsTopic('prefixes', 'Verbal prefixes', prefixMeaningItems),
  endingsTopic('prefixes-splitting', 'When a prefix splits', prefixSplittingItems),
  endingsTopic(
    'declensions',
    'Declensions',
    (fields) =>
      nounItems(declensionCells(fields.level), writtenFor('declensions', fields), fields, onStem),
    { pageId: 'declension-regular' },
  ),
  ...STEM_CLASSES.map(stemClassTopic),
  endingsTopic('harmony', 'Vowel harmony', (fields) =>
    nounItems(harmonyCells(fields.level), writtenFor('harmony', fields), {
      ...fields,
      focus: ['harmony'],
      pageId: 'harmony',
    }),
  ),
  ...VERB_WORD_TOPICS,
  ...WORD_TOPICS,
  ...NUMBER_TOPICS,
  ...WRITTEN_TOPICS.map(writtenTopic),
];
