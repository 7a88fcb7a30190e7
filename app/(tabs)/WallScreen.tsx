import { Screen } from '@/components/_common/Screen';
import { TabHeader } from '@/components/_common/ScreenHeader';

export function WallScreen() {
  return <Screen hasTabBar header={<TabHeader title='Wall' />} />;
}
