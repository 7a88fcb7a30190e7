import { RootStack } from '../navigation/RootStack';
import { PlanDayScreen } from './PlanDayScreen';
import { PlanScreen } from './PlanScreen';
import { PlansScreen } from './PlansScreen';

export type PlanRoutes = {
  Plans: undefined;
  Plan: { planId: string };
  PlanDay: { planId: string; day: number };
};

export const planScreens = (
  <>
    <RootStack.Screen name='Plans' getComponent={() => PlansScreen} />
    <RootStack.Screen name='Plan' getComponent={() => PlanScreen} />
    <RootStack.Screen name='PlanDay' getComponent={() => PlanDayScreen} />
  </>
);
