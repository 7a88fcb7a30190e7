import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { ExaminationCard } from '@/components/examination/ExaminationCard';
import { PendingScreen } from '@/components/followThrough/PendingScreen';
import { useExaminationProgress, useExaminations } from '@/hooks/useExaminations';

const TITLE = 'Where to begin';

export function ExaminationListScreen() {
  const examinations = useExaminations();
  const progress = useExaminationProgress();
  if (!examinations.data || !progress.data) {
    return <PendingScreen title={TITLE} queries={[examinations, progress]} />;
  }

  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <Text color='secondary'>
        Choose a way in, and tick what rings true. It becomes a draft that you can change before you
        save it.
      </Text>
      {examinations.data.map((examination) => (
        <ExaminationCard
          key={examination.id}
          examination={examination}
          progress={progress.data[examination.id]}
        />
      ))}
      <Text variant='caption' color='secondary'>
        This is not a test. Once through is enough, and you can skip any page. If questions like
        these make you anxious, leave them and talk to a pastor or priest.
      </Text>
    </Screen>
  );
}
