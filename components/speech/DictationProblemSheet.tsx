import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { useServices } from '@/context/services';
import type { DictationProblem } from './_hooks/useDictation';

const EXPLANATIONS: Record<DictationProblem, { title: string; message: string }> = {
  not_on_device: {
    title: 'Dictation is not available here',
    message:
      'Hyssop listens only when speech is recognised on the phone itself, so that your words never go to Apple or Google. This phone cannot confirm that for your language, and nothing was recorded. Adding the language for offline speech in the phone’s settings may help.',
  },
  permission_denied: {
    title: 'Hyssop cannot use the microphone',
    message:
      'Dictation needs the microphone to turn your voice into text on this phone. You can allow it in the phone’s settings. Typing still works.',
  },
  failed: {
    title: 'Dictation stopped',
    message:
      'The words heard so far are kept. If it happens again, check that dictation is turned on in the phone’s settings.',
  },
};

type DictationProblemSheetProps = { problem: DictationProblem; onClose: () => void };

export function DictationProblemSheet({ problem, onClose }: DictationProblemSheetProps) {
  const { system } = useServices();
  return (
    <ConfirmSheet
      {...EXPLANATIONS[problem]}
      confirmLabel='Open settings'
      cancelLabel='Keep typing'
      onConfirm={system.openAppSettings}
      onClose={onClose}
    />
  );
}
