import { Button } from '@/components/_common/Button';

export function WithdrawButton(props: { disabled?: boolean; onPress: () => void }) {
  return <Button label='Withdraw' variant='neutral' shape='pill' {...props} />;
}
