import { ADDRESS_PATTERNS } from './contactDetailsAddresses';
import { EMAIL_PATTERNS, HANDLE_PATTERNS, LINK_PATTERNS } from './contactDetailsOnline';
import { findPhoneNumbers } from './contactDetailsPhones';
import {
  findInFoldedText,
  findMatches,
  labelSpans,
  mergeSpans,
  type Span,
} from './contactDetailsSpans';

export type ContactKind = 'phone' | 'email' | 'link' | 'handle' | 'address';
export type ContactDetail = Span & { kind: ContactKind };

/** Returns the contact details in `text`, in order and without overlaps. */
export function findContactDetails(text: string): ContactDetail[] {
  const details = findInFoldedText(text, (foldedText) => [
    ...labelSpans('email', findMatches(foldedText, EMAIL_PATTERNS)),
    ...labelSpans('link', findMatches(foldedText, LINK_PATTERNS)),
    ...labelSpans('handle', findMatches(foldedText, HANDLE_PATTERNS)),
    ...labelSpans('address', findMatches(foldedText, ADDRESS_PATTERNS)),
    ...labelSpans('phone', findPhoneNumbers(foldedText)),
  ]);
  return mergeSpans(details);
}
