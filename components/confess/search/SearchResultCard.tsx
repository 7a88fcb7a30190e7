import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { Chip } from '@/components/_common/Chip';
import { HighlightedText } from '@/components/_common/HighlightedText';
import { Column, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TouchableCard } from '@/components/_common/TouchableCard';
import type { SearchSource } from '@/core/search/searchSources';
import { formatDayAndTime } from '@/core/time/dates';
import type { SearchResult } from '@/services/search/searchArchive';

const SOURCE_LABELS: Record<SearchSource, string> = {
  entry: 'In the entry',
  note: 'In your note',
  step: 'In a step you kept',
  reflection: 'In the reflection',
};

type SearchResultCardProps = { result: SearchResult; now: number; showsExcerpts: boolean };

export const SearchResultCard = memo(function SearchResultCard({
  result,
  now,
  showsExcerpts,
}: SearchResultCardProps) {
  const navigation = useNavigation();
  const date = formatDayAndTime(result.createdAt, now);
  const labelParts = [
    date,
    ...(result.isLaidDown ? ['Laid down'] : []),
    ...result.excerpts.map(({ source, text }) =>
      showsExcerpts ? `${SOURCE_LABELS[source]}: ${text}` : SOURCE_LABELS[source]
    ),
  ];

  function openEntry() {
    Keyboard.dismiss();
    navigation.navigate('Entry', { entryId: result.id });
  }

  return (
    <TouchableCard testID='search-result' label={labelParts.join(', ')} onPress={openEntry}>
      <Row $gap='sm' $justify='space-between' $wrap>
        <Text variant='caption' color='secondary'>
          {date}
        </Text>
        {result.isLaidDown && <Chip label='Laid down' />}
      </Row>
      {result.excerpts.map(({ source, text, highlights }) => (
        <Column key={source}>
          {(source !== 'entry' || !showsExcerpts) && (
            <SourceLabel variant='captionStrong' color='secondary'>
              {SOURCE_LABELS[source]}
            </SourceLabel>
          )}
          {showsExcerpts && (
            <HighlightedText variant='serifSmall' text={text} ranges={highlights} />
          )}
        </Column>
      ))}
    </TouchableCard>
  );
});

const SourceLabel = styled(Text)`
  padding: ${({ theme }) => theme.spacing.xs}px 0 2px;
`;
