/** A mistake of the person running a command. It is printed without a stack trace. */
export class UsageError extends Error {}

/** Refuses a request. The reply is `{statusCode, code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** An error's innermost message: `fetch` and Drizzle both wrap the one that says what happened. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return (error.cause ? describeError(error.cause) : '') || error.message;
}
