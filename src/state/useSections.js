import { createContext, useContext } from 'react';
import { downloadSections, readSections } from '../api/sectionUpdates.js';
import bundledSections from '../content/sections.json' with { type: 'json' };
import { isAmong } from '../learning/wordRules.js';
import { useStored } from './useStored.js';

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
  return <SectionsContext value={useStored(['download'], readCurated)}>{children}</SectionsContext>;
}
