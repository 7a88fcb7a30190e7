import { RootStack } from '../navigation/RootStack';
import { CheckInHistoryScreen } from './CheckInHistoryScreen';
import { CheckInScreen } from './CheckInScreen';
import { InsightsScreen } from './InsightsScreen';

export type PeaceRoutes = {
  /** Without `checkInId`, the screen adds a check-in on `localDate`. */
  CheckIn: { localDate: string; checkInId?: string };
  CheckInHistory: undefined;
  Insights: undefined;
};

export const peaceScreens = (
  <>
    <RootStack.Screen
      name='CheckIn'
      getComponent={() => CheckInScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name='CheckInHistory' getComponent={() => CheckInHistoryScreen} />
    <RootStack.Screen name='Insights' getComponent={() => InsightsScreen} />
  </>
);
