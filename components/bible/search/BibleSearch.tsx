import { useDeferredValue, useState, type PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { ScreenPadding } from '@/components/_common/Screen';
import { SearchField } from '@/components/_common/SearchField';
import { showErrorToast } from '@/components/_common/toast';
import { formatReference } from '@/core/bible/reference';
import { resolveTypedReference } from '@/services/bible/resolveTypedReference';
import { useBibleNavigation } from '../_hooks/useBibleNavigation';
import { useSearchIndexWarmUp } from './_hooks/useSearchIndexWarmUp';
import { LookupResults } from './LookupResults';
import { SearchHelpOffer } from './SearchHelpOffer';

/** The search field and its results. Children show while the field is empty. */
export function BibleSearch({ autoFocus, children }: PropsWithChildren<{ autoFocus?: boolean }>) {
  const { openPassage } = useBibleNavigation();
  const [text, setText] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const query = useDeferredValue(text.trim());
  useSearchIndexWarmUp(isFieldFocused);

  async function openTypedReference() {
    const result = await resolveTypedReference(text);
    const passage = result.kind === 'passage' ? result.passages[0] : undefined;
    if (passage) openPassage(formatReference(passage));
  }

  return (
    <>
      <FieldContainer
        $gap='list'
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}>
        <SearchField
          label='Search or go to a passage'
          autoFocus={autoFocus}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => openTypedReference().catch(showErrorToast)}
        />
        <SearchHelpOffer query={query} />
      </FieldContainer>
      {query ? <LookupResults query={query} /> : children}
    </>
  );
}

const FieldContainer = styled(ScreenPadding)`
  padding-bottom: ${({ theme }) => theme.spacing.list}px;
`;
