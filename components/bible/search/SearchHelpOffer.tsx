import { useEffect, useState } from 'react';
import { Banner } from '@/components/_common/Banner';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

// A half-typed query can match a phrase that the finished one does not.
const CHECK_DEBOUNCE_MS = 800;

/** Offers the Crisis sheet while `query` contains a crisis phrase. */
export function SearchHelpOffer({ query }: { query: string }) {
  const openSupportSheet = useOpenSupportSheet();
  const [isCrisisQuery, setIsCrisisQuery] = useState(false);

  useEffect(() => {
    const checkQuery = () => setIsCrisisQuery(query !== '' && hasCrisisPhrase(query));
    const timer = setTimeout(checkQuery, CHECK_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  if (!isCrisisQuery) return null;
  return (
    <Banner
      role='status'
      tone='primary'
      icon='heart-outline'
      message='If it would help to talk, there are people ready to listen.'
      actions={[{ label: 'Get help now', onPress: () => openSupportSheet('requested') }]}
    />
  );
}
