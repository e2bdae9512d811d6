// What a wrongly built word was meant to be, and the rule that it broke.

import { analyseMisbuilt } from '../../grammar/analyser/intended.js';
import { readAs } from '../../grammar/analyser/readAs.js';
import { nounNote, PLACE_GRID } from '../../grammar/nouns/index.js';
import { sayNumber } from '../../grammar/numbers/index.js';
import { DIRECTIONS, placeForms, placeNominal } from '../../grammar/places/index.js';
import { HARMONIES } from '../../grammar/sounds.js';
import { normalise } from '../../grammar/text.js';
import { explain } from '../../grammar/verbs/index.js';
import { intendedVerbReadings } from '../../grammar/verbs/misbuilt.js';
import { extraWords } from '../readings/headwords.js';
import { rankedReadings } from '../readings/index.js';
import { nounPageId } from '../topicPages.js';
import { readingsOf } from './hungarian.js';

const LONGEST_WORD = 40;
const LONGEST_PLACE_ENDING = '-ban'.length;
const OTHER_ACCENTS = 2;
const PLACE_COST = 8;

function verbRule({ verb, cell, text, mistake }) {
  const { rules } = explain(verb, cell).find((form) => form.text === text);
  const harmony = rules.filter(({ pageId }) => pageId === 'harmony');
  const told =
    mistake === 'harmony' && harmony.length > 0
      ? harmony
      : rules.filter((rule) => !harmony.includes(rule));
  return {
    note: told
      .slice(0, 2)
      .map(({ note }) => note)
      .join(' '),
    pageId: told[0]?.pageId,
  };
}

const rulePageId = (cell) => (cell.degree ? 'comparison' : nounPageId(cell));

const nominalRule = ({ nominal, cell, form, mistake }) => ({
  note: nounNote(nominal, cell, form),
  pageId: mistake === 'harmony' ? 'harmony' : rulePageId(cell),
});

function misbuiltWords(word) {
  const readings = [
    ...intendedVerbReadings(word),
    ...analyseMisbuilt(word, { blind: true, extraWords }),
  ];
  // Each is ranked as if it had been typed, since none is nearer to what was.
  return readings
    .flatMap((reading) => rankedReadings(reading.text, { readings: [reading] }))
    .filter(
      ({ text, nominal }) => normalise(text) !== word && !(nominal && readAs(word, nominal).length),
    )
    .map((reading) => {
      const { note, pageId } = reading.verb ? verbRule(reading) : nominalRule(reading);
      const stems = [reading.parts[0].text.slice(0, -1), reading.lemma];
      const hasAccents = stems.some((stem) => word.startsWith(stem.toLowerCase()));
      const cost = reading.cost + (hasAccents ? 0 : OTHER_ACCENTS);
      return {
        text: reading.text,
        lemma: reading.lemma,
        kind: reading.mistake,
        note,
        pageId,
        cost,
      };
    });
}

/** Which of where, to and from the word's ending asks of the place, in whatever set or harmony. */
function directionOf(word, place) {
  const nominal = placeNominal(place);
  const cases = HARMONIES.flatMap((harmony) =>
    [true, false].map((hyphen) => ({ ...nominal, harmony, hyphen })),
  )
    .flatMap((other) => readAs(word, other, { blind: true }))
    .map(({ cell }) => !cell.owner && !cell.possessee && cell.number === 'sg' && cell.case);
  return DIRECTIONS.find(
    (_, at) => cases.includes(PLACE_GRID.in[at]) || cases.includes(PLACE_GRID.on[at]),
  );
}

/** Budapestben, Debrecenen, Sydneyben: a place has its own set of endings. */
function misplacedEndings(word) {
  for (
    let end = word.length - 1;
    end >= Math.max(2, word.length - LONGEST_PLACE_ENDING);
    end -= 1
  ) {
    const { place } =
      readingsOf(word.slice(0, end)).find((each) => each.place?.name === each.text) ?? {};
    const direction = place && directionOf(word, place);
    if (!direction) continue;
    const forms = placeForms(place);
    if (forms[direction].some((form) => readingsOf(word).some(({ text }) => text === form)))
      return [];
    const [where, to, from] = DIRECTIONS.map((each) => `*${forms[each][0]}*`);
    const note = `Each place has its own endings: ${where} (in), ${to} (to), ${from} (from).`;
    return [
      { text: forms[direction][0], kind: 'place', note, pageId: 'cases-grid', cost: PLACE_COST },
    ];
  }
  return [];
}

function misbuiltNumber(word) {
  const { mended, problem } = sayNumber(word) ?? {};
  if (!mended) return [];
  const note = problem.replace(/ Write .*/, '').replace(/[*~]/g, '');
  return [{ text: mended, kind: 'harmony', note, pageId: 'harmony', cost: 0 }];
}

/**
 * [{ text, lemma?, kind, note, pageId, cost }]: the right forms that one word may be an attempt at,
 * the likeliest first. `note` is marked text, and `kind` one of harmony, linkingVowel, assimilation,
 * sibilant, ik, stem, ending and place. A real word may have some too: olvassz is olvaszt's command.
 */
export function diagnoseForm(typed) {
  const word = normalise(typed);
  if (word.length > LONGEST_WORD) return [];
  if (/\d/.test(word)) return misbuiltNumber(word);
  const found = [...misplacedEndings(word), ...misbuiltWords(word)].sort((a, b) => a.cost - b.cost);
  return found.filter(({ text }, at) => found.findIndex((other) => other.text === text) === at);
}
