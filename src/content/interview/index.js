// The interview's questions, a block for each. A question's id never changes.
//   # id | English (what to do, if that is not plain) | ids, or their beginnings, of other answers that would fit too (* for any)
//   a wording / another / a third
//   > words to listen for = their meaning; more = …
//   - the short answer | its English     (~ for one that is only an example)
//   + what the fuller answer adds | its English
// A block with no answer is asked once for each of the story's answers with its id. There {who},
// {whom}, {toWhom} and {withWhom} name the relative, and [one|other] is for the living or the dead,
// or for one sibling or several.

import { DATE_AND_TIME, SMALL_TALK } from './arriving.js';
import { GEOGRAPHY, SYMBOLS } from './country.js';
import { CLOSING, DOCUMENTS, INSTRUCTIONS, TELEPHONE } from './desk.js';
import { CHILDREN, PARENTS, PARTNER } from './family.js';
import { CULTURE, HISTORY } from './history.js';
import { FREE_TIME, LANGUAGE, WORK } from './life.js';
import { RESCUE } from './rescue.js';
import { MOTIVES, ROOTS } from './roots.js';
import { HOME, YOU } from './you.js';

const topic = (id, title, ...texts) => ({ id, title, texts });

/** In the order in which they are worth learning. */
export const INTERVIEW_TOPICS = [
  topic('you', 'You', YOU),
  topic('rescue', 'When you are stuck', RESCUE),
  topic('roots', 'Your Hungarian roots', ROOTS),
  topic('family', 'Spouse and children', PARTNER, CHILDREN),
  topic('parents', 'Parents and siblings', PARENTS),
  topic('home', 'Home and town', HOME),
  topic('work', 'School and work', WORK),
  topic('motives', 'Visits and motives', MOTIVES),
  topic('language', 'Learning Hungarian', LANGUAGE),
  topic('free-time', 'Daily life', FREE_TIME),
  topic('small-talk', 'Small talk', SMALL_TALK),
  topic('date', 'Today’s date and time', DATE_AND_TIME),
  topic('documents', 'Your documents', DOCUMENTS),
  topic('instructions', 'Instructions', INSTRUCTIONS),
  topic('symbols', 'Symbols and holidays', SYMBOLS),
  topic('geography', 'Geography', GEOGRAPHY),
  topic('history', 'History and culture', HISTORY, CULTURE),
  topic('closing', 'Closing, and the phone', CLOSING, TELEPHONE),
];

/** Who is asked about where there is no story: in the list of all questions. */
export const ANY_RELATIVE = {
  partner: ['a férje', 'a férjét', 'a férjének', 'a férjével', 'your husband'],
  child: ['a lánya', 'a lányát', 'a lányának', 'a lányával', 'your daughter'],
  parent: ['az édesanyja', 'az édesanyját', 'az édesanyjának', 'az édesanyjával', 'your mother'],
  ancestor: ['a nagyapja', 'a nagyapját', 'a nagyapjának', 'a nagyapjával', 'your grandfather'],
};

export const WEEKDAYS = [
  ['vasárnap', 'Sunday'],
  ['hétfő', 'Monday'],
  ['kedd', 'Tuesday'],
  ['szerda', 'Wednesday'],
  ['csütörtök', 'Thursday'],
  ['péntek', 'Friday'],
  ['szombat', 'Saturday'],
];

export const SEASONS = [
  ['tél', 'winter'],
  ['tavasz', 'spring'],
  ['nyár', 'summer'],
  ['ősz', 'autumn'],
];
