import styled from 'styled-components/native';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { IconButton } from '@/components/_common/IconButton';
import { Column, Fill, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TextField } from '@/components/_common/TextField';
import { Touchable } from '@/components/_common/Touchable';
import { normalizeTags } from '@/core/peace/tags';
import { useTagSuggestions } from '@/hooks/useCheckIns';
import type { CheckInForm } from './_hooks/useCheckInForm';
import { useTagSelection } from './_hooks/useTagSelection';

const COLLAPSED_SUGGESTION_COUNT = 4;
const EXPANDED_SUGGESTION_COUNT = 20;

export function TagPicker({ form, isExpanded }: { form: CheckInForm; isExpanded: boolean }) {
  const suggestions = useTagSuggestions();
  const selection = useTagSelection(form, suggestions);
  const suggestionCount = isExpanded ? EXPANDED_SUGGESTION_COUNT : COLLAPSED_SUGGESTION_COUNT;
  const visibleTags = normalizeTags([
    ...suggestions.slice(0, suggestionCount),
    ...selection.selectedTags,
  ]);

  return (
    <Column $gap='sm'>
      <TagList role='group' aria-label='Tags' $wrap>
        {visibleTags.map((tag) => {
          const isSelected = selection.isSelected(tag);
          return (
            <TagButton
              key={tag}
              role='checkbox'
              label={tag}
              aria-checked={isSelected}
              onPress={() => selection.toggleTag(tag)}>
              <Pill $isSelected={isSelected}>
                <Text
                  variant='captionStrong'
                  color={isSelected ? 'primary' : 'text'}
                  align='center'>
                  {tag}
                </Text>
              </Pill>
            </TagButton>
          );
        })}
      </TagList>
      {isExpanded && (
        <Row $gap='sm'>
          <Fill>
            <TextField
              isLabelHidden
              label='Your own tag'
              placeholder='Your own tag'
              returnKeyType='done'
              value={selection.newTagText}
              onChangeText={selection.changeNewTag}
              onSubmitEditing={selection.addNewTag}
            />
          </Fill>
          <IconButton label='Add tag' icon='add' tone='primary' onPress={selection.addNewTag} />
        </Row>
      )}
      <ErrorMessage message={selection.errorMessage} />
    </Column>
  );
}

const TagList = styled(Row)`
  column-gap: ${({ theme }) => theme.spacing.sm}px;
`;

const TagButton = styled(Touchable)`
  max-width: 100%;
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: ${({ theme }) => theme.spacing.xs}px 0;
`;

// The border marks the selection for users who cannot distinguish the two background colours.
const Pill = styled.View<{ $isSelected: boolean }>`
  padding: 7px ${({ theme }) => theme.spacing.list}px;
  border: 1px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'muted']};
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primaryTint' : 'muted']};
`;
