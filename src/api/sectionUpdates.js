import { pairKey } from '../learning/wordRules.js';

export const NO_DOWNLOAD = { version: 0, sections: [] };

const byId = (items = []) => new Map(items.map((item) => [item.id, item]));

// Keeping only the differences keeps the copy small, and lets a later app's corrections show.
function newsIn(section, bundledSection) {
  const known = byId(bundledSection?.words);
  const isNews = ({ id, hu, en }) => known.get(id)?.hu !== hu || known.get(id).en !== en;
  return { ...section, words: section.words.filter(isNews) };
}

/**
 * The download brought up to date, or the same object if nothing changed. Throws on failure.
 * `loadBundled` is called only when there is news, so that an ordinary start does not pay for it.
 */
export async function updateDownload(api, download, loadBundled) {
  const { version, sections } = await api.sectionsSince(download.version);
  if (version === download.version) return download;
  // A revision never falls, unless the server's database was replaced.
  if (version < download.version) return updateDownload(api, NO_DOWNLOAD, loadBundled);
  const bundledById = byId(loadBundled());
  const changed = sections.map((section) => newsIn(section, bundledById.get(section.id)));
  return { version, sections: [...byId([...download.sections, ...changed]).values()] };
}

function overlaySection(section, { title, version, words }) {
  if (words.length === 0) return { ...section, title, version };
  const [known, downloaded] = [byId(section.words), byId(words)];
  const added = words.filter(({ id }) => !known.has(id));
  // If a later app bundles an approved word anew, flashcards still know it by its first id.
  const addedPairs = new Set(added.map(pairKey));
  const kept = section.words
    .map((word) => ({ ...word, ...downloaded.get(word.id) }))
    .filter((word) => !addedPairs.has(pairKey(word)));
  const withoutPart = added.map((word) => ({ ...word, partOfSpeech: null }));
  return { ...section, title, version, words: [...kept, ...withoutPart] };
}

/** The bundled sections with the download's additions and corrections. It takes nothing away. */
export function overlaySections(bundled, download) {
  if (download.sections.length === 0) return bundled;
  const sections = byId(bundled);
  for (const update of download.sections) {
    const section = sections.get(update.id) ?? { id: update.id, group: 'everyday', words: [] };
    sections.set(update.id, overlaySection(section, update));
  }
  return [...sections.values()].filter(({ words }) => words.length > 0);
}
