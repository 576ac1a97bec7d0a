import { Readable } from 'node:stream';
import { exportCalls, type ExportKind } from '@guard/core/api/exports';
import { exportFileName } from '@guard/core/periods/exportFileName';
import { PAYROLL } from '@guard/core/schemas/role';
import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import { pricedPeriod } from '../../derived/current';
import { notAllowed } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import { periodName, presentPeriod } from '../../records/periods';
import { scopeOf } from '../../records/timesheetRows';
import type { Api } from '../api';
import { rowBatches, rowsWithLines, timeRecords } from './batches';
import { guardsCsv, shiftsCsv } from './csv';
import type { Letterhead } from './dtr/frame';
import { writeDtr } from './dtr/writeDtr';
import { filterLabels } from './filterLabels';

type Writer = (
  letterhead: Letterhead,
  filter: TimesheetFilter,
) => AsyncIterable<Buffer>;

const CHUNK_BYTES = 32_768;

/** Sending and compressing cost about as much for a page as for a dozen. */
async function* inChunks(pieces: AsyncIterable<Buffer>) {
  const held: Buffer[] = [];
  let bytes = 0;
  for await (const piece of pieces) {
    held.push(piece);
    bytes += piece.length;
    if (bytes >= CHUNK_BYTES) {
      yield Buffer.concat(held.splice(0));
      bytes = 0;
    }
  }
  yield Buffer.concat(held);
}

export function registerExportRoutes({
  route,
  database,
  clock,
  fontsDir,
}: Api) {
  const db = database.read;

  function serve(kind: ExportKind, write: Writer) {
    route(exportCalls[kind], async ({ caller, query }) => {
      const withPay = 'pay' in query && query.pay === true;
      if (withPay && !PAYROLL.some(role => role === caller.role)) {
        throw notAllowed();
      }
      // A bad filter has to be refused before the reply begins.
      scopeOf(query);
      const { book, period } = await pricedPeriod(
        database,
        caller.agencyId,
        query.period,
      );
      const letterhead = {
        period: presentPeriod(book, period),
        agencyName: period.lock?.agencyName ?? book.agency.name,
        asOf: period.lock?.at ?? clock.now(),
        withPay,
      };
      const fileName = exportFileName(kind, letterhead.period, [
        ...(await filterLabels(db, query)),
        ...(withPay ? ['with pay'] : []),
      ]);
      await database.write(tx =>
        recordAudit(tx, caller, {
          at: clock.now(),
          action: 'period.exported',
          subjectId: period.id,
          subject: periodName(period),
          details: detailsOf({ file: fileName }),
        }),
      );
      return {
        fileName,
        content: Readable.from(inChunks(write(letterhead, query)), {
          objectMode: false,
        }),
      };
    });
  }

  serve('guards', ({ period }, filter) =>
    guardsCsv(period, rowBatches(db, filter)),
  );
  serve('shifts', ({ period }, filter) =>
    shiftsCsv(period, rowsWithLines(db, filter)),
  );
  serve('dtr', (letterhead, filter) =>
    writeDtr(letterhead, timeRecords(db, filter), fontsDir),
  );
}
