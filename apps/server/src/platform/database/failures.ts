const AWAY_CODES =
  /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// The pg driver gives these no code.
const AWAY_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Drizzle wraps the driver's error. */
function rootCause(error: unknown): { code?: unknown; message?: unknown } {
  return error instanceof Error && error.cause ? rootCause(error.cause) : Object(error);
}

/** The SQLSTATE or system code behind an error, or an empty string. */
export function failureCode(error: unknown): string {
  return String(rootCause(error).code ?? '');
}

export function isDatabaseAway(error: unknown): boolean {
  return AWAY_CODES.test(failureCode(error)) || AWAY_MESSAGES.test(String(rootCause(error).message));
}
