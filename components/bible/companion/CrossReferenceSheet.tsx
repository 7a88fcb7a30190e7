import { Button } from '@/components/_common/Button';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { formatReference, type VerseReference } from '@/core/bible/reference';
import { useRelatedPassages } from '@/hooks/useBible';
import { useBibleNavigation } from '../_hooks/useBibleNavigation';
import { PassageCard } from '../PassageCard';

type CrossReferenceSheetProps = { verse: VerseReference; onClose: () => void };

export function CrossReferenceSheet({ verse, onClose }: CrossReferenceSheetProps) {
  const { openPassage } = useBibleNavigation();
  const passages = useRelatedPassages(verse);

  return (
    <Sheet
      title={`Related to ${formatReference(verse)}`}
      footer={<Button label='Close' variant='neutral' onPress={onClose} />}
      onClose={onClose}>
      {!passages.data && (
        <QueryFallback query={passages} errorTitle='The cross-references could not open' />
      )}
      {passages.data?.length === 0 && (
        <Text color='secondary'>This verse has no cross-references. Try a verse beside it.</Text>
      )}
      {passages.data?.map(({ reference, text }) => (
        <PassageCard
          key={formatReference(reference)}
          reference={formatReference(reference)}
          text={text}
          background='background'
          onOpen={openPassage}
        />
      ))}
    </Sheet>
  );
}
