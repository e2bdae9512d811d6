import { useMemo, useState } from 'react';
import { listedWords } from '../learning/wordLists.js';
import { readWords } from '../storage/words.js';
import { useStored } from './useStored.js';

const PAGE_SIZE = 50;

/** A section's words, or without one My words, a page at a time. `words` is undefined until read. */
export function useWordList(section) {
  const [request, setRequest] = useState({ search: '', limit: PAGE_SIZE });
  const { search, limit } = request;
  const ownWords = useStored(['word'], readWords, { ...request, sectionId: section?.id ?? null });
  const words = useMemo(
    () => ownWords && listedWords({ section, ownWords, search, limit }),
    [section, ownWords, search, limit],
  );

  return {
    words,
    search,
    setSearch: (text) => setRequest({ search: text, searchedAt: Date.now(), limit: PAGE_SIZE }),
    showMore() {
      if (words?.length === limit) setRequest({ ...request, limit: limit + PAGE_SIZE });
    },
  };
}
