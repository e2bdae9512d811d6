// A verb of several words: töltse ki, ki kell tölteni, meg fogom írni, nem írtam volna meg.

import { coreOf } from '../form.js';
import { verbsByStem } from './byStem.js';
import { ALL_CELLS } from './cells.js';
import { allForms, SPACE } from './conjugate.js';
import { hostOfPrefix } from './loosePrefixes.js';
import { coreParts, personMeaning, prefixPart } from './partMeanings.js';
import { readingOf } from './readings.js';
import { sentenceOf } from './sentenceWords.js';

const VOLNA = [{ text: 'volna', role: 'auxiliary', meaning: 'would have' }];

const isFog = ({ verb, cell }) => verb.id === 'fog' && cell.tense === 'present';
const inTense = (tense) => (hit) => hit.cell.tense === tense;

/** The hit as a form of a tense with an auxiliary, if the verb has it so: lenni has no fog. */
function recast(hit, tense, { object, person }) {
  const cell = ALL_CELLS.find(
    (each) => each.tense === tense && each.object === object && each.person === person,
  );
  const form = allForms(hit.verb, cell).find((each) => coreOf(each) === coreOf(hit.form));
  return form ? [{ ...hit, cell, form, own: hit.cell }] : [];
}

/** One irregular verb may borrow from another: lett volna belongs to van as well as to lesz. */
function withSiblings(hit) {
  const { id, prefix, inflection } = hit.verb;
  const siblings = inflection.irregularStems ? verbsByStem(prefix ?? '', hit.form.stem) : [];
  return [hit, ...siblings.filter((verb) => verb.id !== id).map((verb) => ({ ...hit, verb }))];
}

function fogParts({ form, cell }) {
  const person = personMeaning(cell);
  if (!form.ending) return [{ text: form.stem, role: 'auxiliary', meaning: `will: ${person}` }];
  return [
    { text: form.stem, role: 'auxiliary', meaning: 'will' },
    { text: form.ending, role: 'ending', meaning: person },
  ];
}

/** [the verb's place, (its hits) → the hits with this auxiliary], if the word is fog or volna. */
function auxiliaryAt({ words, verbsAt, beside }, at) {
  if (words[at] === 'volna') {
    const verb = beside(at, -1).find((place) => words[place] !== 'is');
    const withVolna = (hit) =>
      recast(hit, 'pastConditional', hit.cell).map((each) => ({ ...each, auxiliary: VOLNA }));
    return [verb, (hits) => hits.filter(inTense('past')).flatMap(withSiblings).flatMap(withVolna)];
  }
  const fogs = words[at].startsWith('fog') ? verbsAt(at).filter(isFog) : [];
  if (fogs.length === 0) return [];
  const hasInfinitive = (place) => verbsAt(place).some(inTense('infinitive'));
  const verb = [...beside(at, 1), ...beside(at, -1)].find(hasInfinitive);
  const withFog = (hit) =>
    fogs.flatMap((fog) =>
      recast(hit, 'future', fog.cell).map((each) => ({ ...each, auxiliary: fogParts(fog) })),
    );
  return [verb, (hits) => hits.filter(inTense('infinitive')).flatMap(withFog)];
}

function readingIn({ at, prefixAt, places }, hit) {
  const { verb, form, cell, own = cell, plural } = hit;
  const prefix = verb.prefix ? [prefixPart(verb.prefix)] : [];
  const core = [...(prefixAt === undefined ? prefix : []), ...coreParts(form, verb, own)];
  if (plural) core.push({ text: plural, role: 'ending', meaning: 'plural' });
  const partsAt = (place) => (place === at ? core : place === prefixAt ? prefix : hit.auxiliary);
  const parts = places.flatMap((place) => [SPACE, ...partsAt(place)]).slice(1);
  return readingOf(hit, parts.map((part) => part.text).join(''), parts);
}

/**
 * The verbs of a sentence that have a prefix, fog or volna apart from them. `tokens` are its
 * normalised words, with any punctuation as tokens of its own. Gives [{ at, places, readings,
 * isDoubtful }]: the verb's place, the places of all its words in order, and their joint readings.
 * One is doubtful if its prefix may as well be a word: Ki tudja nyitni?
 */
export function verbPhrases(tokens, { blind = false } = {}) {
  const sentence = sentenceOf(tokens, blind);
  const phrases = new Map();
  tokens.forEach((_, at) => {
    const host = hostOfPrefix(sentence, at);
    if (!host || phrases.has(host.at)) return;
    phrases.set(host.at, { ...host, prefixAt: at, places: [at, host.at] });
  });
  tokens.forEach((_, at) => {
    const [verbAt, join] = phrases.has(at) ? [] : auxiliaryAt(sentence, at);
    if (verbAt === undefined) return;
    const alone = { at: verbAt, hits: sentence.verbsAt(verbAt), places: [verbAt] };
    const phrase = phrases.get(verbAt) ?? alone;
    const hits = join(phrase.hits);
    if (hits.length > 0) phrases.set(verbAt, { ...phrase, hits, places: [...phrase.places, at] });
  });
  return [...phrases.values()]
    .sort((a, b) => a.at - b.at)
    .map((phrase) => {
      const { at, places, hits, isDoubtful = false } = phrase;
      places.sort((a, b) => a - b);
      return { at, places, readings: hits.map((hit) => readingIn(phrase, hit)), isDoubtful };
    });
}
