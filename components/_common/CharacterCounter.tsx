import { countCharacters, formatCount } from '@/core/text/count';
import { MAX_BAR_FONT_SCALE, Text } from './Text';

export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const characterCount = countCharacters(text);
  const isOverLimit = characterCount > limit;
  return (
    <Text
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? 'danger' : 'secondary'}
      align='right'
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {`${formatCount(characterCount)} / ${formatCount(limit)}`}
    </Text>
  );
}
