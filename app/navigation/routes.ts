import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from '../account/routes';
import type { BibleRoutes } from '../bible/routes';
import type { ConfessRoutes } from '../confess/routes';
import type { FollowThroughRoutes } from '../followThrough/routes';
import type { PeaceRoutes } from '../peace/routes';
import type { PlanRoutes } from '../plans/routes';
import type { PremiumRoutes } from '../premium/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { WallRoutes } from '../wall/routes';

export type TabRoutes = {
  Confess: undefined;
  Wall: undefined;
  Peace: undefined;
  Bible: undefined;
  Settings: undefined;
};

/** Parameters are ids and references only, never the user's writing. */
export type RootRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  BibleRoutes &
  ConfessRoutes &
  FollowThroughRoutes &
  PeaceRoutes &
  PlanRoutes &
  PremiumRoutes &
  SettingsRoutes &
  WallRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
