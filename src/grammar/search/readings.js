// From words to the verbs and cells that produce them. The engine confirms each candidate by
// conjugating it, so no grammar is written backwards and no form is indexed.

import { WORD_PREFIXES } from '../../content/verbs/prefixes.js';
import { withoutAccents } from '../text.js';
import { ALL_CELLS, ONE_WORD_CELLS } from '../verbs/cells.js';
import { allForms } from '../verbs/conjugate.js';
import { coreOf } from '../form.js';
import { recentCache } from '../verbs/recentCache.js';
import { candidatesFor } from './candidates.js';
import { prefixSpeltBy } from './prefixes.js';

// One keystroke mostly asks about the same verbs as the last.
const tables = recentCache(32);
const oneWordTables = recentCache(64);

/** fogom, volna, or '' */
function auxiliaryOf({ before, after }) {
  let text = '';
  if (before.length + after.length < 2) return text;
  for (const part of before.concat(after)) {
    if (part.role === 'auxiliary' || part.role === 'ending') text += part.text;
  }
  return text;
}

function conjugateInFull(verb, cells) {
  const rows = [];
  for (const cell of cells) {
    for (const form of allForms(verb, cell)) {
      rows.push({ cell, form, core: coreOf(form), auxiliary: auxiliaryOf(form) });
    }
  }
  return { rows, plainCores: withoutAccents(rows.map((row) => row.core).join('\n')).split('\n') };
}

/** Every form of a verb as { cell, form, core, auxiliary }, and the cores without their accents. */
export const tableOf = (verb) => tables(verb.id, () => conjugateInFull(verb, ALL_CELLS));

/** The same without the tenses that need a second word, as only an irregular verb's may not: leszek. */
const oneWordTableOf = (verb) =>
  verb.irregularForms
    ? tableOf(verb)
    : oneWordTables(verb.id, () => conjugateInFull(verb, ONE_WORD_CELLS));

/**
 * The readings of one word, as [{ word, verb, cell, form, auxiliary, isExact, isWhole }]. One that
 * is not whole is a form that the word only begins. `others` may hold the word's fog or volna.
 */
export function readingsOf(word, { loosePrefix, others = [] } = {}) {
  const readings = [];
  for (const { verb, core } of candidatesFor(withoutAccents(word), loosePrefix)) {
    const { rows, plainCores } = others.length > 0 ? tableOf(verb) : oneWordTableOf(verb);
    const lead = loosePrefix ? '' : (verb.prefix ?? '');
    for (let at = 0; at < rows.length; at += 1) {
      if (!plainCores[at].startsWith(core)) continue;
      const { cell, form, auxiliary: needed } = rows[at];
      const auxiliary =
        needed && others.find((other) => withoutAccents(other) === withoutAccents(needed));
      // Gyere has no one-word form with a prefix.
      const isApart = form.after.some(({ role }) => role === 'prefix');
      if ((needed && !auxiliary) || (isApart && !loosePrefix)) continue;
      const isWhole = plainCores[at].length === core.length;
      readings.push({
        word,
        verb,
        cell,
        form,
        auxiliary,
        isWhole,
        isExact: lead + rows[at].core === word,
      });
    }
  }
  return readings;
}

/** Those that pass the test, or all of them if none does. */
export const narrowed = (readings, test) =>
  readings.some(test) ? readings.filter(test) : readings;

const without = (words, at) => words.filter((_, other) => other !== at);

const isInfinitiveOrFuture = ({ cell }) => cell.object === null || cell.tense === 'future';

/** With its fog or volna, a word is that tense and nothing else, and the auxiliary is no verb. */
function wholeReadings(words, loosePrefix) {
  const byWord = words.map((word, at) => {
    const readings = readingsOf(word, { loosePrefix, others: without(words, at) });
    return narrowed(
      readings.filter(({ isWhole }) => isWhole),
      ({ auxiliary }) => auxiliary,
    );
  });
  const auxiliaries = byWord.flat().map(({ auxiliary }) => auxiliary);
  return byWord.filter((_, at) => !auxiliaries.includes(words[at])).flat();
}

/** The readings in which the word at this place is the prefix of another. */
function readingsWithPrefix(words, at) {
  const prefix = prefixSpeltBy(words[at]);
  if (!prefix) return [];
  // A prefix is joined to the verb that it stands before, so "ki mondta" asks who.
  const isApart = ({ word }) => WORD_PREFIXES.includes(prefix) && word === words[at + 1];
  return wholeReadings(without(words, at), prefix).map((reading) =>
    isApart(reading) ? { ...reading, doubt: 'prefixMisplaced' } : reading,
  );
}

/**
 * The readings of a phrase, such as "nem írom meg" or "el fogok menni". Words that are no verb are
 * passed over. A reading that makes poor use of a loose prefix has a `doubt`, which names its tier.
 */
export function readingsOfPhrase(words) {
  // Without accents, more than one word may look like a prefix: hozza fel, hozzá.
  const prefixed = words.flatMap((_, at) => readingsWithPrefix(words, at));
  if (prefixed.length === 0) return wholeReadings(words);
  const plain = wholeReadings(words.filter((word) => !prefixSpeltBy(word)));
  const areWords = words.map(prefixSpeltBy).every((each) => !each || WORD_PREFIXES.includes(each));
  const doubt = areWords ? 'prefixAsWord' : 'prefixMisplaced';
  // In "el akarok menni" the prefix is the infinitive's.
  const joined = narrowed(prefixed, isInfinitiveOrFuture);
  return [...joined, ...plain.map((reading) => ({ ...reading, doubt }))];
}
