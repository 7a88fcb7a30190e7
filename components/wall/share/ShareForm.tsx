import { useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { useIsKeyboardVisible } from '@/components/_common/_hooks/useIsKeyboardVisible';
import { Button } from '@/components/_common/Button';
import { ChoiceRow } from '@/components/_common/ChoiceRow';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Column, RowGroup } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { Text } from '@/components/_common/Text';
import { POST_LIFETIME_DAYS } from '@/core/wall/limits';
import type { ShareFormState } from './_hooks/useShareForm';
import type { SuggestionPicker } from './_hooks/useSuggestionPicker';
import { ContactDetailsBanner } from './ContactDetailsBanner';
import { PostUsageCaption } from './PostUsageCaption';
import { ShareHeader } from './ShareHeader';
import { SummaryField } from './SummaryField';
import { WallRulesSheet } from './WallRulesSheet';

export function ShareForm({ form, picker }: { form: ShareFormState; picker: SuggestionPicker }) {
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  function handleSubmit() {
    Keyboard.dismiss();
    return form.submitForm();
  }

  // Above the keyboard, a small screen has room for the button only.
  const footer = (
    <>
      {!isKeyboardVisible && <ErrorMessage message={form.submitError} />}
      <Button label='Submit' isLoading={form.isSubmitting} onPress={handleSubmit} />
      {!isKeyboardVisible && <PostUsageCaption />}
    </>
  );

  return (
    <Screen header={<ShareHeader />} footer={footer} scrollRef={scrollRef}>
      <Text color='secondary'>
        {`Only the words below go on the wall, with no name, for ${POST_LIFETIME_DAYS} days. Your entry stays on this phone.`}
      </Text>
      <SummaryField form={form} picker={picker} />
      <ContactDetailsBanner summary={form.summary} />
      <RowGroup>
        <ChoiceRow
          role='checkbox'
          label='I approve this for public display'
          isChecked={form.isApproved}
          disabled={form.isSubmitting}
          onPress={form.toggleApproval}
        />
      </RowGroup>
      {form.approvalError && !isKeyboardVisible ? (
        // On a small screen the box and its error are below the viewport.
        <Column onLayout={() => scrollRef.current?.scrollToEnd()}>
          <ErrorMessage message={form.approvalError} />
        </Column>
      ) : null}
      {form.isAwaitingRules && (
        <WallRulesSheet onAccept={form.acceptRules} onClose={form.closeRules} />
      )}
    </Screen>
  );
}
