import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { IconButton } from '@/components/_common/IconButton';
import { Column } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Sheet } from '@/components/_common/Sheet';
import { useHasOpenEntries } from '@/hooks/useEntries';
import { useHasLaidDownEntries } from '@/hooks/useLaidDownEntries';

export function JournalMenu() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const hasOpenEntries = useHasOpenEntries();
  const { data: hasLaidDownEntries } = useHasLaidDownEntries();
  if (!hasOpenEntries && !hasLaidDownEntries) return null;

  const closeMenu = () => setIsOpen(false);
  function openScreen(screenName: 'LaidDown' | 'VisitPicker') {
    closeMenu();
    navigation.navigate(screenName);
  }

  return (
    <>
      <IconButton label='Journal menu' icon='ellipsis-horizontal' onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title='Your journal'
          footer={<Button label='Cancel' variant='neutral' onPress={closeMenu} />}
          onClose={closeMenu}>
          <Column>
            <SettingRow
              icon='leaf-outline'
              title='Laid down'
              subtitle='Entries that you have set aside'
              onPress={() => openScreen('LaidDown')}
            />
            <SettingRow
              icon='people-outline'
              title='Bring to a pastor or priest'
              subtitle='One large-print list to take with you'
              onPress={() => openScreen('VisitPicker')}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
