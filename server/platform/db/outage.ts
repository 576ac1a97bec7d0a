/** The connection to the database failed, or a commit did. */
export class DatabaseOutage extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`The database cannot be used: ${message || code}`, { cause });
  }
}

/** The connection failed during a commit, which may or may not have been made. */
export class UnconfirmedCommit extends DatabaseOutage {}

const STORAGE_FAULT =
  /^(SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)|ENOSPC|EDQUOT|EFBIG|EIO|EROFS|EMFILE|ESTALE)/;

/** Whether storage failed, rather than the request, so that a retry can succeed. */
export const isOutage = (error: unknown) =>
  error instanceof DatabaseOutage ||
  (error instanceof Error &&
    'code' in error &&
    STORAGE_FAULT.test(String(error.code)));

/** The last is PostgreSQL's. */
const NO_ROOM = /^(SQLITE_FULL|ENOSPC|EDQUOT|EFBIG|53100)$/;

export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error &&
  (('code' in error && NO_ROOM.test(String(error.code))) ||
    isDiskFull(error.cause));
