import type { PropsWithChildren } from 'react';

export function CrashBoundary({ children }: PropsWithChildren) {
  return children;
}
