import { useEffect, useState } from 'react';
import { LayDownForm } from '@/components/followThrough/LayDownForm';
import { PendingScreen } from '@/components/followThrough/PendingScreen';
import { getNoteSupport } from '@/core/followThrough/noteSupport';
import { useEntry } from '@/hooks/useEntries';
import type { RootRoutes, ScreenProps } from '../navigation/routes';

export function LayDownScreen({ route, navigation }: ScreenProps<'LayDown'>) {
  const entry = useEntry(route.params.entryId);
  const [closureParams, setClosureParams] = useState<RootRoutes['Closure'] | null>(null);

  // An effect, because the form's LeaveGuard must be disabled by a render before navigating.
  useEffect(() => {
    if (!closureParams) return;
    navigation.popToTop();
    navigation.navigate('Closure', closureParams);
  }, [closureParams, navigation]);

  if (!entry.data) return <PendingScreen title='Lay it down' queries={[entry]} />;
  return (
    <LayDownForm
      entry={entry.data}
      isComplete={closureParams !== null}
      onComplete={(outcome, note) => setClosureParams({ outcome, support: getNoteSupport(note) })}
    />
  );
}
