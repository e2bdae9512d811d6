// A released migration never changes: add the next one. Instants are epoch milliseconds.
const MIGRATIONS = [
  `
  CREATE TABLE words (
    id TEXT PRIMARY KEY, hu TEXT NOT NULL, en TEXT NOT NULL, notes TEXT NOT NULL, sectionId TEXT,
    source TEXT NOT NULL, createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL, deviceId TEXT NOT NULL, sortKey TEXT NOT NULL, pairKey TEXT NOT NULL
  );
  CREATE INDEX wordsInOrder ON words (sortKey, id) WHERE NOT deleted;
  CREATE INDEX wordsByPair ON words (pairKey, sectionId) WHERE NOT deleted;
  CREATE INDEX wordsBySection ON words (sectionId, sortKey, id) WHERE NOT deleted;
  CREATE INDEX liveWords ON words (id) WHERE NOT deleted;

  CREATE TABLE wordMerges (
    id TEXT PRIMARY KEY, intoId TEXT NOT NULL, updatedAt INTEGER NOT NULL, deviceId TEXT NOT NULL
  );

  CREATE TABLE flashcards (
    wordId TEXT PRIMARY KEY, ease REAL NOT NULL, intervalDays INTEGER NOT NULL,
    dueDate TEXT NOT NULL, lastRating TEXT, updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    deviceId TEXT NOT NULL
  );
  CREATE INDEX flashcardsByDue ON flashcards (dueDate, updatedAt) WHERE NOT deleted;

  CREATE TABLE ratings (
    id TEXT PRIMARY KEY, wordId TEXT NOT NULL, rating TEXT NOT NULL, ratedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL, deviceId TEXT NOT NULL
  );
  CREATE INDEX ratingsByTime ON ratings (ratedAt) WHERE NOT deleted;

  CREATE TABLE attempts (
    id TEXT PRIMARY KEY, questionKey TEXT NOT NULL, correct INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL, sessionId TEXT NOT NULL, generation INTEGER NOT NULL,
    moves INTEGER
  );
  CREATE INDEX attemptsByQuestion ON attempts (questionKey, answeredAt, id, correct);
  CREATE INDEX attemptsByTime ON attempts (answeredAt);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY, kind TEXT NOT NULL, topicId TEXT NOT NULL, startedAt INTEGER NOT NULL,
    endedAt INTEGER, score INTEGER NOT NULL, passed INTEGER NOT NULL, activeDate TEXT,
    updatedAt INTEGER NOT NULL, deviceId TEXT NOT NULL
  );
  CREATE INDEX passesByTime ON sessions (endedAt) WHERE passed;
  CREATE INDEX passesByDate ON sessions (activeDate) WHERE passed;
  CREATE INDEX sessionsByTopic ON sessions (kind, topicId, endedAt, score, passed);

  CREATE TABLE tokenSpends (id TEXT PRIMARY KEY, spentAt INTEGER NOT NULL);
  CREATE INDEX tokenSpendsByTime ON tokenSpends (spentAt);

  CREATE TABLE historyResets (
    id TEXT PRIMARY KEY, generation INTEGER NOT NULL, resetAt INTEGER NOT NULL
  );

  CREATE TABLE questionStats (
    questionKey TEXT PRIMARY KEY, wrongCount INTEGER NOT NULL, rightStreak INTEGER NOT NULL,
    weight REAL NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT, type TEXT NOT NULL, id TEXT NOT NULL,
    UNIQUE (type, id) ON CONFLICT REPLACE
  );

  CREATE TABLE keptAside (line TEXT PRIMARY KEY);

  CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
  'CREATE TABLE staleStats (questionKey TEXT PRIMARY KEY) WITHOUT ROWID',
  `
  CREATE TABLE proposals (
    id TEXT PRIMARY KEY, contributorId TEXT NOT NULL, sectionId TEXT NOT NULL, hu TEXT NOT NULL,
    en TEXT NOT NULL, wordId TEXT, wordText TEXT, status TEXT NOT NULL, reason TEXT,
    isRefused INTEGER NOT NULL, createdAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deviceId TEXT NOT NULL
  );

  CREATE TABLE downloadedSections (
    id TEXT PRIMARY KEY, title TEXT NOT NULL, version INTEGER NOT NULL, stamp TEXT,
    words TEXT NOT NULL
  );
  `,
  `
  CREATE TABLE answerTallies (
    questionKey TEXT PRIMARY KEY, generation INTEGER NOT NULL, answerCount INTEGER NOT NULL,
    wrongCount INTEGER NOT NULL, rightStreak INTEGER NOT NULL, answeredAt INTEGER NOT NULL
  ) WITHOUT ROWID;
  `,
  'CREATE TABLE bests (id TEXT PRIMARY KEY, score INTEGER NOT NULL)',
  `
  CREATE TABLE mistakes (
    id TEXT PRIMARY KEY, questionKey TEXT NOT NULL, kind TEXT NOT NULL, answeredAt INTEGER NOT NULL,
    generation INTEGER NOT NULL
  );
  CREATE INDEX mistakesByTime ON mistakes (answeredAt);
  `,
  `
  CREATE TABLE wordLists (
    id TEXT PRIMARY KEY, title TEXT NOT NULL, deleted INTEGER NOT NULL, updatedAt INTEGER NOT NULL,
    deviceId TEXT NOT NULL
  );

  CREATE TABLE studiedWords (
    id TEXT PRIMARY KEY, hu TEXT NOT NULL, en TEXT NOT NULL, sectionId TEXT NOT NULL,
    updatedAt INTEGER NOT NULL, deviceId TEXT NOT NULL, pairKey TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE cardHolds (
    wordId TEXT PRIMARY KEY, reason TEXT NOT NULL, heldAt INTEGER NOT NULL,
    position INTEGER NOT NULL, updatedAt INTEGER NOT NULL, deviceId TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE INDEX ratingsByWord ON ratings (wordId, ratedAt) WHERE NOT deleted;

  CREATE TABLE deck (
    wordId TEXT PRIMARY KEY, leadId TEXT NOT NULL, sectionId TEXT, spelling TEXT NOT NULL,
    ownPace INTEGER NOT NULL, pace INTEGER NOT NULL, lastRating TEXT, dueDate TEXT NOT NULL,
    intervalDays INTEGER NOT NULL, updatedAt INTEGER NOT NULL, heldAt INTEGER NOT NULL,
    position INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX deckBySpelling ON deck (spelling);
  CREATE INDEX deckBySection ON deck (sectionId) WHERE sectionId IS NOT NULL;

  CREATE TABLE staleCards (wordId TEXT PRIMARY KEY) WITHOUT ROWID;
  INSERT INTO staleCards SELECT wordId FROM flashcards;
  CREATE TRIGGER wordsChanged AFTER INSERT ON words
    BEGIN INSERT OR IGNORE INTO staleCards VALUES (new.id); END;
  CREATE TRIGGER studiedWordsChanged AFTER INSERT ON studiedWords
    BEGIN INSERT OR IGNORE INTO staleCards VALUES (new.id); END;
  CREATE TRIGGER flashcardsChanged AFTER INSERT ON flashcards
    BEGIN INSERT OR IGNORE INTO staleCards VALUES (new.wordId); END;
  CREATE TRIGGER cardHoldsChanged AFTER INSERT ON cardHolds
    BEGIN INSERT OR IGNORE INTO staleCards VALUES (new.wordId); END;
  CREATE TRIGGER ratingsChanged AFTER INSERT ON ratings
    BEGIN INSERT OR IGNORE INTO staleCards VALUES (new.wordId); END;
  `,
  `
  CREATE TABLE storyFacts (
    id TEXT PRIMARY KEY, json TEXT NOT NULL, updatedAt INTEGER NOT NULL, deviceId TEXT NOT NULL
  );

  CREATE TABLE storyRewrites (
    id TEXT PRIMARY KEY, text TEXT NOT NULL, basis TEXT NOT NULL, updatedAt INTEGER NOT NULL,
    deviceId TEXT NOT NULL
  );
  `,
  'CREATE TABLE pastedTexts (id TEXT PRIMARY KEY, text TEXT NOT NULL, createdAt INTEGER NOT NULL)',
  `
  CREATE TABLE interviewMarks (
    id TEXT PRIMARY KEY, mark TEXT NOT NULL, markedOn TEXT NOT NULL, intervalDays INTEGER NOT NULL,
    basis TEXT NOT NULL, updatedAt INTEGER NOT NULL, deviceId TEXT NOT NULL
  )
  `,
];

export async function migrate(db) {
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error('It was saved by a newer version of Ragozó. Update the app.');
  }
  if (version === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await db.execAsync(steps.join(';'));
}
