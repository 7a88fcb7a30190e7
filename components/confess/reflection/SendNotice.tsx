import { Text } from '@/components/_common/Text';

export function SendNotice() {
  return (
    <Text variant='footnote' color='secondary' align='center'>
      Asking sends this entry once. The server does not keep it.
    </Text>
  );
}
