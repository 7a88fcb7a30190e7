import { Banner } from '@/components/_common/Banner';
import { ChoiceRow } from '@/components/_common/ChoiceRow';
import { RowGroup } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { NoteField } from '@/components/followThrough/NoteField';
import { NoteSupportBanner } from '@/components/followThrough/NoteSupportBanner';
import { Verse } from '@/components/followThrough/Verse';
import {
  EMPTY_ANSWER,
  type AnswersByPageId,
  type ExaminationPage,
  type PageAnswer,
} from '@/core/examination/examination';
import { toggleId } from '@/core/followThrough/toggleId';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';

type ExaminationPageViewProps = {
  page: ExaminationPage;
  answers: AnswersByPageId;
  overflowMessage: string | null;
  onChange: (answer: PageAnswer) => void;
};

export function ExaminationPageView(props: ExaminationPageViewProps) {
  const { page, answers, overflowMessage, onChange } = props;
  const openSupportSheet = useOpenSupportSheet();
  const answer = answers[page.id] ?? EMPTY_ANSWER;
  const otherPagesNotes = Object.entries(answers)
    .filter(([pageId]) => pageId !== page.id)
    .map(([, { note }]) => note)
    .join('\n');
  const abuseHelpAction = {
    label: 'See abuse helplines',
    onPress: () => openSupportSheet('abuse'),
  };

  return (
    <>
      {/* The keyboard may have hidden the offer on the page where the note was typed. */}
      <NoteSupportBanner note={otherPagesNotes} />
      <Text role='heading' variant='title'>
        {page.title}
      </Text>
      <Verse reference={page.ref} />
      <Text>{page.introduction}</Text>
      {page.reassurance && (
        <Banner
          tone='neutral'
          icon='heart-outline'
          message={page.reassurance.text}
          actions={page.reassurance.offersAbuseHelp ? [abuseHelpAction] : undefined}
        />
      )}
      <RowGroup>
        {page.questions.map(({ id, text }) => (
          <ChoiceRow
            key={id}
            role='checkbox'
            label={text}
            isChecked={answer.questionIds.includes(id)}
            onPress={() => onChange({ ...answer, questionIds: toggleId(answer.questionIds, id) })}
          />
        ))}
      </RowGroup>
      <NoteField
        label='In your own words (optional)'
        placeholder={page.notePrompt}
        value={answer.note}
        errorMessage={overflowMessage ?? undefined}
        onChangeText={(note) => onChange({ ...answer, note })}
      />
    </>
  );
}
