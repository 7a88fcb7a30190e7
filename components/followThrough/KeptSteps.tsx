import { Fragment } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/_common/Icon';
import { Card, Divider, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { useVisibleSteps } from '@/hooks/useKeptSteps';
import { KeptStepRow } from './KeptStepRow';

export function KeptSteps() {
  const { data: steps } = useVisibleSteps();
  if (!steps?.length) return null;

  return (
    <Container>
      <Row $gap='sm'>
        <Icon name='bookmark' size={16} color='primary' />
        <Text role='heading' variant='captionStrong' color='primary'>
          {steps.length === 1 ? 'A step you kept' : 'Steps you kept'}
        </Text>
      </Row>
      {steps.map((step, index) => (
        <Fragment key={step.id}>
          {index > 0 && <Divider />}
          <KeptStepRow step={step} />
        </Fragment>
      ))}
    </Container>
  );
}

const Container = styled(Card)`
  padding-bottom: ${({ theme }) => theme.spacing.xs}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;
