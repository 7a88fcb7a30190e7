import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { PaywallOffer } from '@/components/premium/PaywallOffer';
import { DatabaseContext } from '@/context/database';
import { ServicesContext } from '@/context/services';
import { lightTheme } from '@/context/theme/tokens';

test('without Billing, the Paywall says that subscriptions are unavailable', async () => {
  render(
    <ServicesContext value={{ billing: undefined }}>
      <DatabaseContext value={{}}>
        <ThemeProvider theme={lightTheme}>
          <NavigationContainer>
            <PaywallOffer />
          </NavigationContainer>
        </ThemeProvider>
      </DatabaseContext>
    </ServicesContext>
  );

  expect(await screen.findByText(/^Subscriptions are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /trial|Subscribe|Restore/ })).toBeNull();
});
