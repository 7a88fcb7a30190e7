import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Icon } from '@/components/_common/Icon';
import { IconButton } from '@/components/_common/IconButton';
import { Fill, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import { useGoBack } from '@/hooks/useGoBack';

// A longer title, such as "2 Thessalonians 2", needs a smaller font to fit 320 points.
const LONG_TITLE_LENGTH = 14;

type ReaderHeaderProps = {
  title: string;
  onChooseChapter: () => void;
  onChooseTextSize: () => void;
};

export function ReaderHeader({ title, onChooseChapter, onChooseTextSize }: ReaderHeaderProps) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  return (
    <Bar>
      <IconButton label='Back' icon='chevron-back' onPress={goBack} />
      <Fill $align='flex-start'>
        <TitleButton label={`${title}, choose a chapter`} onPress={onChooseChapter}>
          <Text
            role='heading'
            variant={title.length > LONG_TITLE_LENGTH ? 'bodyStrong' : 'heading'}
            maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Icon name='chevron-down' size={16} />
        </TitleButton>
      </Fill>
      <IconButton
        label='Search'
        icon='search-outline'
        onPress={() => navigation.navigate('BibleSearch')}
      />
      <IconButton label='Text size' icon='text-outline' onPress={onChooseTextSize} />
    </Bar>
  );
}

const Bar = styled(Row)`
  padding: ${({ theme }) => theme.spacing.list}px ${({ theme }) => theme.spacing.sm}px;
`;

const TitleButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding-left: ${({ theme }) => theme.spacing.xs}px;
`;
