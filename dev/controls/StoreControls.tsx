import dayjs from 'dayjs';
import { Button } from '@/components/_common/Button';
import { ChoiceRow } from '@/components/_common/ChoiceRow';
import { Column, Row } from '@/components/_common/layout';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { Text } from '@/components/_common/Text';
import { notifyStoreChange } from '../standIns/billing';
import {
  isSubscriptionActive,
  localStoreState,
  PRODUCTS,
  startSubscription,
  updateSubscription,
  type LocalSubscription,
  type StoreMode,
} from '../standIns/localStore';
import { useStandInState } from '../standIns/standInState';

const MODES: { mode: StoreMode; label: string }[] = [
  { mode: 'normal', label: 'Store works' },
  { mode: 'cancelled', label: 'Store cancels' },
  { mode: 'refused', label: 'Store refuses' },
  { mode: 'pending', label: 'Store awaits approval' },
  { mode: 'slow', label: 'Store is slow' },
  { mode: 'offline', label: 'Store is offline' },
];

type StoreAction = { label: string; applyChange: () => unknown };

const START_ACTIONS: StoreAction[] = [
  { label: 'Grant Premium', applyChange: () => startSubscription(PRODUCTS.year) },
  {
    label: 'Buy on another phone',
    applyChange: () => startSubscription(PRODUCTS.month, { needsRestore: true }),
  },
];

const END_ACTIONS: StoreAction[] = [
  { label: 'Turn off renewal', applyChange: () => updateSubscription({ willRenew: false }) },
  { label: 'Expire in a minute', applyChange: () => scheduleExpiry(60) },
  { label: 'Expire now', applyChange: () => scheduleExpiry(0) },
  { label: 'Refund', applyChange: () => updateSubscription({ isRevoked: true, willRenew: false }) },
];

export function StoreControls() {
  const { mode: currentMode, isTrialEligible, subscription } = useStandInState(localStoreState);
  const isActive = subscription !== null && isSubscriptionActive(subscription);

  return (
    <Column $gap='sm'>
      <SectionHeading title='Store' />
      <Text variant='caption' color='secondary'>
        {describeSubscription(subscription)}
      </Text>
      <Row $gap='sm' $wrap>
        {(isActive ? END_ACTIONS : START_ACTIONS).map(({ label, applyChange }) => (
          <Button
            key={label}
            label={label}
            variant='tinted'
            shape='pill'
            onPress={() => {
              applyChange();
              notifyStoreChange();
            }}
          />
        ))}
      </Row>
      <ChoiceRow
        role='checkbox'
        label='Eligible for the free trial'
        isChecked={isTrialEligible}
        onPress={() => localStoreState.update({ isTrialEligible: !isTrialEligible })}
      />
      <Column role='radiogroup' aria-label='Store mode'>
        {MODES.map(({ mode, label }) => (
          <ChoiceRow
            key={mode}
            role='radio'
            label={label}
            isChecked={mode === currentMode}
            onPress={() => localStoreState.update({ mode })}
          />
        ))}
      </Column>
    </Column>
  );
}

function scheduleExpiry(delaySeconds: number): void {
  const expiresAt = dayjs().add(delaySeconds, 'second').toISOString();
  updateSubscription({ expiresAt, willRenew: false });
}

function describeSubscription(subscription: LocalSubscription | null): string {
  if (!subscription) return 'No purchase';
  if (subscription.isRevoked) return `${subscription.productId}, refunded`;
  const expiry = dayjs(subscription.expiresAt).format('D MMMM YYYY, HH:mm:ss');
  return `${subscription.productId}, ${subscription.willRenew ? 'renewal' : 'expiry'} on ${expiry}`;
}
