import { useState } from 'react';
import styled from 'styled-components/native';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { IconButton } from '@/components/_common/IconButton';
import { Fill, Row } from '@/components/_common/layout';
import { ProgressBar } from '@/components/_common/ProgressBar';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import type { Examination } from '@/core/examination/examination';

type ExaminationHeaderProps = {
  examination: Examination;
  pageIndex: number;
  canRestart: boolean;
  onRestart: () => Promise<void>;
};

export function ExaminationHeader(props: ExaminationHeaderProps) {
  const { examination, pageIndex, canRestart, onRestart } = props;
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const pageNumber = pageIndex + 1;
  const pageCount = examination.pages.length;

  return (
    <>
      <ScreenHeader title={examination.title} leading='close'>
        {canRestart && (
          <IconButton
            label='Start again'
            icon='refresh-outline'
            color='secondary'
            onPress={() => setIsConfirmingRestart(true)}
          />
        )}
      </ScreenHeader>
      <Progress $gap='list'>
        <Fill>
          <ProgressBar label='Progress' fraction={pageNumber / pageCount} />
        </Fill>
        <Text variant='footnoteStrong' color='secondary'>{`${pageNumber} of ${pageCount}`}</Text>
      </Progress>
      {isConfirmingRestart && (
        <ConfirmSheet
          isDestructive
          title='Start again?'
          message='What you have ticked and written in this examination will be erased.'
          confirmLabel='Erase and start again'
          onConfirm={onRestart}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </>
  );
}

const Progress = styled(Row)`
  padding: 0 ${({ theme }) => theme.spacing.screen}px ${({ theme }) => theme.spacing.list}px;
`;
