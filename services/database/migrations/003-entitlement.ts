export const entitlementMigration = `
CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  premium INTEGER NOT NULL,
  product_id TEXT,
  expires_at INTEGER,
  in_trial INTEGER NOT NULL,
  last_verified_at INTEGER NOT NULL
);
`;
