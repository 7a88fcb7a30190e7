import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import styled from 'styled-components/native';
import { IconButton } from '@/components/_common/IconButton';
import { Column } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TextField } from '@/components/_common/TextField';
import type { TextInputProps } from '@/components/_common/TextInput';

type PassphraseFieldProps<Form extends FieldValues> = TextInputProps & {
  control: Control<Form>;
  name: FieldPath<Form>;
};

export function PassphraseField<Form extends FieldValues>({
  control,
  name,
  ...inputProps
}: PassphraseFieldProps<Form>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isVisible, setIsVisible] = useState(false);

  return (
    <Column $gap='sm'>
      <Text variant='captionStrong'>{inputProps.label}</Text>
      <Column>
        <TextField
          {...inputProps}
          isLabelHidden
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          errorMessage={fieldState.error?.message}
          secureTextEntry={!isVisible}
          autoCapitalize='none'
          autoCorrect={false}
          spellCheck={false}
          style={{ marginRight: 36 }}
        />
        <VisibilityToggle>
          <IconButton
            label={`${isVisible ? 'Hide' : 'Show'} ${inputProps.label.toLowerCase()}`}
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            color='secondary'
            onPress={() => setIsVisible(!isVisible)}
          />
        </VisibilityToggle>
      </Column>
    </Column>
  );
}

const VisibilityToggle = styled.View`
  position: absolute;
  top: 3px;
  right: 4px;
`;
