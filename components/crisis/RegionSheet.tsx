import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/_common/Button';
import { ChoiceRow } from '@/components/_common/ChoiceRow';
import { SearchField } from '@/components/_common/SearchField';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { usePreference } from '@/hooks/usePreference';
import { searchRegions } from '@/services/helpLines/helpLines';

const DEVICE_REGION_OPTION = { code: null, name: 'Same as this phone' };

export function RegionSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet
      isFullHeight
      title='Region for help lines'
      footer={<Button label='Cancel' variant='neutral' onPress={onClose} />}
      onClose={onClose}>
      <RegionList onSelected={onClose} />
    </Sheet>
  );
}

function RegionList({ onSelected }: { onSelected: () => void }) {
  const [regionOverride, setRegionOverride] = usePreference('regionOverride');
  const [query, setQuery] = useState('');
  const options = [...(query === '' ? [DEVICE_REGION_OPTION] : []), ...searchRegions(query)];

  return (
    <>
      <SearchField label='Search regions' value={query} onChangeText={setQuery} />
      <FlatList
        data={options}
        keyExtractor={({ name }) => name}
        initialNumToRender={20}
        keyboardShouldPersistTaps='handled'
        ListEmptyComponent={<Text color='secondary'>No region has that name.</Text>}
        renderItem={({ item }) => (
          <ChoiceRow
            role='radio'
            label={item.name}
            isChecked={item.code === regionOverride}
            onPress={() => {
              setRegionOverride(item.code);
              onSelected();
            }}
          />
        )}
      />
    </>
  );
}
