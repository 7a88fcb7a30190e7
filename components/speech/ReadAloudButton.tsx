import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/_common/IconButton';
import type { ReflectionParts } from '@/core/guidance/contract';
import { toSpokenReflection } from '@/core/speech/spokenReflection';
import { useIsPremium } from '@/hooks/useEntitlement';
import { getEntrySupport } from '@/services/guidance/entrySupport';
import type { EntryDetail } from '@/services/journal/entryStore';
import { useReadAloud } from './_hooks/useReadAloud';

export function ReadAloudButton({ entry, parts }: { entry: EntryDetail; parts: ReflectionParts }) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { isSpeaking, startSpeaking, stopSpeaking } = useReadAloud();

  if (isSpeaking)
    return <IconButton label='Stop reading' icon='stop' tone='primary' onPress={stopSpeaking} />;
  // Nothing is offered for sale to someone who may be in danger.
  if (!isPremium && getEntrySupport(entry)) return null;
  return (
    <IconButton
      label='Read aloud'
      icon='volume-medium-outline'
      tone='primary'
      onPress={() =>
        isPremium ? void startSpeaking(toSpokenReflection(parts)) : navigation.navigate('Paywall')
      }
    />
  );
}
