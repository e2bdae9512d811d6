import { useMemo, useState } from 'react';
import { listedWords } from '../learning/wordLists.js';
import { ALL, readWords } from '../storage/words.js';
import { useStore } from './storage.js';
import { useStored } from './useStored.js';

const PAGE_SIZE = 50;

/** A section's words, or without one My words, a page at a time. `words` is undefined until read. */
export function useWordList(section) {
  const [request, setRequest] = useState({ search: '', limit: PAGE_SIZE });
  const { search, limit } = request;
  const store = useStore();
  const query = { ...request, sectionId: section?.id ?? null };
  const ownWords = useStored(['word'], readWords, query);
  const words = useMemo(
    () => ownWords && listedWords({ section, ownWords, search, limit }),
    [section, ownWords, search, limit],
  );

  return {
    words,
    search,
    setSearch: (text) => setRequest({ search: text, searchedAt: Date.now(), limit: PAGE_SIZE }),
    readAllIds: async () =>
      (await store.read(readWords, { ...query, limit: ALL })).map(({ id }) => id),
    showMore() {
      if (words?.length === limit) setRequest({ ...request, limit: limit + PAGE_SIZE });
    },
  };
}
