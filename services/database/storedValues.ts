import { eq } from 'drizzle-orm';
import type { z } from 'zod/v3';
import type { Orm } from './journalDatabase';
import { storedValues } from './schema/journal';

/** A small piece of state in the encrypted database, for what is too private for AsyncStorage. */
export type StoredValue<Value> = { key: string; schema: z.ZodType<Value>; defaultValue: Value };

export async function readStoredValue<Value>(
  orm: Orm,
  { key, schema, defaultValue }: StoredValue<Value>
): Promise<Value> {
  const row = await orm.select().from(storedValues).where(eq(storedValues.key, key)).get();
  if (!row) return defaultValue;
  const parsed = schema.safeParse(JSON.parse(row.json));
  return parsed.success ? parsed.data : defaultValue;
}

export async function writeStoredValue<Value>(
  orm: Orm,
  { key }: StoredValue<Value>,
  value: Value
): Promise<void> {
  const json = JSON.stringify(value);
  await orm
    .insert(storedValues)
    .values({ key, json })
    .onConflictDoUpdate({ target: storedValues.key, set: { json } });
}
