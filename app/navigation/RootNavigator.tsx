import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useTheme } from 'styled-components/native';
import { OverlayHost } from '@/components/_common/OverlayHost';
import { SupportSheets } from '@/components/crisis/SupportSheets';
import { CorruptionSheet } from '@/components/recovery/CorruptionSheet';
import { BackgroundTasks } from '@/components/startup/BackgroundTasks';
import { useServices } from '@/context/services';
import type { AppTheme } from '@/context/theme/tokens';
import { useAccount } from '@/hooks/useAccount';
import { TabNavigator } from '../(tabs)/TabNavigator';
import { accountScreens } from '../account/routes';
import { bibleScreens } from '../bible/routes';
import { confessScreens } from '../confess/routes';
import { followThroughScreens } from '../followThrough/routes';
import { peaceScreens } from '../peace/routes';
import { planScreens } from '../plans/routes';
import { premiumScreens } from '../premium/routes';
import { settingsScreens } from '../settings/routes';
import { wallScreens } from '../wall/routes';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

export function RootNavigator() {
  const theme = useTheme();
  const { data: account } = useAccount();
  const { crashReporter } = useServices();
  const reportScreenName = () =>
    crashReporter.setScreenName(navigationRef.getCurrentRoute()?.name ?? '');

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={toNavigationTheme(theme)}
      onReady={reportScreenName}
      onStateChange={reportScreenName}
      documentTitle={{ enabled: false }}>
      <OverlayHost>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          {account ? (
            <>
              <RootStack.Screen name='Tabs' getComponent={() => TabNavigator} />
              {confessScreens}
              {followThroughScreens}
              {wallScreens}
              {peaceScreens}
              {bibleScreens}
              {planScreens}
              {premiumScreens}
              {settingsScreens}
              {accountScreens}
            </>
          ) : (
            <RootStack.Screen name='Welcome' getComponent={() => WelcomeScreen} />
          )}
        </RootStack.Navigator>
        <CorruptionSheet />
        <SupportSheets />
        {account && <BackgroundTasks />}
      </OverlayHost>
    </NavigationContainer>
  );
}

function toNavigationTheme({ isDark, colors }: AppTheme): Theme {
  return { ...DefaultTheme, dark: isDark, colors: { ...colors, notification: colors.danger } };
}
