import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/_common/Banner';
import { useDraft } from '@/hooks/useDrafts';

export function UnsavedEditNotice({ entryId }: { entryId: string }) {
  const navigation = useNavigation();
  const { data: draft } = useDraft(entryId);
  if (!draft) return null;
  return (
    <Banner
      icon='pencil-outline'
      message='You have changes to this entry that are not saved yet.'
      actions={[
        { label: 'Continue editing', onPress: () => navigation.navigate('Editor', { entryId }) },
      ]}
    />
  );
}
