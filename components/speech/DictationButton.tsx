import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/_common/IconButton';
import { Text } from '@/components/_common/Text';
import { useIsPremium } from '@/hooks/useEntitlement';

type DictationButtonProps = { isListening: boolean; onStart: () => unknown; onStop: () => void };

export function DictationButton({ isListening, onStart, onStop }: DictationButtonProps) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  if (!isListening) {
    return (
      <IconButton
        label='Dictate'
        icon='mic-outline'
        tone='primary'
        onPress={isPremium ? onStart : () => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <>
      <IconButton label='Stop dictating' icon='stop' tone='danger' onPress={onStop} />
      <Text role='status' variant='captionStrong' color='danger' maxFontSizeMultiplier={1.2}>
        Listening
      </Text>
    </>
  );
}
