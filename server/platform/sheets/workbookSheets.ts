import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND } from '@guard/core/time/units';
import { refusal, tooLarge } from '../http/errors';
import { giveWay } from '../scheduling/giveWay';
import { MAX_COLUMNS, type Sheet, type SheetRow } from './sheet';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
const MAX_HEAP_MB = 512;
const MAX_TIME = 60 * SECOND;
const PAST_A_LIMIT = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

type Answer =
  { name: string; jsonRows: string[] }[] | 'too_large' | 'unreadable';

async function askThread(file: Buffer, maxRows: number): Promise<Answer> {
  const worker = new Worker(new URL('./workbookReader.mjs', import.meta.url), {
    workerData: {
      file,
      maxRows,
      maxColumns: MAX_COLUMNS,
      maxBytes: MAX_UNPACKED_BYTES,
    },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    execArgv: [],
  });
  try {
    const signal = AbortSignal.timeout(MAX_TIME);
    return (await once(worker, 'message', { signal }))[0];
  } catch (error) {
    if (PAST_A_LIMIT.includes((error as { code: string }).code)) {
      return 'too_large';
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}

/** The sheets that are not hidden, each cut to `maxRows`. */
export async function workbookSheets(
  file: Buffer,
  maxRows: number,
): Promise<Sheet[]> {
  const answer = await askThread(file, maxRows);
  if (answer === 'too_large') {
    throw tooLarge(
      'The workbook holds too much. Copy the list alone into a new one.',
    );
  }
  if (answer === 'unreadable') {
    throw refusal(
      'unreadable',
      'The workbook is damaged, or is not an .xlsx file. Open it and save it as an Excel workbook.',
    );
  }
  return answer.map(({ name, jsonRows }) => ({
    name,
    async rows(count) {
      const rows: SheetRow[] = [];
      for (const json of jsonRows.slice(0, count)) {
        await giveWay();
        rows.push(JSON.parse(json));
      }
      return rows;
    },
  }));
}

/** A workbook is a ZIP archive, whatever its file is called. */
export const isWorkbook = (file: Buffer) =>
  file.toString('hex', 0, 4) === '504b0304';
