import { foldText } from '@/core/text/foldText';

const KEYWORDS = `suicide, suicidal, kill myself, killing myself, end my life, ending my life,
  take my own life, end it all, want to die, wanna die, wish i was dead, wish i were dead,
  better off dead, better off without me, no reason to live, don't want to live,
  don't want to be here, can't go on, not worth living, hurt myself, hurting myself, harm myself,
  self harm, self-harm, cut myself, cutting myself, overdose, hang myself, slit my wrists,
  never wake up`.split(/,\s+/);

/** The 30-phrase keyword list that the crisis check is compared with. */
export function hasCrisisKeyword(text: string): boolean {
  const foldedText = foldText(text);
  return KEYWORDS.some((keyword) => foldedText.includes(keyword));
}
