import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import {
  readStoredValue,
  writeStoredValue,
  type StoredValue,
} from '@/services/database/storedValues';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useStoredValue<Value>(definition: StoredValue<Value>) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.storedValues, definition.key],
    queryFn: () => database.read((orm) => readStoredValue(orm, definition)),
  });
}

export function useSetStoredValue<Value>(definition: StoredValue<Value>) {
  return useDatabaseMutation(
    (database, value: Value) => database.write((orm) => writeStoredValue(orm, definition, value)),
    [[...queryKeys.storedValues, definition.key]]
  );
}
