export const wallMigration = `
CREATE TABLE own_posts (
  post_id TEXT NOT NULL PRIMARY KEY,
  confession_id TEXT REFERENCES confessions (id) ON DELETE SET NULL,
  author_uid TEXT NOT NULL,
  summary TEXT NOT NULL,
  status TEXT NOT NULL,
  reject_reason TEXT,
  prayed_count INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL
);
CREATE INDEX own_posts_by_confession ON own_posts (confession_id);

CREATE TABLE prayer_marks (
  post_id TEXT NOT NULL PRIMARY KEY,
  created_at INTEGER NOT NULL
);
CREATE INDEX prayer_marks_by_created_at ON prayer_marks (created_at);

CREATE TABLE post_reports (
  post_id TEXT NOT NULL PRIMARY KEY,
  reason TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
`;
