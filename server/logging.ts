import type { Logger } from "pino";

type LoggedError = { message: string; code?: unknown; stack?: string };

export function getErrorMessage(error: unknown): string {
  return serializeError(error).message;
}

/**
 * Keeps three fields only. Others can hold an install id or a push token: a
 * PostgreSQL error quotes row values, and an HTTP error holds its request.
 */
function serializeError(error: unknown): LoggedError {
  const { message, code, stack } = Object(error) as Partial<LoggedError>;
  // A refused connection to a dual-stack host has a code and no message.
  return { message: message || String(code ?? error), code, stack };
}

/** A child of `logger` that serialises the `err` field without private data. */
export function createRedactingLogger(logger: Logger): Logger {
  return logger.child({}, { serializers: { err: serializeError } });
}
