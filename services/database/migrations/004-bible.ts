export const bibleMigration = `
CREATE TABLE verse_notes (
  id TEXT NOT NULL PRIMARY KEY,
  ref TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  text TEXT NOT NULL
);
CREATE INDEX verse_notes_by_ref ON verse_notes (ref);
CREATE INDEX verse_notes_by_updated_at ON verse_notes (updated_at, id);

CREATE TABLE plan_progress (
  plan_id TEXT NOT NULL,
  day INTEGER NOT NULL,
  done_at INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  PRIMARY KEY (plan_id, day)
);
`;
