import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import { TOPIC_IDS, TOPIC_LABELS } from '@/core/bible/topics';

const COLLAPSED_TOPIC_COUNT = 5;

export function TopicLinks() {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const topicIds = isExpanded ? TOPIC_IDS : TOPIC_IDS.slice(0, COLLAPSED_TOPIC_COUNT);
  const toggleLabel = isExpanded ? 'Fewer' : 'More';

  return (
    <Row $gap='sm' $wrap>
      {topicIds.map((topicId) => (
        <Pill
          key={topicId}
          label={TOPIC_LABELS[topicId]}
          onPress={() => navigation.navigate('BibleTopic', { topicId })}>
          <Text variant='captionStrong'>{TOPIC_LABELS[topicId]}</Text>
        </Pill>
      ))}
      <Pill
        label={toggleLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Text variant='captionStrong' color='primary'>
          {toggleLabel}
        </Text>
      </Pill>
    </Row>
  );
}

const Pill = styled(Touchable)`
  padding: ${({ theme }) => theme.spacing.list}px ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
