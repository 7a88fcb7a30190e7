import { useEffect } from 'react';
import { listCrisisWarmUpTasks } from '@/core/safety/crisisPhrases';

const START_DELAY_MS = 1_500;
const TASK_DELAY_MS = 16;

/** Compiles the crisis phrases one at a time after launch, so that the first save does not wait. */
export function useCrisisCheckWarmUp(): void {
  useEffect(() => {
    let timer = setTimeout(() => runTasks(listCrisisWarmUpTasks()), START_DELAY_MS);

    function runTasks([task, ...remainingTasks]: (() => void)[]) {
      if (!task) return;
      task();
      timer = setTimeout(() => runTasks(remainingTasks), TASK_DELAY_MS);
    }

    return () => clearTimeout(timer);
  }, []);
}
