import { useState } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { Column, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { MOOD_LABELS } from '@/core/peace/ratings';
import type { CheckInForm } from './_hooks/useCheckInForm';
import { DetailFields } from './DetailFields';
import { RatingScale } from './RatingScale';
import { TagPicker } from './TagPicker';

/** An optional section starts expanded if it already has a value. */
export function CheckInFields({ form, title }: { form: CheckInForm; title: string }) {
  const mood = useController({ control: form.control, name: 'mood' });
  const { calm, note, newTag } = form.getValues();
  const [areDetailsExpanded, setAreDetailsExpanded] = useState(calm !== null || note !== '');
  const [areTagsExpanded, setAreTagsExpanded] = useState(newTag !== '');

  return (
    <Column $gap='list'>
      <Text role='heading' variant='bodyStrong'>
        {title}
      </Text>
      <RatingScale
        name='Mood'
        labels={MOOD_LABELS}
        value={mood.field.value}
        onSelect={mood.field.onChange}
      />
      <TagPicker form={form} isExpanded={areTagsExpanded} />
      {!(areDetailsExpanded && areTagsExpanded) && (
        <ExpandButtons $justify='space-between' $wrap>
          {!areDetailsExpanded && (
            <TextButton
              label='Add calm rating or a note'
              icon='add'
              onPress={() => setAreDetailsExpanded(true)}
            />
          )}
          {!areTagsExpanded && (
            <TextButton
              label='More tags'
              icon='pricetag-outline'
              onPress={() => setAreTagsExpanded(true)}
            />
          )}
        </ExpandButtons>
      )}
      {areDetailsExpanded && <DetailFields form={form} />}
    </Column>
  );
}

// The negative margins offset the height that the touch targets add.
const ExpandButtons = styled(Row)`
  margin: -10px 0 -8px;
`;
