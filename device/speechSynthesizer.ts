import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer } from '@/services/speech/speechSynthesizer';

export const speechSynthesizer: SpeechSynthesizer = {
  async speak(text, signal) {
    // iOS speaks through the app's audio session, which is muted in silent mode by default.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    if (signal.aborted) return;

    await new Promise<void>((resolve, reject) => {
      const stopSpeaking = () => Speech.stop().then(resolve, reject);
      signal.addEventListener('abort', stopSpeaking);
      Speech.speak(text, {
        // Android passes this value to Locale(language), which does not parse a region.
        language: Platform.OS === 'android' ? 'en' : 'en-US',
        // Android queues speech while its engine starts, and stop() does not clear that queue.
        onStart: () => (signal.aborted ? void stopSpeaking() : undefined),
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
  },
};
