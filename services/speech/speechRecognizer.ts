import type { RecognitionResult } from '@/core/speech/transcript';

export type RecognitionListener = {
  onResult(result: RecognitionResult): void;
  /** Called once, also when the system ends the session by itself. */
  onEnd(outcome: 'finished' | 'failed'): void;
};

export type RecognitionSession = {
  /** Stops recording. A last result and `onEnd` follow. */
  stop(): void;
  /** Stops recording. The listener is not called again. */
  cancel(): void;
};

/** Recognition on the device only. Audio never goes to a server. */
export type SpeechRecognizer = {
  /** The user's language tag, or null unless on-device recognition is confirmed for it. */
  findOnDeviceLanguage(): Promise<string | null>;
  requestPermission(): Promise<boolean>;
  start(languageTag: string, listener: RecognitionListener): RecognitionSession;
};
