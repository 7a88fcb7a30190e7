import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '@/context/services';
import { applyResult, getTranscriptText, type Transcript } from '@/core/speech/transcript';
import { useWithoutLocking } from '@/hooks/useWithoutLocking';
import type { RecognitionSession } from '@/services/speech/speechRecognizer';
import { useStopWhenHidden } from './useStopWhenHidden';

export type DictationProblem = 'not_on_device' | 'permission_denied' | 'failed';

type DictationTarget = { getText: () => string; setText: (text: string) => void };

/** Appends speech to the target's text. Call `cancel` whenever that text changes by other means. */
export function useDictation({ getText, setText }: DictationTarget) {
  const { speechRecognizer } = useServices();
  const navigation = useNavigation();
  const runWithoutLocking = useWithoutLocking();
  const [status, setStatus] = useState<'idle' | 'listening' | DictationProblem>('idle');
  const session = useRef<RecognitionSession>(null);

  const cancel = useCallback(() => {
    session.current?.cancel();
    session.current = null;
    setStatus('idle');
  }, []);
  useStopWhenHidden(cancel);

  async function start() {
    const languageTag = await speechRecognizer.findOnDeviceLanguage().catch(() => null);
    if (languageTag === null) return setStatus('not_on_device');
    if (!(await runWithoutLocking(speechRecognizer.requestPermission)))
      return setStatus('permission_denied');
    // The editor may have closed while the checks above were running.
    if (!navigation.isFocused()) return;

    let transcript: Transcript = { settled: getText(), interim: '' };
    session.current = speechRecognizer.start(languageTag, {
      onResult(result) {
        transcript = applyResult(transcript, result);
        setText(getTranscriptText(transcript));
      },
      onEnd(outcome) {
        session.current = null;
        setStatus(outcome === 'failed' ? 'failed' : 'idle');
      },
    });
    setStatus('listening');
  }

  return {
    isListening: status === 'listening',
    problem: status === 'idle' || status === 'listening' ? null : status,
    start,
    stop: () => session.current?.stop(),
    cancel,
  };
}
