import { useDeferredValue, useMemo } from 'react';
import { SupportBanner } from '@/components/confess/reflection/SupportBanner';
import { getNoteSupport } from '@/core/followThrough/noteSupport';

/** Offers help lines, without interrupting, while `note` contains a crisis or abuse phrase. */
export function NoteSupportBanner({ note }: { note: string }) {
  const deferredNote = useDeferredValue(note);
  const support = useMemo(() => getNoteSupport(deferredNote), [deferredNote]);
  return support && <SupportBanner kind={support} />;
}
