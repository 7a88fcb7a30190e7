import { useState } from 'react';
import styled from 'styled-components/native';
import { Card } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';

const COLLAPSED_LINE_COUNT = 4;

// Above these sizes the text certainly overflows COLLAPSED_LINE_COUNT on a phone.
const LONG_TEXT_LENGTH = 280;
const LONG_TEXT_LINE_COUNT = 6;

/** A long entry starts collapsed when something below it should be in view. */
export function EntryText({ text, isCollapsible }: { text: string; isCollapsible: boolean }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > LONG_TEXT_LENGTH || text.split('\n').length > LONG_TEXT_LINE_COUNT;
  const hasToggle = isCollapsible && isLong;
  const isCollapsed = hasToggle && !isExpanded;

  return (
    <Card>
      <Text
        variant='serifSmall'
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text.trim()}
      </Text>
      {hasToggle && (
        <Toggle
          label={isExpanded ? 'Less' : 'More'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const Toggle = styled(TextButton)`
  margin: -4px 0 -12px;
`;
