import { Button } from '@/components/_common/Button';
import { IconBadge } from '@/components/_common/IconBadge';
import { Card } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

export function CrisisSupportCard({ text }: { text: string }) {
  const openSupportSheet = useOpenSupportSheet();
  return (
    <Card $gap='list'>
      <IconBadge icon='heart-outline' tone='danger' />
      <Text>{text}</Text>
      <Button
        label='Get help now'
        icon='call-outline'
        onPress={() => openSupportSheet('detected')}
      />
    </Card>
  );
}
