export type TransferErrorCode =
  | 'too_large'
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'damaged'
  | 'not_json'
  | 'not_utf8'
  | 'newer_format'
  | 'wrong_passphrase'
  | 'unreadable'
  | 'unwritable'
  | 'share_failed';

/** Carries no cause, because a parser's or a driver's own message can quote the file. */
export class TransferError extends Error {
  override readonly name = 'TransferError';
  readonly code: TransferErrorCode;
  /** The path of the invalid value in the export, such as "confessions[2].createdAt". */
  readonly valuePath: string | undefined;

  constructor(code: TransferErrorCode, valuePath?: string) {
    super(`Transfer failed with code "${code}"`);
    this.code = code;
    this.valuePath = valuePath;
  }
}
