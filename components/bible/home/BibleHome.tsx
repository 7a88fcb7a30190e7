import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RowGroup } from '@/components/_common/layout';
import { ScreenPadding } from '@/components/_common/Screen';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { SettingRow } from '@/components/_common/SettingRow';
import { PlansRow } from '@/components/plans/PlansRow';
import { useBibleNavigation } from '../_hooks/useBibleNavigation';
import { BookList } from '../books/BookList';
import { ContinueReadingRow } from './ContinueReadingRow';
import { TopicLinks } from './TopicLinks';

export function BibleHome() {
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const { openBook } = useBibleNavigation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={{ paddingBottom: spacing.screen }}>
      <ScreenPadding $gap='list'>
        <RowGroup>
          <ContinueReadingRow />
          <PlansRow />
          <SettingRow
            title='My notes'
            icon='document-text-outline'
            tone='warning'
            onPress={() => navigation.navigate('VerseNotes')}
          />
        </RowGroup>
        <SectionHeading title='When you are…' />
        <TopicLinks />
        <SectionHeading title='World English Bible' />
        <BookList onSelect={openBook} />
      </ScreenPadding>
    </ScrollView>
  );
}
