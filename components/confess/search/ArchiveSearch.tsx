import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { useIsLargeText } from '@/components/_common/_hooks/useIsLargeText';
import { Chip } from '@/components/_common/Chip';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Icon } from '@/components/_common/Icon';
import { Fill } from '@/components/_common/layout';
import { ScreenPadding } from '@/components/_common/Screen';
import { SearchField, SearchFrame } from '@/components/_common/SearchField';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import { isQueryTooLong, MAX_SEARCH_LENGTH } from '@/core/search/queryLimit';
import { useHasEntries } from '@/hooks/useArchiveSearch';
import { useIsPremium } from '@/hooks/useEntitlement';
import { SearchResults } from './SearchResults';

const SEARCH_LABEL = 'Search your journal';
const TOO_LONG_MESSAGE = `A search can have up to ${MAX_SEARCH_LENGTH} characters. Try a few words.`;

/** Draws the search box above `children`, and replaces them with results while it has a query. */
export function ArchiveSearch({ children }: PropsWithChildren) {
  const isPremium = useIsPremium();
  const hasEntries = useHasEntries();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const isTooLong = isQueryTooLong(deferredQuery);

  // The box is gone once Premium lapses or the last entry is deleted, so nothing could clear it.
  if (query !== '' && !(isPremium && hasEntries)) setQuery('');

  return (
    <>
      {hasEntries && (
        <SearchBar $gap='list'>
          {isPremium ? (
            <SearchField label={SEARCH_LABEL} value={query} onChangeText={setQuery} />
          ) : (
            <PaywallLink />
          )}
          {isTooLong && <ErrorMessage message={TOO_LONG_MESSAGE} />}
        </SearchBar>
      )}
      {deferredQuery === '' && children}
      {deferredQuery !== '' && !isTooLong && <SearchResults query={deferredQuery} />}
    </>
  );
}

function PaywallLink() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable label={`${SEARCH_LABEL}, Premium`} onPress={() => navigation.navigate('Paywall')}>
      <LinkFrame $gap='sm'>
        <Icon name='search-outline' size={18} color='secondary' />
        <Fill>
          <Text color='secondary' numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {SEARCH_LABEL}
          </Text>
        </Fill>
        {isLargeText ? (
          <Icon name='lock-closed-outline' color='secondary' />
        ) : (
          <Chip label='Premium' />
        )}
      </LinkFrame>
    </Touchable>
  );
}

const SearchBar = styled(ScreenPadding)`
  padding-bottom: ${({ theme }) => theme.spacing.list}px;
`;

const LinkFrame = styled(SearchFrame)`
  min-height: 46px;
  padding-right: 10px;
`;
