import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { CardList } from '@/components/_common/CardList';
import { ErrorState } from '@/components/_common/ErrorState';
import { Row } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { toggleId } from '@/core/followThrough/toggleId';
import { formatCount } from '@/core/text/count';
import { formatDate } from '@/core/time/dates';
import { useEntryList } from '@/hooks/useEntries';
import type { VisitCandidates } from '@/services/followThrough/visitStore';
import { VisitPickerRow } from './VisitPickerRow';

export function VisitPicker({ title, candidates }: { title: string; candidates: VisitCandidates }) {
  const navigation = useNavigation();
  const entryList = useEntryList('open');
  const [selectedIds, setSelectedIds] = useState(candidates.defaultEntryIds);
  const selectedIdSet = new Set(selectedIds);
  const isAllSelected = selectedIds.length === candidates.entryIds.length;

  function openList() {
    const entryIds = candidates.entryIds.filter((id) => selectedIdSet.has(id));
    navigation.navigate('VisitList', { entryIds });
  }

  const listHeader = (
    <>
      <Text color='secondary'>{describeDefaultSelection(candidates)}</Text>
      <Row $justify='space-between' $wrap>
        <Text variant='captionStrong' color='secondary'>
          {`${formatCount(selectedIds.length)} chosen`}
        </Text>
        <TextButton
          label={isAllSelected ? 'Choose none' : 'Choose all'}
          onPress={() => setSelectedIds(isAllSelected ? [] : candidates.entryIds)}
        />
      </Row>
    </>
  );
  const errorState = entryList.error && (
    <ErrorState
      title='Your entries could not be read'
      error={entryList.error}
      onRetry={entryList.refetch}
    />
  );

  return (
    <Screen
      layout='fixed'
      header={<ScreenHeader title={title} />}
      footer={
        <Button label='Show the list' disabled={selectedIds.length === 0} onPress={openList} />
      }>
      <CardList
        data={entryList.data?.pages.flatMap((page) => page.entries)}
        extraData={selectedIds}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <VisitPickerRow
            entry={item}
            isChecked={selectedIdSet.has(item.id)}
            onToggle={() => setSelectedIds((ids) => toggleId(ids, item.id))}
          />
        )}
        header={listHeader}
        placeholder={errorState ?? <SkeletonCards />}
        ListFooterComponent={errorState}
        onEndReached={() =>
          entryList.hasNextPage && entryList.fetchNextPage({ cancelRefetch: false })
        }
      />
    </Screen>
  );
}

function describeDefaultSelection({ lastVisitedAt, defaultEntryIds }: VisitCandidates): string {
  if (lastVisitedAt === null) {
    return 'Choose what you want to say. You will get one large-print list to hold in a confessional or a conversation.';
  }
  const lastVisit = `Last time was ${formatDate(lastVisitedAt)}.`;
  return defaultEntryIds.length > 0
    ? `${lastVisit} What you have written since is already chosen.`
    : `${lastVisit} There is nothing new in your list since then.`;
}
