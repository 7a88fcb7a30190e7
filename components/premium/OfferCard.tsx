import styled from 'styled-components/native';
import { Chip } from '@/components/_common/Chip';
import { Icon } from '@/components/_common/Icon';
import { Column, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TouchableCard } from '@/components/_common/TouchableCard';
import type { Offer } from '@/services/billing/billing';
import { formatBilledPrice, PERIOD_LABELS, TRIAL_LABEL } from './offerText';

type OfferCardProps = { offer: Offer; isSelected: boolean; disabled: boolean; onPress: () => void };

export function OfferCard({ offer, isSelected, ...props }: OfferCardProps) {
  const periodLabel = PERIOD_LABELS[offer.period];
  const price = formatBilledPrice(offer);
  const labelParts = [periodLabel, price, ...(offer.isTrialEligible ? [TRIAL_LABEL] : [])];

  return (
    <Container
      role='radio'
      label={labelParts.join(', ')}
      aria-checked={isSelected}
      $isSelected={isSelected}
      {...props}>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'primary' : 'secondary'}
      />
      <Details $gap='xs' $justify='space-between' $wrap>
        <Price>
          <Text variant='caption' color='secondary'>
            {periodLabel}
          </Text>
          <Text variant='heading'>{price}</Text>
        </Price>
        {offer.isTrialEligible && <Chip label={TRIAL_LABEL} tone='success' />}
      </Details>
    </Container>
  );
}

const Container = styled(TouchableCard)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.list}px;
  padding: 10px 14px;
  border: 2px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'card']};
`;

const Details = styled(Row)`
  flex: 1;
`;

const Price = styled(Column)`
  max-width: 100%;
`;
