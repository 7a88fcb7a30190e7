import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/_common/Button';
import { Icon } from '@/components/_common/Icon';
import { Column, Fill } from '@/components/_common/layout';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import { formatDayAndTime } from '@/core/time/dates';
import { usePreference } from '@/hooks/usePreference';
import type { KeptStep } from '@/services/database/schema/followThrough';
import { StepActions } from './StepActions';

const PREVIEW_LINE_COUNT = 3;

/** The full text opens in a sheet, because the entry's reflection may have been replaced since. */
export function KeptStepRow({ step }: { step: KeptStep }) {
  const navigation = useNavigation();
  const [hidePreviews] = usePreference('hidePreviews');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const preview = hidePreviews ? formatDayAndTime(step.updatedAt) : step.text;
  const closeSheet = () => setIsSheetOpen(false);

  function openEntry() {
    closeSheet();
    navigation.navigate('Entry', { entryId: step.confessionId });
  }

  const sheetFooter = (
    <>
      <Button label='Open the entry' variant='tinted' onPress={openEntry} />
      <Button label='Close' variant='neutral' onPress={closeSheet} />
    </>
  );

  return (
    <Column testID='kept-step'>
      <Preview label={`Kept step, ${preview}`} onPress={() => setIsSheetOpen(true)}>
        <Fill>
          <Text numberOfLines={PREVIEW_LINE_COUNT}>{preview}</Text>
        </Fill>
        <Icon name='chevron-forward' color='secondary' />
      </Preview>
      <StepActions stepId={step.id} />
      {isSheetOpen && (
        <Sheet title='One step' footer={sheetFooter} onClose={closeSheet}>
          <Text>{step.text}</Text>
        </Sheet>
      )}
    </Column>
  );
}

const Preview = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding-top: ${({ theme }) => theme.spacing.list}px;
`;
