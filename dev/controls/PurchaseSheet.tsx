import { Button } from '@/components/_common/Button';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { formatRenewalTerms, PERIOD_LABELS } from '@/components/premium/offerText';
import { purchaseSheetState } from '../standIns/billing';
import { useStandInState } from '../standIns/standInState';

/** The local store's equivalent of the system's payment sheet. */
export function PurchaseSheet() {
  const { prompt } = useStandInState(purchaseSheetState);
  if (!prompt) return null;
  const { offer, resolvePrompt } = prompt;
  const cancelPurchase = () => resolvePrompt(false);

  return (
    <Sheet
      title='Local store'
      onClose={cancelPurchase}
      footer={
        <>
          <Button label='Confirm purchase' onPress={() => resolvePrompt(true)} />
          <Button label='Cancel' variant='neutral' onPress={cancelPurchase} />
        </>
      }>
      <Text variant='bodyStrong'>Hyssop Premium · {PERIOD_LABELS[offer.period]}</Text>
      <Text>{formatRenewalTerms(offer)}</Text>
      <Text variant='caption' color='secondary'>
        This is the development store. No money is charged.
      </Text>
    </Sheet>
  );
}
