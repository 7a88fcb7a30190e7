import { countCharacters, formatCount } from '@/core/text/count';
import { Text } from './Text';

export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const characterCount = countCharacters(text);
  const isOverLimit = characterCount > limit;
  return (
    <Text
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? 'danger' : 'secondary'}
      align='right'>
      {`${formatCount(characterCount)} / ${formatCount(limit)}`}
    </Text>
  );
}
