/** PostgreSQL's, and SQLite's. */
const CODES: unknown[] = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

export const isUniqueViolation = (error: unknown) =>
  CODES.includes((error as { code?: string }).code);
