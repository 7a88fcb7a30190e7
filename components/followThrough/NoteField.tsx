import type { ComponentProps } from 'react';
import { TextField } from '@/components/_common/TextField';
import { NoteSupportBanner } from './NoteSupportBanner';

const INPUT_STYLE = { minHeight: 80 };

type NoteFieldProps = ComponentProps<typeof TextField> & { value: string };

/** A short multiline field for the user's own words, with the crisis and abuse check. */
export function NoteField(props: NoteFieldProps) {
  return (
    <>
      <TextField multiline variant='serifSmall' style={INPUT_STYLE} {...props} />
      <NoteSupportBanner note={props.value} />
    </>
  );
}
