import styled from 'styled-components/native';
import { AppMark } from '@/components/_common/AppMark';
import { Icon } from '@/components/_common/Icon';
import { Card, Column, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { PREMIUM_DAILY_REFLECTIONS } from '@/core/limits';

const BENEFITS = [
  `${PREMIUM_DAILY_REFLECTIONS} reflections a day`,
  'Dictation and read-aloud',
  'Multi-day plans and Bible companion',
  'Archive search and Peace insights',
];

export function PremiumBenefits({ showsAppMark }: { showsAppMark: boolean }) {
  return (
    <>
      <Column $gap='sm' $align='center'>
        {showsAppMark && <AppMark size={72} />}
        <Title role='heading' variant='title' align='center'>
          Hyssop Premium
        </Title>
      </Column>
      <Card role='list' $gap='sm'>
        {BENEFITS.map((benefit) => (
          <Row key={benefit} role='listitem' $gap='sm'>
            <Icon name='checkmark-circle' color='success' />
            <Text>{benefit}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const Title = styled(Text)`
  font-family: ${({ theme }) => theme.fonts.serifBold};
`;
