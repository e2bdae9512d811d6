// `conjugate --tsv`. Verbs of one class that end alike differ only in how they begin, so the engine
// conjugates the first of them into a template, with gaps that the others fill.

import { DIRECTIONS } from '../../src/content/verbs/prefixes.js';
import { coreOf, isShown } from '../../src/grammar/form.js';
import { ALL_CELLS } from '../../src/grammar/verbs/cells.js';
import { allForms } from '../../src/grammar/verbs/conjugate.js';
import { isMarginal } from '../../src/grammar/verbs/gaps.js';
import { harmonyOfStem } from '../../src/grammar/verbs/stems.js';
import { cellColumns } from './cellColumns.js';
import { filled, GAPS, templateOf } from './template.js';
import { verbNamed } from './verbNamed.js';

// The tenses of an answer key, and the future.
const TENSES = ['present', 'past', 'conditional', 'future', 'imperative', 'infinitive'];
export const CELLS = ALL_CELLS.filter((cell) => TENSES.includes(cell.tense));
const [INPUT, PREFIX, START] = GAPS;
const COLUMNS = CELLS.map((cell) => `${INPUT}\t${cellColumns(cell).join('\t')}\t`);
const TO_YOU = CELLS.find((cell) => cell.object === 'you');

// The most that a sound rule reads or changes of a stem.
const TELLING_END = /(?:[cdsz]{0,3}[sz]t?|ts?|[ln]l|dd|[aáeéiíoóöőuúüű])$/;

const withPart = (text, part) => text + (part.role === 'prefix' ? PREFIX : part.text);
const besideCore = (parts) => parts.reduce(withPart, '');

/** input, tense, object, person, form */
function rowsOf(verb, start) {
  let text = '';
  CELLS.forEach((cell, at) => {
    for (const form of allForms(verb, cell)) {
      if (!isShown(form)) continue;
      const core = START + coreOf(form).slice(start.length);
      text += `${COLUMNS[at]}${besideCore(form.before)}${core}${besideCore(form.after)}\n`;
    }
  });
  return text;
}

const untold = (stem) => stem.slice(0, TELLING_END.exec(stem)?.index);

/** The start that all of a verb's stems share, and no rule looks at. Listed forms have none. */
function startOf({ lemma, stem, secondStem, forms }) {
  let start = forms ? '' : untold(stem);
  const second = secondStem ? untold(secondStem) : start;
  while (!lemma.startsWith(start) || !second.startsWith(start)) start = start.slice(0, -1);
  return start;
}

/** All that the forms after the start depend on. */
function keyOf(verb, { length }) {
  const { inflection, prefix, splits, transitivity, tenses, persons } = verb;
  const { lemma, stem, harmony, linking, past, imperative, firstPerson, secondStem } = inflection;
  const objects = transitivity === 'none' ? '' : isMarginal(verb, TO_YOU);
  let key = `${lemma.slice(length)} ${stem.slice(length)} ${harmony} ${linking} ${past}`;
  key += ` ${imperative} ${firstPerson} ${objects} ${prefix && splits}`;
  if (tenses || persons) key += ` ${tenses} ${persons}`;
  if (secondStem) {
    const { alternation, dropping, cluster } = inflection;
    key += ` ${secondStem.slice(length)} ${harmonyOfStem(secondStem, inflection)}`;
    key += ` ${alternation} ${dropping} ${cluster}`;
  }
  // Which commands an irregular verb has may depend on its prefix: gyere be, but jöjj rá.
  return inflection.forms ? `${key} listed ${DIRECTIONS.includes(prefix)}` : key;
}

const templates = new Map();

export function bytesOf(input, verb) {
  const start = startOf(verb.inflection);
  const key = keyOf(verb, start);
  let template = templates.get(key);
  if (!template) templates.set(key, (template = templateOf(rowsOf(verb, start))));
  return filled(template, [input, verb.prefix ?? '', start]);
}

export const tsvBytes = (input, options) => bytesOf(input, verbNamed(input, options));
