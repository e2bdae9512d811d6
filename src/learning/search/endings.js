// Endings, which Hungarian has for many small English words: "with" and -val lead to the same page.

import { CASES } from '../../grammar/nouns/index.js';
import { withoutAccents } from '../../grammar/text.js';

const COST = 7.4;

const OWNED = [
  ['-m', 'my'],
  ['-d', 'your'],
  ['-a/-e/-ja/-je', 'his, her, its, your (Ön)'],
  ['-nk', 'our'],
  ['-uk/-ük', 'their'],
].map(([suffixes, meaning]) => ({ suffixes, meaning, pageId: 'possessives' }));

let endings;

const allEndings = () =>
  (endings ??= [...CASES.filter(({ suffixes }) => suffixes), ...OWNED].map(
    ({ id, suffixes, meaning, pageId = `case-${id}` }) => ({
      spellings: withoutAccents(suffixes).split('/'),
      english: meaning.split(', '),
      match: {
        id: `ending:${suffixes}`,
        lemma: suffixes,
        partOfSpeech: 'ending',
        via: 'english',
        readings: [],
        cost: COST,
        ending: { meaning, pageId },
      },
    }),
  ));

export function endingMatches({ typed, text }) {
  const spelling = `-${withoutAccents(text)}`;
  const isSuffix = typed.startsWith('-');
  return allEndings()
    .filter(({ spellings, english }) =>
      isSuffix ? spellings.includes(spelling) : english.includes(text),
    )
    .map(({ match }) => (isSuffix ? { ...match, cost: 0 } : match));
}
