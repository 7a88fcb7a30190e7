import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Button } from '@/components/_common/Button';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { AfterVisitSheet } from '@/components/followThrough/visit/AfterVisitSheet';
import { LargePrintList } from '@/components/followThrough/visit/LargePrintList';
import { useServices } from '@/context/services';
import type { ScreenProps } from '../navigation/routes';

export function VisitListScreen({ route }: ScreenProps<'VisitList'>) {
  const { entryIds } = route.params;
  const { system } = useServices();
  const [isFinishing, setIsFinishing] = useState(false);
  useFocusEffect(useCallback(() => system.keepScreenAwake(), [system]));

  return (
    <Screen
      layout='fixed'
      background='card'
      header={<ScreenHeader title='What I want to say' />}
      footer={
        <Button label='I have finished' variant='tinted' onPress={() => setIsFinishing(true)} />
      }>
      <LargePrintList entryIds={entryIds} />
      {isFinishing && <AfterVisitSheet entryIds={entryIds} onClose={() => setIsFinishing(false)} />}
    </Screen>
  );
}
