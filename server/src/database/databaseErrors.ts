const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and
// 57 (shutdown, statement timeout), and 55P03 (lock timeout).
const UNAVAILABLE_SQLSTATE_PATTERN = /^((08|40|53|57)[0-9A-Z]{3}|55P03)$/;

// pg gives its own connection and timeout errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client .* is not queryable)/;

const INSTALL_EXTENSION_ADVICE =
  'Install PostGIS and the contrib extensions on the database server (Debian: postgresql-15-postgis-3).';
const CREDENTIALS_ADVICE =
  'Correct the user name and password in DATABASE_URL.';

const ADVICE_BY_SQLSTATE: Record<string, string> = {
  '28000': CREDENTIALS_ADVICE,
  '28P01': CREDENTIALS_ADVICE,
  '3D000': 'Create it with createdb, or correct DATABASE_URL.',
  '42501': 'Grant that privilege, or set DATABASE_URL to a user who has it.',
  '42P01': 'Run `npm run migrate` in server/.',
};

export function getErrorCode(error: Error): string {
  return 'code' in error && typeof error.code === 'string' ? error.code : '';
}

/** Whether the same query can succeed later, once the database recovers. */
export function isDatabaseUnavailable(error: Error): boolean {
  const code = getErrorCode(error);
  return (
    NETWORK_ERROR_CODES.has(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

/** The error's message for a terminal, with the remedy when it is a PostgreSQL set-up fault. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  const code = getErrorCode(error);
  if (NETWORK_ERROR_CODES.has(code) || error.message === 'timeout expired') {
    return `Cannot reach PostgreSQL (${code || error.message}). Start it, or set DATABASE_URL to a running server.`;
  }
  if (
    /^extension ".+" is not available|extension control file/.test(
      error.message,
    )
  ) {
    return `PostgreSQL: ${error.message}. ${INSTALL_EXTENSION_ADVICE}`;
  }
  const advice = ADVICE_BY_SQLSTATE[code];
  return advice ? `PostgreSQL: ${error.message}. ${advice}` : error.message;
}
