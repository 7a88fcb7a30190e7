export type SpeechSynthesizer = {
  /** Resolves when the speech ends or `signal` aborts it, and rejects if the voice fails. */
  speak(text: string, signal: AbortSignal): Promise<void>;
};
