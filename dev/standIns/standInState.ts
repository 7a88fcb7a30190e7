import { useSyncExternalStore } from 'react';

export type StandInState<State> = {
  get(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: () => void): () => void;
};

/**
 * State shared by a stand-in and its controls. With `storageKey` a browser keeps it in
 * localStorage, where a browser test can also preset and read it.
 */
export function createStandInState<State extends object>(
  initialState: State,
  storageKey?: `dev.${string}`
): StandInState<State> {
  const storage: Storage | undefined = globalThis.localStorage;
  const listeners = new Set<() => void>();
  const storedJson = storageKey && storage?.getItem(storageKey);
  let state: State = { ...initialState, ...(JSON.parse(storedJson ?? '{}') as Partial<State>) };

  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes };
      if (storageKey) storage?.setItem(storageKey, JSON.stringify(state));
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStandInState<State>(standInState: StandInState<State>): State {
  return useSyncExternalStore(standInState.subscribe, standInState.get);
}
