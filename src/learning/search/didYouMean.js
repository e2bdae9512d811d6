// Corrections for a query. They cost more than a keystroke may, so a screen asks once typing stops.

import { normalise, withoutAccents } from '../../grammar/text.js';
import { englishMatches } from './english.js';
import { isLeadIn } from './englishForms.js';
import { headwordMatches, readingsOf, renamedPlaceMatches } from './hungarian.js';
import { letterMatches } from './letters.js';
import { spellingsNear } from './misspellings.js';
import { readQuery } from './query.js';
import { diagnoseForm } from './wrongForms.js';

const MOST_SHOWN = 2;
const MOST_WORDS_EXAMINED = 3;
// A real word is questioned only if it is this rare, and its correction some 50 times commoner.
const RARE = 12.5;
const FAR_COMMONER = 4;
const RIVAL = 2;
const NO_HYPHEN = 'An ending joins an ordinary word with no hyphen.';

/** Most misspelt words can be chopped into a compound that no dictionary has. */
const isChance = ({ entry, source }) => !entry && source === 'compound';

/** Only a stretch keeps this word's stem whole: levélek as le-vél-ek, toronyok as a name. */
const isStretchOf = ({ lemma, kind }, own) =>
  kind === 'stem' &&
  own?.lemma.toLowerCase() === lemma &&
  (own.source !== 'listed' || own.partOfSpeech === 'name');

/** Neither need be rare to be wrong: Budapestben, iroda-lom-ot. */
const isWorthChecking = (own) => own?.place || (own?.entry && own.source === 'compound');

/** The reading of the word as it stands, which without any accents may be missing them. */
function readingAsTyped(word) {
  const text = normalise(word);
  return readingsOf(word).find(({ isExact }) => isExact || text === withoutAccents(text));
}

function costAsTyped(word) {
  const text = normalise(word);
  const query = { typed: word, words: [word], text };
  if (isLeadIn(text) || englishMatches(text).length > 0) return 0;
  if (renamedPlaceMatches(query).length > 0 || letterMatches(query).length > 0) return 0;
  const best = readingAsTyped(word);
  if (!best) return headwordMatches(query).some(({ lemma }) => lemma.endsWith('.')) ? 0 : Infinity;
  return best.cost + (isChance(best) ? FAR_COMMONER : 0);
}

/** Lists write endings after a hyphen, and so may a learner: ház-ban, busz-val. */
function withoutHyphen(word) {
  const joined = word.replace(/^(\p{L}+)-(?=\p{L}+$)/u, '$1');
  const reading = joined !== word && readingAsTyped(joined);
  const isEnding = ({ entry, place, parts }) => (entry || place) && parts.at(-1).role !== 'stem';
  if (reading && isEnding(reading)) return [{ text: reading.text, note: NO_HYPHEN, cost: 0 }];
  return joined === word ? [] : diagnoseForm(joined);
}

function correctionsOf(word, cost, mayBeMisspelt) {
  const text = normalise(word);
  const own = readingAsTyped(word);
  const isReal = own && !isChance(own);
  const isBetter = ({ kind, cost: other }) =>
    kind === 'place'
      ? !isReal || Boolean(own.place)
      : other + FAR_COMMONER < cost && (!isReal || other < RARE - RIVAL);
  // Without any accents, a word is found anyway.
  const isNews = (other) => withoutAccents(normalise(other.text)) !== text;
  const misbuilt = [...diagnoseForm(word), ...(isReal ? [] : withoutHyphen(word))];
  const forms = misbuilt.filter((each) => isBetter(each) || isStretchOf(each, own)).filter(isNews);
  if (forms.length > 0 || !mayBeMisspelt || isReal) return forms;
  return spellingsNear(text).filter(isBetter).filter(isNews);
}

/** [{ wrong, text, query, note?, pageId?, isEnglish? }]: `query` has `text` in place of `wrong`. */
export function didYouMean(input) {
  const { problem, typed, words } = readQuery(input);
  if (problem || (words.length > 1 && costAsTyped(words.join(' ')) < RARE)) return [];
  const doubtful = words
    .map((word) => ({ word, cost: costAsTyped(word) }))
    .filter(({ word, cost }) => cost > RARE || isWorthChecking(readingAsTyped(word)))
    .sort((a, b) => (a.cost === b.cost ? 0 : b.cost - a.cost))
    .slice(0, MOST_WORDS_EXAMINED);
  for (const [at, { word, cost }] of doubtful.entries()) {
    const found = correctionsOf(word, cost, at === 0);
    const texts = found.map(({ text }) => text);
    const shown = found.filter(
      (each, i) => each.cost < found[0].cost + RIVAL && texts.indexOf(each.text) === i,
    );
    const [start] = [...typed.matchAll(/[\p{L}\d]+/gu)].filter(
      ({ index, 0: first }) => typed.startsWith(word, index) && word.startsWith(first),
    );
    if (shown.length === 0 || !start) continue;
    const around = (text) =>
      typed.slice(0, start.index) + text + typed.slice(start.index + word.length);
    return shown
      .slice(0, MOST_SHOWN)
      .map((each) => ({ ...each, wrong: word, query: around(each.text) }));
  }
  return [];
}
