import { Screen, ScreenPadding } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { BibleSearch } from '@/components/bible/search/BibleSearch';

export function SearchScreen() {
  return (
    <Screen layout='fixed' header={<ScreenHeader title='Search the Bible' />}>
      <BibleSearch autoFocus>
        <ScreenPadding>
          <Text variant='caption' color='secondary'>
            Type a reference, such as John 3:16, or words you remember, such as “clean heart”.
          </Text>
        </ScreenPadding>
      </BibleSearch>
    </Screen>
  );
}
