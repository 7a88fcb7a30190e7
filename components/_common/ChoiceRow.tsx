import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

type ChoiceRowProps = {
  role: keyof typeof ICONS;
  label: string;
  description?: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress: () => unknown;
};

/** A checkbox or a radio button with its label. */
export function ChoiceRow({ description, isChecked, ...props }: ChoiceRowProps) {
  const icons = ICONS[props.role];
  return (
    <Container aria-checked={isChecked} accessibilityHint={description} {...props}>
      <Icon
        name={isChecked ? icons.checked : icons.unchecked}
        size={24}
        color={isChecked ? 'primary' : 'secondary'}
      />
      <Fill>
        <Text>{props.label}</Text>
        {description ? (
          <Text variant='caption' color='secondary'>
            {description}
          </Text>
        ) : null}
      </Fill>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.list}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: ${({ theme }) => theme.spacing.sm}px 0;
`;
