import styled from 'styled-components/native';
import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { IconButton } from '@/components/_common/IconButton';
import { Row } from '@/components/_common/layout';
import { describeError } from '@/services/describeError';

// The controls share one row, which must leave room for the page above an open keyboard.
const MAX_LABEL_SCALE = 1.2;

type ExaminationFooterProps = {
  isFirstPage: boolean;
  isLastPage: boolean;
  isPageAnswered: boolean;
  hasAnswers: boolean;
  saveError: Error | null;
  onPrevious: () => void;
  onNext: () => void;
  onFinish: () => Promise<void>;
};

export function ExaminationFooter(props: ExaminationFooterProps) {
  const { isFirstPage, isLastPage, isPageAnswered, hasAnswers, saveError } = props;
  const errorMessage =
    saveError && `Not saved, but your answers are still here. ${describeError(saveError)}`;

  return (
    <>
      <ErrorMessage message={errorMessage} />
      <Row $gap='sm'>
        {!isFirstPage && (
          <IconButton
            label='Previous page'
            icon='chevron-back'
            tone='neutral'
            onPress={props.onPrevious}
          />
        )}
        {(hasAnswers || isLastPage) && (
          <RowButton
            label='Finish'
            accessibilityHint='Opens your answers as a draft'
            variant={isLastPage ? 'primary' : 'neutral'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            onPress={props.onFinish}
          />
        )}
        {!isLastPage && (
          <RowButton
            label={isPageAnswered ? 'Next' : 'Skip'}
            variant={isPageAnswered ? 'primary' : 'tinted'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            onPress={props.onNext}
          />
        )}
      </Row>
    </>
  );
}

const RowButton = styled(Button)`
  flex: 1;
`;
