// The reference pages that a search names: "comparative", "word order", "-hat".

import { PAGE_KEYWORDS } from '../../content/topics/keywords.js';
import { CASES } from '../../grammar/nouns/index.js';
import { fold } from '../../grammar/text.js';
import { allTopicPages } from '../topicPages.js';

const MOST_PAGES = 3;
// Fewer letters than this begin too many ordinary words.
const SHORTEST_START = 6;

/** "The past tense" and "past" are one term, and so are "adverbs" and "adverb". */
const termOf = (text) =>
  fold(text.replace(/[‐–—]/g, '-'))
    .replace(/^the | (tense|case|mood|endings?)$/g, '')
    .replace(/(\w{3})s$/, '$1');

function termsOf({ id, title }) {
  const endings = CASES.find((each) => id === `case-${each.id}`)?.suffixes?.split('/') ?? [];
  return [title, ...endings, ...(PAGE_KEYWORDS[id]?.split(', ') ?? [])].map(termOf);
}

let index;

/** The pages to offer beside the `matches`, one of which may be an ending that leads to its own. */
export function pagesFor(text, matches = []) {
  const term = termOf(text.split('/')[0]);
  if (term === '') return [];
  index ??= allTopicPages().map((page) => ({ page, terms: termsOf(page) }));
  const having = (fits) => index.filter(({ terms }) => fits(terms)).map(({ page }) => page);
  const named = [
    ...having(([title]) => title === term),
    ...having((terms) => terms.includes(term)),
  ];
  const isBegun = (terms) =>
    term.length >= SHORTEST_START && terms.some((each) => each.startsWith(term));
  return [...new Set(named.length > 0 ? named : having(isBegun))]
    .filter(({ id }) => !matches.some(({ ending }) => ending?.pageId === id))
    .slice(0, MOST_PAGES);
}
