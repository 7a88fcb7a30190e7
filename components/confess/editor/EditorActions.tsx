import { useIsKeyboardVisible } from '@/components/_common/_hooks/useIsKeyboardVisible';
import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Fill, Row } from '@/components/_common/layout';
import { SendNotice } from '../reflection/SendNotice';

const ASK_LABEL = 'Save & ask for guidance';

// Above an open keyboard the buttons share one short row, to leave room for the text.
const COMPACT_BUTTON_PROPS = { shape: 'pill', maxFontSizeMultiplier: 1.2 } as const;

type EditorActionsProps = {
  errorMessage: string | null;
  onSave: () => Promise<void>;
  onSaveAndAsk: () => Promise<void>;
};

export function EditorActions({ errorMessage, onSave, onSaveAndAsk }: EditorActionsProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      <ErrorMessage message={errorMessage} />
      {isKeyboardVisible ? (
        <Row $gap='sm'>
          <Button label='Save' variant='tinted' onPress={onSave} {...COMPACT_BUTTON_PROPS} />
          <Fill>
            <Button label={ASK_LABEL} onPress={onSaveAndAsk} {...COMPACT_BUTTON_PROPS} />
          </Fill>
        </Row>
      ) : (
        <>
          <Button label={ASK_LABEL} icon='sparkles-outline' onPress={onSaveAndAsk} />
          <Button label='Save' variant='tinted' onPress={onSave} />
          <SendNotice />
        </>
      )}
    </>
  );
}
