import { Reader } from '@/components/bible/reader/Reader';
import { parseCanonicalReference } from '@/core/bible/reference';
import type { ScreenProps } from '../navigation/routes';

export function ReaderScreen({ route }: ScreenProps<'Reader'>) {
  const { reference, startVerse } = route.params;
  const passage = parseCanonicalReference(reference);
  return <Reader key={reference} passage={passage} startVerse={startVerse ?? passage.verse ?? 1} />;
}
