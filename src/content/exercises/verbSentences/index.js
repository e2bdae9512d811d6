// A line is a sentence and its English. [verb person def] is the gap, which the engine fills: the verb
// may have +hat, the person may be Ön or Önök, and "def" or "you" names the object. {Braces} mark the
// object that settles the conjugation, and <brackets> the words that settle the tense. A verb has one
// sentence to a cell, since those two make the key. A prefix must stand where the tables have it.

import { CONDITIONAL, PAST_CONDITIONAL } from './conditional.js';
import { FUTURE } from './future.js';
import { IMPERATIVE } from './imperative.js';
import { INFINITIVE, PERSONAL_INFINITIVE } from './infinitive.js';
import { PAST } from './past.js';
import { POTENTIAL } from './potential.js';
import { PRESENT } from './present.js';

export const VERB_SENTENCES = {
  present: PRESENT,
  past: PAST,
  conditional: CONDITIONAL,
  pastConditional: PAST_CONDITIONAL,
  future: FUTURE,
  imperative: IMPERATIVE,
  infinitive: INFINITIVE,
  personalInfinitive: PERSONAL_INFINITIVE,
  // The present of verbs in -hat/-het, which a drill on the present does not ask.
  potential: POTENTIAL,
};
