import { countWords } from '@/core/text/count';
import type { SpeechSynthesizer } from '@/services/speech/speechSynthesizer';
import { speechState } from './speechState';

const WORD_DURATION_MS = 350;

/** Uses a local English voice if the browser has one, and otherwise only takes as long as one. */
export const speechSynthesizer: SpeechSynthesizer = {
  async speak(text, signal) {
    speechState.update({ spokenText: text });
    await new Promise((resolve) => {
      signal.addEventListener('abort', resolve);
      const voice = speechSynthesis
        .getVoices()
        .find(({ lang, localService }) => localService && lang.startsWith('en'));
      if (voice)
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), { voice, onend: resolve })
        );
      else setTimeout(resolve, countWords(text) * WORD_DURATION_MS);
    });
    speechSynthesis.cancel();
    speechState.update({ spokenText: '' });
  },
};
