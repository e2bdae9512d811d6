// `conjugate --tsv`. Verbs of one class that end alike differ only in how they begin, so the engine
// conjugates the first of them into a pattern, with gaps that the others fill.

import { isShown, textOf } from '../../src/grammar/form.js';
import { isVowel } from '../../src/grammar/sounds.js';
import { ALL_CELLS } from '../../src/grammar/verbs/cells.js';
import { allForms } from '../../src/grammar/verbs/conjugate.js';
import { isMarginal } from '../../src/grammar/verbs/gaps.js';
import { harmonyOfStem } from '../../src/grammar/verbs/stems.js';
import { withFacts } from '../../src/grammar/verbs/verb.js';
import { cellColumns } from './cellColumns.js';
import { verbNamed } from './verbNamed.js';

// The tenses of an answer key, and the future.
const TENSES = ['present', 'past', 'conditional', 'future', 'imperative', 'infinitive'];
const CELLS = ALL_CELLS.filter((cell) => TENSES.includes(cell.tense));
const COLUMNS = CELLS.map((cell) => `\t${cellColumns(cell).join('\t')}\t`);
const TO_YOU = CELLS.find((cell) => cell.object === 'you');

/** input, tense, object, person, form */
export function rowsOf(input, verb) {
  let text = '';
  CELLS.forEach((cell, at) => {
    for (const form of allForms(verb, cell)) {
      if (isShown(form)) text += `${input}${COLUMNS[at]}${textOf(form)}\n`;
    }
  });
  return text;
}

const [PREFIX, START] = ['^', '~'];

/** UTF-8 as a string of one character a byte, which is copied and written out with no encoding. */
const asBytes = (text) => Buffer.from(text).toString('latin1');

function lastVowelIn(stem) {
  let at = stem.length - 1;
  while (at > 0 && !isVowel(stem[at])) at -= 1;
  return at;
}

/**
 * The start that all of a verb's stems share. Its class says all that its endings need to know of
 * that. Listed forms are written out, and have none.
 */
function startOf({ inflection: { lemma, stem, secondStem, forms }, transitivity }) {
  // The last vowel matters where it drops, and where -ul or -ad rules out -lak.
  const vowel = Math.min(lastVowelIn(stem), lastVowelIn(secondStem ?? stem));
  const end = secondStem || transitivity === 'rare' ? vowel : vowel + 1;
  const start = stem.slice(0, end);
  return !forms && lemma.startsWith(start) && (secondStem ?? stem).startsWith(start) ? start : '';
}

/** All that the forms after the start depend on. */
function keyOf(verb, { length }) {
  const { inflection, prefix, splits, transitivity, tenses, persons } = verb;
  const { lemma, harmony, linking, past, imperative, firstPerson, secondStem } = inflection;
  let key = `${lemma.slice(length)} ${harmony} ${linking} ${past} ${imperative} ${firstPerson}`;
  key += ` ${transitivity} ${length > 0} ${prefix === null} ${splits} ${isMarginal(verb, TO_YOU)}`;
  if (!lemma.startsWith(inflection.stem)) key += ` ${inflection.stem}`;
  if (tenses || persons) key += ` ${tenses} ${persons}`;
  if (secondStem) {
    const { alternation, dropping, cluster } = inflection;
    key += ` ${secondStem.slice(length)} ${harmonyOfStem(secondStem, inflection)}`;
    key += ` ${alternation} ${dropping} ${cluster}`;
  }
  return inflection.forms ? `${key} listed` : key;
}

/** The rows of a verb that is named by its id, cut where its start goes. */
function patternOf(verb, start) {
  const marked = (text) => text && start + START + text.slice(start.length);
  const { lemma, stem, secondStem } = verb.inflection;
  const facts = { lemma: marked(lemma), stem: marked(stem), secondStem: marked(secondStem) };
  const inflection = start ? withFacts(verb.inflection, facts) : verb.inflection;
  const prefix = verb.prefix && PREFIX;
  const rows = rowsOf((prefix ?? '') + inflection.lemma, { ...verb, prefix, inflection });
  return asBytes(rows).split(asBytes(start) + START);
}

const patterns = new Map();

/** The verb's rows, as bytes. */
export function bytesOf(input, verb) {
  // Which commands an irregular verb has may depend on its prefix: gyere be, but jöjj rá.
  const isParticular = verb.inflection.forms?.['imperative indefinite 2pl'];
  if (isParticular || input !== verb.id) return asBytes(rowsOf(input, verb));
  const start = startOf(verb);
  const key = keyOf(verb, start);
  let pattern = patterns.get(key);
  if (!pattern) patterns.set(key, (pattern = patternOf(verb, start)));
  const rows = pattern.join(asBytes(start));
  return verb.prefix ? rows.split(PREFIX).join(asBytes(verb.prefix)) : rows;
}

export const tsvBytes = (input, options) =>
  Buffer.from(bytesOf(input, verbNamed(input, options)), 'latin1');
