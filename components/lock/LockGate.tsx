import type { PropsWithChildren } from 'react';

export function LockGate({ children }: PropsWithChildren) {
  return children;
}
