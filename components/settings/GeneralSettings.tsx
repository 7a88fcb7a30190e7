import { useState } from 'react';
import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { RegionSheet } from '@/components/crisis/RegionSheet';
import { usePreference } from '@/hooks/usePreference';
import { useRegionCode } from '@/hooks/useRegion';
import { getRegionHelp } from '@/services/helpLines/helpLines';
import { OptionRow } from './OptionRow';
import { ReminderSetting } from './reminder/ReminderSetting';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function GeneralSettings() {
  const [appearance, setAppearance] = usePreference('appearance');
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const region = getRegionHelp(useRegionCode());

  return (
    <RowGroup>
      <ReminderSetting />
      <OptionRow
        icon='moon-outline'
        tone='neutral'
        title='Appearance'
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
      <SettingRow
        icon='globe-outline'
        tone='neutral'
        title='Region for help lines'
        subtitle={region?.name ?? 'Not set'}
        onPress={() => setIsChoosingRegion(true)}
      />
      {isChoosingRegion && <RegionSheet onClose={() => setIsChoosingRegion(false)} />}
    </RowGroup>
  );
}
