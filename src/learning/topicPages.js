import { TOPIC_KINDS } from '../content/topics/index.js';
import { CASES } from '../grammar/nouns/index.js';
import { capitalise } from '../grammar/text.js';
import { expandTables } from './pageTables/index.js';

function caseFields(pageId) {
  const found = CASES.find(({ id }) => pageId === `case-${id}`);
  if (!found) return {};
  const { id, suffixes, meaning } = found;
  return {
    title: capitalise(id),
    summary: `${suffixes ? `*${suffixes}*` : 'no ending'} · ${meaning}`,
  };
}

/** The page that explains a noun's cell, if one does. */
export function nounPageId(cell) {
  if (cell.case === 'nominative' && cell.owner)
    return cell.number === 'pl' ? 'possessives-plural' : 'possessives';
  const isExplained = CASES.some(({ id }) => id === cell.case) && !cell.degree;
  return isExplained ? `case-${cell.case}` : undefined;
}

export const isTopicKind = (kind) => Object.keys(TOPIC_KINDS).includes(kind);
export const kindTitle = (kind) => TOPIC_KINDS[kind].title;

/** The pages of one kind, for a menu: their tables are not built. */
export const topicPagesOf = (kind) =>
  TOPIC_KINDS[kind].pages.map((page) => ({
    kind,
    ...caseFields(page.id),
    ...page,
  }));

export const allTopicPages = () => Object.keys(TOPIC_KINDS).flatMap(topicPagesOf);

/** A whole reference page, with its tables filled in. */
export function topicPage(id) {
  const found = allTopicPages().find((page) => page.id === id);
  if (!found) return undefined;
  const { body, ...fields } = found;
  return { ...fields, bodyMarkdown: expandTables(body.trim()) };
}
