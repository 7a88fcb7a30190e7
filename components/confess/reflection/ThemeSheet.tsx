import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/_common/Button';
import { Column } from '@/components/_common/layout';
import { SearchField } from '@/components/_common/SearchField';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { SettingRow } from '@/components/_common/SettingRow';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { THEME_GROUP_LABELS, THEME_IDS, THEMES, type ThemeId } from '@/core/guidance/themes';
import { foldText } from '@/core/text/foldText';

type ThemeSheetProps = { onSelect: (theme: ThemeId) => unknown; onClose: () => void };

export function ThemeSheet({ onSelect, onClose }: ThemeSheetProps) {
  return (
    <Sheet
      isFullHeight
      title='What is it about?'
      footer={<Button label='Cancel' variant='neutral' onPress={onClose} />}
      onClose={onClose}>
      <ThemeList onSelect={onSelect} />
    </Sheet>
  );
}

function ThemeList({ onSelect }: Pick<ThemeSheetProps, 'onSelect'>) {
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query).trim();
  const matches = THEME_IDS.filter((id) => foldText(THEMES[id].label).includes(foldedQuery));
  const sections = Object.entries(THEME_GROUP_LABELS)
    .map(([group, title]) => ({
      title,
      themeIds: matches.filter((id) => THEMES[id].group === group),
    }))
    .filter(({ themeIds }) => themeIds.length > 0);

  return (
    <>
      <SearchField label='Search themes' value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps='handled'>
        <Column $gap='md'>
          {sections.length === 0 && <Text color='secondary'>No theme has that name.</Text>}
          {sections.map(({ title, themeIds }) => (
            <Column key={title}>
              <SectionHeading title={title} />
              {themeIds.map((id) => (
                <SettingRow key={id} title={THEMES[id].label} onPress={() => onSelect(id)} />
              ))}
            </Column>
          ))}
        </Column>
      </ScrollView>
    </>
  );
}
