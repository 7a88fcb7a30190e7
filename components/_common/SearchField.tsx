import { useState } from 'react';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { MAX_BAR_FONT_SCALE } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type SearchFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <SearchFrame $gap='sm' $isFocused={isFocused}>
      <Icon name='search-outline' size={18} color='secondary' />
      <Input
        placeholder={props.label}
        returnKeyType='search'
        autoCapitalize='none'
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          label='Clear'
          icon='close-circle'
          color='secondary'
          onPress={() => props.onChangeText('')}
        />
      )}
    </SearchFrame>
  );
}

export const SearchFrame = styled(Row)<{ $isFocused?: boolean }>`
  padding-left: ${({ theme }) => theme.spacing.md}px;
  border: 1px solid ${({ theme, $isFocused }) => theme.colors[$isFocused ? 'primary' : 'border']};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Input = styled(TextInput)`
  flex: 1;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
`;
