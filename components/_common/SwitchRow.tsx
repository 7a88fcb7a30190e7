import type { ComponentProps } from 'react';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';
import { InertView } from './InertView';
import { SettingRow } from './SettingRow';
import { Touchable } from './Touchable';

type SwitchRowProps = Omit<ComponentProps<typeof SettingRow>, 'onPress' | 'trailing'> & {
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => unknown;
};

/** The whole row is the control, so the switch moves only once the change has succeeded. */
export function SwitchRow({ isOn, disabled, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbColors = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  const indicator = (
    <InertView isInert style={{ pointerEvents: 'none' }}>
      <Switch
        value={isOn}
        trackColor={{ true: colors.primary, false: colors.secondary }}
        {...thumbColors}
      />
    </InertView>
  );

  return (
    <Touchable
      role='switch'
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}>
      <SettingRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
