import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { listPlans, resetPlan, setDayDone } from '@/services/plans/planStore';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

export function usePlans() {
  const database = useDatabase();
  return useQuery({ queryKey: [...queryKeys.plans, 'list'], queryFn: () => listPlans(database) });
}

export function usePlan(planId: string) {
  const { data, error, refetch } = usePlans();
  return { data: data?.find(({ plan }) => plan.id === planId), error, refetch };
}

export function useSetDayDone() {
  return useDatabaseMutation(setDayDone, [queryKeys.plans]);
}

export function useResetPlan() {
  return useDatabaseMutation(resetPlan, [queryKeys.plans]);
}
