export type SpeechSynthesizer = object;
