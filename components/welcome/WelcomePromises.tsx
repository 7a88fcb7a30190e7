import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';

export function WelcomePromises() {
  return (
    <RowGroup>
      <SettingRow
        icon='lock-closed-outline'
        title='Yours alone'
        subtitle='Your journal is encrypted on this phone. No name, no profile.'
      />
      <SettingRow
        icon='sparkles-outline'
        title='Guidance when you ask'
        subtitle='Generated, so it may be incomplete or wrong. Your text is never kept.'
      />
      <SettingRow
        icon='people-outline'
        title='Prayer without exposure'
        subtitle='Only a summary that you approve is shared.'
      />
    </RowGroup>
  );
}
