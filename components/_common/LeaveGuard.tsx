import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen closes, by any means, while it holds text that is stored nowhere. */
export function LeaveGuard({ hasUnsavedText }: { hasUnsavedText: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title='Leave without saving?'
      message='What you have written here is not saved, and will be lost.'
      confirmLabel='Leave'
      cancelLabel='Keep writing'
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
