import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { VerseReference } from '@/core/bible/reference';
import { useAutosave } from '@/hooks/useAutosave';
import { useSetStoredValue } from '@/hooks/useStoredValue';
import { READING_POSITION } from '@/services/bible/readingPosition';

/** Saves the position on each screen focus, and returns a function that saves a later verse. */
export function useSaveReadingPosition({ bookId, chapter, verse: startVerse }: VerseReference) {
  const navigation = useNavigation();
  const { mutate } = useSetStoredValue(READING_POSITION);
  const autosave = useAutosave<VerseReference>(mutate);
  const latestVerse = useRef(startVerse);

  const savePosition = useCallback(
    () => autosave.schedule({ bookId, chapter, verse: latestVerse.current }),
    [autosave, bookId, chapter]
  );
  useFocusEffect(savePosition);

  return (verse: number) => {
    // A trailing scroll event from a closed screen reports an offset of 0.
    if (verse === latestVerse.current || !navigation.isFocused()) return;
    latestVerse.current = verse;
    savePosition();
  };
}
