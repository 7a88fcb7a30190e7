import { createStandInState } from './standInState';

export const speechState = createStandInState(
  {
    recognizesOnDevice: true,
    allowsMicrophone: true,
    /** Ends the session after the last word with no final result, as a phone does after silence. */
    endsEarly: false,
    heardText: 'I was impatient with my mother today.',
    /** The text being read aloud, or an empty string. */
    spokenText: '',
  },
  'dev.speech'
);
