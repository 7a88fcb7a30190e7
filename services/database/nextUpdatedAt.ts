import { sql, type Column, type SQL } from 'drizzle-orm';

/** Restore keeps the row with the later updatedAt, so it must rise even if the clock went back. */
export function buildNextUpdatedAt(updatedAtColumn: Column): SQL<number> {
  return sql`max(${Date.now()}, ${updatedAtColumn} + 1)`;
}
