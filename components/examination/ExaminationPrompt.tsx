import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { RepeatNotice } from '@/components/followThrough/RepeatNotice';
import { useEntryList } from '@/hooks/useEntries';
import { useExaminationProgress } from '@/hooks/useExaminations';
import { usePreference } from '@/hooks/usePreference';

/**
 * Invites the user to an examination. Someone who has just saved the same confession repeatedly
 * gets the repeat notice instead, unless previews are hidden: it then waits on the entry's screen.
 */
export function ExaminationPrompt() {
  const latestEntry = useEntryList('open').data?.pages[0]?.entries[0];
  const [hidePreviews] = usePreference('hidePreviews');
  if (!latestEntry || hidePreviews) return <Invitation />;
  return <RepeatNotice entry={latestEntry} fallback={<Invitation />} />;
}

function Invitation() {
  const navigation = useNavigation();
  const { data: progress = {} } = useExaminationProgress();
  const hasProgress = Object.keys(progress).length > 0;
  return (
    <Container>
      <SettingRow
        icon='compass-outline'
        title='Not sure where to begin?'
        subtitle={hasProgress ? 'Continue your examination' : 'A gentle examination of conscience'}
        onPress={() => navigation.navigate('ExaminationList')}
      />
    </Container>
  );
}

const Container = styled(RowGroup)`
  border-radius: ${({ theme }) => theme.radius.card}px;
`;
