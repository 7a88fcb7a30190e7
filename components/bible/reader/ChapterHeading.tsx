import styled from 'styled-components/native';
import { Text } from '@/components/_common/Text';
import type { HeadingBlock } from '@/core/bible/chapterLayout';

export function ChapterHeading({ row, fontSize }: { row: HeadingBlock; fontSize: number }) {
  if (row.kind === 'psalmTitle') {
    return (
      <PsalmTitle
        variant='serifItalic'
        color='secondary'
        style={{ fontSize: fontSize * 0.9, lineHeight: fontSize * 1.4 }}>
        {row.text}
      </PsalmTitle>
    );
  }
  return (
    <SectionTitle
      role='heading'
      variant='captionStrong'
      color='secondary'
      style={{ fontSize: fontSize * 0.75, lineHeight: fontSize * 1.1 }}>
      {row.text}
    </SectionTitle>
  );
}

const PsalmTitle = styled(Text)`
  padding: 4px 8px 12px;
`;

const SectionTitle = styled(Text)`
  padding: 18px 8px 8px;
  letter-spacing: 1px;
  text-transform: uppercase;
`;
