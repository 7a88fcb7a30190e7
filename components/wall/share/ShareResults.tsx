import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/_common/Button';
import { REJECT_REASONS, type SubmitPostResponse } from '@/core/wall/contract';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import { describePostStatus, describeRejection } from '../postLabels';
import { ResultLayout } from './ResultLayout';

type ResultProps = { response: SubmitPostResponse };

/** For a post that was stored as submitted: approved or held, or since changed by a moderator. */
export function AcceptedResult({ response }: ResultProps) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { label, icon, tone, explanation = '' } = describePostStatus(response, response.createdAt);
  const isApproved = response.status === 'approved';

  return (
    <ResultLayout
      icon={isApproved ? 'checkmark' : icon}
      tone={tone}
      title={isApproved ? 'Your prayer is on the wall' : label}
      message={
        isApproved
          ? 'It was approved, and appears with no name. Your entry will show how many have prayed.'
          : `${explanation} You can follow it, or withdraw it, under Mine on the wall.`
      }
      summary={response.summary}
      offersSupport={response.hasConcern}>
      <Button label='Done' onPress={goBack} />
      <Button
        label='See the wall'
        variant='tinted'
        onPress={() => navigation.navigate('Tabs', { screen: 'Wall' }, { pop: true })}
      />
    </ResultLayout>
  );
}

type RejectedResultProps = ResultProps & { onUseCleaned: () => void; onEdit: () => void };

export function RejectedResult({ response, onUseCleaned, onEdit }: RejectedResultProps) {
  const isIdentifying = response.rejectReason === REJECT_REASONS.identifying;
  const advice = isIdentifying
    ? 'Here it is without them, for you to approve.'
    : 'It can be mistaken. You can put it another way and try again.';

  return (
    <ResultLayout
      icon='shield-outline'
      tone='warning'
      title='Rejected by screening'
      message={`${describeRejection(response.rejectReason)} ${advice}`}
      summary={response.summary}
      offersSupport={response.hasConcern}>
      {isIdentifying && <Button label='Use these words' onPress={onUseCleaned} />}
      <Button
        label='Edit my words'
        variant={isIdentifying ? 'neutral' : 'primary'}
        onPress={onEdit}
      />
    </ResultLayout>
  );
}

export function CrisisResult({ onEdit }: { onEdit: () => void }) {
  const openSupportSheet = useOpenSupportSheet();
  return (
    <ResultLayout
      icon='heart-outline'
      title='This deserves an answer'
      message='Your words were not put on the wall, because no one there can reply. A crisis line can, and someone is ready to listen.'
      offersSupport={false}>
      <Button label='See crisis lines' onPress={() => openSupportSheet('detected')} />
      <Button label='Edit my words' variant='neutral' onPress={onEdit} />
    </ResultLayout>
  );
}
