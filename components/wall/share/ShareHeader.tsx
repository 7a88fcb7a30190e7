import { ScreenHeader } from '@/components/_common/ScreenHeader';

export function ShareHeader() {
  return <ScreenHeader title='Share prayer' leading='close' />;
}
