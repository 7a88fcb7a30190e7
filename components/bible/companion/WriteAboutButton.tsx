import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/_common/Button';
import { queryKeys } from '@/hooks/queryKeys';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { appendToNewDraft } from '@/services/journal/draftStore';

type WriteAboutButtonProps = {
  reference: string;
  prompt: string;
  variant?: 'primary' | 'tinted';
  onOpenEditor?: () => void;
};

/** Opens the Editor with `prompt` after any text that the new entry's draft already has. */
export function WriteAboutButton({
  reference,
  prompt,
  variant,
  onOpenEditor,
}: WriteAboutButtonProps) {
  const navigation = useNavigation();
  const appendToDraft = useDatabaseMutation(
    (database, text: string) => database.write((orm) => appendToNewDraft(orm, text)),
    [queryKeys.journal]
  );

  async function openEditor() {
    await appendToDraft.mutateAsync(`${reference}\n${prompt}\n\n`);
    onOpenEditor?.();
    navigation.navigate('Editor');
  }

  return (
    <Button label='Write about this' icon='create-outline' variant={variant} onPress={openEditor} />
  );
}
