import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';

type ErrorMessageProps = { message: string | null | undefined; maxFontSizeMultiplier?: number };

/** Shows and announces a validation or save error. Renders nothing without a message. */
export function ErrorMessage({ message, ...props }: ErrorMessageProps) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Banner role='alert' tone='danger' icon='alert-circle-outline' message={message} {...props} />
  );
}
