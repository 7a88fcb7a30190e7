import { Fragment } from 'react';
import styled from 'styled-components/native';
import { Text, type TextProps } from './Text';

type HighlightedTextProps = Omit<TextProps, 'children'> & {
  text: string;
  /** UTF-16 offsets into `text`, sorted and not overlapping. `end` is exclusive. */
  ranges: readonly { start: number; end: number }[];
};

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps) {
  return (
    <Text {...props}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Highlight testID='highlight'>{text.slice(start, end)}</Highlight>
        </Fragment>
      ))}
      {text.slice(ranges[ranges.length - 1]?.end ?? 0)}
    </Text>
  );
}

const Highlight = styled.Text`
  color: ${({ theme }) => theme.colors.primary};
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
