import { Button } from '@/components/_common/Button';
import { Screen } from '@/components/_common/Screen';
import { SupportBanner } from '@/components/confess/reflection/SupportBanner';
import { ClosureMessage } from '@/components/followThrough/ClosureMessage';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '../navigation/routes';

/** Shown after entries are laid down or erased. */
export function ClosureScreen({ route }: ScreenProps<'Closure'>) {
  const { outcome, support } = route.params;
  const goBack = useGoBack();
  return (
    <Screen footer={<Button label='Done' variant='tinted' onPress={goBack} />}>
      <ClosureMessage outcome={outcome} />
      {support && <SupportBanner kind={support} />}
    </Screen>
  );
}
