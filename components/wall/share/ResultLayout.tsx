import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled from 'styled-components/native';
import { EmptyState } from '@/components/_common/EmptyState';
import { Card, Column } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { Text } from '@/components/_common/Text';
import { SupportBanner } from '@/components/confess/reflection/SupportBanner';
import { ShareHeader } from './ShareHeader';

type ResultLayoutProps = Omit<ComponentProps<typeof EmptyState>, 'children'> & {
  summary?: string;
  offersSupport: boolean;
  /** The footer's buttons. */
  children: ReactNode;
};

export function ResultLayout({ summary, offersSupport, children, ...heading }: ResultLayoutProps) {
  const announcement = `${heading.title}. ${heading.message}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Screen header={<ShareHeader />} footer={children}>
      <Content $gap='list' $justify='center'>
        <Column>
          <EmptyState {...heading} />
        </Column>
        {summary ? (
          <Card testID='result-summary'>
            <Text variant='serif'>{summary}</Text>
          </Card>
        ) : null}
        {offersSupport && <SupportBanner kind='crisis' />}
      </Content>
    </Screen>
  );
}

const Content = styled(Column)`
  flex-grow: 1;
`;
