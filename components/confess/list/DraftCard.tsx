import { useNavigation } from '@react-navigation/native';
import { getFirstLine } from '@/core/journal/firstLine';
import { useDraft } from '@/hooks/useDrafts';
import { NEW_DRAFT_ID } from '@/services/journal/draftStore';
import { PreviewCard } from './PreviewCard';

export function DraftCard() {
  const navigation = useNavigation();
  const { data: draft } = useDraft(NEW_DRAFT_ID);
  if (!draft) return null;
  return (
    <PreviewCard
      caption='Continue writing'
      firstLine={getFirstLine(draft.text)}
      chips={[{ label: 'Draft', icon: 'pencil', tone: 'warning' }]}
      onPress={() => navigation.navigate('Editor')}
    />
  );
}
