import { proofCalls, type ProofKind } from '@guard/core/api/exports';
import { exportFileName } from '@guard/core/periods/exportFileName';
import type { DateRange } from '@guard/core/periods/payCalendar';
import { wallClockAt } from '@guard/core/time/calendar';
import { statementOf } from '../../../derived/current';
import type { Caller } from '../../../platform/http/caller';
import { writePdf } from '../../../platform/pdf/writePdf';
import { findMember } from '../../../records/members';
import { loadBook } from '../../../records/periods';
import type { Api } from '../../api';
import { download, type Pieces } from '../download';
import { guardWorkbook } from '../workbook/workbooks';
import { guardProof, shiftProof } from './documents';
import {
  entriesBetween,
  isLockedBetween,
  statementsBetween,
  type Guard,
} from './guardShifts';

export function registerProofRoutes(api: Api) {
  const { route, database, clock, fontsDir } = api;
  const db = database.read;

  function send(
    kind: ProofKind,
    caller: Caller,
    { id, fullName, employeeNo }: Guard,
    dates: DateRange & { isFinal: boolean; time?: string },
    pieces: Pieces,
  ) {
    const fileName = exportFileName(
      kind,
      { ...dates, state: dates.isFinal ? 'locked' : 'open' },
      [`${dates.time ?? ''} guard ${employeeNo ?? ''} ${fullName}`],
    );
    const about = { subjectId: id, subject: fullName };
    const note = { action: 'member.exported', ...about } as const;
    return download(api, caller, note, fileName, pieces);
  }

  route(proofCalls.shiftProof, async ({ caller, params }) => {
    const statement = await statementOf(
      database,
      caller,
      params.id,
      clock.now(),
    );
    const { memberId, startAt, period } = statement;
    const guard = await findMember(db, caller.agencyId, memberId);
    const book = await loadBook(db, caller.agencyId);
    const start = wallClockAt(Date.parse(startAt), period.timezone);
    const date = start.slice(0, 10);
    return send(
      'shiftProof',
      caller,
      guard,
      {
        startDate: date,
        endDate: date,
        time: start.slice(11).replace(':', ''),
        isFinal: period.state === 'locked',
      },
      writePdf(shiftProof({ api, caller, book, guard }, statement), fontsDir),
    );
  });

  for (const kind of ['guardProof', 'guardShifts'] as const) {
    route(proofCalls[kind], async ({ caller, params, query }) => {
      const guard = await findMember(db, caller.agencyId, params.id);
      const book = await loadBook(db, caller.agencyId);
      const source = { api, caller, book, guard };
      const range = { startDate: query.from, endDate: query.to };
      const dates = { ...range, isFinal: isLockedBetween(book, range) };
      const pieces =
        kind === 'guardShifts'
          ? guardWorkbook(await entriesBetween(source, dates))
          : writePdf(
              guardProof(source, dates, await statementsBetween(source, dates)),
              fontsDir,
            );
      return send(kind, caller, guard, dates, pieces);
    });
  }
}
