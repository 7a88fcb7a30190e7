import { useState, type ComponentProps } from 'react';
import type { IconName } from '@/components/_common/Icon';
import { OptionSheet } from '@/components/_common/OptionSheet';
import { SettingRow } from '@/components/_common/SettingRow';
import type { Tone } from '@/context/theme/tokens';

type OptionRowProps<Value> = Omit<ComponentProps<typeof OptionSheet<Value>>, 'onClose'> & {
  icon: IconName;
  tone?: Tone;
};

/** A row that shows the current option and opens a sheet to change it. */
export function OptionRow<Value>({ icon, tone, ...sheetProps }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <SettingRow
        icon={icon}
        tone={tone}
        title={sheetProps.title}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
