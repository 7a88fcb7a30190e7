import { createContext, useContext } from 'react';

export const StartDeletionContext = createContext<(() => void) | null>(null);

/** The returned function replaces the navigator with the deletion's own screens. */
export function useStartDeletion(): () => void {
  const startDeletion = useContext(StartDeletionContext);
  if (!startDeletion) throw new Error('useStartDeletion was called outside DeletionGate');
  return startDeletion;
}
