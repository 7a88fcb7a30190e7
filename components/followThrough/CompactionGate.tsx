import { useEffect, type PropsWithChildren } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ErrorState } from '@/components/_common/ErrorState';
import { Fill } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { useCompactJournal } from '@/hooks/useCompactJournal';

/** Completes an erasure: compacts the database on mount, and renders `children` once it has. */
export function CompactionGate({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { mutate: compactJournal, isSuccess, error } = useCompactJournal();

  useEffect(() => {
    compactJournal();
  }, [compactJournal]);

  if (isSuccess) return children;
  if (error) {
    return (
      <Screen header={<ScreenHeader leading='close' />}>
        <ErrorState
          title='Erased, but an encrypted trace may remain'
          error={error}
          onRetry={() => compactJournal()}
        />
      </Screen>
    );
  }
  return (
    <Screen layout='fixed'>
      <Fill
        accessible
        role='progressbar'
        aria-label='Erasing'
        $gap='md'
        $align='center'
        $justify='center'>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color='secondary'>Erasing…</Text>
      </Fill>
    </Screen>
  );
}
