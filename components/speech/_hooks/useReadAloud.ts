import { useCallback, useRef, useState } from 'react';
import { showToast } from '@/components/_common/toast';
import { useServices } from '@/context/services';
import { useStopWhenHidden } from './useStopWhenHidden';

export function useReadAloud() {
  const { speechSynthesizer } = useServices();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const playback = useRef<AbortController>(null);
  const stopSpeaking = useCallback(() => playback.current?.abort(), []);
  useStopWhenHidden(stopSpeaking);

  async function startSpeaking(text: string) {
    if (playback.current) return;
    playback.current = new AbortController();
    setIsSpeaking(true);
    await speechSynthesizer
      .speak(text, playback.current.signal)
      .catch(() =>
        showToast('This phone could not read aloud. Check its text-to-speech settings.')
      );
    playback.current = null;
    setIsSpeaking(false);
  }

  return { isSpeaking, startSpeaking, stopSpeaking };
}
