import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechRecognizer } from '@/services/speech/speechRecognizer';

const ANDROID_13_API_LEVEL = 33;
const SILENCE_ERROR_CODES = ['no-speech', 'speech-timeout', 'aborted'];

export const speechRecognizer: SpeechRecognizer = {
  // The library silently drops requiresOnDeviceRecognition where it is unsupported.
  async findOnDeviceLanguage() {
    if (!Recognition.supportsOnDeviceRecognition()) return null;
    if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL) return null;

    const { languageTag, languageCode } = getLocales()[0];
    const { installedLocales } = await Recognition.getSupportedLocales({});
    const exactMatch = installedLocales.find((locale) => locale === languageTag) ?? null;
    if (Platform.OS === 'android') {
      return (
        exactMatch ??
        installedLocales.find((locale) => locale.startsWith(`${languageCode}-`)) ??
        null
      );
    }
    // On iOS the support check covers only the current locale, and the list includes server locales.
    return new Intl.DateTimeFormat().resolvedOptions().locale === languageTag ? exactMatch : null;
  },

  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  start(languageTag, listener) {
    let hasFailed = false;
    const subscriptions = [
      Recognition.addListener('result', ({ results, isFinal }) =>
        listener.onResult({ text: results[0]?.transcript ?? '', isFinal })
      ),
      Recognition.addListener('error', ({ error }) => {
        hasFailed = !SILENCE_ERROR_CODES.includes(error);
      }),
      Recognition.addListener('end', () => {
        removeListeners();
        listener.onEnd(hasFailed ? 'failed' : 'finished');
      }),
    ];
    function removeListeners() {
      subscriptions.forEach((subscription) => subscription.remove());
    }

    Recognition.start({
      lang: languageTag,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
    });
    return {
      stop: () => Recognition.stop(),
      cancel() {
        removeListeners();
        Recognition.abort();
      },
    };
  },
};
