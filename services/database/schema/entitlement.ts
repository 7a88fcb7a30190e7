import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most one row: the server's last answer. */
export const entitlements = sqliteTable('entitlement', {
  id: integer('id').primaryKey(),
  premium: integer('premium', { mode: 'boolean' }).notNull(),
  productId: text('product_id'),
  expiresAt: integer('expires_at'),
  inTrial: integer('in_trial', { mode: 'boolean' }).notNull(),
  lastVerifiedAt: integer('last_verified_at').notNull(),
});
