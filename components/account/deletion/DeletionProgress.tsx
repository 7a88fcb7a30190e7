import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { NoticeScreen } from '@/components/startup/NoticeScreen';

export function DeletionProgress() {
  const { colors } = useTheme();
  return (
    <NoticeScreen
      icon='trash-outline'
      tone='neutral'
      title='Deleting your account'
      message='This takes a moment. Keep Hyssop open until it is done.'>
      <ActivityIndicator aria-label='Deleting' color={colors.primary} />
    </NoticeScreen>
  );
}
