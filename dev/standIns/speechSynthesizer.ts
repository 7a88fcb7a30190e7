import type { SpeechSynthesizer } from '@/services/speech/speechSynthesizer';

export const speechSynthesizer: SpeechSynthesizer = {};
