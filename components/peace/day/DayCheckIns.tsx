import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { ErrorState } from '@/components/_common/ErrorState';
import { Column, Divider } from '@/components/_common/layout';
import { SkeletonLines } from '@/components/_common/Skeleton';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { useCheckInsOnDate } from '@/hooks/useCheckIns';
import { CheckInRow } from './CheckInRow';

type DayCheckInsProps = { localDate: string; today: string; onOpenEditor?: () => void };

export function DayCheckIns({ localDate, today, onOpenEditor }: DayCheckInsProps) {
  const navigation = useNavigation();
  const { data: checkIns, error, refetch } = useCheckInsOnDate(localDate);

  function openEditor(checkInId?: string) {
    onOpenEditor?.();
    navigation.navigate('CheckIn', { localDate, checkInId });
  }

  if (error) return <ErrorState title='This day could not load' error={error} onRetry={refetch} />;
  if (!checkIns) return <SkeletonLines />;

  return (
    <Column $gap='list'>
      {checkIns.length === 0 && <Text color='secondary'>No check-ins on this day.</Text>}
      {checkIns.map((checkIn, index) => (
        <Fragment key={checkIn.id}>
          {index > 0 && <Divider />}
          <CheckInRow checkIn={checkIn} onEdit={() => openEditor(checkIn.id)} />
        </Fragment>
      ))}
      {localDate <= today && (
        <TextButton label='Add a check-in' icon='add' onPress={() => openEditor()} />
      )}
    </Column>
  );
}
