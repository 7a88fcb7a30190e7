import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ErrorState } from '@/components/_common/ErrorState';
import { Fill } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { useServices } from '@/context/services';
import { isVerseCited, type ChapterReference } from '@/core/bible/chapters';
import {
  formatReference,
  type PassageReference,
  type VerseReference,
} from '@/core/bible/reference';
import { useBookText } from '@/hooks/useBible';
import { useChapterNotes } from '@/hooks/useVerseNotes';
import { ChapterPickerSheet } from '../books/ChapterPickerSheet';
import { ChapterList } from './ChapterList';
import { ChapterPager } from './ChapterPager';
import { ReaderHeader } from './ReaderHeader';
import { TextSizeSheet } from './TextSizeSheet';
import type { VerseControls } from './verseControls';
import { VersePanel } from './VersePanel';

type ReaderProps = { passage: PassageReference; startVerse: number };

/** Shows one chapter at a time, beginning with the first of `passage`, whose verses are marked. */
export function Reader({ passage, startVerse }: ReaderProps) {
  const navigation = useNavigation();
  const { system } = useServices();
  const [start, setStart] = useState<VerseReference>({
    bookId: passage.bookId,
    chapter: passage.chapter,
    verse: startVerse,
  });
  const [selectedVerse, setSelectedVerse] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<'chapters' | 'textSize' | null>(null);
  const { bookId, chapter } = start;
  const book = useBookText(bookId);
  const { data: notes = [] } = useChapterNotes(start);
  const chapterText = book.data?.chapters[chapter - 1];

  const formatVerse = (verse: number) => formatReference({ bookId, chapter, verse });
  const getVerseNotes = (verse: number) => notes.filter(({ ref }) => ref === formatVerse(verse));
  const closeSheet = () => setOpenSheet(null);

  function openChapter(nextChapter: ChapterReference) {
    setStart({ ...nextChapter, verse: 1 });
    setSelectedVerse(null);
    closeSheet();
    AccessibilityInfo.announceForAccessibility(formatReference(nextChapter));
  }

  const controls: VerseControls = {
    isMarked: (verse) =>
      selectedVerse === null ? isVerseCited(passage, start, verse) : verse === selectedVerse,
    hasNote: (verse) => getVerseNotes(verse).length > 0,
    selectVerse(verse) {
      if (verse === selectedVerse) return setSelectedVerse(null);
      setSelectedVerse(verse);
      AccessibilityInfo.announceForAccessibility(
        `Actions for ${formatVerse(verse)} are at the bottom of the screen`
      );
    },
    addNote(verse) {
      system.playLightHaptic();
      navigation.navigate('VerseNote', { ref: formatVerse(verse) });
    },
  };

  const header = (
    <ReaderHeader
      title={formatReference({ bookId, chapter })}
      onChooseChapter={() => setOpenSheet('chapters')}
      onChooseTextSize={() => setOpenSheet('textSize')}
    />
  );

  return (
    <Screen layout='fixed' background='card' header={header}>
      {chapterText ? (
        <ChapterList
          key={formatReference(start)}
          chapterText={chapterText}
          start={start}
          selectedVerse={selectedVerse}
          controls={controls}
        />
      ) : (
        // A bundled book loads within the screen transition, so a skeleton would only flash.
        <Fill>
          {book.isError && (
            <ErrorState
              title='This chapter could not open'
              error={book.error}
              onRetry={book.refetch}
            />
          )}
        </Fill>
      )}
      {selectedVerse === null ? (
        <ChapterPager current={start} onSelect={openChapter} />
      ) : (
        <VersePanel
          verse={{ bookId, chapter, verse: selectedVerse }}
          notes={getVerseNotes(selectedVerse)}
          onClose={() => setSelectedVerse(null)}
        />
      )}
      {openSheet === 'chapters' && (
        <ChapterPickerSheet current={start} onSelect={openChapter} onClose={closeSheet} />
      )}
      {openSheet === 'textSize' && <TextSizeSheet onClose={closeSheet} />}
    </Screen>
  );
}
