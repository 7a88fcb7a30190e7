import { z } from 'zod/v3';
import { countCharacters, formatCount } from './count';

/** A string of at most `maxLength` code points. `subject` starts the message: "An entry". */
export function createTextSchema(subject: string, maxLength: number) {
  return z.string().superRefine((text, context) => {
    const excess = countCharacters(text) - maxLength;
    if (excess <= 0) return;
    context.addIssue({
      code: 'custom',
      message: `${subject} can hold ${formatCount(maxLength)} characters, and this is ${formatCount(excess)} over. Nothing has been cut.`,
    });
  });
}

export function isNotBlank(text: string): boolean {
  return /\S/.test(text);
}
