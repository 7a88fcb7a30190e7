import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { speechSynthesizer } from '@/device/speechSynthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));

let playback;
beforeEach(() => {
  jest.clearAllMocks();
  playback = new AbortController();
});

test('speech is audible in silent mode', async () => {
  Speech.speak.mockImplementation((_text, { onDone }) => onDone());
  await speechSynthesizer.speak('Peace', playback.signal);
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test('aborting stops the voice', async () => {
  Speech.speak.mockImplementation(() => playback.abort());
  await speechSynthesizer.speak('Peace', playback.signal);
  expect(Speech.stop).toHaveBeenCalled();
});

test('aborting before the audio session is ready speaks nothing', async () => {
  const speech = speechSynthesizer.speak('Peace', playback.signal);
  playback.abort();
  await speech;
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('a failed voice rejects', async () => {
  Speech.speak.mockImplementation((_text, { onError }) => onError(new Error('engine failed')));
  await expect(speechSynthesizer.speak('Peace', playback.signal)).rejects.toThrow('engine failed');
});
