import { useIsKeyboardVisible } from '@/components/_common/_hooks/useIsKeyboardVisible';
import { useIsLargeText } from '@/components/_common/_hooks/useIsLargeText';
import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Fill, Row } from '@/components/_common/layout';
import { MAX_BAR_FONT_SCALE } from '@/components/_common/Text';
import { SendNotice } from '../reflection/SendNotice';

const ASK_LABEL = 'Save & ask for guidance';

// With an open keyboard or large text, the buttons share one row to leave room for the entry.
const COMPACT_BUTTON_PROPS = { shape: 'pill', maxFontSizeMultiplier: 1.2 } as const;

type EditorActionsProps = {
  errorMessage: string | null;
  onSave: () => Promise<void>;
  onSaveAndAsk: () => Promise<void>;
};

export function EditorActions({ errorMessage, onSave, onSaveAndAsk }: EditorActionsProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  return (
    <>
      <ErrorMessage message={errorMessage} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
      {isKeyboardVisible || isLargeText ? (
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
        </>
      )}
      {!isKeyboardVisible && <SendNotice />}
    </>
  );
}
