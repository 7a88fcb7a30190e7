import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-root-toast';
import styled from 'styled-components/native';
import { describeError } from '@/services/describeError';
import { Text } from './Text';

// Negative offsets count from the bottom. This one clears the tab bar and a screen's footer.
const TOAST_POSITION = -96;

let visibleToast: unknown;

/** `message` must never contain the user's writing. */
export function showToast(message: string): void {
  hideToast();
  AccessibilityInfo.announceForAccessibility(message);
  visibleToast = Toast.show(
    <Container>
      <Text variant='captionStrong' color='background' align='center'>
        {message}
      </Text>
    </Container>,
    {
      position: TOAST_POSITION,
      duration: message.length > 40 ? Toast.durations.LONG : Toast.durations.SHORT,
      opacity: 1,
      shadow: false,
      containerStyle: { padding: 0, backgroundColor: 'transparent' },
    }
  );
}

export function hideToast(): void {
  if (visibleToast) Toast.hide(visibleToast);
  visibleToast = undefined;
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}

const Container = styled.View`
  padding: 12px ${({ theme }) => theme.spacing.screen}px;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.text};
`;
