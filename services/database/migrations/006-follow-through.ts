export const followThroughMigration = `
ALTER TABLE confessions ADD COLUMN laid_down_at INTEGER;
ALTER TABLE confessions ADD COLUMN laid_down_note TEXT;
CREATE INDEX open_confessions ON confessions (created_at) WHERE laid_down_at IS NULL;
CREATE INDEX laid_down_confessions ON confessions (created_at) WHERE laid_down_at IS NOT NULL;

CREATE TABLE kept_steps (
  id TEXT NOT NULL PRIMARY KEY,
  confession_id TEXT NOT NULL REFERENCES confessions (id) ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('open', 'done', 'dismissed')),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  text TEXT NOT NULL
);
CREATE INDEX kept_steps_by_confession ON kept_steps (confession_id);
CREATE INDEX kept_steps_by_status ON kept_steps (status, updated_at);

CREATE TABLE examination_answers (
  examination_id TEXT NOT NULL,
  page_id TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  question_ids TEXT NOT NULL,
  note TEXT NOT NULL,
  PRIMARY KEY (examination_id, page_id)
);

CREATE TABLE pastoral_visit (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  visited_at INTEGER NOT NULL
);
`;
