import { useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/_common/Button';
import { Column } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { TouchableCard } from '@/components/_common/TouchableCard';
import { THEMES, type ThemeId } from '@/core/guidance/themes';
import { useSelectAlternative } from '@/hooks/useReflections';
import type { Reflection } from '@/services/database/schema/journal';
import { FlagSheet } from './FlagSheet';
import { ThemeSheet } from './ThemeSheet';

const QUOTA_NOTE = 'Sends the entry again and uses one of today’s reflections';

type AlternativesSheetProps = {
  reflection: Reflection;
  onRequest: (theme: ThemeId | null) => unknown;
  onClose: () => void;
};

export function AlternativesSheet({ reflection, onRequest, onClose }: AlternativesSheetProps) {
  const [view, setView] = useState<'alternatives' | 'themes' | 'flag'>('alternatives');
  const selectAlternative = useSelectAlternative();
  const alternatives = reflection.alternatives ?? [];
  // Only the abuse path has no alternatives, and a chosen theme cannot override that path.
  const canChooseTheme = alternatives.length > 0;

  function requestTheme(theme: ThemeId | null) {
    onClose();
    return onRequest(theme);
  }

  if (view === 'themes') return <ThemeSheet onSelect={requestTheme} onClose={onClose} />;
  if (view === 'flag') return <FlagSheet onClose={onClose} />;
  return (
    <Sheet
      title={canChooseTheme ? 'Is one of these closer?' : 'This didn’t fit'}
      footer={<Button label='Keep this reflection' variant='neutral' onPress={onClose} />}
      onClose={onClose}>
      {alternatives.map(({ theme, parts }) => (
        <Alternative
          key={theme}
          testID='alternative'
          label={`${THEMES[theme].label}, ${parts.opening}`}
          onPress={() =>
            selectAlternative.mutateAsync({ reflectionId: reflection.id, theme }).then(onClose)
          }>
          <Text variant='bodyStrong' color='primary'>
            {THEMES[theme].label}
          </Text>
          <Text variant='caption'>{parts.opening}</Text>
        </Alternative>
      ))}
      <Column>
        {canChooseTheme && (
          <SettingRow
            icon='list-outline'
            title='Choose a theme'
            subtitle={QUOTA_NOTE}
            onPress={() => setView('themes')}
          />
        )}
        <SettingRow
          icon='refresh-outline'
          title='Ask for another reflection'
          subtitle={QUOTA_NOTE}
          onPress={() => requestTheme(canChooseTheme ? reflection.theme : null)}
        />
        <SettingRow
          icon='flag-outline'
          tone='neutral'
          title='Flag this reflection'
          subtitle='Sends a reason only, never your words'
          onPress={() => setView('flag')}
        />
      </Column>
    </Sheet>
  );
}

const Alternative = styled(TouchableCard)`
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
