// A thread that copies SQLite's WAL into the database file when asked.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const connection = new Sqlite(workerData, { fileMustExist: true });
connection.pragma('synchronous = NORMAL');

parentPort?.on('message', () => {
  connection.pragma('wal_checkpoint(passive)');
  parentPort?.postMessage('done');
});
