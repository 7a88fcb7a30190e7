import { z } from 'zod/v3';
import type { KeyValueStore } from '../system';

const STORAGE_KEY = 'hyssop.preferences';

// Each field falls back on its own, so one invalid value does not reset the others.
const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null follows the device's region. */
  regionOverride: z.string().nullable().catch(null),
  hidePreviews: z.boolean().catch(false),
  bibleFontSize: z.number().min(12).max(40).catch(18),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export async function loadPreferences(store: KeyValueStore): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await store.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    // Unreadable preferences must not keep the journal from opening.
    return DEFAULT_PREFERENCES;
  }
}

export function savePreferences(store: KeyValueStore, preferences: Preferences): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
