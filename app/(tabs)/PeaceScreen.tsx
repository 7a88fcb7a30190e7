import { Screen } from '@/components/_common/Screen';
import { TabHeader } from '@/components/_common/ScreenHeader';

export function PeaceScreen() {
  return <Screen hasTabBar header={<TabHeader title='Peace' />} />;
}
