/** SQLSTATE classes: connection, resources, and shutdown or timeout. */
const UNAVAILABLE_SQL_STATE = /^(08|53|57)...$/;

const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** node-postgres gives its own connection errors no code. */
const DRIVER_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded|Query read timeout|not queryable/;

/** True when the same request can succeed once PostgreSQL is reachable again. */
export function isDatabaseUnavailableError(error: {
  code?: string;
  message: string;
}): boolean {
  const { code = "", message } = error;
  return (
    UNAVAILABLE_SQL_STATE.test(code) ||
    NETWORK_ERROR_CODE.test(code) ||
    DRIVER_ERROR_MESSAGE.test(message)
  );
}
