import { withoutAccents } from '../text.js';
import { rankOf } from '../verbs/entries.js';
import { formsBehind } from '../verbs/formsBehind.js';
import { knownVerb } from '../verbs/lexicon.js';
import { formMatches } from './formMatches.js';
import { guessesFor } from './guesses.js';
import { lemmaShelves } from './lemmaShelves.js';
import { readQuery } from './query.js';
import { matchOf, tierOf, TIERS } from './tiers.js';

/** Matches that only begin with the query fill the list up to this length. */
const LIST_LENGTH = 30;

/** The -ik verbs that the text is the stem of: dolgoz. */
const stemMatches = (text) =>
  formsBehind(`${text}ik`, { blind: true })
    .filter(({ verb, text: form }) => verb.id === form && !verb.byRule)
    .map(({ verb }) => matchOf(verb, tierOf(verb, verb.stem === text, 'stem'), 'lemma'));

/** Dictionary forms that the text begins. */
function lemmaMatches(text) {
  const plain = withoutAccents(text);
  const { ids, index } = lemmaShelves().get(plain[0]) ?? {};
  return (index?.beginningWith(plain, LIST_LENGTH) ?? []).flatMap((at) => {
    const verb = knownVerb(ids[at]);
    if (!verb) return [];
    // Whoever types an accent means it: "mé" lists mér before megy.
    const lacksAccents = text !== plain && !verb.id.startsWith(text);
    return { ...matchOf(verb, 'lemmaBegun', 'lemma'), ...(lacksAccents && { rank: Infinity }) };
  });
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

// An unlisted verb is as likely as its base: elétette is elé + tesz before el + étet.
const placeOf = ({ rank, match: { verb } }) =>
  rank ?? (verb.byRule ? rankOf(verb.inflection.lemma) : verb.rank);

/** The best match of each verb, in order. */
function ranked(found) {
  const byVerb = new Map();
  for (const { match } of found.sort((a, b) => a.tier - b.tier || placeOf(a) - placeOf(b) || 0)) {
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
 * mean the text, as { whole, begun }. `wholeOnly` leaves out partial matches and guesses.
 */
export function findVerbs(query, { byMeaning, wholeOnly = false } = {}) {
  const { text, tokens, problem } = readQuery(query);
  if (problem) return { problem, matches: [] };
  const meant = glossMatches(byMeaning?.(text, wholeOnly ? 0 : LIST_LENGTH));
  const found = formMatches(text, tokens, !wholeOnly).concat(stemMatches(text), meant);
  if (!wholeOnly) {
    const isAccountedFor = found.some(({ tier }) => ACCOUNTED_FOR.includes(TIERS[tier]));
    found.push(...lemmaMatches(text), ...(isAccountedFor ? [] : guessMatches(text)));
  }
  return { problem: null, matches: ranked(found) };
}

/** Builds the indexes, which the first search would otherwise wait for. */
export function warmUpSearch() {
  lemmaShelves();
  formsBehind('olvas');
}
