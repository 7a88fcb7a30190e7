import { useEffect, useRef } from 'react';
import { showToast } from '@/components/_common/toast';
import { useGoBack } from '@/hooks/useGoBack';
import { OUTCOME_MESSAGES } from '../subscriptionText';

/** Closes the screen when `isPremium` turns true: by a purchase, a restore or a late verification. */
export function useCloseOnUpgrade(isPremium: boolean): void {
  const goBack = useGoBack();
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (isPremium && !wasPremium.current) {
      showToast(OUTCOME_MESSAGES.active);
      goBack();
    }
    wasPremium.current = isPremium;
  }, [isPremium, goBack]);
}
