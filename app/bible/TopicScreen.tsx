import { Card } from '@/components/_common/layout';
import { PassageQuote } from '@/components/_common/PassageQuote';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { TOPIC_LABELS } from '@/core/bible/topics';
import { useTopicPassages } from '@/hooks/useBible';
import type { ScreenProps } from '../navigation/routes';

export function TopicScreen({ route }: ScreenProps<'BibleTopic'>) {
  const { topicId } = route.params;
  const passages = useTopicPassages(topicId);

  return (
    <Screen header={<ScreenHeader title={`When you are ${TOPIC_LABELS[topicId].toLowerCase()}`} />}>
      {!passages.data && (
        <QueryFallback query={passages} errorTitle='The passages could not open' />
      )}
      {passages.data?.map(({ reference, text, comment }) => (
        <Card key={reference} $gap='list'>
          <PassageQuote text={text} reference={reference} />
          <Text>{comment}</Text>
        </Card>
      ))}
    </Screen>
  );
}
