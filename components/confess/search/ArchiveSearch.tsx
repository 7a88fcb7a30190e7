import type { PropsWithChildren } from 'react';

export function ArchiveSearch({ children }: PropsWithChildren) {
  return children;
}
