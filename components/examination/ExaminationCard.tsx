import { useNavigation } from '@react-navigation/native';
import { useIsLargeText } from '@/components/_common/_hooks/useIsLargeText';
import { Chip } from '@/components/_common/Chip';
import { Icon, type IconName } from '@/components/_common/Icon';
import { IconBadge } from '@/components/_common/IconBadge';
import { Fill, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TouchableCard } from '@/components/_common/TouchableCard';
import {
  getCurrentPageIndex,
  type Examination,
  type ExaminationProgress,
} from '@/core/examination/examination';

const ICONS_BY_EXAMINATION_ID: Record<string, IconName> = {
  day: 'moon-outline',
  commandments: 'trail-sign-outline',
  beatitudes: 'sunny-outline',
  love: 'heart-outline',
};

type ExaminationCardProps = { examination: Examination; progress: ExaminationProgress | undefined };

export function ExaminationCard({ examination, progress }: ExaminationCardProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id, title, description, pages } = examination;
  const status = progress
    ? `Continue at page ${getCurrentPageIndex(examination, progress) + 1} of ${pages.length}`
    : `${pages.length} short pages`;

  return (
    <TouchableCard
      label={`${title}, ${status}`}
      accessibilityHint={description}
      onPress={() => navigation.navigate('Examination', { examinationId: id })}>
      <Row $gap='list'>
        {!isLargeText && <IconBadge icon={ICONS_BY_EXAMINATION_ID[id] ?? 'compass-outline'} />}
        <Fill $gap='xs' $align='flex-start'>
          <Text variant='bodyStrong'>{title}</Text>
          <Text variant='caption' color='secondary'>
            {description}
          </Text>
          <Chip label={status} tone={progress ? 'primary' : 'neutral'} />
        </Fill>
        {!isLargeText && <Icon name='chevron-forward' color='secondary' />}
      </Row>
    </TouchableCard>
  );
}
