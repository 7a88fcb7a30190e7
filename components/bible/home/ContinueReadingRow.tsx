import { useNavigation } from '@react-navigation/native';
import { SettingRow } from '@/components/_common/SettingRow';
import { formatReference, type VerseReference } from '@/core/bible/reference';
import { useStoredValue } from '@/hooks/useStoredValue';
import { READING_POSITION } from '@/services/bible/readingPosition';

const DEFAULT_POSITION: VerseReference = { bookId: 'John', chapter: 1, verse: 1 };

export function ContinueReadingRow() {
  const navigation = useNavigation();
  const { data: position, isPending } = useStoredValue(READING_POSITION);
  if (isPending) return <SettingRow title='Continue reading' icon='bookmark-outline' />;

  const { bookId, chapter, verse } = position ?? DEFAULT_POSITION;
  const reference = formatReference({ bookId, chapter });
  return (
    <SettingRow
      title={position ? 'Continue reading' : 'Start reading'}
      subtitle={reference}
      icon='bookmark-outline'
      onPress={() => navigation.navigate('Reader', { reference, startVerse: verse })}
    />
  );
}
