// The verbs that a word or a phrase is a form of, one match for each.

import { coreOf, isShown, textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { shownForms } from '../verbs/conjugate.js';
import { derivedVerb } from '../verbs/derived.js';
import { formsBehind } from '../verbs/formsBehind.js';
import { verbPhrases } from '../verbs/phrases.js';
import { formsBegunBy } from './completions.js';
import { matchOf, tierOf } from './tiers.js';

/** [{ form, cells }], one for each spelling: varnak is both várnak and várnák. */
function formsIn(readings) {
  const forms = new Map();
  for (const { verb, cell, form } of readings) {
    const shown = isShown(form) ? form : (shownForms(verb, cell)[0] ?? form);
    if (!forms.has(coreOf(shown))) forms.set(coreOf(shown), { form: textOf(shown), cells: [] });
    const { cells } = forms.get(coreOf(shown));
    if (!cells.includes(cell)) cells.push(cell);
  }
  return [...forms.values()];
}

/** Those that pass the test, or all of them if none does. */
const narrowed = (readings, test) => (readings.some(test) ? readings.filter(test) : readings);

/** One match from one verb's readings: exact spellings hide the others, and shown forms the dated. */
function matchFrom(all, text) {
  const best = [
    (reading) => !reading.doubt,
    (reading) => reading.isWhole,
    (reading) => reading.isExact,
    (reading) => isShown(reading.form),
  ].reduce(narrowed, all);
  const [first] = narrowed(best, (reading) => textOf(reading.form) === text);
  const { verb, form, isExact, isWhole, doubt } = first;
  if (!isWhole) return [matchOf(verb, 'formBegun', 'form', formsIn([first])[0])];

  const isLemma =
    withoutAccents(verb.id) === withoutAccents(text) && (verb.id === text || !isExact);
  // A rare verb's dictionary form yields to a common verb's form: kérd is first of all kér.
  const isProminent = verb.rank !== Infinity || verb.note !== null;
  const exactTier = isLemma && isProminent ? 'lemma' : isShown(form) ? 'form' : 'stem';
  const tier = doubt ?? tierOf(verb, isExact, exactTier);
  const via = verb.byRule && !verb.suffixedFrom ? 'prefix' : isLemma ? 'lemma' : 'form';
  const [main, ...otherForms] = formsIn([first, ...best]);
  const match = matchOf(verb, tier, via, { ...main, otherForms });
  // Olvashatok leads to olvashat, and on to olvas.
  const source = verb.potentialOf ?? verb.suffixedFrom;
  if (!source) return [match];
  const plain = matchOf(derivedVerb(source), tier, via === 'prefix' ? via : 'form');
  return [match, { ...plain, rank: verb.rank }];
}

const BLIND = { blind: true };

const wordReadings = (word, doubt) =>
  formsBehind(word, BLIND).map(({ verb, cell, form, text }) => ({
    verb,
    cell,
    form,
    isExact: text === word,
    isWhole: true,
    doubt,
  }));

/** A verb that has a prefix apart from it is also offered alone, with a `doubt` that names its tier. */
function phraseReadings(words) {
  const phrases = verbPhrases(words, BLIND);
  // In "el szerettem volna menni" the verb that matters is the one with the prefix.
  const main = narrowed(phrases, ({ readings }) => readings[0].verb.prefix);
  const doubtOf = (phrase) =>
    phrase.isDoubtful ? 'doubtfulPrefix' : main.includes(phrase) ? undefined : 'besidePhrase';
  const joined = phrases.flatMap((phrase) =>
    phrase.readings.map((reading) => ({
      ...reading,
      isExact: words[phrase.at].endsWith(coreOf(reading.form)),
      isWhole: true,
      doubt: doubtOf(phrase),
    })),
  );
  const alone = words.flatMap((word, at) => {
    const phrase = phrases.find(({ places }) => places.includes(at));
    if (phrase && phrase.at !== at) return [];
    const isSecond = phrases.some(({ isDoubtful }) => !isDoubtful);
    return wordReadings(word, isSecond ? 'besidePhrase' : undefined);
  });
  return [...joined, ...alone];
}

export function formMatches(text, tokens, withPartial) {
  const readings = wordReadings(text);
  // A hyphen that belongs to no verb joins two: jön-megy.
  const words = readings.length > 0 || text.includes(' ') ? tokens : text.split('-');
  if (/[ -]/.test(text) && words.length > 1 && words[0] !== 'to')
    readings.push(...phraseReadings(words));
  if (withPartial) readings.push(...formsBegunBy(text));
  // A suffix is the last resort: kértetek is kér, hardly kértet.
  const isSettled = readings.some(({ verb, isWhole, doubt }) => isWhole && !doubt && !verb.byRule);
  const byVerb = new Map();
  for (const reading of readings) {
    if (reading.verb.suffixedFrom && (isSettled || !reading.isWhole)) continue;
    if (!byVerb.has(reading.verb.key)) byVerb.set(reading.verb.key, []);
    byVerb.get(reading.verb.key).push(reading);
  }
  return [...byVerb.values()].flatMap((ofVerb) => matchFrom(ofVerb, text));
}
