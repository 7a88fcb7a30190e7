import { Screen } from '@/components/_common/Screen';
import { TabHeader } from '@/components/_common/ScreenHeader';
import { BibleHome } from '@/components/bible/home/BibleHome';
import { BibleSearch } from '@/components/bible/search/BibleSearch';

export function BibleScreen() {
  return (
    <Screen hasTabBar layout='fixed' header={<TabHeader title='Bible' />}>
      <BibleSearch>
        <BibleHome />
      </BibleSearch>
    </Screen>
  );
}
