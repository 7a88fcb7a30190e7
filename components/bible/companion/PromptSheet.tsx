import { Button } from '@/components/_common/Button';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { formatReference, type VerseReference } from '@/core/bible/reference';
import { usePassagePrompt } from '@/hooks/useBible';
import { PromptHelpLink } from './PromptHelpLink';
import { WriteAboutButton } from './WriteAboutButton';

export function PromptSheet({ verse, onClose }: { verse: VerseReference; onClose: () => void }) {
  const prompt = usePassagePrompt(verse);
  const reference = formatReference(verse);
  const footer = (
    <>
      {prompt.data ? (
        <WriteAboutButton reference={reference} prompt={prompt.data} onOpenEditor={onClose} />
      ) : null}
      <Button label='Close' variant='neutral' onPress={onClose} />
    </>
  );

  return (
    <Sheet title='Reflection prompt for this passage' footer={footer} onClose={onClose}>
      <Text variant='captionStrong' color='secondary'>
        {reference}
      </Text>
      {prompt.data ? (
        <>
          <Text testID='prompt' variant='serif'>
            {prompt.data}
          </Text>
          <PromptHelpLink prompt={prompt.data} />
        </>
      ) : (
        <QueryFallback query={prompt} errorTitle='The prompt could not open' cardCount={1} />
      )}
    </Sheet>
  );
}
