/** One JSON line, like those of a request that failed. */
export function logDiskFault(msg: string, error: unknown) {
  const { code, stack } = error as NodeJS.ErrnoException;
  const line = { level: 50, time: Date.now(), error: { code, stack }, msg };
  process.stderr.write(`${JSON.stringify(line)}\n`);
}

/** Whether a sync that SQLite made itself has failed. */
export const isFailedSync = (error: unknown) =>
  /^SQLITE_IOERR_(DIR_)?FSYNC$/.test((error as { code?: string })?.code ?? '');

/**
 * What was written can now be read, yet may not be on the disk, and another sync
 * would not say so. Neither "saved" nor "not saved" is true, so this ends as a
 * crash does: with no answer.
 */
export function stopAfterFailedSync(error: unknown): never {
  logDiskFault(
    'Stopping: a sync to the disk failed, so no write can be promised. Check the disk and its free space, then start again.',
    error,
  );
  return process.exit(1);
}
