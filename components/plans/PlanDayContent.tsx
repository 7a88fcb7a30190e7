import { Card } from '@/components/_common/layout';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { Text } from '@/components/_common/Text';
import { useBibleNavigation } from '@/components/bible/_hooks/useBibleNavigation';
import { PromptHelpLink } from '@/components/bible/companion/PromptHelpLink';
import { WriteAboutButton } from '@/components/bible/companion/WriteAboutButton';
import { PassageCard } from '@/components/bible/PassageCard';
import type { PlanDay } from '@/core/plans/plan';
import { usePassageText } from '@/hooks/useBible';

export function PlanDayContent({ planDay }: { planDay: PlanDay }) {
  const { ref: reference, prompt } = planDay;
  const { openPassage } = useBibleNavigation();
  const reading = usePassageText(reference);

  return (
    <>
      <SectionHeading title='Read' />
      {reading.data ? (
        <PassageCard
          reference={reference}
          text={reading.data}
          numberOfLines={4}
          onOpen={openPassage}
        />
      ) : (
        <QueryFallback query={reading} errorTitle='The reading could not open' cardCount={1} />
      )}
      <SectionHeading title='Reflect' />
      <Card $gap='md'>
        <Text variant='serif'>{prompt}</Text>
        <WriteAboutButton reference={reference} prompt={prompt} variant='tinted' />
      </Card>
      <PromptHelpLink prompt={prompt} />
    </>
  );
}
