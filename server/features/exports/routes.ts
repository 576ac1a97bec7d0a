import { exportCalls, type ExportKind } from '@guard/core/api/exports';
import { exportFileName } from '@guard/core/periods/exportFileName';
import type { Period } from '@guard/core/periods/periodBook';
import { PAYROLL } from '@guard/core/schemas/role';
import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import { pricedPeriod } from '../../derived/current';
import { notAllowed } from '../../platform/http/errors';
import { writePdf } from '../../platform/pdf/writePdf';
import { periodName, presentPeriod } from '../../records/periods';
import { scopeOf } from '../../records/timesheetRows';
import type { Api } from '../api';
import { rowBatches, shiftBatches, timeRecords } from './batches';
import { guardsCsv, shiftsCsv } from './csv';
import { download, type Pieces } from './download';
import { dailyTimeRecords } from './dtr/timeRecord';
import { filterLabels } from './filterLabels';
import { periodLetterhead, type DatedLetterhead } from './letterhead';
import { clientPack } from './pack/clientPack';
import { registerProofRoutes } from './proof/routes';
import { periodWorkbook } from './workbook/workbooks';

interface Asked {
  period: Period;
  filter: TimesheetFilter;
  letterhead: DatedLetterhead;
  withPay: boolean;
}

export function registerExportRoutes(api: Api) {
  const { route, database, clock, fontsDir } = api;
  const db = database.read;

  function serve(kind: ExportKind, write: (asked: Asked) => Pieces) {
    route(exportCalls[kind], async ({ caller, query: filter }) => {
      const withPay = 'pay' in filter && filter.pay === true;
      if (withPay && !PAYROLL.some(role => role === caller.role)) {
        throw notAllowed();
      }
      // A bad filter has to be refused before the reply begins.
      scopeOf(filter);
      const { book, period } = await pricedPeriod(
        database,
        caller.agencyId,
        filter.period,
      );
      const letterhead = periodLetterhead(book, period, clock.now());
      return download(
        api,
        caller,
        {
          action: 'period.exported',
          subjectId: period.id,
          subject: periodName(period),
        },
        exportFileName(kind, presentPeriod(book, period), [
          ...(await filterLabels(db, filter)),
          ...(withPay ? ['with pay'] : []),
        ]),
        write({ period, filter, letterhead, withPay }),
      );
    });
  }

  serve('guards', ({ period, filter }) =>
    guardsCsv(period, rowBatches(db, filter)),
  );
  serve('shifts', ({ period, filter }) =>
    shiftsCsv(period, shiftBatches(db, period, filter)),
  );
  serve('workbook', ({ period, filter }) => periodWorkbook(db, period, filter));
  serve('dtr', ({ period, filter, letterhead, withPay }) =>
    writePdf(
      dailyTimeRecords(period, letterhead, timeRecords(db, filter), withPay),
      fontsDir,
    ),
  );
  serve('pack', ({ period, filter, letterhead }) =>
    writePdf(clientPack(api, period, letterhead, filter), fontsDir),
  );
  registerProofRoutes(api);
}
