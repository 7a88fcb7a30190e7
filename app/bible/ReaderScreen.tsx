import { EmptyState } from '@/components/_common/EmptyState';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Reader } from '@/components/bible/reader/Reader';
import { findPassage } from '@/core/bible/reference';
import type { ScreenProps } from '../navigation/routes';

export function ReaderScreen({ route }: ScreenProps<'Reader'>) {
  const { reference, startVerse } = route.params;
  const passage = findPassage(reference);

  // A note restored from an edited file can have any reference.
  if (!passage) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon='book-outline'
          title={`${reference} is not in this Bible`}
          message='You can search for its words from the Bible tab.'
        />
      </Screen>
    );
  }

  return <Reader key={reference} passage={passage} startVerse={startVerse ?? passage.verse ?? 1} />;
}
