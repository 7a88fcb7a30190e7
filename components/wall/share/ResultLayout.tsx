import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled from 'styled-components/native';
import { EmptyState } from '@/components/_common/EmptyState';
import type { IconName } from '@/components/_common/Icon';
import { Card, Column } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { Text } from '@/components/_common/Text';
import { SupportBanner } from '@/components/confess/reflection/SupportBanner';
import type { Tone } from '@/context/theme/tokens';
import { ShareHeader } from './ShareHeader';

type ResultLayoutProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  summary?: string;
  offersSupport: boolean;
  /** The footer's buttons. */
  children: ReactNode;
};

export function ResultLayout(props: ResultLayoutProps) {
  const { icon, tone, title, message, summary, offersSupport, children } = props;
  const announcement = `${title}. ${message}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Screen header={<ShareHeader />} footer={children}>
      <EmptyState icon={icon} tone={tone} title={title} message={message}>
        <Details $gap='md'>
          {summary ? (
            <Card testID='result-summary'>
              <Text variant='serif'>{summary}</Text>
            </Card>
          ) : null}
          {offersSupport && <SupportBanner kind='crisis' />}
        </Details>
      </EmptyState>
    </Screen>
  );
}

const Details = styled(Column)`
  align-self: stretch;
`;
