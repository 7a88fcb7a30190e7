const IDENTIFIER = /^[A-Za-z_$][\w$]{0,63}$/;

// A V8 or Hermes frame: "at name (file:1:2)", "at name (address at file:1:2)" or "at file:1:2".
const STACK_FRAME =
  /^\s+at (?:(?:async |new )?[\w$.<>?#]+ \((?:address at )?\S+:\d+:\d+\)|\S+:\d+:\d+)$/;

/** Returns a new error with only the type and stack frames. A message can hold journal text. */
export function sanitizeError(error: unknown): Error {
  const isError = error instanceof Error;
  const errorType = isError && IDENTIFIER.test(error.name) ? error.name : 'UnknownError';
  // The message is removed first, because one of its lines could look like a frame.
  const stackLines = isError ? (error.stack ?? '').replace(error.message, '').split('\n') : [];

  const sanitizedError = new Error(errorType);
  sanitizedError.name = errorType;
  sanitizedError.stack = [errorType, ...stackLines.filter((line) => STACK_FRAME.test(line))].join(
    '\n'
  );
  return sanitizedError;
}
