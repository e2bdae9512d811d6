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
import { isAmong, isFinite, isInfinitive } from './sentenceWords.js';

const isAuxiliary = isAmong(AUXILIARIES);
const isInVa = ({ cell }) => cell.tense === 'adverbialParticiple';
const isCommand = ({ cell }) => cell.tense === 'imperative';

/** { at, hits } if the word there makes a verb with the prefix, in a cell that `fits`. */
function hostAt(sentence, at, prefix, fits) {
  if (!sentence.mayBeVerb(at)) return null;
  // An auxiliary takes no new prefix: there is no bevan.
  const mustBeListed = EVERYDAY_PREFIXES.has(prefix) || sentence.verbsAt(at).some(isAuxiliary);
  const all = sentence.read(at, prefix).filter(fits);
  const listed = all.filter(({ verb }) => !verb.byRule);
  const hits = listed.length > 0 || mustBeListed ? listed : all;
  return hits.length > 0 ? { at, hits } : null;
}

/** The verb that follows an auxiliary: ki kell tölteni, be van zárva, el kell, hogy menjek. */
function hostAfterAuxiliary(sentence, auxiliary, prefix) {
  const { words, verbsAt, beside } = sentence;
  const fits = (hit) => isInfinitive(hit) || isInVa(hit);
  const [first, second] = beside(auxiliary, 1).filter((at) => verbsAt(at).some(fits));
  if (first !== undefined) {
    const passes = second !== undefined && verbsAt(first).some(isAmong(PASSING));
    const passedTo = passes && hostAt(sentence, second, prefix, fits);
    return passedTo || hostAt(sentence, first, prefix, fits) || 'none';
  }
  if (!verbsAt(auxiliary).some(({ verb }) => verb.id === 'kell')) return null;
  let at = auxiliary + 1;
  while ([',', 'hogy', 'volna'].includes(words[at])) at += 1;
  return hostAt(sentence, at, prefix, isCommand);
}

function hostAhead(sentence, at, prefix) {
  const { words, verbsAt, endsClause } = sentence;
  let next = at + 1;
  while (PARTICLES.has(words[next]) && next < at + 3) next += 1;
  const [isParted, isFirst] = [next > at + 1, endsClause(at - 1)];
  const kind = LEADING_PREFIXES[prefix];
  // Én meg nem tudom is "but I do not know".
  if (kind === 'conjunction' && !isFirst && words[at + 1] === 'nem') return null;
  const verbs = verbsAt(next).filter(isFinite);
  const leads = verbs.some(isAuxiliary) || (!isParted && verbs.some(isAmong(HALF_AUXILIARIES)));
  const host = (leads || PREDICATES.has(words[next])) && hostAfterAuxiliary(sentence, next, prefix);
  if (host) return host === 'none' ? null : host;
  // Just before its verb a prefix is written with it, so only one that is no word is a slip.
  const isWord = kind ? kind !== 'conjunction' || !isFirst : EVERYDAY_PREFIXES.has(prefix);
  if (!isParted && (isWord || POSTPOSITIONS.has(prefix))) return null;
  return hostAt(sentence, next, prefix, isFinite);
}

function hostBehind(sentence, at, prefix) {
  const { words, verbsAt, beside, endsClause } = sentence;
  const kind = LEADING_PREFIXES[prefix];
  const leadsOn = kind && !endsClause(at + 1);
  // Eszik meg iszik; tudom ki jön; eszik túl sokat.
  if (leadsOn && verbsAt(at + 1).some(isFinite) && !isAfterNegation(sentence, at)) return null;
  if (leadsOn && kind === 'degree' && !ARTICLES.has(words[at + 1]) && words[at + 1] !== 'az') {
    return null;
  }
  const staysClose =
    EVERYDAY_PREFIXES.has(prefix) ||
    POSTPOSITIONS.has(prefix) ||
    (leadsOn && kind === 'conjunction');
  for (const before of beside(at, -1)) {
    const fits = before === at - 1 ? (hit) => isFinite(hit) || isInfinitive(hit) : isFinite;
    const host = words[before] !== 'volna' && hostAt(sentence, before, prefix, fits);
    if (host) return host;
    const isLight = LIGHT_WORDS.has(words[before]);
    if (!isLight && (staysClose || verbsAt(before).some(({ verb }) => verb.prefix))) return null;
  }
  return null;
}

/** Nem or ne sends a prefix behind its verb, whatever follows: nem írta meg vár. */
const isAfterNegation = ({ words }, at) => PARTICLES.has(words[at - 2]) && words[at - 2] !== 'is';

/** Ki tudja kinyitni? asks who, and Ki tudja nyitni? may. */
function mayAskWho({ words, endsClause, verbsAt, beside }, at, prefix) {
  if (LEADING_PREFIXES[prefix] !== 'question' || !endsClause(at - 1)) return false;
  const ahead = beside(at, 1);
  const verbs = ahead.map(verbsAt).find((hits) => hits.some(isFinite)) ?? [];
  const hasSubject = ({ verb, cell }) => cell.person === '3sg' && !verb.impersonal;
  return verbs.some(hasSubject) && words[at + ahead.length + 1]?.includes('?') === true;
}

/** { at, hits, isDoubtful } for the verb that the word at this place is the prefix of, or null. */
export function hostOfPrefix(sentence, at) {
  const prefix = sentence.prefixAt(at);
  if (!prefix || ARTICLES.has(sentence.words[at - 1])) return null;
  const followsVerb = sentence.verbsAt(at - 1).some(isFinite);
  const isPostposition = POSTPOSITIONS.has(prefix) && EVERYDAY_PREFIXES.has(prefix);
  const mayLead = !isPostposition || sentence.beside(at, -1).every(isLightIn(sentence));
  const ahead = mayLead && hostAhead(sentence, at, prefix);
  // In "írd meg is" and "ment el aludni" the verb behind has it; in "a nő be akar menni" the one ahead.
  const isAcrossAuxiliary = ahead && !ahead.hits.some(isFinite);
  const host =
    ahead && (isAcrossAuxiliary || !followsVerb)
      ? ahead
      : hostBehind(sentence, at, prefix) || ahead;
  return host && { ...host, isDoubtful: host.at > at && mayAskWho(sentence, at, prefix) };
}

const isLightIn =
  ({ words }) =>
  (at) =>
    LIGHT_WORDS.has(words[at]);
