import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, type ScrollView } from 'react-native';
import { useAndroidBack } from '@/components/_common/_hooks/useAndroidBack';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { LeaveGuard } from '@/components/_common/LeaveGuard';
import { OpenSheetsContext } from '@/components/_common/OverlayHost';
import { Screen } from '@/components/_common/Screen';
import { showToast } from '@/components/_common/toast';
import {
  getPage,
  isAnswered,
  type Examination,
  type ExaminationProgress,
} from '@/core/examination/examination';
import { useExaminationForm } from './_hooks/useExaminationForm';
import { ExaminationFooter } from './ExaminationFooter';
import { ExaminationHeader } from './ExaminationHeader';
import { ExaminationPageView } from './ExaminationPageView';

type ExaminationFormProps = {
  examination: Examination;
  savedProgress: ExaminationProgress | undefined;
};

export function ExaminationForm({ examination, savedProgress }: ExaminationFormProps) {
  const navigation = useNavigation();
  const form = useExaminationForm(examination, savedProgress);
  const [overflowToConfirm, setOverflowToConfirm] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { page, pageIndex } = form;

  function showPage(nextPageIndex: number) {
    Keyboard.dismiss();
    form.goToPage(nextPageIndex);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(getPage(examination, nextPageIndex).title);
  }

  async function openEditor() {
    await form.moveAnswersToDraft();
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Editor');
    if (!form.hasAnswers) showToast('Nothing ticked, and that is fine.');
  }

  async function handleFinish() {
    if (form.overflowMessage) setOverflowToConfirm(form.overflowMessage);
    else await openEditor();
  }

  const isFirstPage = pageIndex === 0;
  const showPreviousPage = () => showPage(pageIndex - 1);
  const isFocused = useIsFocused();
  const hasOpenSheet = useContext(OpenSheetsContext).length > 0;
  useAndroidBack(isFocused && !hasOpenSheet && !isFirstPage ? showPreviousPage : undefined);

  const header = (
    <ExaminationHeader
      examination={examination}
      pageIndex={pageIndex}
      canRestart={form.hasAnswers || savedProgress !== undefined}
      onRestart={form.discardAnswers}
    />
  );
  const footer = (
    <ExaminationFooter
      isFirstPage={isFirstPage}
      isLastPage={pageIndex === examination.pages.length - 1}
      isPageAnswered={isAnswered(form.answers[page.id])}
      hasAnswers={form.hasAnswers}
      saveError={form.saveError}
      onPrevious={showPreviousPage}
      onNext={() => showPage(pageIndex + 1)}
      onFinish={handleFinish}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <ExaminationPageView
        key={page.id}
        page={page}
        answers={form.answers}
        overflowMessage={form.overflowMessage}
        onChange={form.changeAnswer}
      />
      <LeaveGuard hasUnsavedText={form.isAtRisk} />
      {overflowToConfirm !== null && (
        <ConfirmSheet
          title='Too long for one entry'
          message={overflowToConfirm}
          confirmLabel='Shorten it in the editor'
          cancelLabel='Stay here'
          onConfirm={openEditor}
          onClose={() => setOverflowToConfirm(null)}
        />
      )}
    </Screen>
  );
}
