import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { IconBadge } from '@/components/_common/IconBadge';
import { Card, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { useIsRequestingReflection } from '@/hooks/useReflections';
import { useQualifiesForRepeatNotice } from '@/hooks/useRepeatedEntries';
import { useSetStoredValue, useStoredValue } from '@/hooks/useStoredValue';
import type { Entry } from '@/services/database/schema/journal';
import {
  isWithinRepeatWindow,
  REPEAT_NOTICE_SHOWN_AT,
} from '@/services/followThrough/repeatedEntries';

type RepeatNoticeProps = {
  entry: Pick<Entry, 'id'>;
  /** Rendered whenever the notice is not. */
  fallback?: ReactNode;
};

/** Shown at most once a day, until its screen loses focus. */
export function RepeatNotice({ entry, fallback = null }: RepeatNoticeProps) {
  const isFocused = useIsFocused();
  const qualifies = useQualifiesForRepeatNotice(entry.id);
  // The server's response can still flag the entry for crisis or abuse.
  const isRequesting = useIsRequestingReflection(entry.id);
  const { data: lastShownAt } = useStoredValue(REPEAT_NOTICE_SHOWN_AT);

  if (!isFocused || !qualifies || isRequesting || lastShownAt === undefined) return fallback;
  return <ThrottledNotice key={entry.id} lastShownAt={lastShownAt} fallback={fallback} />;
}

function ThrottledNotice({ lastShownAt, fallback }: { lastShownAt: number; fallback: ReactNode }) {
  // Decided on mount, because showing the notice updates `lastShownAt`.
  const [isDue] = useState(() => !isWithinRepeatWindow(lastShownAt));
  const { mutate: setLastShownAt } = useSetStoredValue(REPEAT_NOTICE_SHOWN_AT);

  useEffect(() => {
    if (isDue) setLastShownAt(Date.now());
  }, [isDue, setLastShownAt]);

  if (!isDue) return fallback;
  return (
    <Card role='status' testID='repeat-notice' $gap='sm'>
      <Row $gap='list'>
        <IconBadge icon='heart-outline' />
        <Text variant='bodyStrong'>This need not be said again</Text>
      </Row>
      <Text color='secondary'>
        You have brought this here a few times. Writing it once was enough, even if it does not feel
        that way. If it keeps returning, talk it over with one person you trust, such as a pastor,
        priest or counsellor.
      </Text>
    </Card>
  );
}
