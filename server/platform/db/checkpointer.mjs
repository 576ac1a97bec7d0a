// A thread that copies SQLite's WAL into the database file when asked.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const connection = new Sqlite(workerData, { fileMustExist: true });
connection.pragma('synchronous = NORMAL');

parentPort?.on('message', () => {
  try {
    connection.pragma('wal_checkpoint(passive)');
    parentPort?.postMessage(null);
  } catch (error) {
    // An error would lose its code on the way.
    const { code, stack } = /** @type {NodeJS.ErrnoException} */ (error);
    parentPort?.postMessage({ code, stack });
  }
});
