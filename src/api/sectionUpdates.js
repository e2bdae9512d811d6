import { isAmong, pairKey } from '../learning/wordRules.js';
import {
  keepOnlyDownloads,
  keepStudied,
  readDownloads,
  readStamps,
  saveDownloads,
} from '../storage/downloads.js';

const byId = (items = []) => new Map(items.map((item) => [item.id, item]));

function overlaySection(section, { title, version, words }) {
  if (words.length === 0) return { ...section, title, version };
  const known = byId(section.words);
  const corrections = byId(words.filter(({ id }) => known.has(id)));
  const added = words.filter(({ id }) => !known.has(id));
  // If a later app bundles an approved word anew, flashcards still know it by its first id.
  const spellings = new Set(section.words.map(({ hu }) => hu.toLowerCase()));
  const rivals = new Set(added.filter(({ hu }) => spellings.has(hu.toLowerCase())).map(pairKey));
  const kept = section.words
    .map((word) => ({ ...word, ...corrections.get(word.id) }))
    .filter((word) => !rivals.has(pairKey(word)));
  const withoutPart = added.map(({ id, hu, en }) => ({ id, hu, en, partOfSpeech: null }));
  return { ...section, title, version, words: [...kept, ...withoutPart] };
}

function overlaySections(bundled, downloads) {
  if (downloads.length === 0) return bundled;
  const sections = byId(bundled);
  for (const update of downloads) {
    const section = sections.get(update.id) ?? { id: update.id, group: 'everyday', words: [] };
    sections.set(update.id, overlaySection(section, update));
  }
  return [...sections.values()].filter(({ words }) => words.length > 0);
}

/** The bundled sections with the server's additions and corrections. No bundled word is taken away. */
export const readSections = async (tx, bundled) =>
  overlaySections(bundled, await readDownloads(tx));

// Keeping only the differences keeps the copy small, and lets a later app's corrections show.
function newsIn(section, bundledSection) {
  const known = byId(bundledSection?.words);
  const isNews = ({ id, hu, en }) => known.get(id)?.hu !== hu || known.get(id).en !== en;
  return { ...section, words: section.words.filter(isNews) };
}

/** The words that an update takes away, as they would be among a learner's own. */
function departures(before, after) {
  const staying = new Set(after.flatMap(({ words }) => words.map(({ id }) => id)));
  return before.flatMap(({ id: sectionId, title, words }) => {
    const successors = byId(after).get(sectionId)?.words ?? [];
    const notes = `This word was taken out of “${title}”. It may be wrong, so check it.`;
    return words
      .filter(({ id }) => !staying.has(id))
      .map(({ id, hu, en }) =>
        // Approved anew, it has another id. Filed in the section, the own word stands in for that one.
        isAmong(successors, { hu, en }) ? { id, hu, en, sectionId } : { id, hu, en, notes },
      );
  });
}

async function applyUpdate(tx, { catalogue, changed, bundled }) {
  const before = await readSections(tx, bundled);
  const [listed, bundledById] = [byId(catalogue), byId(bundled)];
  const news = changed.map((section) => ({
    ...newsIn(section, bundledById.get(section.id)),
    stamp: listed.get(section.id)?.stamp ?? null,
  }));
  await saveDownloads(tx, news);
  await keepOnlyDownloads(tx, [...listed.keys()]);
  await keepStudied(tx, departures(before, await readSections(tx, bundled)));
}

/**
 * Makes the stored sections match the server's, or throws and leaves them. It goes by stamps, since
 * a server that was restored or started empty gives the same versions to other words.
 */
export async function downloadSections(api, store, bundled) {
  const { sections: catalogue } = await api.catalogue();
  const stamps = await store.read(readStamps);
  const stale = catalogue.filter(({ id, stamp }) => stamps.get(id) !== stamp);
  if (stale.length === 0 && catalogue.length === stamps.size) return;
  const since = Math.min(...stale.map(({ version }) => version)) - 1;
  const changed = stale.length > 0 ? (await api.sectionsSince(since)).sections : [];
  await store.write(applyUpdate, { catalogue, changed, bundled });
}
