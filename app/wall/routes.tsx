import { RootStack } from '../navigation/RootStack';
import { SharePrayerScreen } from './SharePrayerScreen';

export type WallRoutes = {
  SharePrayer: { entryId: string };
};

export const wallScreens = (
  <RootStack.Screen
    name='SharePrayer'
    getComponent={() => SharePrayerScreen}
    options={{ animation: 'slide_from_bottom' }}
  />
);
