// What its neighbours say of a word's reading, as a cost to add to the reading's own.

import { ARTICLES, CONJUNCTIONS } from '../../content/verbs/phraseWords.js';
import { articleFor } from '../../grammar/numbers/index.js';
import { placesBeside } from '../../grammar/verbs/sentenceWords.js';
import { isWord } from './query.js';

const SURE = 4;
const LIKELY = 2;
const RATHER = 1;
const NEGATIONS = ['nem', 'ne', 'sem', 'se'];
const MEASURE = /^(?:éves|hónapos|hetes|napos|órás|perces)/;
const ASKS_OR_JOINS = /^(?:hogy|mire|mivel)$/;
const WHERE_OR_WHO = /^(?:hol|honnan|merre|ki|milyen)$/;
const ASKING = /^kér(?:em|jük|lek)$/;

export const isCommand = ({ cell }) => cell?.tense === 'imperative';
const isFinite = (reading) => Boolean(reading?.verb && reading.cell.object);
const isA = (reading, ...kinds) => kinds.includes(reading?.partOfSpeech);
const isBareNumeral = (reading) => isA(reading, 'numeral') && reading.text === reading.lemma;

/** A word's place in its sentence, with its neighbours' readings as they rank alone. */
export function surroundingsOf({ tokens, words, read }, at) {
  const endsClause = (place) => !isWord(words[place] ?? '.') || CONJUNCTIONS.has(words[place]);
  const firstAt = (place) => (endsClause(place) ? undefined : read(tokens[place])[0]);
  const isArticle = (place) =>
    ARTICLES.has(words[place]) ||
    (words[place] === 'az' && articleFor(tokens[place + 1] ?? '.') === 'az');
  const clause = [-1, 1].flatMap((step) => placesBeside(at, step, endsClause));
  // What is a verb only in doubt, as vár or nyomtatott is, tells nothing of the others.
  const isSureVerb = (place) =>
    !isArticle(place - 1) &&
    isFinite(firstAt(place)) &&
    read(tokens[place]).every(
      (other) => isFinite(other) || other.cost > firstAt(place).cost + RATHER,
    );
  const closing = words.find((word, place) => place > at && /^[.!?]$/.test(word));
  return {
    before: words[at - 1],
    next: firstAt(at + 1),
    mayBeNoun: read(tokens[at]).some((reading) => isA(reading, 'noun')),
    isFirst: endsClause(at - 1),
    isLast: endsClause(at + 1),
    couldBeArticle: isArticle(at) && !isArticle(at + 1) && isWord(words[at + 1] ?? '.'),
    followsArticle: isArticle(at - 1),
    followsAttribute: isArticle(at - 2) && isA(firstAt(at - 1), 'adjective'),
    followsCount: isBareNumeral(firstAt(at - 1)),
    verb: firstAt(clause.find(isSureVerb)),
    isUrged:
      !ASKING.test(words[at]) &&
      (words[at - 1] === 'ne' ||
        closing === '!' ||
        words.slice(0, at).some((word) => ASKING.test(word))),
    isQuestion: closing === '?',
    isReported:
      words[at - 1] === 'hogy' ||
      (words[at - 1] === ',' && firstAt(at - 2)?.cell?.object === 'definite'),
    opensSentence: at === 0,
    hasYou: clause.some((place) => words[place] === 'te'),
  };
}

/** A vár is a castle and nem ért a verb, and a clause has one finite verb: a megadott évben született. */
function finiteCost(reading, here) {
  if (here.followsArticle) return here.before === 'az' ? LIKELY + RATHER : SURE;
  const { tense, object, person } = reading.cell;
  let cost = here.isUrged && isCommand(reading) ? -LIKELY : 0;
  // Szeretnék is "I would like" far more often than "they would like it".
  if (tense === 'conditional' && object === 'definite' && person === '3pl') cost += RATHER;
  if (NEGATIONS.includes(here.before)) return cost - LIKELY;
  if (here.verb) return cost + SURE;
  if (here.followsCount && here.mayBeNoun) return cost + LIKELY;
  if (here.followsAttribute && !here.isLast) return cost + LIKELY;
  return isA(here.next, 'noun', 'name', 'adjective') ? cost : cost - RATHER;
}

/** Mi is "we" in a mi házunk and mi sütünk. */
const meansWe = ({ followsArticle, verb, isQuestion, next }) =>
  followsArticle || verb?.cell.person === '1pl' || (!isQuestion && next?.cell?.owner === '1pl');

const isCounted = (next) =>
  isA(next, 'noun') ? !next.cell?.owner && next.cell?.number === 'sg' : MEASURE.test(next?.text);

function conjunctionCost({ lemma }, here) {
  // Van itt egy bár.
  if (here.followsArticle && here.mayBeNoun) return SURE;
  // Te vagy az, hol vagy and fáradt vagy: nothing is joined, and the clause has no other verb.
  const mayBeYou = here.hasYou || here.isLast || WHERE_OR_WHO.test(here.before);
  if (lemma === 'vagy') return !here.verb && mayBeYou ? SURE : 0;
  if (!ASKS_OR_JOINS.test(lemma)) return 0;
  // Hogy tetszik? and nem tudom, mire gondolsz ask, but késő volt, mire hazaért joins.
  if ((here.isQuestion && here.opensSentence) || (here.isReported && lemma !== 'hogy')) return SURE;
  return here.isFirst && !here.isQuestion ? -RATHER : 0;
}

/** Négy fő and a beteg alszik: an adjective would need a noun after it. */
const standsAsNoun = ({ followsArticle, followsCount, next }) =>
  (followsArticle || followsCount) && !isA(next, 'noun', 'adjective', 'name', 'numeral');

export function contextCost(reading, here) {
  if (isA(reading, 'conjunction')) return conjunctionCost(reading, here);
  if (isA(reading, 'adjective') && here.mayBeNoun) return standsAsNoun(here) ? LIKELY + RATHER : 0;
  if (isFinite(reading)) return finiteCost(reading, here);
  if (isA(reading, 'article')) return here.couldBeArticle ? -SURE : 0;
  // Hét órakor, fél év.
  if (isA(reading, 'numeral')) return isCounted(here.next) && isBareNumeral(reading) ? -LIKELY : 0;
  // Otthon is "at home", and az otthon the home. A pusztán is on the plain.
  if (isA(reading, 'adverb') && here.mayBeNoun) {
    if (!here.followsArticle) return -LIKELY;
    return isA(here.next, 'adjective') ? 0 : LIKELY;
  }
  if (isA(reading, 'postposition'))
    return here.isFirst && reading.text === reading.lemma ? SURE : 0;
  if (reading.nominal?.id === 'mi#we') return meansWe(here) ? -SURE - LIKELY : 0;
  // Nyomtatott betűkkel.
  const isParticiple = reading.verb && /Participle$/.test(reading.cell.tense);
  return isParticiple && !isA(here.next, 'noun', 'adjective', 'name') ? RATHER : 0;
}
