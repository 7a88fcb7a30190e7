import { Button } from '@/components/_common/Button';
import { IconBadge } from '@/components/_common/IconBadge';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { promptState } from '../standIns/authenticator';
import { useStandInState } from '../standIns/standInState';

export function AuthenticationPrompt() {
  const { prompt } = useStandInState(promptState);
  if (!prompt) return null;
  return (
    <Sheet
      title={prompt.message}
      badge={<IconBadge icon='finger-print' />}
      onClose={() => prompt.respond(false)}>
      <Text color='secondary'>This stands in for the phone’s own prompt.</Text>
      <Button label='Accept fingerprint' onPress={() => prompt.respond(true)} />
      <Button label='Refuse fingerprint' variant='neutral' onPress={() => prompt.respond(false)} />
    </Sheet>
  );
}
