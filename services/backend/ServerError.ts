export type ServerErrorCode = 'offline' | 'timeout' | 'unavailable' | 'refused';

/** Why the server refused a request: its status code, and a message written for the user. */
export type Refusal = { status: string; userMessage: string };

export class ServerError extends Error {
  override readonly name = 'ServerError';
  readonly code: ServerErrorCode;
  readonly refusal: Refusal | undefined;

  constructor(code: ServerErrorCode, refusal?: Refusal) {
    super(`Server request failed with code "${code}"`);
    this.code = code;
    this.refusal = refusal;
  }
}
