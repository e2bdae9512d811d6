import { withoutAccents } from '../text.js';
import { shownForms } from '../verbs/conjugate.js';
import { derivedVerb } from '../verbs/derived.js';
import { coreOf, isShown, textOf } from '../form.js';
import { formsBehind } from '../verbs/formsBehind.js';
import { knownVerb } from '../verbs/lexicon.js';
import { verbPhrases } from '../verbs/phrases.js';
import { formsBegunBy } from './completions.js';
import { guessesFor } from './guesses.js';
import { lemmaShelves } from './lemmaShelves.js';
import { readQuery } from './query.js';

/** Matches that only begin with the query fill the list up to this length. */
const LIST_LENGTH = 30;

/** How good a match is, the best first. Within a tier, common verbs come first. */
const TIERS = [
  'lemma',
  'form',
  'stem',
  'commonWithoutAccents',
  'besidePhrase',
  'byRule',
  'english',
  'withoutAccents',
  'byRuleWithoutAccents',
  'doubtfulPrefix',
  'lemmaBegun',
  'formBegun',
  'englishBegun',
  'guess',
];

function matchOf(verb, tier, via, { cells = [], form = verb.id, otherForms = [] } = {}) {
  const match = { verb, cells, form, otherForms, via, isPartial: tier.endsWith('Begun') };
  return { match, tier: TIERS.indexOf(tier) };
}

function tierOf(verb, isExact, exactTier) {
  if (verb.byRule) return isExact ? 'byRule' : 'byRuleWithoutAccents';
  if (isExact) return exactTier;
  return verb.rank === Infinity ? 'withoutAccents' : 'commonWithoutAccents';
}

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

function formMatches(text, withPartial) {
  const readings = wordReadings(text);
  // A hyphen that belongs to no verb joins two: jön-megy.
  const words = text.split(readings.length > 0 || text.includes(' ') ? ' ' : '-');
  if (words.length > 1 && words[0] !== 'to') readings.push(...phraseReadings(words));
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

/** Dictionary forms that the text begins, which include those it is the stem of: dolgoz. */
function lemmaMatches(text) {
  const plain = withoutAccents(text);
  const { ids, index } = lemmaShelves().get(plain[0]) ?? {};
  if (!ids) return [];
  const stemOf = index.equalTo(`${plain}ik`);
  const matches = [];
  for (const at of new Set([...index.beginningWith(plain, LIST_LENGTH), ...stemOf])) {
    const isStem = stemOf.includes(at);
    const verb = knownVerb(ids[at]);
    if (!verb) continue;
    const tier = isStem ? tierOf(verb, verb.stem === text, 'stem') : 'lemmaBegun';
    // Whoever types an accent means it: "mé" lists mér before megy.
    const lacksAccents = !isStem && text !== plain && !verb.id.startsWith(text);
    matches.push({ ...matchOf(verb, tier, 'lemma'), ...(lacksAccents && { rank: Infinity }) });
  }
  return matches;
}

function glossMatches({ whole = [], begun = [] } = {}) {
  const inOrder = (ids, tier) =>
    ids.flatMap((id, rank) =>
      knownVerb(id) ? [{ ...matchOf(knownVerb(id), tier, 'english'), rank }] : [],
    );
  return [...inOrder(whole, 'english'), ...inOrder(begun, 'englishBegun')];
}

const guessMatches = (text) =>
  guessesFor(text).map(({ verb, ...reading }) => matchOf(verb, 'guess', 'guess', reading));

const rankOf = ({ rank, match }) => rank ?? match.verb.rank;

/** The best match of each verb, in order. */
function ranked(found) {
  const byVerb = new Map();
  for (const { match } of found.sort((a, b) => a.tier - b.tier || rankOf(a) - rankOf(b) || 0)) {
    const hasRoom = !match.isPartial || byVerb.size < LIST_LENGTH;
    if (hasRoom && !byVerb.has(match.verb.id)) byVerb.set(match.verb.id, match);
  }
  return [...byVerb.values()];
}

const ACCOUNTED_FOR = ['lemma', 'form', 'stem', 'byRule', 'english'];

/**
 * { problem, matches: [{ verb, cells, form, otherForms, via, isPartial }] }, the best first. `cells`
 * are those of `form`; `otherForms`, as [{ form, cells }], are the verb's other spellings that fit.
 * A partial match merely begins with what was typed. `byMeaning` may add the ids of the verbs that
 * mean the text, as { whole, begun }.
 */
export function findVerbs(query, byMeaning) {
  const { text, problem } = readQuery(query);
  if (problem) return { problem, matches: [] };
  const found = [
    ...formMatches(text, true),
    ...lemmaMatches(text),
    ...glossMatches(byMeaning?.(text, LIST_LENGTH)),
  ];
  if (!found.some(({ tier }) => ACCOUNTED_FOR.includes(TIERS[tier]))) {
    found.push(...guessMatches(text));
  }
  return { problem: null, matches: ranked(found) };
}

/** Builds the indexes, which the first search would otherwise wait for. */
export function warmUpSearch() {
  lemmaShelves();
  formsBehind('olvas');
}
