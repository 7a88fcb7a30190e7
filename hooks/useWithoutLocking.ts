import { useCallback } from 'react';
import { useAppDispatch } from '@/redux/hooks';
import { lockActions } from '@/redux/lockSlice';

/** Wraps a task that shows system UI, so that a brief visit to that UI does not lock the app. */
export function useWithoutLocking(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (task) => {
      dispatch(lockActions.openSystemUi());
      try {
        return await task();
      } finally {
        dispatch(lockActions.closeSystemUi());
      }
    },
    [dispatch]
  );
}
