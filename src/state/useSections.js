import { createContext, useContext, useEffect } from 'react';
import { downloadSections, readSections } from '../api/sectionUpdates.js';
import bundledSections from '../content/sections.json' with { type: 'json' };
import { isAmong } from '../learning/wordRules.js';
import { copyStudiedWords } from '../storage/study.js';
import { useStore } from './storage.js';
import { useSave, useStored } from './useStored.js';

const SectionsContext = createContext(null);

const readCurated = (tx) => readSections(tx, bundledSections);

export const downloadCurated = (api, store) => downloadSections(api, store, bundledSections);

/** The curated sections: the bundled ones, with what the last good download adds. */
export const useSections = () => useContext(SectionsContext) ?? bundledSections;

/** Gives `isInSection({ sectionId, hu, en })`: whether that curated section has the word. */
export function useIsInSection() {
  const sections = useSections();
  return (offer) =>
    sections.some(({ id, words }) => id === offer.sectionId && isAmong(words, offer));
}

export function SectionsProvider({ children }) {
  const store = useStore();
  const save = useSave();
  const sections = useStored(['download'], readCurated);

  useEffect(() => {
    if (!sections) return;
    const copy = () => save(copyStudiedWords, sections);
    copy();
    return store.subscribe((changed) => changed.has('merge') && copy());
  }, [store, save, sections]);

  return <SectionsContext value={sections}>{children}</SectionsContext>;
}
