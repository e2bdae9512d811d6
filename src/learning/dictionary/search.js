import { describeNounCell, findNouns } from '../../grammar/nouns/index.js';
import { findVerbs, warmUpSearch } from '../../grammar/search/index.js';
import { readQuery } from '../../grammar/search/query.js';
import { fold, tidy, withoutAccents } from '../../grammar/text.js';
import { describeCell } from '../../grammar/verbs/index.js';
import { sensesOf } from '../meanings.js';
import { allEntries, entriesSpelt } from './entries.js';
import { createLineIndex } from './lineIndex.js';

/** Partial matches fill the list up to this length. */
const LIST_LENGTH = 40;
const SHORTEST_ENGLISH_BEGINNING = 3;

// Punctuation parts words and is otherwise ignored: e-mail, stb., Kárpát-medence.
const wordsOnly = (text) => withoutAccents(text.replace(/’/g, "'").replace(/[-–.!?…]/g, ' '));

let indexes;

function buildIndexes() {
  const lines = (textOf) => allEntries().map((entry) => textOf(entry).toLowerCase());
  const searchable = (text) =>
    wordsOnly(text)
      .replace(/[(),;:/]/g, ' ')
      .replace(/ +/g, ' ');
  return {
    headwords: createLineIndex(
      lines((entry) => entry.headword),
      searchable,
    ),
    glosses: createLineIndex(
      lines((entry) => entry.gloss),
      searchable,
    ),
  };
}

const entriesAt = (places) => places.map((place) => allEntries()[place]);
const matchesOf = (entries, isPartial = false) => entries.map((entry) => ({ entry, isPartial }));

/** Those that pass the test, and then the others. */
const split = (items, test) => [items.filter(test), items.filter((item) => !test(item))];

/** The verbs and stored nouns of which the text is a form, each with its `readings`. */
function inflectedMatches(text) {
  const matches = new Map();
  function add(lemma, partOfSpeech, form, readings) {
    const spelt = entriesSpelt(lemma);
    // The names of languages decline as nouns, and are listed as adjectives.
    const entry =
      spelt.find((each) => each.partOfSpeech === partOfSpeech) ??
      spelt.find((each) => partOfSpeech === 'noun' && each.partOfSpeech === 'adjective');
    if (!entry) return;
    if (!matches.has(entry)) matches.set(entry, { entry, isPartial: false, form, readings: [] });
    if (matches.get(entry).form === form) matches.get(entry).readings.push(...readings);
  }
  for (const { verb, cells, form, via, isPartial } of findVerbs(text).matches) {
    if (via === 'form' && !isPartial) add(verb.id, 'verb', form, cells.map(describeCell));
  }
  for (const { noun, cell, form } of findNouns(text)) {
    if (form !== noun.lemma) add(noun.lemma, 'noun', form, [describeNounCell(cell)]);
  }
  // Looser leads (olvashatok to olvas, "írd meg" to ír) count only if nothing spells the text.
  const [spelt, loose] = split([...matches.values()], ({ form }) => fold(form) === fold(text));
  return spelt.length > 0 ? spelt : loose;
}

/** Entries with this very sense, the earlier in their gloss the better; and those with its words. */
function englishMatches(text, words) {
  const [sense] = sensesOf(wordsOnly(text));
  const candidates = entriesAt(indexes.glosses.withWords(words.replace(/^(to|an?|the) /, '')));
  const wantsVerb = text.startsWith('to ');
  // "To book" means the verb. Otherwise the kind of word only parts equals: "book" is könyv first.
  const rankOf = (entry, place) => {
    const isOtherKind = (entry.partOfSpeech === 'verb') !== wantsVerb;
    return 4 * place + 2 * !entry.example + isOtherKind * (wantsVerb ? 100 : 1);
  };
  const whole = candidates
    .map((entry) => ({ entry, place: sensesOf(wordsOnly(entry.gloss)).indexOf(sense) }))
    .filter(({ place }) => place >= 0)
    .sort((a, b) => rankOf(a.entry, a.place) - rankOf(b.entry, b.place))
    .map(({ entry }) => entry);
  return { whole, within: candidates };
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

  const words = wordsOnly(text);
  const isSpeltSo = (entry) => entry.headword.toLowerCase().startsWith(text);
  const [exact, unaccented] = split(entriesAt(indexes.headwords.equalTo(words)), isSpeltSo);
  const [exactForms, unaccentedForms] = split(
    inflectedMatches(text),
    ({ form }) => form.toLowerCase() === text,
  );
  const english = englishMatches(text, words);
  const begun = entriesAt(indexes.headwords.beginningWith(words, 5 * LIST_LENGTH));
  const mayBeginEnglish = words.length >= SHORTEST_ENGLISH_BEGINNING;

  const tiers = [
    // The capital in Győr or Ön counts, where it tells two entries apart.
    ...split(exact, (entry) => entry.headword === tidy(query)).map((each) => matchesOf(each)),
    exactForms,
    matchesOf(english.whole),
    matchesOf(unaccented),
    unaccentedForms,
    ...[
      // Whoever types an accent means it: "mé" lists méz before megy.
      ...split(begun, (entry) => text === words || isSpeltSo(entry)),
      english.within,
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
