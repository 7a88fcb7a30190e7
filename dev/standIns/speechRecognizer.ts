import type { SpeechRecognizer } from '@/services/speech/speechRecognizer';

export const speechRecognizer: SpeechRecognizer = {};
