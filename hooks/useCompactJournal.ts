import { compactJournal } from '@/services/database/compactJournal';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useCompactJournal() {
  return useDatabaseMutation(compactJournal, []);
}
