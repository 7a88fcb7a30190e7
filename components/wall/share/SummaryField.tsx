import { useState } from 'react';
import { CharacterCounter } from '@/components/_common/CharacterCounter';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { Row } from '@/components/_common/layout';
import { TextButton } from '@/components/_common/TextButton';
import { TextField } from '@/components/_common/TextField';
import { ThemeSheet } from '@/components/confess/reflection/ThemeSheet';
import { THEMES, type ThemeId } from '@/core/guidance/themes';
import { MAX_SUMMARY_LENGTH } from '@/core/limits';
import { advanceSuggestions, loadSummarySuggestions } from '@/services/wall/summarySuggestions';
import type { ShareFormState } from './_hooks/useShareForm';
import type { SuggestionPicker } from './_hooks/useSuggestionPicker';

export function SummaryField({ form, picker }: { form: ShareFormState; picker: SuggestionPicker }) {
  const { suggestions, pendingSuggestions } = picker;
  const [isChoosingTheme, setIsChoosingTheme] = useState(false);

  async function selectTheme(theme: ThemeId) {
    picker.proposeSuggestions(await loadSummarySuggestions(theme));
    setIsChoosingTheme(false);
  }

  function suggestSummary() {
    if (suggestions) picker.proposeSuggestions(advanceSuggestions(suggestions));
    else setIsChoosingTheme(true);
  }

  return (
    <>
      {suggestions && (
        <Row>
          <TextButton
            label={`Theme: ${THEMES[suggestions.theme].label}`}
            trailingIcon='chevron-down'
            disabled={form.isSubmitting}
            onPress={() => setIsChoosingTheme(true)}
          />
        </Row>
      )}
      <TextField
        multiline
        isLabelHidden
        label='Summary'
        variant='serif'
        placeholder='Choose a theme for a suggestion, or write your own request.'
        value={form.summary}
        readOnly={form.isSubmitting}
        errorMessage={form.summaryError}
        onChangeText={form.changeSummary}
        footer={
          <Row $gap='xs' $justify='space-between' $wrap>
            <TextButton
              label={suggestions ? 'Suggest another' : 'Choose a theme'}
              disabled={form.isSubmitting}
              onPress={suggestSummary}
            />
            <CharacterCounter text={form.summary.trim()} limit={MAX_SUMMARY_LENGTH} />
          </Row>
        }
      />
      {isChoosingTheme && (
        <ThemeSheet onSelect={selectTheme} onClose={() => setIsChoosingTheme(false)} />
      )}
      {pendingSuggestions && (
        <ConfirmSheet
          title='Replace your words?'
          message='The suggestion takes the place of what you have written here.'
          confirmLabel='Replace'
          cancelLabel='Keep my words'
          onConfirm={() => picker.applySuggestions(pendingSuggestions)}
          onClose={picker.clearPendingSuggestions}
        />
      )}
    </>
  );
}
