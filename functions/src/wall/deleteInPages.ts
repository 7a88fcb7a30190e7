import type { Query } from 'firebase-admin/firestore';
import { getDatabase } from '../platform/firestore';

const PAGE_SIZE = 200;

/** Deletes every match. Each page is a transaction, so a document that stops matching survives. */
export async function deleteInPages(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await getDatabase().runTransaction(async (transaction) => {
      const page = await transaction.get(query.select().limit(PAGE_SIZE));
      for (const document of page.docs) transaction.delete(document.ref);
      return page.size;
    });
  } while (deletedCount === PAGE_SIZE);
}
