import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/_common/Button';
import { RowGroup } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { TabHeader } from '@/components/_common/ScreenHeader';
import { SettingRow } from '@/components/_common/SettingRow';
import { MAX_BAR_FONT_SCALE } from '@/components/_common/Text';
import { useToday } from '@/components/peace/_hooks/useToday';
import { MoodChartCard } from '@/components/peace/chart/MoodChartCard';
import { TodayCheckInCard } from '@/components/peace/form/TodayCheckInCard';
import { LowMoodOffer } from '@/components/peace/LowMoodOffer';
import { useIsPremium } from '@/hooks/useEntitlement';

export function PeaceScreen() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const header = (
    <TabHeader title='Peace'>
      <Button
        label='Insights'
        variant='tinted'
        shape='pill'
        icon='stats-chart-outline'
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => navigation.navigate(isPremium ? 'Insights' : 'Paywall')}
      />
    </TabHeader>
  );

  return (
    <Screen hasTabBar scrollRef={scrollRef} header={header}>
      <LowMoodOffer today={today} />
      <TodayCheckInCard onSaved={() => scrollRef.current?.scrollTo({ y: 0 })} />
      <MoodChartCard today={today} />
      <RowGroup>
        <SettingRow
          icon='calendar-outline'
          tone='success'
          title='Calendar and history'
          onPress={() => navigation.navigate('CheckInHistory')}
        />
      </RowGroup>
    </Screen>
  );
}
