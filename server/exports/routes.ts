import { Readable } from 'node:stream';
import { exportCalls, type ExportKind } from '@guard/core/api/exports';
import { exportFileName } from '@guard/core/periods/exportFileName';
import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import type { Api } from '../api';
import { detailsOf, recordAudit } from '../audit/recordAudit';
import { periodName, presentPeriod } from '../periods/periodAccess';
import { settledPeriod } from '../timesheets/pricing/settle';
import { scopeOf } from '../timesheets/rows';
import { clientBatches, lineBatches, rowBatches } from './batches';
import { guardsCsv, shiftsCsv } from './csv';
import type { Letterhead } from './dtr/frame';
import { writeDtr } from './dtr/writeDtr';

type Writer = (
  letterhead: Letterhead,
  filter: TimesheetFilter,
) => AsyncIterable<string | Buffer>;

export function registerExportRoutes({
  route,
  database,
  clock,
  fontsDir,
}: Api) {
  const db = database.read;

  function serve(kind: ExportKind, write: Writer) {
    route(exportCalls[kind], async ({ caller, query }) => {
      // A bad filter has to be refused before the reply begins.
      scopeOf(query);
      const { book, period } = await settledPeriod(
        database,
        caller.agencyId,
        query.period,
      );
      const letterhead = {
        period: presentPeriod(book, period),
        agencyName: period.lock?.agencyName ?? book.agency.name,
        asOf: period.lock?.at ?? clock.now(),
      };
      const fileName = exportFileName(kind, letterhead.period);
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
        content: Readable.from(write(letterhead, query), { objectMode: false }),
      };
    });
  }

  serve('guards', ({ period }, filter) =>
    guardsCsv(period, rowBatches(db, filter)),
  );
  serve('shifts', ({ period }, filter) =>
    shiftsCsv(period, lineBatches(db, filter)),
  );
  serve('dtr', (letterhead, filter) =>
    writeDtr(letterhead, clientBatches(db, filter), fontsDir),
  );
}
