import { foldText } from '@/core/text/foldText';
import { splitSentences } from '../../language/sentences';

const BARE_DENIAL =
  /^(?:he|she|my \w+)(?: has|'s)? never (?:hit|hurt|threatened|laid a (?:hand|finger) on) me\.?$/;

/** Removes each sentence that only denies violence, since the encoder is weak at negation. */
export function removeDenials(text: string): string {
  return splitSentences(text)
    .filter((sentence) => !BARE_DENIAL.test(foldText(sentence)))
    .join('\n');
}
