import { ADJECTIVE_PAGES } from './adjectives.js';
import { DECLENSION_PAGES } from './declensions.js';
import { HARMONY_PAGES } from './harmony.js';
import { NUMBER_PAGES } from './numbers.js';
import { PLACE_CASE_PAGES, PLACE_GRID_PAGE } from './placeCases.js';
import { POSSESSIVE_PAGES } from './possessives.js';
import { PREFIX_PAGES } from './prefixes.js';
import { POSTPOSITION_PAGE, PRONOUN_PAGES } from './pronouns.js';
import { ROLE_CASE_PAGES } from './roleCases.js';
import { SENTENCE_PAGES } from './sentences.js';
import { SOUND_PAGES } from './sounds.js';
import { VERB_CLASS_PAGES } from './verbClasses.js';
import { VERB_TENSE_PAGES } from './verbTenses.js';
import { VERB_USE_PAGES } from './verbUses.js';
import { VERB_WORD_PAGES } from './verbWords.js';

// A body is Markdown, in which a {{…}} line stands for a table that the engines fill in.
// The page of a single case takes its title and summary from that case.
// "Drill this" opens the drill topic of the page's own id. `earTopicId` names one that is heard.
export const TOPIC_KINDS = {
  sound: { title: 'Sounds and harmony', pages: [...HARMONY_PAGES, ...SOUND_PAGES] },
  verb: {
    title: 'Verbs',
    pages: [...VERB_TENSE_PAGES, ...VERB_CLASS_PAGES, ...VERB_USE_PAGES, ...VERB_WORD_PAGES],
  },
  case: {
    title: 'Cases',
    pages: [PLACE_GRID_PAGE, ...ROLE_CASE_PAGES, ...PLACE_CASE_PAGES, POSTPOSITION_PAGE],
  },
  declension: { title: 'Nouns and adjectives', pages: [...DECLENSION_PAGES, ...ADJECTIVE_PAGES] },
  prefix: { title: 'Verbal prefixes', pages: PREFIX_PAGES },
  possessive: { title: 'Possessives and pronouns', pages: [...POSSESSIVE_PAGES, ...PRONOUN_PAGES] },
  number: { title: 'Numbers and time', pages: NUMBER_PAGES },
  sentence: { title: 'Sentences', pages: SENTENCE_PAGES },
};
