import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { VerseReference } from '@/core/bible/reference';
import { useAutosave } from '@/hooks/useAutosave';
import { useSetStoredValue } from '@/hooks/useStoredValue';
import { READING_POSITION } from '@/services/bible/readingPosition';

/** Saves the position on each screen focus, and returns a function that saves a later verse. */
export function useSaveReadingPosition({ bookId, chapter, verse: startVerse }: VerseReference) {
  const { mutate } = useSetStoredValue(READING_POSITION);
  const autosave = useAutosave<VerseReference>(mutate);
  const latestVerse = useRef(startVerse);

  const savePosition = useCallback(
    () => autosave.schedule({ bookId, chapter, verse: latestVerse.current }),
    [autosave, bookId, chapter]
  );
  useFocusEffect(savePosition);

  return (verse: number) => {
    if (verse === latestVerse.current) return;
    latestVerse.current = verse;
    savePosition();
  };
}
