export type RecognitionResult = { text: string; isFinal: boolean };

/** `settled` is never changed again. `interim` is the phrase that the recognizer may still revise. */
export type Transcript = { settled: string; interim: string };

export function applyResult(transcript: Transcript, result: RecognitionResult): Transcript {
  const phrase = result.text.trim() || transcript.interim;
  const settled = hasRestarted(transcript.interim, phrase)
    ? getTranscriptText(transcript)
    : transcript.settled;
  const revised = { settled, interim: phrase };
  return result.isFinal ? { settled: getTranscriptText(revised), interim: '' } : revised;
}

export function getTranscriptText({ settled, interim }: Transcript): string {
  const needsSpace = interim !== '' && /\S/.test(settled.slice(-1));
  return needsSpace ? `${settled} ${interim}` : settled + interim;
}

/** After a pause, iOS can begin a new phrase without marking the previous one as final. */
function hasRestarted(previousPhrase: string, phrase: string): boolean {
  const previousWordCount = previousPhrase.split(' ').length;
  return previousWordCount >= 3 && phrase.split(' ').length <= previousWordCount / 2;
}
