import { sql } from 'kysely';

// One change gives all of its sections the same random part.
const STAMP = sql`sections.id || '-' || sections.version || '-' || sections.stamp`;

// One statement reads one moment, so the revision and the sections always agree.
const selectHeads = (db) =>
  db
    .selectFrom('catalogue')
    .leftJoin('sections', (join) => join.onTrue())
    .select(['revision', 'sections.id as section', 'title', 'version', STAMP.as('stamp')])
    .orderBy('sections.position')
    .orderBy('sections.id');

const selectWords = (db, knownStamps) =>
  selectHeads(db)
    .leftJoin('words', (join) =>
      join.onRef('words.sectionId', '=', 'sections.id').on(STAMP, 'not in', ['', ...knownStamps]),
    )
    .select(['words.id', 'hu', 'en'])
    .orderBy('words.approvedIn')
    .orderBy('words.position');

function sectionsFrom(rows, known) {
  const sections = new Map();
  for (const { section, title, version, stamp, id, hu, en } of rows) {
    if (section === null) continue;
    if (!sections.has(section)) {
      const words = known.get(section)?.stamp === stamp ? known.get(section).words : [];
      sections.set(section, { id: section, title, version, stamp, words });
    }
    if (id) sections.get(section).words.push({ id, hu, en });
  }
  return sections;
}

/**
 * Answers from a copy in memory, since every new install asks for every word. Each call first
 * compares stamps, so it also sees another process's work, and a backup restored under it.
 */
export function sectionsReader(db) {
  let copy = new Map();

  async function read() {
    const known = copy;
    const heads = await selectHeads(db).execute();
    const isCurrent = heads.every(({ section, stamp }) => known.get(section)?.stamp === stamp);
    const stamps = [...known.values()].map(({ stamp }) => stamp);
    const rows = isCurrent ? heads : await selectWords(db, stamps).execute();
    copy = sectionsFrom(rows, known);
    return { version: rows[0].revision, sections: [...copy.values()] };
  }

  return {
    async catalogue() {
      const { sections } = await read();
      return { sections: sections.map(({ id, version, stamp }) => ({ id, version, stamp })) };
    },
    async since(since) {
      const { version, sections } = await read();
      const changed = sections.filter((section) => section.version > since);
      return { version, sections: changed.map(({ stamp, ...section }) => section) };
    },
  };
}
