import { DECLENSION_PAGES } from './declensions.js';
import { HARMONY_PAGES } from './harmony.js';
import { PLACE_CASE_PAGES, PLACE_GRID_PAGE } from './placeCases.js';
import { POSSESSIVE_PAGES } from './possessives.js';
import { PREFIX_PAGES } from './prefixes.js';
import { ROLE_CASE_PAGES } from './roleCases.js';
import { VERB_CLASS_PAGES } from './verbClasses.js';
import { VERB_TENSE_PAGES } from './verbTenses.js';

// A body is Markdown, in which a {{…}} line stands for a table that the engines fill in.
// The page of a single case takes its title and summary from that case.
// "Drill this" opens the drill topic of the page's own id, unless it names a `drillTopicId`.
export const TOPIC_KINDS = {
  harmony: { title: 'Vowel harmony', pages: HARMONY_PAGES },
  verb: { title: 'Verbs', pages: [...VERB_TENSE_PAGES, ...VERB_CLASS_PAGES] },
  case: { title: 'Cases', pages: [PLACE_GRID_PAGE, ...ROLE_CASE_PAGES, ...PLACE_CASE_PAGES] },
  declension: { title: 'Declensions', pages: DECLENSION_PAGES },
  prefix: { title: 'Verbal prefixes', pages: PREFIX_PAGES },
  possessive: { title: 'Possessives', pages: POSSESSIVE_PAGES },
};
