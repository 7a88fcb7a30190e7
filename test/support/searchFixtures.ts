import { GUIDANCE_DISCLAIMER } from '@/core/guidance/disclaimer';
import { keptSteps } from '@/services/database/schema/followThrough';
import { confessions, reflections } from '@/services/database/schema/journal';
import { searchArchive } from '@/services/search/searchArchive';

// These write the tables directly, as a restore does.

export function insertEntries(database, entries) {
  const defaults = { createdAt: 1, updatedAt: 1, localDate: '2027-01-01', source: 'typed' };
  const rows = entries.map((entry) => ({ ...defaults, crisisFlag: false, ...entry }));
  return database.write((orm) => orm.insert(confessions).values(rows));
}

export function insertReflection(database, confessionId, opening) {
  const text = `${opening}\n\n${GUIDANCE_DISCLAIMER}`;
  const row = { id: `reflection-${confessionId}`, confessionId, createdAt: 1, status: 'ready' };
  return database.write((orm) =>
    orm.insert(reflections).values({ ...row, text, parts: { opening } })
  );
}

export function insertStep(database, confessionId, text) {
  const row = { id: text, confessionId, status: 'open', createdAt: 1, updatedAt: 1, text };
  return database.write((orm) => orm.insert(keptSteps).values(row));
}

export async function findEntryIds(database, query) {
  const { results } = await searchArchive(database, query);
  return results.map((result) => result.id);
}

export function listHighlightedWords({ text, highlights }) {
  return highlights.map(({ start, end }) => text.slice(start, end));
}
