import { useContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { type View } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '@/context/theme/tokens';
import { ErrorMessage } from './ErrorMessage';
import { SetFocusedFieldContext } from './FormScrollView';
import { Column } from './layout';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = TextInputProps & {
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Drawn inside the frame, below the text: a CharacterCounter, for example. */
  footer?: ReactNode;
};

export function TextField({ isLabelHidden, errorMessage, footer, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const reportFocus = useEffectEvent(useContext(SetFocusedFieldContext));
  const validBorderColor = isFocused ? 'primary' : 'fieldBorder';

  useEffect(() => {
    if (!isFocused) return;
    reportFocus(fieldRef.current);
    return () => reportFocus(null);
  }, [isFocused]);

  return (
    <Column ref={fieldRef} collapsable={false} $gap='sm'>
      {!isLabelHidden && <Text variant='captionStrong'>{props.label}</Text>}
      <Frame $borderColor={errorMessage ? 'danger' : validBorderColor}>
        <Input
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {footer ? <Footer>{footer}</Footer> : null}
      </Frame>
      <ErrorMessage message={errorMessage} />
    </Column>
  );
}

const Frame = styled.View<{ $borderColor: ColorName }>`
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Input = styled(TextInput)`
  min-height: ${({ multiline }) => (multiline ? 128 : 48)}px;
  padding: 12px ${({ theme }) => theme.spacing.md}px;
`;

const Footer = styled.View`
  padding: 0 ${({ theme }) => theme.spacing.md}px ${({ theme }) => theme.spacing.sm}px;
`;
