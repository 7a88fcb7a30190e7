import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/_common/Button';
import { Card, Column, RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Text } from '@/components/_common/Text';
import { showToast } from '@/components/_common/toast';
import { formatDay } from '@/core/time/dates';
import { useBringBackEntry } from '@/hooks/useLaidDownEntries';
import type { EntryDetail } from '@/services/journal/entryStore';
import { NoteSupportBanner } from './NoteSupportBanner';

export function LayDownSection({ entry }: { entry: EntryDetail }) {
  const navigation = useNavigation();
  const bringBackEntry = useBringBackEntry();

  async function handleBringBack() {
    await bringBackEntry.mutateAsync(entry.id);
    showToast('Back in your journal');
  }

  if (entry.laidDownAt !== null) {
    return (
      <Card $gap='list'>
        <SettingRow icon='leaf-outline' title='Laid down' subtitle={formatDay(entry.laidDownAt)} />
        {entry.laidDownNote ? <Note heading='What changed' text={entry.laidDownNote} /> : null}
        <Button
          label='Bring it back'
          variant='neutral'
          icon='arrow-undo-outline'
          onPress={handleBringBack}
        />
      </Card>
    );
  }

  return (
    <>
      {entry.laidDownNote ? (
        <Card>
          <Note heading='When you last laid this down' text={entry.laidDownNote} />
        </Card>
      ) : null}
      <RowGroup>
        <SettingRow
          icon='leaf-outline'
          title='Lay it down'
          subtitle='Whenever you are ready'
          onPress={() => navigation.navigate('LayDown', { entryId: entry.id })}
        />
      </RowGroup>
    </>
  );
}

function Note({ heading, text }: { heading: string; text: string }) {
  return (
    <Column $gap='sm'>
      <Text variant='captionStrong' color='secondary'>
        {heading}
      </Text>
      <Text variant='serifSmall' selectable>
        {text}
      </Text>
      <NoteSupportBanner note={text} />
    </Column>
  );
}
