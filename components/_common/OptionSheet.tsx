import { Button } from './Button';
import { ChoiceRow } from './ChoiceRow';
import { Column } from './layout';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  onClose: () => void;
};

/** A single choice, applied at once. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  async function selectValue(nextValue: Value) {
    await onChange(nextValue);
    onClose();
  }

  return (
    <Sheet
      title={title}
      footer={<Button label='Cancel' variant='neutral' onPress={onClose} />}
      onClose={onClose}>
      <Column role='radiogroup' aria-label={title}>
        {options.map((option) => (
          <ChoiceRow
            key={option.label}
            role='radio'
            label={option.label}
            isChecked={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
