export const journalMigration = `
CREATE TABLE account (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  uid TEXT,
  created_at INTEGER NOT NULL,
  is_anonymous INTEGER NOT NULL,
  lock_enabled INTEGER NOT NULL,
  lock_delay_sec INTEGER NOT NULL CHECK (lock_delay_sec IN (0, 60, 300)),
  reminder_time TEXT,
  region_code TEXT NOT NULL
);

CREATE TABLE confessions (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('typed', 'voice')),
  crisis_flag INTEGER NOT NULL,
  text TEXT NOT NULL
);
CREATE INDEX confessions_by_local_date ON confessions (local_date);

CREATE TABLE reflections (
  id TEXT NOT NULL PRIMARY KEY,
  confession_id TEXT NOT NULL REFERENCES confessions (id) ON DELETE CASCADE,
  created_at INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'ready', 'failed', 'crisis_redirect')),
  failure TEXT,
  is_outdated INTEGER NOT NULL,
  theme TEXT,
  support TEXT,
  audio_path TEXT,
  text TEXT NOT NULL,
  parts TEXT,
  alternatives TEXT
);
CREATE UNIQUE INDEX reflections_by_confession
  ON reflections (confession_id, status IN ('pending', 'failed'));
CREATE INDEX pending_reflections ON reflections (status) WHERE status = 'pending';

CREATE TABLE drafts (
  id TEXT NOT NULL PRIMARY KEY,
  updated_at INTEGER NOT NULL,
  source TEXT NOT NULL,
  text TEXT NOT NULL
);

CREATE TABLE stored_values (
  key TEXT NOT NULL PRIMARY KEY,
  json TEXT NOT NULL
);
`;
