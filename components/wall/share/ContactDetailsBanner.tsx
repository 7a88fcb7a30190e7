import { useDeferredValue, useMemo } from 'react';
import { Banner } from '@/components/_common/Banner';
import { MAX_SUMMARY_LENGTH } from '@/core/limits';
import { countCharacters } from '@/core/text/count';
import { findContactDetails, type ContactKind } from '@/core/wall/contactDetails';

const KIND_LABELS: Record<ContactKind, string> = {
  phone: 'a phone number',
  email: 'an email address',
  link: 'a link',
  handle: 'a username',
  address: 'an address',
};

/** A warning only: the server's screening decides. */
export function ContactDetailsBanner({ summary }: { summary: string }) {
  const text = useDeferredValue(summary.trim());
  // A pasted text far over the limit would make every keystroke slow.
  const isCheckable = text !== '' && countCharacters(text) <= MAX_SUMMARY_LENGTH;
  const [detail] = useMemo(
    () => (isCheckable ? findContactDetails(text) : []),
    [isCheckable, text]
  );

  if (!isCheckable) return null;
  if (!detail) {
    return (
      <Banner
        tone='success'
        icon='shield-checkmark-outline'
        message='No contact details found. It is screened again when you submit.'
      />
    );
  }
  return (
    <Banner
      role='alert'
      icon='warning-outline'
      message={`“${text.slice(detail.start, detail.end)}” looks like ${KIND_LABELS[detail.kind]}. The wall cannot show contact details.`}
    />
  );
}
