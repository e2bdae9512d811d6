import { readLists } from '../storage/lists.js';
import { useSections } from './useSections.js';
import { useStored } from './useStored.js';

const NO_WORDS = [];

const readAsSections = async (tx) =>
  (await readLists(tx)).map((list) => ({ ...list, group: 'own', words: NO_WORDS }));

/** The learner's lists, as sections of the group `own` with no curated words. Undefined until read. */
export const useLists = () => useStored(['wordList'], readAsSections);

/** Wherever a word can be filed: the lists, once read, and then the curated sections. */
export const useListsAndSections = () => [...(useLists() ?? []), ...useSections()];
