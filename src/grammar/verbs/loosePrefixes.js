// Which verb, if any, a prefix that stands apart belongs to.

import {
  ARTICLES,
  AUXILIARIES,
  EVERYDAY_PREFIXES,
  HALF_AUXILIARIES,
  LEADING_PREFIXES,
  LIGHT_WORDS,
  PARTICLES,
  PASSING,
  POSTPOSITIONS,
  PREDICATES,
} from '../../content/verbs/phraseWords.js';
import { rootVerb } from './verb.js';

const inTenses = (pattern) => (hit) => pattern.test(hit.cell.tense);
const isAmong = (ids) => (hit) => ids.has(rootVerb(hit.verb).id);

const isFinite = ({ cell }) => cell.object !== null;
const isCommand = inTenses(/^imperative/);
const followsAuxiliary = inTenses(/nfinitive$|^adverbial/);
const isAttribute = inTenses(/Participle$|^possible/);
const isAuxiliary = isAmong(AUXILIARIES);

// An adjective in -ható can be the predicate, and then splits as a verb does: nem vehető át.
const isPredicate = (hit) => isFinite(hit) || hit.cell.tense === 'possible';

/** { at, hits } if the word there makes a verb with the prefix, in a cell that `fits`. */
function hostAt(sentence, at, prefix, fits) {
  if (!sentence.mayBeVerb(at)) return null;
  // An auxiliary takes no new prefix: there is no bevan.
  const mustBeListed = EVERYDAY_PREFIXES.has(prefix) || sentence.verbsAt(at).some(isAuxiliary);
  const all = sentence.readWith(prefix, at).filter(fits);
  const listed = all.filter(({ verb }) => !verb.byRule);
  const hits = listed.length > 0 || mustBeListed ? listed : all;
  return hits.length > 0 ? { at, hits } : null;
}

/** El kell, hogy menjek; el kell menjek. */
function commandAfterKell(sentence, auxiliary, prefix) {
  if (!sentence.verbsAt(auxiliary).some(({ verb }) => verb.id === 'kell')) return null;
  const at = [1, 2, 3, 4]
    .map((step) => auxiliary + step)
    .find((place) => ![',', 'hogy', 'volna'].includes(sentence.words[place]));
  return hostAt(sentence, at, prefix, isCommand);
}

/** Ki kell tölteni, be van zárva; or failing that the verb at `next` itself: meg is tudom. */
function hostAcross(sentence, next, prefix, orElse) {
  const { verbsAt, beside } = sentence;
  const [first, second] = beside(next, 1).filter((at) => verbsAt(at).some(followsAuxiliary));
  if (first === undefined) return commandAfterKell(sentence, next, prefix) ?? orElse();
  const passes = second !== undefined && verbsAt(first).some(isAmong(PASSING));
  const passedTo = passes && hostAt(sentence, second, prefix, followsAuxiliary);
  return passedTo || hostAt(sentence, first, prefix, followsAuxiliary);
}

function hostAhead(sentence, at, prefix) {
  const { words, verbsAt, endsClause, beside } = sentence;
  // Az asztal alá kell tenni.
  const followsNoun = beside(at, -1).some((place) => !LIGHT_WORDS.has(words[place]));
  if (POSTPOSITIONS.has(prefix) && EVERYDAY_PREFIXES.has(prefix) && followsNoun) return null;
  const next = [at + 1, at + 2].find((place) => !PARTICLES.has(words[place])) ?? at + 3;
  const [isParted, isFirst] = [next > at + 1, endsClause(at - 1)];
  const kind = LEADING_PREFIXES[prefix];
  // Én meg nem tudom is "but I do not know".
  if (kind === 'conjunction' && !isFirst && words[at + 1] === 'nem') return null;
  // Just before its verb a prefix is written with it, so only one that is no word is a slip.
  const isWord = kind ? kind !== 'conjunction' || !isFirst : EVERYDAY_PREFIXES.has(prefix);
  const fits = (hit) => isFinite(hit) || (isParted && isAttribute(hit));
  const itself = () =>
    isParted || !(isWord || POSTPOSITIONS.has(prefix))
      ? hostAt(sentence, next, prefix, fits)
      : null;
  const verbs = verbsAt(next).filter(isFinite);
  const leads = verbs.some(isAuxiliary) || (!isParted && verbs.some(isAmong(HALF_AUXILIARIES)));
  return leads || PREDICATES.has(words[next])
    ? hostAcross(sentence, next, prefix, itself)
    : itself();
}

