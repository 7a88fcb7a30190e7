import { IconButton } from '@/components/_common/IconButton';
import { Card, Column, Row } from '@/components/_common/layout';
import { SegmentedControl } from '@/components/_common/SegmentedControl';
import { Text } from '@/components/_common/Text';
import { addMinutes, toTwelveHourParts } from '@/core/time/timeOfDay';

const MINUTE_STEP = 5;
const HALF_DAY_MINUTES = 12 * 60;
const PERIOD_OPTIONS = ['am', 'pm'].map((period) => ({ value: period, label: period }));

type TimePickerProps = { time: string; onChange: (time: string) => void };

export function TimePicker({ time, onChange }: TimePickerProps) {
  const { hour, minute, period } = toTwelveHourParts(time);
  const shiftTime = (minutes: number) => onChange(addMinutes(time, minutes));

  return (
    <Card $background='background' $gap='md'>
      <Row $gap='md' $justify='center'>
        <Stepper unit='One hour' value={hour} onStep={(direction) => shiftTime(direction * 60)} />
        <Text aria-hidden variant='title'>
          :
        </Text>
        <Stepper
          unit={`${MINUTE_STEP} minutes`}
          value={minute}
          onStep={(direction) => shiftTime(direction * MINUTE_STEP)}
        />
      </Row>
      <SegmentedControl
        label='Morning or evening'
        options={PERIOD_OPTIONS}
        value={period}
        onChange={(nextPeriod) => shiftTime(nextPeriod === period ? 0 : HALF_DAY_MINUTES)}
      />
    </Card>
  );
}

type StepperProps = { unit: string; value: string; onStep: (direction: 1 | -1) => void };

function Stepper({ unit, value, onStep }: StepperProps) {
  return (
    <Column $gap='xs' $align='center'>
      <IconButton
        label={`${unit} later`}
        icon='chevron-up'
        tone='primary'
        isRepeatable
        onPress={() => onStep(1)}
      />
      <Text aria-live='polite' variant='title'>
        {value}
      </Text>
      <IconButton
        label={`${unit} earlier`}
        icon='chevron-down'
        tone='primary'
        isRepeatable
        onPress={() => onStep(-1)}
      />
    </Column>
  );
}
