import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { createAccount, getAccount, updateAccount } from '@/services/account/accountStore';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useAccount() {
  const database = useDatabase();
  return useQuery({ queryKey: queryKeys.account, queryFn: () => getAccount(database) });
}

export function useCreateAccount() {
  return useDatabaseMutation(createAccount, [queryKeys.account]);
}

export function useUpdateAccount() {
  return useDatabaseMutation(updateAccount, [queryKeys.account]);
}