/** Eszik meg iszik; tudom ki jön; eszik túl sokat. But nem sends a real prefix behind its verb. */
function leadsOn({ words, verbsAt, endsClause }, at, kind) {
  if (!kind || endsClause(at + 1)) return false;
  if (kind === 'degree') return !ARTICLES.has(words[at + 1]) && words[at + 1] !== 'az';
  const isNegated = kind === 'conjunction' && words[at - 2] === 'nem';
  return !isNegated && verbsAt(at + 1).some(isFinite);
}

function hostBehind(sentence, at, prefix) {
  const { words, verbsAt, beside, endsClause } = sentence;
  const kind = LEADING_PREFIXES[prefix];
  if (leadsOn(sentence, at, kind)) return null;
  const staysClose =
    EVERYDAY_PREFIXES.has(prefix) ||
    POSTPOSITIONS.has(prefix) ||
    (kind === 'conjunction' && !endsClause(at + 1));
  for (const before of beside(at, -1)) {
    const fits = (hit) => isPredicate(hit) || (before === at - 1 && followsAuxiliary(hit));
    const host = words[before] !== 'volna' && hostAt(sentence, before, prefix, fits);
    if (host) return withCommandFirst(sentence, host);
    const isLight = LIGHT_WORDS.has(words[before]);
    if (!isLight && (staysClose || verbsAt(before).some(({ verb }) => verb.prefix))) return null;
  }
  return null;
}

/** A statement sends its prefix back only after a stressed word or nem, so írja alá is a command. */
function withCommandFirst(sentence, { at, hits }) {
  const { words, endsClause, markAfter } = sentence;
  const isUnstressed = endsClause(at - 1) || words[at - 1] === 'ne';
  const orders = isUnstressed || (markAfter(at).includes('!') && words[at - 1] !== 'nem');
  return { at, hits: orders ? hits.sort((a, b) => isCommand(b) - isCommand(a)) : hits };
}

/** Ki tudja nyitni? may ask who can, and so may "tudom, ki fog jönni". */
function mayAskWho({ words, endsClause, verbsAt, beside, markAfter }, at, prefix) {
  if (LEADING_PREFIXES[prefix] !== 'question' || !endsClause(at - 1)) return false;
  const verbs = beside(at, 1)
    .map(verbsAt)
    .find((hits) => hits.some(isFinite));
  const hasSubject = ({ verb, cell }) => cell.person === '3sg' && !verb.impersonal;
  return !!verbs?.some(hasSubject) && (markAfter(at).includes('?') || words[at - 1] === ',');
}

/** { at, hits, isDoubtful } for the verb that the word at this place is the prefix of, or null. */
export function hostOfPrefix(sentence, at) {
  const { words, prefixAt, verbsAt } = sentence;
  const prefix = prefixAt(at);
  if (!prefix) return null;
  // After an article it is a noun, unless it starts a phrase such as "a ki nem töltött rész".
  if (ARTICLES.has(words[at - 1])) {
    return words[at + 1] === 'nem' ? hostAt(sentence, at + 2, prefix, isAttribute) : null;
  }
  const ahead = hostAhead(sentence, at, prefix);
  // A prefix between two verbs is the first one's, unless the second is an auxiliary.
  const isSure = ahead && (ahead.hits.every(followsAuxiliary) || !verbsAt(at - 1).some(isFinite));
  const host = isSure ? ahead : (hostBehind(sentence, at, prefix) ?? ahead);
  return host && { ...host, isDoubtful: host.at > at && mayAskWho(sentence, at, prefix) };
}
