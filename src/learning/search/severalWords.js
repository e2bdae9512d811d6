// A phrase or a short sentence, word by word, in whichever language it is.

import { AUXILIARIES } from '../../content/verbs/phraseWords.js';
import { normalise } from '../../grammar/text.js';
import { endingMatches } from './endings.js';
import { englishMatches, mayBeEnglish } from './english.js';
import { isLeadIn, isPreposition } from './englishForms.js';
import { renamedPlaceMatches } from './hungarian.js';
import { entryMatch, formMatches, isKnown, numberMatch } from './matches.js';
import { readSentence } from './sentences.js';

const SMALL_WORDS = ['article', 'particle', 'conjunction'];
// A second reading of a sentence's word is shown if it is no more than some 20 times as rare.
const RIVAL = 3;
const ENGLISH_CHOICES = 2;

/** Set phrases lead, then the verb, then the other words in their order, and last the small ones. */
function weightOf({ places, readings: [first], isDoubtful }) {
  if (isDoubtful) return 6;
  if (!first?.verb || (first.lemma === 'van' && places.length === 1))
    return SMALL_WORDS.includes(first?.partOfSpeech) ? 5 : 4;
  if (places.length > 1) return first.verb.prefix ? 0 : 1;
  return first.cell.person && !AUXILIARIES.has(first.lemma) ? 2 : 3;
}

function hungarianMatches({ tokens }, read) {
  const { units, phrases } = readSentence(tokens, read);
  const choices = [...units]
    .sort((a, b) => weightOf(a) - weightOf(b))
    .map(({ said, typed, readings }) =>
      said ? [numberMatch(said, typed)] : formMatches(readings),
    );
  const joined = units.filter(({ at }) => at !== undefined);
  return [
    ...phrases.map(({ entry }) => entryMatch(entry, 'headword', 0)),
    ...choices.flatMap((matches) => matches.slice(0, 1)),
    ...choices.flatMap(([first, ...others]) =>
      others.filter(({ cost }) => cost < first.cost + RIVAL),
    ),
    // The verb without its prefix, in case the two only met by chance.
    ...joined.flatMap(({ at }) =>
      formMatches(read(tokens[at]).filter(({ verb }) => verb)).slice(0, 1),
    ),
  ];
}

const isSmallWord = (word) => isLeadIn(word) || isPreposition(word);

/** Hungarian has an ending for a preposition: in March, from Canada. */
function englishFor(word) {
  const endings = isPreposition(word) ? endingMatches({ typed: word, text: word }) : [];
  const matches = [...endings, ...englishMatches(word)];
  return matches.length > 0 || isLeadIn(word) ? matches : renamedPlaceMatches({ typed: word });
}

/** The senses that have the next word's "to" in them: used to, have to. */
const withItsTo = (word, next) =>
  next === 'to'
    ? englishMatches(`${word} to`).filter(({ sense }) => sense.meaning.includes(`${word} to`))
    : [];

function englishWordMatches(words) {
  const choices = words
    .map((word, at) => {
      const lead = at > 0 && isLeadIn(words[at - 1]) && !isLeadIn(word) ? `${words[at - 1]} ` : '';
      const matches = [
        ...withItsTo(word, words[at + 1]),
        ...(lead ? englishMatches(lead + word) : []),
      ];
      return { word, matches: matches.length > 0 ? matches : englishFor(word) };
    })
    .sort((a, b) => isSmallWord(a.word) - isSmallWord(b.word))
    .map(({ matches }) => matches);
  return [
    ...choices.flatMap((matches) => matches.slice(0, 1)),
    ...choices.flatMap((matches) => matches.slice(1, ENGLISH_CHOICES)),
  ];
}

/** Whether more of the words are known as English than as Hungarian. */
function looksEnglish({ text, words }, read) {
  if (!mayBeEnglish(text.replace(/\d/g, ''))) return false;
  const isEnglish = (word) => isLeadIn(word) || englishFor(word).length > 0;
  const isHungarian = (word) => read(word).some(isKnown);
  return words.map(normalise).filter(isEnglish).length > words.filter(isHungarian).length;
}

export const wordByWord = (query, read) =>
  looksEnglish(query, read)
    ? englishWordMatches(query.text.split(' '))
    : hungarianMatches(query, read);
