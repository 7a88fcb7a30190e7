import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Icon } from '@/components/_common/Icon';
import type { TabRoutes } from '../navigation/routes';
import { BibleScreen } from './BibleScreen';
import { ConfessScreen } from './ConfessScreen';
import { PeaceScreen } from './PeaceScreen';
import { SettingsScreen } from './SettingsScreen';
import { WallScreen } from './WallScreen';

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Confess: 'create',
  Wall: 'people',
  Peace: 'leaf',
  Bible: 'book',
  Settings: 'settings',
} as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { colors, typography } = useTheme();
  const insets = useSafeAreaInsets();

  function getScreenOptions(tabName: keyof TabRoutes): BottomTabNavigationOptions {
    const icon = TAB_ICONS[tabName];
    return {
      headerShown: false,
      tabBarAccessibilityLabel: tabName,
      tabBarInactiveTintColor: colors.secondary,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: typography.footnoteStrong,
      // Five labels cannot grow and still fit. iOS offers its large content viewer instead.
      tabBarAllowFontScaling: false,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={24}
          color={focused ? 'primary' : 'secondary'}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator screenOptions={({ route }) => getScreenOptions(route.name)}>
      <Tabs.Screen name='Confess' getComponent={() => ConfessScreen} />
      <Tabs.Screen name='Wall' getComponent={() => WallScreen} />
      <Tabs.Screen name='Peace' getComponent={() => PeaceScreen} />
      <Tabs.Screen name='Bible' getComponent={() => BibleScreen} />
      <Tabs.Screen name='Settings' getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
