import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Text } from '@/components/_common/Text';
import { useIsInView } from '@/hooks/useIsInView';
import { useNow } from '@/hooks/useNow';
import { useOwnPosts, useWithdrawablePosts } from '@/hooks/useOwnPosts';
import { useOwnPostSyncQuery } from '@/hooks/useOwnPostSync';
import type { EntryDetail } from '@/services/journal/entryStore';
import { describePostStatus, formatPrayedCount } from './postLabels';
import { WithdrawButton } from './WithdrawButton';
import { WithdrawSheet } from './WithdrawSheet';

/** The entry screen's footer: the state of the entry's post, or the button that creates one. */
export function EntryPrayerAction({ entry }: { entry: EntryDetail }) {
  const navigation = useNavigation();
  const now = useNow();
  const isInView = useIsInView();
  const { data: ownPosts = [] } = useOwnPosts();
  const openPosts = useWithdrawablePosts().filter(({ confessionId }) => confessionId === entry.id);
  const [postIdToWithdraw, setPostIdToWithdraw] = useState<string | null>(null);
  useOwnPostSyncQuery(isInView && openPosts.length > 0);

  const currentPost = openPosts.find(({ status }) => status !== 'screening');
  const prayedCount = ownPosts
    .filter(({ confessionId }) => confessionId === entry.id)
    .reduce((total, post) => total + post.prayedCount, 0);

  if (!currentPost) {
    return (
      <>
        {prayedCount > 0 && (
          <Text variant='caption' color='secondary' align='center'>
            {`${formatPrayedCount(prayedCount)} while this was on the wall`}
          </Text>
        )}
        <Button
          label='Share prayer'
          icon='people-outline'
          variant='tinted'
          onPress={() => navigation.navigate('SharePrayer', { entryId: entry.id })}
        />
      </>
    );
  }

  const { label, icon, tone } = describePostStatus(currentPost, now);
  const hasCount = prayedCount > 0 || currentPost.status === 'approved';
  return (
    <RowGroup>
      <SettingRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={hasCount ? formatPrayedCount(prayedCount) : undefined}
        trailing={<WithdrawButton onPress={() => setPostIdToWithdraw(currentPost.postId)} />}
      />
      {postIdToWithdraw && (
        <WithdrawSheet postId={postIdToWithdraw} onClose={() => setPostIdToWithdraw(null)} />
      )}
    </RowGroup>
  );
}
