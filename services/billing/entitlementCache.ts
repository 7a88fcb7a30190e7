import { lte } from 'drizzle-orm';
import { isEntitlementActive, type Entitlement } from '@/core/billing/entitlement';
import type { JournalDatabase } from '../database/journalDatabase';
import { entitlements } from '../database/schema/entitlement';

/** `isActive` is evaluated at the time of the read. */
export type CachedEntitlement = Entitlement & { isActive: boolean };

export async function readCachedEntitlement(
  database: JournalDatabase
): Promise<CachedEntitlement | null> {
  const entitlement = await database.read((orm) => orm.select().from(entitlements).get());
  if (!entitlement) return null;
  return { ...entitlement, isActive: isEntitlementActive(entitlement, Date.now()) };
}

/** Ignores an entitlement verified before the cached one, as responses can arrive out of order. */
export async function cacheEntitlement(
  database: JournalDatabase,
  entitlement: Entitlement
): Promise<void> {
  await database.write((orm) =>
    orm
      .insert(entitlements)
      .values({ id: 1, ...entitlement })
      .onConflictDoUpdate({
        target: entitlements.id,
        set: entitlement,
        setWhere: lte(entitlements.lastVerifiedAt, entitlement.lastVerifiedAt),
      })
  );
}

/** Ends the cached entitlement, unless it was verified again after `lastVerifiedAt`. */
export async function revokeCachedEntitlement(
  database: JournalDatabase,
  lastVerifiedAt: number
): Promise<void> {
  await database.write((orm) =>
    orm
      .update(entitlements)
      .set({ premium: false, inTrial: false })
      .where(lte(entitlements.lastVerifiedAt, lastVerifiedAt))
  );
}
