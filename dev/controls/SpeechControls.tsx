import { Column } from '@/components/_common/layout';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { SwitchRow } from '@/components/_common/SwitchRow';
import { TextField } from '@/components/_common/TextField';
import { speechState } from '../standIns/speechState';
import { useStandInState } from '../standIns/standInState';

export function SpeechControls() {
  const state = useStandInState(speechState);
  return (
    <Column>
      <SectionHeading title='Dictation' />
      <SwitchRow
        title='Recognises on the device'
        isOn={state.recognizesOnDevice}
        onChange={(recognizesOnDevice) => speechState.update({ recognizesOnDevice })}
      />
      <SwitchRow
        title='Allows the microphone'
        isOn={state.allowsMicrophone}
        onChange={(allowsMicrophone) => speechState.update({ allowsMicrophone })}
      />
      <SwitchRow
        title='Ends by itself'
        isOn={state.endsEarly}
        onChange={(endsEarly) => speechState.update({ endsEarly })}
      />
      <TextField
        label='What the microphone hears'
        value={state.heardText}
        onChangeText={(heardText) => speechState.update({ heardText })}
      />
    </Column>
  );
}
