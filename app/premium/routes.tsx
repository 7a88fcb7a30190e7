import { RootStack } from '../navigation/RootStack';
import { PaywallScreen } from './PaywallScreen';

export type PremiumRoutes = {
  /** `quota` is set when a guidance request reached the daily limit. */
  Paywall: { quota: { limit: number; resetsAt: string } } | undefined;
};

export const premiumScreens = (
  <RootStack.Screen
    name='Paywall'
    getComponent={() => PaywallScreen}
    options={{ animation: 'slide_from_bottom' }}
  />
);
