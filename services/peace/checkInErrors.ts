import { describeError } from '../describeError';

export class FutureDateError extends Error {
  constructor() {
    super('localDate is later than the current local date');
    this.name = 'FutureDateError';
  }
}

export function describeSaveError(error: unknown): string {
  return error instanceof FutureDateError
    ? 'That day has not come yet. Choose today or an earlier day.'
    : `Not saved, but your check-in is still here. ${describeError(error)}`;
}
