import { createContext, useContext } from 'react';
import type { JournalDatabase } from '@/services/database/journalDatabase';

export const DatabaseContext = createContext<JournalDatabase | null>(null);

export function useDatabase(): JournalDatabase {
  const database = useContext(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside JournalGate');
  return database;
}
