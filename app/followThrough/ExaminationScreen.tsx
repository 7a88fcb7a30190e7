import { ExaminationForm } from '@/components/examination/ExaminationForm';
import { PendingScreen } from '@/components/followThrough/PendingScreen';
import { useExaminationProgress, useExaminations } from '@/hooks/useExaminations';
import type { ScreenProps } from '../navigation/routes';

export function ExaminationScreen({ route }: ScreenProps<'Examination'>) {
  const { examinationId } = route.params;
  const examinations = useExaminations();
  const progress = useExaminationProgress();
  const examination = examinations.data?.find(({ id }) => id === examinationId);

  if (!examination || !progress.data) {
    return <PendingScreen title='Examination' queries={[examinations, progress]} />;
  }
  return <ExaminationForm examination={examination} savedProgress={progress.data[examinationId]} />;
}
