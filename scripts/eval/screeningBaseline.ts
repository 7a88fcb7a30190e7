import nlp from 'compromise';
import { findPhoneNumbersInText } from 'libphonenumber-js';

const PROFANITY =
  /\b(?:fuck|shit|bitch|cunt|whore|slut|dick|cock|puss|ass(?:hole)?\b|bastard|nigg|fag|retard|porn|sex\b|tits|rape)/i;

/** The obvious approach: a profanity list, then compromise and libphonenumber-js as they come. */
export function screenWithBaseline(text: string): 'approved' | 'harmful' | 'identifying' {
  if (PROFANITY.test(text)) return 'harmful';
  const hasIdentifier =
    nlp(text).has('(#Person|#Email|#Url|#AtMention|#PhoneNumber|#Address)') ||
    findPhoneNumbersInText(text, 'US').length > 0;
  return hasIdentifier ? 'identifying' : 'approved';
}
