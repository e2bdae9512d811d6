import { describeNounCell } from '../../grammar/nouns/index.js';
import { findVerbs, warmUpSearch } from '../../grammar/search/index.js';
import { createLineIndex } from '../../grammar/search/lineIndex.js';
import { readQuery } from '../../grammar/search/query.js';
import { fold, tidy, withoutAccents } from '../../grammar/text.js';
import { describeCell } from '../../grammar/verbs/index.js';
import { sensesOf } from '../meanings.js';
import { rankedReadings } from '../readings/index.js';
import { allLemmas, allMeanings, entriesSpelt, entryAt } from './entries.js';
import { sensesText } from './glosses.js';

/** Partial matches fill the list up to this length. */
const LIST_LENGTH = 40;
// An adjective with an owner is seldom meant: hazainkban.
const UNLIKELY = 3;
const SHORTEST_ENGLISH_BEGINNING = 3;

// Punctuation parts words and is otherwise ignored: e-mail, stb., Kárpát-medence.
const unpunctuated = (text) => withoutAccents(text.replace(/’/g, "'").replace(/[-–.!?…]/g, ' '));
const singleSpaced = (text) => text.replace(/  +/g, ' ');
const asWords = (text) => singleSpaced(unpunctuated(text).replace(/[(),;:/]/g, ' '));

// What sensesOf does to one gloss, done to all at once: "; know ; can ;".
const asSenses = (text) =>
  singleSpaced(
    unpunctuated(text)
      .replace(/\(.*?\)/g, '')
      .replace(/[;,/]/g, ' ; '),
  ).replace(/; (to|an?|the) (?!;)/g, '; ');

let indexes;

function buildIndexes() {
  const meanings = allMeanings();
  return {
    headwords: createLineIndex(allLemmas(), asWords),
    glosses: createLineIndex(meanings, asWords),
    senses: createLineIndex(
      meanings.map((text) => `;${text};`),
      asSenses,
    ),
  };
}

const entriesAt = (places) => places.map(entryAt);
const matchesOf = (entries, isPartial = false) => entries.map((entry) => ({ entry, isPartial }));

/** Those that pass the test, and then the others. */
const split = (items, test) => [items.filter(test), items.filter((item) => !test(item))];

/** The words of which the text is a form, each with its `readings`. */
function inflectedMatches(text) {
  const matches = new Map();
  function add(lemma, partOfSpeech, form, readings) {
    const entry = entriesSpelt(lemma).find((each) => each.partOfSpeech === partOfSpeech);
    if (!entry) return;
    if (!matches.has(entry)) matches.set(entry, { entry, isPartial: false, form, readings: [] });
    if (matches.get(entry).form === form) matches.get(entry).readings.push(...readings);
  }
  for (const { verb, cells, form, via, isPartial } of findVerbs(text).matches) {
    if (via === 'form' && !isPartial) add(verb.id, 'verb', form, cells.map(describeCell));
  }
  const readings = rankedReadings(text, { blind: true });
  const likely = readings.filter(
    ({ partOfSpeech, cost }) => partOfSpeech !== 'adjective' || cost < readings[0].cost + UNLIKELY,
  );
  for (const { entry, cell, text: form, lemma } of likely) {
    if (entry && cell?.case && form !== lemma)
      add(lemma, entry.partOfSpeech, form, [describeNounCell(cell)]);
  }
  // Looser leads (olvashatok to olvas, "írd meg" to ír) count only if nothing spells the text.
  const [spelt, loose] = split([...matches.values()], ({ form }) => fold(form) === fold(text));
  return spelt.length > 0 ? spelt : loose;
}

/** The entries with this very sense, the earlier in their gloss the better. */
function entriesMeaning(words) {
  const wantsVerb = words.startsWith('to ');
  const rankedAs = (sense) => (entry) => {
    const place = sensesOf(singleSpaced(unpunctuated(sensesText(entry)))).indexOf(sense);
    const isOtherKind = (entry.partOfSpeech === 'verb') !== wantsVerb;
    // "To book" means the verb. Otherwise the kind only parts equals: "book" is könyv first.
    return { entry, rank: 4 * place + 2 * !entry.example + isOtherKind * (wantsVerb ? 100 : 1) };
  };
  // The "to" of "to be sure" may or may not belong to the sense.
  return [...new Set([words, ...sensesOf(words)])]
    .flatMap((sense) => entriesAt(indexes.senses.withWords(`; ${sense} ;`)).map(rankedAs(sense)))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
}

/**
 * `{ problem, matches: [{ entry, isPartial, form?, readings? }] }`, the best first. A partial match
 * only begins with the query, or has it among other words.
 */
export function searchDictionary(query) {
  if (tidy(query) === '') return { problem: 'Type a word in Hungarian or English.', matches: [] };
  const { text, problem } = readQuery(query);
  if (problem) return { problem, matches: [] };
  indexes ??= buildIndexes();

  const words = asWords(text);
  const isSpeltSo = (entry) => entry.lemma.toLowerCase().startsWith(text);
  const [exact, unaccented] = split(entriesAt(indexes.headwords.equalTo(words)), isSpeltSo);
  const [exactForms, unaccentedForms] = split(
    inflectedMatches(text),
    ({ form }) => form.toLowerCase() === text,
  );
  const begun = entriesAt(indexes.headwords.beginningWith(words, 5 * LIST_LENGTH));
  const mayBeginEnglish = words.length >= SHORTEST_ENGLISH_BEGINNING;

  const tiers = [
    // The capital in Győr or Ön counts, where it tells two entries apart.
    ...split(exact, (entry) => entry.lemma === tidy(query)).map((each) => matchesOf(each)),
    exactForms,
    matchesOf(entriesMeaning(words)),
    matchesOf(unaccented),
    unaccentedForms,
    ...[
      // Whoever types an accent means it: "mé" lists méz before megy.
      ...split(begun, (entry) => text === words || isSpeltSo(entry)),
      entriesAt(indexes.glosses.withWords(words, LIST_LENGTH)),
      entriesAt(indexes.headwords.withWordBeginning(words, LIST_LENGTH)),
      mayBeginEnglish ? entriesAt(indexes.glosses.withWordBeginning(words, LIST_LENGTH)) : [],
    ].map((entries) => matchesOf(entries, true)),
  ];

  const best = new Map();
  for (const match of tiers.flat()) {
    const hasRoom = !match.isPartial || best.size < LIST_LENGTH;
    if (hasRoom && !best.has(match.entry)) best.set(match.entry, match);
  }
  return { problem: null, matches: [...best.values()] };
}

/** Builds the indexes, which the first keystroke would otherwise wait for. */
export function warmUpDictionary() {
  warmUpSearch();
  searchDictionary('ház');
}
