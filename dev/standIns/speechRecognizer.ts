import type { SpeechRecognizer } from '@/services/speech/speechRecognizer';
import { speechState } from './speechState';

const WORD_INTERVAL_MS = 200;

/** Plays `heardText` word by word. A browser's own recognizer would send audio to a server. */
export const speechRecognizer: SpeechRecognizer = {
  findOnDeviceLanguage: async () => (speechState.get().recognizesOnDevice ? 'en-US' : null),
  requestPermission: async () => speechState.get().allowsMicrophone,

  start(_languageTag, listener) {
    const { heardText, endsEarly } = speechState.get();
    const words = heardText.split(' ');
    let wordCount = 0;

    const timer = setInterval(() => {
      wordCount += 1;
      const isLastWord = wordCount === words.length;
      listener.onResult({
        text: words.slice(0, wordCount).join(' '),
        isFinal: isLastWord && !endsEarly,
      });
      if (isLastWord) cancel();
      if (isLastWord && endsEarly) listener.onEnd('finished');
    }, WORD_INTERVAL_MS);

    function cancel() {
      clearInterval(timer);
    }
    function stop() {
      cancel();
      listener.onEnd('finished');
    }
    return { stop, cancel };
  },
};
