import { randomUUID } from 'node:crypto';
import { checkIns } from '@/services/database/schema/peace';

export function createContent(overrides = {}) {
  return { mood: 3, calm: null, tags: [], note: null, ...overrides };
}

/** Inserts rows without normalizing them, as a restore does. Each row needs a `localDate`. */
export function insertCheckIns(database, rows) {
  const values = rows.map((row) => ({
    id: randomUUID(),
    at: 0,
    updatedAt: 0,
    ...createContent(row),
  }));
  return database.write((orm) => orm.insert(checkIns).values(values));
}

export function deleteAllCheckIns(database) {
  return database.write((orm) => orm.delete(checkIns));
}
