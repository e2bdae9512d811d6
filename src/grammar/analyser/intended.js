// What a word with a misbuilt ending was meant to be: kertek for kertok.

import { textOf } from '../form.js';
import { decline } from '../nouns/decline.js';
import { DEGREE_PREFIXES } from '../nouns/degrees.js';
import { isDeclined } from '../nouns/lexicon.js';
import { nounMistakes } from '../nouns/mistakes.js';
import { normalise } from '../text.js';
import { readingOf, searchFor, spells } from './confirm.js';
import { LONGEST_WORD } from './index.js';
import { hasOthersEnding, proposals } from './misbuilt.js';
import { cellsAfter, tablesFor } from './propose.js';
import { readWord } from './words.js';

const SUPERLATIVE = DEGREE_PREFIXES.superlative.text;
// barát-om-ok, barát-ok-om
const PLURAL_BY_OWNER = [/([md]|nk)[aeoö]k/, /^[aeoö]?k([aeoö][md]|[uü]nk)/];
// The proposer has these in so many shapes that it would find them in most slips.
const AS_LISTED = {
  instrumental: /v[ae]l$/,
  translative: /v[áé]$/,
  superessive: /n$/,
  adverb: /[ae]n$/,
};

const isStacked = ({ family, possessee }) => family || possessee;

function readingsMeant(nominal, cell, mistake) {
  const [form] = decline(nominal, cell);
  return form ? [{ ...readingOf(nominal, cell, form, textOf(form)), mistake }] : [];
}

/** The mistakes that drills offer, and any ending of another harmony. */
const knownMistakes = (search) =>
  [...proposals(search)].flatMap(([nominal, cell]) => {
    // tükörek is no tükörék that has lost an accent.
    if (isStacked(cell) && !search.word.includes('é', nominal.lemma.length)) return [];
    const known = nounMistakes(nominal, cell).find(({ text }) => spells(search, text));
    const kind = cell.degree && nominal.facts.comparative ? 'stem' : 'harmony';
    const mistake = known?.kind ?? (hasOthersEnding(search, nominal, cell) && kind);
    return mistake ? readingsMeant(nominal, cell, mistake) : [];
  });

/** The cells that an ending asks for, whatever its harmony and linking vowel. */
function cellsAskedBy(lemma, ending) {
  const cellsOf = (text) => cellsAfter(tablesFor(false), lemma + text, lemma.length);
  const ownedPlurals = PLURAL_BY_OWNER.filter((plural) => plural.test(ending))
    .flatMap((plural) => cellsOf(ending.replace(plural, '$1')))
    .filter(({ owner, number }) => owner && number === 'sg')
    .map((cell) => ({ ...cell, number: 'pl' }));
  return [...cellsOf(ending), ...ownedPlurals].filter(
    (cell) => !isStacked(cell) && (AS_LISTED[cell.case]?.test(ending) ?? true),
  );
}

/** An ending put straight on the dictionary form: tükörek, lóak, sokabb, azban, énnek. */
const onDictionaryForm = ({ word, beginnings }) =>
  [...new Set(beginnings)].flatMap((nominal) => {
    const { lemma } = nominal;
    const takesEndings = nominal.facts.table || (lemma.length > 1 && isDeclined(nominal));
    if (!takesEndings || nominal.source !== 'listed' || word === lemma || !word.startsWith(lemma))
      return [];
    return cellsAskedBy(lemma, word.slice(lemma.length))
      .flatMap((cell) => readingsMeant(nominal, cell, 'stem'))
      .map((each) => (each.text.startsWith(lemma) ? { ...each, mistake: 'ending' } : each));
  });

function misbuiltReadings(word, options) {
  const search = searchFor(word, options);
  readWord(search);
  return [...knownMistakes(search), ...onDictionaryForm(search)];
}

/** legjóbb is misbuilt as jóbb is. */
const misbuiltSuperlatives = (word, options) =>
  misbuiltReadings(word.slice(SUPERLATIVE.length), options)
    .filter(({ cell }) => cell.degree)
    .flatMap(({ nominal, cell, mistake }) =>
      readingsMeant(nominal, { ...cell, degree: 'superlative' }, mistake),
    );

/** For a word with no readings: those of the right forms, each with the kind of its `mistake`. */
export function analyseMisbuilt(typed, options) {
  if (typed.length > LONGEST_WORD) return [];
  const word = normalise(typed);
  const superlatives = word.startsWith(SUPERLATIVE) ? misbuiltSuperlatives(word, options) : [];
  return [...misbuiltReadings(word, options), ...superlatives];
}
