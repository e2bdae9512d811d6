const required = (column) => column.notNull();

export async function createTables(db, engine) {
  await db.schema.createTable('catalogue').addColumn('revision', 'integer', required).execute();
  await db.insertInto('catalogue').values({ revision: 0 }).execute();

  await db.schema
    .createTable('sections')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('title', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('bundle_digest', 'text', required)
    .execute();

  await db.schema
    .createTable('words')
    .addColumn('section_id', 'text', (column) => column.notNull().references('sections.id'))
    .addColumn('id', 'text', required)
    .addColumn('hu', 'text', required)
    .addColumn('en', 'text', required)
    .addColumn('pair_key', 'text', required)
    // 0 for a bundled word, or the revision that its approval made.
    .addColumn('approved_in', 'integer', required)
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('words_key', ['section_id', 'id'])
    .addUniqueConstraint('words_pair', ['section_id', 'pair_key'])
    .execute();

  await db.schema
    .createTable('proposals')
    // SQLite numbers an integer primary key by itself.
    .addColumn('position', engine === 'postgres' ? 'serial' : 'integer', (column) =>
      column.primaryKey(),
    )
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('contributor_id', 'text', required)
    .addColumn('section_id', 'text', (column) => column.notNull().references('sections.id'))
    .addColumn('hu', 'text', required)
    .addColumn('en', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('created_at', 'text', required)
    .execute();

  await db.schema
    .createIndex('proposals_queue')
    .on('proposals')
    .columns(['status', 'position'])
    .execute();
}
