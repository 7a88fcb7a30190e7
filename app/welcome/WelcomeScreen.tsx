import { Banner } from '@/components/_common/Banner';
import { Button } from '@/components/_common/Button';
import { Screen } from '@/components/_common/Screen';
import { Text } from '@/components/_common/Text';
import { WelcomeRestoreButton } from '@/components/account/restore/WelcomeRestoreButton';
import { WelcomeHero } from '@/components/welcome/WelcomeHero';
import { WelcomePromises } from '@/components/welcome/WelcomePromises';
import { APP_DISCLAIMER } from '@/core/guidance/disclaimer';
import { useCreateAccount } from '@/hooks/useAccount';
import { useRegionCode } from '@/hooks/useRegion';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

export function WelcomeScreen() {
  const createAccount = useCreateAccount();
  const regionCode = useRegionCode();
  const openSupportSheet = useOpenSupportSheet();

  return (
    <Screen
      footer={
        <>
          {/* In the footer, so that a small screen shows what is being accepted. */}
          <Text variant='footnote' color='secondary' align='center'>
            {APP_DISCLAIMER}
          </Text>
          <Button
            label='I understand and accept'
            onPress={() => createAccount.mutateAsync(regionCode)}
          />
          <WelcomeRestoreButton />
        </>
      }>
      <WelcomeHero />
      <WelcomePromises />
      <Banner
        tone='danger'
        icon='call-outline'
        message='In immediate danger? Contact local emergency services.'
        actions={[{ label: 'Get help now', onPress: () => openSupportSheet('requested') }]}
      />
    </Screen>
  );
}
