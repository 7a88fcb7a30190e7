export const peaceMigration = `
CREATE TABLE check_ins (
  id TEXT NOT NULL PRIMARY KEY,
  at INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  calm INTEGER CHECK (calm BETWEEN 1 AND 5),
  tags TEXT NOT NULL,
  note TEXT
);
CREATE INDEX check_ins_by_local_date ON check_ins (local_date, mood, calm);
CREATE INDEX check_ins_by_calm ON check_ins (calm, local_date, mood);
CREATE INDEX check_ins_by_tags ON check_ins (tags, local_date, mood, calm);
`;
