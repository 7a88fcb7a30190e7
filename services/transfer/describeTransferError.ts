import { TransferError, type TransferErrorCode } from '@/core/transfer/TransferError';
import { describeError } from '../describeError';
import { MAX_RESTORE_MEGABYTES } from './fileExchange';

const MESSAGES: Record<TransferErrorCode, string> = {
  too_large: `This file is over ${MAX_RESTORE_MEGABYTES} MB, the most that Hyssop can restore. Check that it is the right one.`,
  empty: 'This file is empty. If it is stored online, let it download and choose it again.',
  foreign: 'This is not a Hyssop export or a whole backup. Choose the file just as Hyssop made it.',
  truncated: 'This file has been cut short. Copy or download it again from where you saved it.',
  damaged: 'This file is damaged or incomplete. Try another copy of it.',
  not_json: 'This export has been altered and is no longer valid JSON. Try another copy of it.',
  not_utf8: 'This file is not saved as UTF-8 text. Choose the export just as Hyssop made it.',
  newer_format: 'A newer version of Hyssop made this file. Update the app, then try again.',
  wrong_passphrase:
    'That passphrase does not open this file. Check its capitals and spaces, and that the file is a Hyssop backup.',
  unreadable:
    'Hyssop could not read this file. Check that it has downloaded and that the phone has free space.',
  unwritable: 'Hyssop could not write the file. Free some space on this phone, then try again.',
  share_failed: 'The share sheet did not open. Try again.',
};

export function describeTransferError(error: unknown): string {
  if (!(error instanceof TransferError)) return describeError(error);
  return error.valuePath
    ? `This file is damaged: ${error.valuePath} is missing or not valid. Try another copy of it.`
    : MESSAGES[error.code];
}
