import { compactJournal } from '@/services/followThrough/compactJournal';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useCompactJournal() {
  return useDatabaseMutation(compactJournal, []);
}
