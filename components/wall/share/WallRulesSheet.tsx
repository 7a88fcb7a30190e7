import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { Column } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';

const WALL_RULES = [
  {
    icon: 'eye-off-outline',
    title: 'Name no one',
    subtitle: 'No names, places or contact details, yours or anyone else’s.',
  },
  {
    icon: 'heart-outline',
    title: 'Wish no one harm',
    subtitle: 'Hard things are welcome. Threats, hatred and explicit detail are not.',
  },
  {
    icon: 'hand-left-outline',
    title: 'Ask only for prayer',
    subtitle: 'No selling, campaigning or appeals for money.',
  },
] as const;

type WallRulesSheetProps = { onAccept: () => unknown; onClose: () => void };

export function WallRulesSheet({ onAccept, onClose }: WallRulesSheetProps) {
  return (
    <ConfirmSheet
      title='The wall’s rules'
      message='A prayer that breaks them is removed, and its author may be stopped from sharing.'
      confirmLabel='Accept and submit'
      onConfirm={onAccept}
      onClose={onClose}>
      <Column>
        {WALL_RULES.map((rule) => (
          <SettingRow key={rule.title} {...rule} />
        ))}
      </Column>
    </ConfirmSheet>
  );
}
