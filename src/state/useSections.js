import { useMemo } from 'react';
import { NO_DOWNLOAD, overlaySections, updateDownload } from '../api/sectionUpdates.js';
import bundledSections from '../content/sections.json' with { type: 'json' };
import { usePreference } from './usePreference.js';

const DOWNLOAD = 'sectionDownload';

/** The curated sections: the bundled ones, with what the last good download adds. */
export function useSections() {
  const [download] = usePreference(DOWNLOAD, NO_DOWNLOAD);
  return useMemo(() => overlaySections(bundledSections, download), [download]);
}

export async function downloadSections(api, preferences) {
  const lastDownload = () => preferences.get(DOWNLOAD) ?? NO_DOWNLOAD;
  const before = lastDownload();
  const after = await updateDownload(api, before, () => bundledSections);
  // Of two downloads that overlap, the slower must not put back an older copy.
  const isLatest = lastDownload() === before || after.version > lastDownload().version;
  if (after !== before && isLatest) await preferences.set(DOWNLOAD, after);
}
