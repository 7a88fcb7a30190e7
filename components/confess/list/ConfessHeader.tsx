import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/_common/Button';
import { Row } from '@/components/_common/layout';
import { TabHeader } from '@/components/_common/ScreenHeader';
import { MAX_BAR_FONT_SCALE } from '@/components/_common/Text';
import { JournalMenu } from '@/components/followThrough/JournalMenu';
import { useHasOpenEntries } from '@/hooks/useEntries';

export function ConfessHeader() {
  const navigation = useNavigation();
  // The empty state has its own New button.
  const hasOpenEntries = useHasOpenEntries();
  return (
    <TabHeader title='Confess'>
      <Row $gap='xs'>
        <JournalMenu />
        {hasOpenEntries && (
          <Button
            label='New'
            shape='pill'
            icon='add'
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onPress={() => navigation.navigate('Editor')}
          />
        )}
      </Row>
    </TabHeader>
  );
}
