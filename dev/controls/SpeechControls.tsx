export function SpeechControls() {
  return null;
}
